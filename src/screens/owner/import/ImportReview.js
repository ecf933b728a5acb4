import { useTranslation } from "react-i18next";

import { Banner, EmptyState, ErrorBanner, ErrorState, Skeleton } from "../../../components/common";
import { getErrorMessage } from "../../../utils/errors";
import { ColumnChoice } from "./ColumnChoice";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { PreviewEntries } from "./PreviewEntries";
import { PreviewSummary } from "./PreviewSummary";
import { RowProblems } from "./RowProblems";

// Sending the same file again would get the same answer.
const FILE_ERROR_STATUSES = [400, 409, 413];

/** Shows what the chosen file would add, or what stands in the way. */
export function ImportReview({ importer }) {
  const { t } = useTranslation();
  const { input, preview, submission } = importer;
  if (!preview.isSuccess && !preview.isError) return <Skeleton />;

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
        <ColumnChoice
          layout={layout}
          isInitiallyOpen={needsColumns}
          onChoose={importer.chooseColumns}
        />
      )}
      {!error && <PreviewEntries preview={data} />}
    </>
  );
}

function FileError({ error, onRetry }) {
  const { t } = useTranslation();
  if (!FILE_ERROR_STATUSES.includes(error.status)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  const message =
    error.code === "import_unclosed_quote"
      ? t("import.unclosedQuote", { row: error.details.row })
      : getErrorMessage(error);
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="error"
      title={t("import.refused")}
      message={message}
    />
  );
}
