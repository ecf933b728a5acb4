import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components/common";
import { formatFairRange } from "../../../utils/requestDisplay";
import { QuoteCard } from "./QuoteCard";

/** The quotes, cheapest first. The job's card stands for the accepted one. */
export function QuoteList({ request }) {
  const { t } = useTranslation();
  const quotes = request.quotes.filter(({ status }) => status !== "accepted");
  if (quotes.length === 0) return null;
  const range = formatFairRange(request.snapshot);
  return (
    <>
      <SectionHeader
        title={t(request.job ? "requests.quotes.others" : "requests.quotes.title", {
          count: quotes.length,
        })}
        detail={range && t("requests.quotes.fair", { range })}
      />
      {quotes.map((quote) => (
        <QuoteCard key={quote.id} request={request} quote={quote} />
      ))}
    </>
  );
}
