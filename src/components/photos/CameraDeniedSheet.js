import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { BottomSheet, Button, Text } from "../common";

export function CameraDeniedSheet({ visible, onChooseFromLibrary, onClose }) {
  const { t } = useTranslation();
  const { settings } = useServices();

  function openSettings() {
    onClose();
    settings.open();
  }

  return (
    <BottomSheet visible={visible} title={t("photos.denied.title")} onClose={onClose}>
      <Text color="textSecondary">{t("photos.denied.message")}</Text>
      <Button
        icon="image-plus-outline"
        label={t("photos.chooseFromLibrary")}
        onPress={onChooseFromLibrary}
      />
      <Button variant="tonal" label={t("photos.denied.openSettings")} onPress={openSettings} />
    </BottomSheet>
  );
}
