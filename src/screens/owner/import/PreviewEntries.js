import { formatCents } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListCard, ListRow, SectionHeader, Text } from "../../../components/common";
import { selectSystemById } from "../../../store/record/recordSelectors";
import { ENTRY_ICONS, getEntryTitle } from "../../../utils/entries";
import { formatDate, joinDetails } from "../../../utils/format";

function PreviewRow({ entry }) {
  const system = useSelector((state) => selectSystemById(state, entry.systemId));
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.type]}
      title={getEntryTitle(entry)}
      titleLines={2}
      stacksWhenNarrow
      subtitle={joinDetails([formatDate(entry.date), system?.label, entry.vendor])}
      right={
        entry.costCents !== null && <Text variant="rowTitle">{formatCents(entry.costCents)}</Text>
      }
    />
  );
}

export function PreviewEntries({ preview: { firstEntries, newCount } }) {
  const { t } = useTranslation();
  if (newCount === 0) return null;

  const unlistedCount = newCount - firstEntries.length;
  return (
    <>
      <SectionHeader title={t("import.preview.title")} />
      <ListCard>
        {firstEntries.map((entry) => (
          <PreviewRow key={entry.row} entry={entry} />
        ))}
      </ListCard>
      {unlistedCount > 0 && (
        <Text variant="secondary" align="center">
          {t("import.more", { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
