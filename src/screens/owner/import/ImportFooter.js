import { useTranslation } from "react-i18next";

import { Button, ErrorBanner } from "../../../components/common";
import { useIsOnline } from "../../../hooks/useIsOnline";

/** The screen's main action: import the previewed entries, or else choose a file. */
export function ImportFooter({ importer }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { input, preview, submission, pickError } = importer;
  const newCount = preview.isSuccess ? preview.data.newCount : 0;

  return (
    <>
      <ErrorBanner error={pickError ?? submission.error} />
      {newCount > 0 ? (
        <Button
          label={t("import.submit", { count: newCount })}
          loading={submission.isLoading}
          disabled={!isOnline}
          onPress={importer.submit}
        />
      ) : (
        <Button
          variant={input ? "tonal" : "primary"}
          icon="file-upload-outline"
          label={t(input ? "import.chooseAnother" : "import.choose")}
          disabled={!isOnline}
          onPress={importer.pickFile}
        />
      )}
    </>
  );
}
