import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radii, sizes, spacing } from "../../styles/tokens";
import { Icon, Text, Touchable } from "../common";
import { RecordPhoto } from "./RecordPhoto";

// Four tiles fit across a screen 390 points wide.
const TILE_SIZE = 82;

export function PhotoTile({ photo, number, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <RecordPhoto
        photoId={photo.id}
        uri={photo.uri}
        label={t("photos.photo", { number })}
        style={styles.photo}
      />
      <Touchable
        aria-label={t("photos.remove", { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={[styles.removeMark, { backgroundColor: colors.ink }]}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

export function AddPhotoTile({ icon, label, ...touchableProps }) {
  const { colors } = useTheme();
  const tileColors = { backgroundColor: colors.surface, borderColor: colors.link };
  return (
    <Touchable style={[styles.tile, styles.dashed, tileColors]} {...touchableProps}>
      <Icon name={icon} size={26} color="link" />
      <Text variant="label" color="link">
        {label}
      </Text>
    </Touchable>
  );
}

export function PreparingTile() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.linkContainer }]}>
      <ActivityIndicator aria-label={t("photos.preparing")} color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: TILE_SIZE },
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  dashed: { flexGrow: 1, borderWidth: 1, borderStyle: "dashed" },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: 6,
  },
  removeMark: { padding: spacing.xs, borderRadius: radii.pill },
});
