import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { tones } from "../../styles/colors";
import { sizes, spacing } from "../../styles/tokens";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * With large text, the icon tile is omitted and `right` moves below the subtitle.
 * @param props.left replaces the icon tile
 * @param props.right a badge or a value that replaces the chevron
 * @param props.accessory a switch, button or icon that replaces the chevron and never moves
 * @param props.stacksWhenNarrow also moves `right` below the subtitle in a narrow window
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
  accessory,
  stacksWhenNarrow,
  style,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isStacked = isLargeText || (stacksWhenNarrow && isNarrow);
  const isPressable = Boolean(containerProps.onPress);
  const hasChevron = isPressable && right === undefined && accessory === undefined;
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {left ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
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
        {isStacked && right && <View style={styles.stacked}>{right}</View>}
      </View>
      {!isStacked && right}
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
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
  stacked: { alignItems: "flex-start", marginTop: spacing.xs },
});
