import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export function Stat({ value, label, color, align, style }) {
  return (
    <View accessible style={[styles.stat, style]}>
      <Text variant="heading" color={color} align={align}>
        {value}
      </Text>
      <Text variant="secondary" color={color} align={align}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { maxWidth: "100%" },
});
