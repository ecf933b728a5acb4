import { StyleSheet } from "react-native";

import { Row } from "../../../components/common";
import { PhotoLink } from "../../../components/photos/PhotoLink";
import { spacing } from "../../../styles/tokens";

export function DiagnosisPhotos({ photoIds }) {
  if (photoIds.length === 0) return null;
  return (
    <Row gap={spacing.sm}>
      {photoIds.map((photoId, index) => (
        <PhotoLink
          key={photoId}
          photoIds={photoIds}
          index={index}
          containerStyle={styles.thumbnail}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, maxWidth: 82 },
});
