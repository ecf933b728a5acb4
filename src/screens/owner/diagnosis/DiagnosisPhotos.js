import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row, Touchable } from "../../../components/common";
import { RecordPhoto } from "../../../components/photos/RecordPhoto";
import { spacing } from "../../../styles/tokens";

export function DiagnosisPhotos({ photoIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photoIds.length === 0) return null;
  return (
    <Row gap={spacing.sm}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t("photos.open", { number: index + 1 })}
          onPress={() => navigation.navigate("PhotoViewer", { photoIds, index })}
          style={styles.thumbnail}
        >
          <RecordPhoto photoId={photoId} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, maxWidth: 82 },
});
