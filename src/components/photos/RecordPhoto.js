import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radii } from "../../styles/tokens";
import { Icon } from "../common";
import { usePhotoSource } from "./usePhotoSource";

/**
 * A photo that fills its frame. An icon shows until it loads, and if it cannot.
 * Takes the options of `usePhotoSource`; `style` sets the frame's dimensions.
 */
export function RecordPhoto({ photoId, uri, path, size = "thumbnail", label, style }) {
  const { colors } = useTheme();
  const source = usePhotoSource({ photoId, uri, path, size });
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.linkContainer, borderColor: colors.outline },
        style,
      ]}
    >
      <Icon name="image-outline" color="link" />
      <Image
        source={source}
        recyclingKey={photoId}
        contentFit="cover"
        accessibilityLabel={label ?? ""}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    // Outlines a white receipt on a white card.
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
