import { ISSUES } from "@homestamp/domain/catalog/issues";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "../common";

/** Links to the guide library and the emergency page, after any rows in `children`. */
export function FreeHelpCard({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {children}
      <ListRow
        icon="hammer-wrench"
        tone="success"
        title={t("diagnosis.links.guides")}
        subtitle={t("diagnosis.links.guidesDetail", { count: ISSUES.length })}
        onPress={() => navigation.navigate("GuideLibrary")}
      />
      <ListRow
        icon="alarm-light-outline"
        tone="error"
        title={t("diagnosis.links.emergency")}
        subtitle={t("diagnosis.links.emergencyDetail")}
        onPress={() => navigation.navigate("Emergency")}
      />
    </ListCard>
  );
}
