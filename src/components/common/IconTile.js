import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { getToneStyle, tones } from "../../styles/colors";
import { Icon } from "./Icon";

export function IconTile({ icon, tone = "primary", size = 44 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.34 };
  return (
    <View style={[styles.tile, shape, getToneStyle(colors, tone)]}>
      <Icon name={icon} size={size / 2} color={tones[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
