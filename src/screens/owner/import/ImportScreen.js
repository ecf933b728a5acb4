import { useTranslation } from "react-i18next";

import { ErrorBanner, ListCard, ListRow, Screen, TextLink } from "../../../components/common";
import { ImportFooter } from "./ImportFooter";
import { ImportIntro } from "./ImportIntro";
import { ImportResult } from "./ImportResult";
import { ImportReview } from "./ImportReview";
import { useImport } from "./useImport";

export function ImportScreen() {
  const { t } = useTranslation();
  const importer = useImport();
  const { input, submission, pickError } = importer;

  if (submission.isSuccess) {
    return (
      <Screen title={t("import.title")} offlineMessage={null}>
        <ErrorBanner error={pickError} />
        <ImportResult result={submission.data} onImportAnother={importer.pickFile} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("import.title")}
      offlineMessage={t("import.offline")}
      footer={<ImportFooter importer={importer} />}
    >
      {input ? (
        <>
          <ListCard>
            <ListRow
              icon="file-delimited-outline"
              title={input.file.name}
              titleLines={2}
              right={
                !submission.isLoading && (
                  <TextLink label={t("import.changeFile")} onPress={importer.pickFile} />
                )
              }
            />
          </ListCard>
          <ImportReview importer={importer} />
        </>
      ) : (
        <ImportIntro />
      )}
    </Screen>
  );
}
