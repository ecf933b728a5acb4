import { StyleSheet, TextInput } from "react-native";
import { useTheme } from "react-native-paper";
import { fontFamilies } from "../../../styles/typography";

/** A themed `TextInput` with no frame; its parent shows the focus. */
export function Input({ style, ...inputProps }) {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.link}
      keyboardAppearance={dark ? "dark" : "light"}
      style={[
        styles.input,
        { color: colors.text },
        !inputProps.value && styles.empty,
        inputProps.multiline && styles.multiline,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: 22,
    padding: 0,
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  empty: { fontFamily: fontFamilies.medium },
  multiline: { minHeight: 84, marginTop: 2, textAlignVertical: "top" },
});
