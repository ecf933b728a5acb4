import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import { getRequestPhotoPath } from "../../utils/requestDisplay";
import { Row } from "../common";
import { PhotoLink } from "../photos/PhotoLink";

/** @param {string} [props.requestId] Absent in the preview, where the owner's own route serves. */
export function RequestPhotos({ requestId, photoIds }) {
  if (photoIds.length === 0) return null;
  const paths = requestId && photoIds.map((photoId) => getRequestPhotoPath(requestId, photoId));
  return (
    <Row wrap gap={spacing.sm}>
      {photoIds.map((photoId, index) => (
        <PhotoLink
          key={photoId}
          photoIds={photoIds}
          index={index}
          paths={paths}
          style={styles.photo}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72 },
});
