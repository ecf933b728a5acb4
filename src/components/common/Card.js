import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { getToneStyle } from "../../styles/colors";
import { radii, spacing } from "../../styles/tokens";
import { Divider } from "./Layout";
import { Touchable } from "./Touchable";

export function Card({ tone = "neutral", selected, onPress, style, ...viewProps }) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    getToneStyle(colors, tone),
    { boxShadow: `0 6px 16px ${colors.shadow}` },
    selected && [styles.selected, { borderColor: colors.primary }],
    style,
  ];
  if (onPress) {
    return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.md, borderWidth: 1, borderRadius: radii.card },
  selected: { borderWidth: 2, padding: spacing.md - 1 },
  list: { gap: 0, paddingVertical: spacing.xs },
});
