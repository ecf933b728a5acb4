import { useTranslation } from "react-i18next";
import { Button, Card, Column, ListCard, SectionHeader, Text } from "../../components/common";
import { DownloadRow } from "../../components/passport/DownloadRow";
import { getBlockDate } from "../../components/passport/verdictText";
import { spacing } from "../../styles/tokens";
import { formatLongDate, formatNumber } from "../../utils/format";
import { HomeSummary } from "./HomeSummary";
import { SharedEntries } from "./SharedEntries";
import { SharedSystems } from "./SharedSystems";
import { VerdictCard } from "./VerdictCard";

function Explanation({ title, text }) {
  return (
    <Column gap={spacing.xs}>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="secondary">{text}</Text>
    </Column>
  );
}

export function PassportResult({ passport, onClose }) {
  const { t } = useTranslation();
  const { link, blockHeight, blockTime, isTestLedger } = passport;
  return (
    <>
      <VerdictCard verdict={passport} />
      <HomeSummary passport={passport} />
      <SharedEntries passport={passport} />
      <SharedSystems systems={passport.systems} />
      <SectionHeader title={t("verify.keepCopy")} />
      <ListCard>
        <DownloadRow code={link.code} kind="report" />
        <DownloadRow code={link.code} kind="proof" />
      </ListCard>
      <Card>
        <Explanation title={t("verify.about.provesTitle")} text={t("verify.about.proves")} />
        <Explanation title={t("verify.about.limitsTitle")} text={t("verify.about.limits")} />
        {blockTime && (
          <Explanation
            title={t("verify.about.detailsTitle")}
            text={t(`verify.about.${isTestLedger ? "testBlock" : "block"}`, {
              height: formatNumber(blockHeight),
              date: formatLongDate(getBlockDate(blockTime)),
            })}
          />
        )}
      </Card>
      <Button variant="text" label={t("verify.anotherCode")} onPress={onClose} />
    </>
  );
}
