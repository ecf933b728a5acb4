import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { radii, spacing } from "../../styles/tokens";

export function HeroPanel({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.gap, padding: spacing.gutter, borderRadius: radii.hero },
});
