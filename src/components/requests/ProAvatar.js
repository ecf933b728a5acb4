import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radii } from "../../styles/tokens";
import { Text } from "../common";

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join("");
}

export function ProAvatar({ businessName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.linkContainer }]}>
      <Text variant="button" color="link" maxFontSizeMultiplier={1}>
        {getInitials(businessName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
