import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "../common";
import { GuideLibraryRow } from "./GuideLibraryRow";

/** Links to the guide library and the emergency page, after any rows in `children`. */
export function FreeHelpCard({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {children}
      <GuideLibraryRow />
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
