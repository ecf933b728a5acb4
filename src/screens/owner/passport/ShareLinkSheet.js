import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { BottomSheet, ListCard, ListRow } from "../../../components/common";
import { DownloadRow } from "../../../components/passport/DownloadRow";
import { useToast } from "../../../context/ToastContext";

export function ShareLinkSheet({ link, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  async function copyLink() {
    await setStringAsync(link.url);
    onClose();
    showToast(t("passport.links.copied"));
  }

  function openPreview() {
    onClose();
    navigation.navigate("Verify", { code: link.code });
  }

  return (
    <BottomSheet
      visible={visible}
      title={link.label ?? t("passport.links.unnamed")}
      onClose={onClose}
    >
      <ListCard>
        <DownloadRow code={link.code} kind="report" />
        <DownloadRow code={link.code} kind="proof" />
        <ListRow
          icon="content-copy"
          title={t("passport.links.copy")}
          right={null}
          onPress={copyLink}
        />
        <ListRow
          icon="eye-outline"
          title={t("passport.links.preview")}
          subtitle={t("passport.links.previewDetail")}
          onPress={openPreview}
        />
      </ListCard>
    </BottomSheet>
  );
}
