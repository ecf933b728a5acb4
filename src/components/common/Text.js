import { Text as PaperText, useTheme } from "react-native-paper";
import { typography } from "../../styles/typography";

const SECONDARY_VARIANTS = new Set(["secondary", "label", "overline"]);

/**
 * @param props.variant a key of `typography`
 * @param props.color a key of the theme's colors
 */
export function Text({ variant = "body", color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.has(variant) ? "textSecondary" : "text";
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
