import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import { getRequestPhotoPath } from "../../utils/requestDisplay";
import { Row, Touchable } from "../common";
import { RecordPhoto } from "../photos/RecordPhoto";

/** @param {string} [props.requestId] Absent in the preview, where the owner's own route serves. */
export function RequestPhotos({ requestId, photoIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photoIds.length === 0) return null;
  const paths = requestId && photoIds.map((photoId) => getRequestPhotoPath(requestId, photoId));
  return (
    <Row wrap gap={spacing.sm}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t("photos.open", { number: index + 1 })}
          onPress={() => navigation.navigate("PhotoViewer", { photoIds, paths, index })}
        >
          <RecordPhoto photoId={photoId} path={paths?.[index]} style={styles.photo} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72 },
});
