import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { View } from "react-native";
import { useTheme } from "react-native-paper";

/** Decorative: hidden from screen readers. `color` is a key of the theme's colors. */
export function Icon({ name, size = 22, color = "text" }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
