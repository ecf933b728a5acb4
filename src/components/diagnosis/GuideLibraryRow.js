import { ISSUES } from "@homestamp/domain/catalog/issues";
import { useTranslation } from "react-i18next";

import { RouteRow } from "../common";

export function GuideLibraryRow() {
  const { t } = useTranslation();
  return (
    <RouteRow
      routeName="GuideLibrary"
      icon="hammer-wrench"
      tone="success"
      title={t("diagnosis.links.guides")}
      subtitle={t("diagnosis.links.guidesDetail", { count: ISSUES.length })}
    />
  );
}
