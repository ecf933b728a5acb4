import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, FieldRow, Row } from "../../../components/common";
import { RecordPhoto } from "../../../components/photos/RecordPhoto";
import { useServices } from "../../../context/ServicesContext";
import { radii, spacing } from "../../../styles/tokens";
import { getShareText } from "./describeChanges";

/** For the unsent changes of a home that has left the account. */
export function ShareActions({ row, onDiscard }) {
  const { t } = useTranslation();
  const { photoFiles, sharing } = useServices();
  const photos = row.items.flatMap((item) => item.photos);
  const sharePhoto = (photo) =>
    sharing.shareFile(photoFiles.getUri(photo.path), { mimeType: "image/jpeg" });

  return (
    <>
      {photos.map((photo, index) => (
        <Row key={photo.id} gap={spacing.xs}>
          <RecordPhoto photoId={photo.id} style={styles.photo} />
          <Button
            compact
            variant="text"
            label={t("sync.sharePhoto", { number: index + 1 })}
            onPress={() => sharePhoto(photo)}
          />
        </Row>
      ))}
      <FieldRow>
        <Button
          compact
          variant="tonal"
          icon="share-variant-outline"
          label={t("sync.share")}
          onPress={() => sharing.shareText(getShareText(row))}
        />
        <Button compact variant="dangerText" label={t("sync.discard")} onPress={onDiscard} />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, borderRadius: radii.tile },
});
