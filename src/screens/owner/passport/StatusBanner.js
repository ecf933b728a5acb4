import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/common";
import {
  describeDifferences,
  describeRemovals,
  getVerdictAppearance,
} from "../../../components/passport/verdictText";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { formatShortDate } from "../../../utils/format";

/** Describes the verdict that a verifier would get now. */
export function StatusBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currentData: verdict, isError, isFetching, refetch } = query;

  if (isError && !isFetching && isOnline) {
    return (
      <Banner
        tone="warning"
        message={t("passport.status.failed")}
        actionLabel={t("common.retry")}
        onAction={() => refetch()}
      />
    );
  }
  if (!verdict) {
    return isOnline && <Banner icon="progress-check" message={t("passport.status.checking")} />;
  }

  const summary =
    verdict.status === "authentic"
      ? t("passport.status.authentic", {
          count: verdict.entryCount,
          date: formatShortDate(verdict.anchorDate),
        })
      : describeDifferences(verdict);
  const message = [summary, describeRemovals(verdict)].filter(Boolean).join(" ");
  return <Banner {...getVerdictAppearance(verdict)} message={message} />;
}
