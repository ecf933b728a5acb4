import { StyleSheet } from "react-native";

import { radii, spacing } from "../../styles/tokens";
import { Row } from "../common";
import { PhotoLink } from "./PhotoLink";

/** Thumbnails that open the viewer, or nothing without `photoIds`. See `PhotoLink` for `paths`. */
export function PhotoLinkRow({ photoIds, paths }) {
  if (photoIds.length === 0) return null;
  return (
    <Row wrap gap={spacing.sm}>
      {photoIds.map((photoId, index) => (
        <PhotoLink
          key={photoId}
          photoIds={photoIds}
          index={index}
          paths={paths}
          style={styles.thumbnail}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, borderRadius: radii.tile },
});
