import { useTranslation } from "react-i18next";

import { ListCard, RouteRow } from "../common";
import { GuideLibraryRow } from "./GuideLibraryRow";

/** Links to the guide library and the emergency page, after any rows in `children`. */
export function FreeHelpCard({ children }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {children}
      <GuideLibraryRow />
      <RouteRow
        routeName="Emergency"
        icon="alarm-light-outline"
        tone="error"
        title={t("diagnosis.links.emergency")}
        subtitle={t("diagnosis.links.emergencyDetail")}
      />
    </ListCard>
  );
}
