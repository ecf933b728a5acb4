import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radii, sizes, spacing } from "../../../styles/tokens";
import { Text } from "../Text";

/** A field's validation message, or its `hint` when there is none. */
export function FieldMessage({ errorMessage, hint }) {
  if (errorMessage) {
    return (
      <Text role="alert" aria-live="polite" variant="notice" color="error" style={styles.message}>
        {errorMessage}
      </Text>
    );
  }
  return hint ? (
    <Text variant="secondary" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

/**
 * The outlined box of a field, with its label inside and its message below.
 * @param props.children the value; the control itself carries the accessible label
 * @param props.overlay a control that covers the whole box
 */
export function FieldFrame({ label, isFocused, errorMessage, hint, right, overlay, children }) {
  const { colors } = useTheme();
  const isHighlighted = isFocused || Boolean(errorMessage);
  const highlightColor = errorMessage ? "error" : "link";
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          isHighlighted && [styles.highlighted, { borderColor: colors[highlightColor] }],
        ]}
      >
        <View style={styles.content}>
          <Text aria-hidden variant="label" color={isHighlighted ? highlightColor : undefined}>
            {label}
          </Text>
          {children}
        </View>
        {right}
        {overlay}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // The padding offsets the thicker border, so the content does not move.
  highlighted: { borderWidth: 2, paddingHorizontal: spacing.md - 1, paddingVertical: 6 },
  content: { flex: 1, paddingVertical: 2 },
  message: { paddingHorizontal: spacing.xs },
});
