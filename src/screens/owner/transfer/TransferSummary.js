import { useTranslation } from "react-i18next";
import { Column, HeroPanel, ListCard, ListRow, Row, Stat, Text } from "../../../components/common";
import { AddressHeading } from "../../../components/home/AddressHeading";
import { spacing } from "../../../styles/tokens";
import { formatDate, formatNumber } from "../../../utils/format";

function Step({ isDone, ...rowProps }) {
  return (
    <ListRow
      icon={isDone ? "check" : "clock-outline"}
      tone={isDone ? "success" : "primary"}
      {...rowProps}
    />
  );
}

/** The home and the three steps of a pending or accepted transfer, worded for the viewer's side. */
export function TransferSummary({ transfer }) {
  const { t } = useTranslation();
  const { side, status, entryCount, closingDate } = transfer;
  return (
    <>
      <HeroPanel>
        <Column gap={spacing.xs}>
          <Text variant="overline" color="onPrimary">
            {t(`transfers.row.${side}`)}
          </Text>
          <AddressHeading address={transfer.address} />
        </Column>
        <Row wrap gap={spacing.lg}>
          <Stat
            color="onPrimary"
            value={formatNumber(entryCount)}
            label={t("passport.stats.entries", { count: entryCount })}
          />
          <Stat color="onPrimary" value={formatDate(closingDate)} label={t("transfers.closing")} />
        </Row>
      </HeroPanel>
      <ListCard>
        <Step
          isDone
          title={t(`transfers.steps.${side}.offered`)}
          subtitle={side === "seller" ? transfer.buyerEmail : transfer.sellerEmail}
        />
        <Step isDone={status === "accepted"} title={t(`transfers.steps.${side}.${status}`)} />
        <ListRow
          icon="key-variant"
          tone={status === "accepted" ? "primary" : "neutral"}
          title={t(`transfers.steps.${side}.moves`)}
          subtitle={t(`transfers.steps.when.${status}`, { date: formatDate(closingDate) })}
        />
      </ListCard>
    </>
  );
}
