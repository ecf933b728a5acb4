import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../styles/tokens";
import { Text, Touchable } from "../common";

const PLOT_HEIGHT = 76;
const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 8;
const MAX_BARS_WITH_FULL_YEAR = 6;

function getBarHeight(value, maxValue) {
  if (value === 0) return EMPTY_BAR_HEIGHT;
  return Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / maxValue);
}

/**
 * Pressing the selected bar clears the selection.
 * @param {{year: number, value: number, description: string}[]} props.bars `description` is the
 *   bar's text equivalent.
 * @param {(year: number | null) => void} props.onSelect
 */
export function YearBarChart({ bars, selectedYear, onSelect }) {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map(({ value }) => value));

  return (
    <View style={styles.chart}>
      {bars.map(({ year, value, description }) => {
        const isSelected = year === selectedYear;
        const isDimmed = selectedYear !== null && !isSelected;
        const barStyle = {
          height: getBarHeight(value, maxValue),
          backgroundColor: value > 0 ? colors.primary : colors.track,
        };
        return (
          <Touchable
            key={year}
            aria-label={description}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(isSelected ? null : year)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, barStyle, isDimmed && styles.dimmed]} />
            </View>
            <Text
              variant="label"
              align="center"
              color={isSelected ? "link" : "textSecondary"}
              maxFontSizeMultiplier={1.1}
            >
              {bars.length > MAX_BARS_WITH_FULL_YEAR ? `’${String(year).slice(2)}` : year}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  column: { flex: 1, gap: 6 },
  plot: { height: PLOT_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  bar: { width: "74%", maxWidth: 44, borderRadius: spacing.sm },
  dimmed: { opacity: 0.35 },
});
