import { ISSUES } from "@homestamp/domain/catalog/issues";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../common";

export function GuideLibraryRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="hammer-wrench"
      tone="success"
      title={t("diagnosis.links.guides")}
      subtitle={t("diagnosis.links.guidesDetail", { count: ISSUES.length })}
      onPress={() => navigation.navigate("GuideLibrary")}
    />
  );
}
