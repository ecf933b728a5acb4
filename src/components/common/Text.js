import { Text as PaperText, useTheme } from "react-native-paper";
import { typography } from "../../styles/typography";

const SECONDARY_VARIANTS = new Set(["secondary", "label", "overline"]);
// As in the system fonts, large variants scale less, so that one word still fits a line.
const LARGE_VARIANTS = new Set(["display", "title", "headline", "heading"]);

/**
 * @param props.variant a key of `typography`
 * @param props.color a key of the theme's colors
 */
export function Text({ variant = "body", color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.has(variant) ? "textSecondary" : "text";
  return (
    <PaperText
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.5 : 2}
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
