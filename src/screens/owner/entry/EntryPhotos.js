import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row, Touchable } from "../../../components/common";
import { RecordPhoto } from "../../../components/photos/RecordPhoto";
import { radii, spacing } from "../../../styles/tokens";

/** The first photo large and the others as thumbnails. Each opens the viewer. */
export function EntryPhotos({ photoIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [cover, ...thumbnails] = photoIds.map((photoId, index) => (
    <Touchable
      key={photoId}
      aria-label={t("photos.open", { number: index + 1 })}
      onPress={() => navigation.navigate("PhotoViewer", { photoIds, index })}
    >
      {index === 0 ? (
        <RecordPhoto photoId={photoId} size="full" style={styles.cover} />
      ) : (
        <RecordPhoto photoId={photoId} style={styles.thumbnail} />
      )}
    </Touchable>
  ));

  return (
    <Column gap={spacing.sm}>
      {cover}
      {thumbnails.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {thumbnails}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 10, borderRadius: radii.card },
  thumbnail: { width: 64, borderRadius: radii.tile },
});
