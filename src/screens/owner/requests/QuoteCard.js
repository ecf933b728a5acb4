import { useTranslation } from "react-i18next";

import { Badge, Button, Card, Row, Text } from "../../../components/common";
import { CardHeading } from "../../../components/requests/CardHeading";
import { PriceBadge } from "../../../components/requests/PriceBadge";
import { ProAvatar } from "../../../components/requests/ProAvatar";
import { useServices } from "../../../context/ServicesContext";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useAcceptQuoteMutation } from "../../../store/requests/requestsApi";
import { spacing } from "../../../styles/tokens";
import { formatWeekdayDate } from "../../../utils/format";
import { describePro, formatPrice } from "../../../utils/requestDisplay";

function OpenQuoteBody({ request, quote, pro }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const acceptance = useConfirmedMutation(useAcceptQuoteMutation);
  const { businessName, licenseNumber } = pro;
  const amount = formatPrice(quote.amountCents);

  async function acceptQuote() {
    const isAccepted = await acceptance.run(quote, {
      title: t("requests.accept.title", { amount, businessName }),
      message: t("requests.accept.message"),
      confirmLabel: t("requests.accept.confirm"),
      doneMessage: t("requests.accept.done"),
    });
    if (isAccepted) haptics.notifySuccess();
  }

  return (
    <>
      <Row wrap gap={spacing.sm}>
        <PriceBadge amountCents={quote.amountCents} snapshot={request.snapshot} />
        <Badge
          icon="calendar-blank-outline"
          label={t("requests.quotes.earliest", { date: formatWeekdayDate(quote.earliestDate) })}
        />
        {quote.version > 1 && <Badge tone="accent" label={t("requests.quotes.revised")} />}
      </Row>
      {quote.message !== "" && <Text>{quote.message}</Text>}
      {Boolean(licenseNumber) && (
        <Text variant="secondary">{t("requests.license", { licenseNumber })}</Text>
      )}
      <Button
        compact
        variant="tonal"
        label={t("requests.accept.action")}
        aria-label={t("requests.accept.actionLabel", { businessName })}
        loading={acceptance.isLoading}
        onPress={acceptQuote}
      />
    </>
  );
}

export function QuoteCard({ request, quote }) {
  const { t } = useTranslation();
  const pro = request.pros.find(({ id }) => id === quote.proId);
  return (
    <Card>
      <CardHeading
        left={<ProAvatar businessName={pro.businessName} />}
        title={pro.businessName}
        subtitle={describePro(pro)}
        value={formatPrice(quote.amountCents)}
      />
      {quote.status === "sent" ? (
        <OpenQuoteBody request={request} quote={quote} pro={pro} />
      ) : (
        <Badge tone="neutral" icon="close" label={t("requests.quotes.declined")} />
      )}
    </Card>
  );
}
