import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import { Column, Text } from "../common";

const BULLET = "• ";

/** Sets each line as a paragraph, and a line that starts with a bullet as a list item. */
export function AnswerText({ text }) {
  const lines = text.split("\n").filter((line) => line.trim() !== "");
  return (
    <Column gap={spacing.sm}>
      {lines.map((line, index) =>
        line.startsWith(BULLET) ? (
          <View key={index} style={styles.item}>
            <Text aria-hidden color="link">
              {BULLET.trim()}
            </Text>
            <Text selectable style={styles.itemText}>
              {line.slice(BULLET.length)}
            </Text>
          </View>
        ) : (
          <Text key={index} selectable>
            {line}
          </Text>
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: spacing.sm },
  itemText: { flexShrink: 1 },
});
