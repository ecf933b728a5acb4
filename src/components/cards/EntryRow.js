import { formatCents } from "@homestamp/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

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

/** One entry in a list. Pressing it opens the entry. */
export function EntryRow({ entry, style, ...touchableProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, entry.systemId));
  const [photoId] = entry.photoIds;
  const context = system?.label ?? entry.vendor ?? t(`entries.types.${entry.type}`);

  return (
    <Touchable
      onPress={() => navigation.push("EntryDetail", { entryId: entry.id })}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {photoId ? (
        <RecordPhoto photoId={photoId} style={styles.thumbnail} />
      ) : (
        <IconTile icon={ENTRY_ICONS[entry.type]} tone={getEntryTone(entry)} />
      )}
      <Column fill gap={2}>
        <Row wrap={isLargeText} style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={isLargeText ? 3 : 2} style={styles.text}>
            {getEntryTitle(entry)}
          </Text>
          {entry.costCents !== null && (
            <Text variant="rowTitle">{formatCents(entry.costCents)}</Text>
          )}
        </Row>
        {/* On a narrow screen the badge moves to its own line instead of squeezing the text. */}
        <Row wrap gap={spacing.xs}>
          <Text variant="secondary" numberOfLines={2} style={styles.text}>
            {joinDetails([formatEntryDate(entry.date, today), context])}
          </Text>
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
});
