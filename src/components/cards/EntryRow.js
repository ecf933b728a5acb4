import { formatCents } from "@homestamp/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { selectToday } from "../../store/device/deviceSlice";
import { selectSystemById } from "../../store/record/recordSelectors";
import { selectEntryAnchor } from "../../store/syncQueue/syncSelectors";
import { radii, sizes, spacing } from "../../styles/tokens";
import { ENTRY_ICONS, formatEntryDate, getEntryTitle, getEntryTone } from "../../utils/entries";
import { joinDetails } from "../../utils/format";
import { Badge, Column, IconTile, Row, Text, Touchable } from "../common";
import { RecordPhoto } from "../photos/RecordPhoto";
import { SyncBadge } from "../sync/SyncBadge";

function AnchorBadge({ entry }) {
  const { t } = useTranslation();
  const anchor = useSelector((state) => selectEntryAnchor(state, entry));
  if (!anchor) return null;
  const label = t(anchor.isTestLedger ? "entries.testLedger" : "entries.verified");
  return <Badge tone="success" icon="check-decagram" label={label} />;
}

function Thumbnail({ entry }) {
  const [photoId] = entry.photoIds;
  if (photoId) return <RecordPhoto photoId={photoId} style={styles.thumbnail} />;
  return <IconTile icon={ENTRY_ICONS[entry.type]} tone={getEntryTone(entry)} />;
}

/**
 * One entry in a list. Pressing it opens the entry.
 * @param props.showsType names the type in place of the system, for a list of one system's entries
 */
export function EntryRow({ entry, showsType, style, ...touchableProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, entry.systemId));
  const typeLabel = t(`entries.types.${entry.type}`);
  const context = showsType ? typeLabel : (system?.label ?? entry.vendor ?? typeLabel);
  const cost = entry.costCents !== null && (
    <Text variant="rowTitle">{formatCents(entry.costCents)}</Text>
  );

  return (
    <Touchable
      onPress={() => navigation.push("EntryDetail", { entryId: entry.id })}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {!isLargeText && <Thumbnail entry={entry} />}
      <Column fill gap={2}>
        <Row style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={isLargeText ? 3 : 2} style={styles.text}>
            {getEntryTitle(entry)}
          </Text>
          {!isCompact && cost}
        </Row>
        {/* What does not fit beside the date moves to the next line instead of squeezing it. */}
        <Row wrap gap={spacing.xs} justify="space-between">
          <Text
            variant="secondary"
            numberOfLines={2}
            style={[styles.text, isCompact && cost && styles.fullLine]}
          >
            {joinDetails([formatEntryDate(entry.date, today), context])}
          </Text>
          {isCompact && cost}
          <SyncBadge rowId={entry.id}>
            <AnchorBadge entry={entry} />
          </SyncBadge>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  thumbnail: { width: sizes.touchTarget, borderRadius: radii.tile },
  titleLine: { alignItems: "flex-start" },
  text: { flexGrow: 1, flexShrink: 1 },
  fullLine: { width: "100%" },
});
