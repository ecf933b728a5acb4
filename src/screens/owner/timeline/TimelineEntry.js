import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Divider } from "../../../components/common";
import { radii, spacing } from "../../../styles/tokens";
import { SwipeableEntry } from "./SwipeableEntry";

/** One slice of a month's card. Each entry is its own list row, so a long month is virtualized. */
export const TimelineEntry = memo(function TimelineEntry({ entry, isFirst, isLast }) {
  const { colors } = useTheme();
  return (
    <View
      testID="timeline-entry"
      style={[
        styles.slice,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <SwipeableEntry entry={entry} />
    </View>
  );
});

const styles = StyleSheet.create({
  slice: { overflow: "hidden", borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { paddingHorizontal: spacing.md },
});
