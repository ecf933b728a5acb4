import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { ListRow } from "../common";

const DOWNLOADS = {
  report: {
    icon: "file-document-outline",
    apiName: "report.pdf",
    fileName: "home-passport.pdf",
    mimeType: "application/pdf",
  },
  proof: {
    icon: "file-download-outline",
    apiName: "bundle.zip",
    fileName: "home-passport-proof.zip",
    mimeType: "application/zip",
  },
};

/** Downloads a share link's "report" or "proof" and opens the share sheet with it. */
export function DownloadRow({ code, kind }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  const [isDownloading, setIsDownloading] = useState(false);
  const { icon, apiName, fileName, mimeType } = DOWNLOADS[kind];

  async function downloadFile() {
    setIsDownloading(true);
    try {
      await sharing.shareDownload({ path: `/verify/${code}/${apiName}`, fileName, mimeType });
    } catch {
      showToast(t("passport.downloads.failed"));
    }
    setIsDownloading(false);
  }

  return (
    <ListRow
      icon={icon}
      title={t(`passport.downloads.${kind}`)}
      subtitle={t(`passport.downloads.${kind}Detail`)}
      accessory={
        isDownloading ? (
          <ActivityIndicator size="small" aria-label={t("common.loading")} />
        ) : undefined
      }
      disabled={isDownloading}
      onPress={downloadFile}
    />
  );
}
