import { ScrollView, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { radii, spacing } from "../../styles/tokens";
import { fontFamilies } from "../../styles/typography";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** @param props.fill whether the chip shares its row's width equally with its siblings */
export function Chip({ label, selected, icon, fill, ...touchableProps }) {
  const { colors } = useTheme();
  const content = selected ? "background" : "text";
  const chipColors = selected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      accessibilityState={{ selected }}
      style={[styles.target, fill && styles.fillTarget]}
      {...touchableProps}
    >
      <Row gap={spacing.xs} style={[styles.chip, fill && styles.fillChip, chipColors]}>
        {icon && <Icon name={icon} size={16} color={content} />}
        <Text variant="notice" color={content} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A single choice among `options`, then any `children`. It scrolls past the screen's gutters. */
export function ChipRow({ label, options = [], value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.length > 0 && (
        <Row role="radiogroup" aria-label={label} gap={spacing.sm}>
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              selected={option.value === value}
              label={option.label}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  fillTarget: { flex: 1 },
  fillChip: { justifyContent: "center", paddingHorizontal: 0 },
  label: { flexShrink: 1, fontFamily: fontFamilies.bold },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
