import { useTranslation } from "react-i18next";

import { Banner, EmptyState, ErrorBanner, ErrorState, Skeleton } from "../../../components/common";
import { isPermanentRejection } from "../../../services/api/client";
import { getErrorMessage } from "../../../utils/errors";
import { ColumnChoice } from "./ColumnChoice";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { PreviewEntries } from "./PreviewEntries";
import { PreviewSummary } from "./PreviewSummary";
import { RowProblems } from "./RowProblems";

/** Shows what the chosen file would add, or what stands in the way. */
export function ImportReview({ importer }) {
  const { t } = useTranslation();
  const { input, preview, submission } = importer;
  if (preview.isLoading) return <Skeleton />;

  const { error, data } = preview;
  const layout = error ? error.details?.layout : data.layout;
  if (!layout) return <FileError error={error} onRetry={importer.retryPreview} />;

  const needsColumns = error?.code === "import_columns_required";
  return (
    <>
      {!error && <PreviewSummary preview={data} />}
      {needsColumns && <ErrorBanner error={error} />}
      {error?.code === "import_date_order_required" && (
        <DateOrderQuestion question={error.details} onChoose={importer.chooseDateOrder} />
      )}
      {error?.code === "import_invalid_rows" && <RowProblems details={error.details} />}
      {input.dateOrder && !submission.isLoading && (
        <Banner
          icon="calendar-outline"
          message={t(`import.dateOrder.chosen.${input.dateOrder}`)}
          actionLabel={t("import.dateOrder.change")}
          onAction={() => importer.chooseDateOrder(undefined)}
        />
      )}
      {!submission.isLoading && (
        <ColumnChoice layout={layout} isInitiallyOpen={needsColumns} onChoose={importer.chooseColumns} />
      )}
      {!error && <PreviewEntries preview={data} />}
    </>
  );
}

function FileError({ error, onRetry }) {
  const { t } = useTranslation();
  if (!isPermanentRejection(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return <EmptyState icon="file-alert-outline" tone="error" title={t("import.refused")} message={getErrorMessage(error)} />;
}
