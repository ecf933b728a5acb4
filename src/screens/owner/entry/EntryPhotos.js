import { StyleSheet } from "react-native";

import { Column, Row } from "../../../components/common";
import { PhotoLink } from "../../../components/photos/PhotoLink";
import { radii, spacing } from "../../../styles/tokens";

/** The first photo large and the others as thumbnails. Each opens the viewer. */
export function EntryPhotos({ photoIds }) {
  const [cover, ...thumbnails] = photoIds.map((photoId, index) => (
    <PhotoLink
      key={photoId}
      photoIds={photoIds}
      index={index}
      size={index === 0 ? "full" : "thumbnail"}
      style={index === 0 ? styles.cover : styles.thumbnail}
    />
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
