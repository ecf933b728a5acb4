import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectToday } from "../../store/device/deviceSlice";
import { selectSystemById } from "../../store/record/recordSelectors";
import { selectEntryAnchor } from "../../store/syncQueue/syncSelectors";
import { radii, sizes } from "../../styles/tokens";
import { ENTRY_ICONS, formatEntryDate, getEntryTitle, getEntryTone } from "../../utils/entries";
import { formatMoney, joinDetails } from "../../utils/format";
import { Badge, ListRow, Text } from "../common";
import { RecordPhoto } from "../photos/RecordPhoto";
import { SyncBadge } from "../sync/SyncBadge";

/** One entry in a list. Pressing it opens the entry. Other props go to `ListRow`. */
export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, entry.systemId));
  const anchor = useSelector((state) => selectEntryAnchor(state, entry));
  const [photoId] = entry.photoIds;
  const context = system?.label ?? entry.vendor ?? t(`entries.types.${entry.type}`);

  return (
    <ListRow
      title={getEntryTitle(entry)}
      titleLines={2}
      subtitle={joinDetails([formatEntryDate(entry.date, today), context])}
      icon={ENTRY_ICONS[entry.type]}
      tone={getEntryTone(entry)}
      left={photoId && <RecordPhoto photoId={photoId} style={styles.thumbnail} />}
      right={
        <View style={styles.status}>
          {entry.costCents !== null && (
            <Text variant="rowTitle">{formatMoney(entry.costCents)}</Text>
          )}
          <SyncBadge rowId={entry.id}>
            {anchor && (
              <Badge
                tone="success"
                icon="check-decagram"
                label={t(anchor.isTestLedger ? "entries.testLedger" : "entries.verified")}
              />
            )}
          </SyncBadge>
        </View>
      }
      onPress={() => navigation.push("EntryDetail", { entryId: entry.id })}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, borderRadius: radii.tile },
  status: { alignItems: "flex-end", gap: 2 },
});
