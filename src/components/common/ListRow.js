import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { tones } from "../../styles/colors";
import { sizes, spacing } from "../../styles/tokens";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * @param props.left replaces the icon tile
 * @param props.right replaces the chevron; with large text it moves below the subtitle
 */
export function ListRow({
  title,
  titleLines,
  subtitle,
  overline,
  icon,
  tone = "primary",
  left,
  right,
  style,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {left ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        {Boolean(overline) && (
          <Text variant="overline" color={tones[tone].content}>
            {overline}
          </Text>
        )}
        <Text variant="rowTitle" numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {isLargeText && <View style={styles.stacked}>{right}</View>}
      </View>
      {!isLargeText && right}
      {isPressable && right === undefined && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
  stacked: { alignItems: "flex-start" },
});
