import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { tones } from "../../styles/colors";
import { radii } from "../../styles/tokens";

const toPercent = (fraction) => Math.round(Math.min(1, Math.max(0, fraction)) * 100);

/** Fills the track from `start` to `value`, both from 0 to 1. Without `label` it is decorative. */
export function ProgressBar({ value, start = 0, tone = "primary", label }) {
  const { colors } = useTheme();
  const fillStyle = {
    marginLeft: `${toPercent(start)}%`,
    width: `${toPercent(value) - toPercent(start)}%`,
    backgroundColor: tone === "primary" ? colors.primary : colors[tones[tone].content],
  };
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(value)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View style={[styles.bar, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
