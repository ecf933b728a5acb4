import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BottomSheet, ListCard, ListRow } from "../../../components/common";

export function AddSystemSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet visible={visible} title={t("systems.add")} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="tag-outline"
          title={t("systems.tagAppliance")}
          subtitle={t("systems.tagApplianceHint")}
          onPress={() => openScreen("TagAppliance")}
        />
        <ListRow
          icon="hvac"
          title={t("systems.addSystem")}
          subtitle={t("systems.addSystemHint")}
          onPress={() => openScreen("SystemForm")}
        />
      </ListCard>
    </BottomSheet>
  );
}
