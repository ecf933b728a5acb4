import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { ListRow } from "../../../components/common";
import { currentHomeChanged } from "../../../store/settings/settingsSlice";

export function ExportRow({ homeId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function openExport() {
    // The export screen starts on the current home.
    dispatch(currentHomeChanged(homeId));
    navigation.navigate("Export");
  }

  return (
    <ListRow
      icon="export-variant"
      title={t("transfers.export.title")}
      subtitle={t("transfers.export.message")}
      onPress={openExport}
    />
  );
}
