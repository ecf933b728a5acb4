import { getYear } from "@homestamp/domain/dates";
import { formatWholeDollars } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, HeroPanel, Row, Stat, Text } from "../../../components/common";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { spacing } from "../../../styles/tokens";
import { formatNumber, splitAddress } from "../../../utils/format";

function formatYears({ firstDate, lastDate }) {
  return [...new Set([firstDate, lastDate].map(getYear))].join("–");
}

/** The totals of a preview, and everything that the import will skip or change. */
export function PreviewSummary({ preview }) {
  const { t } = useTranslation();
  const home = useSelector(selectCurrentHome);
  const { newCount, duplicateCount, totalCents, skippedRows, unknownSystems, unknownTypes } =
    preview;
  if (newCount === 0) return <Banner tone="success" message={t("import.preview.nothingNew")} />;

  const listNotices = Object.entries({ skippedRows, unknownSystems, unknownTypes })
    .filter(([, values]) => values.length > 0)
    .map(([name, values]) =>
      t(`import.preview.${name}`, { count: values.length, list: values.join(", ") }),
    );
  const duplicateNotice =
    duplicateCount > 0 && t("import.preview.duplicates", { count: duplicateCount });
  const notices = [duplicateNotice, ...listNotices].filter(Boolean);

  return (
    <>
      <HeroPanel>
        <Text variant="overline" color="onPrimary">
          {t("import.preview.destination", { street: splitAddress(home.address).street })}
        </Text>
        <Row wrap gap={spacing.xl}>
          <Stat
            color="onPrimary"
            value={formatNumber(newCount)}
            label={t("import.preview.entries", { count: newCount })}
          />
          <Stat
            color="onPrimary"
            value={formatWholeDollars(totalCents)}
            label={t("import.preview.spent", { years: formatYears(preview) })}
          />
        </Row>
      </HeroPanel>
      {notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
    </>
  );
}
