import { useTranslation } from "react-i18next";

import { Card, IconTile, Text } from "../../../components/common";
import { CardHeading } from "../../../components/requests/CardHeading";
import { formatWeekdayDate } from "../../../utils/format";
import { formatPrice } from "../../../utils/requestDisplay";

export function OwnQuoteCard({ request }) {
  const { t } = useTranslation();
  const [quote] = request.quotes;
  if (!quote) return null;
  return (
    <Card>
      <CardHeading
        left={<IconTile icon="tag-text-outline" tone="accent" />}
        title={t("pros.quote.yours")}
        subtitle={t("requests.quotes.earliest", { date: formatWeekdayDate(quote.earliestDate) })}
        value={formatPrice(quote.amountCents)}
      />
      {quote.message !== "" && <Text>{quote.message}</Text>}
    </Card>
  );
}
