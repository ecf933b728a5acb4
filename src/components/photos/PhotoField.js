import { useEffect, useEffectEvent } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import { Column, FieldMessage, Row } from "../common";
import { CameraDeniedSheet } from "./CameraDeniedSheet";
import { AddPhotoTile, PhotoTile, PreparingTile } from "./PhotoTiles";
import { usePhotoCapture } from "./usePhotoCapture";

/**
 * The form value is an array of `{id, uri, width, height}`; a saved photo has only its `id`.
 * @param props.startWithCamera opens the camera when the field mounts
 */
export function PhotoField({ control, name, maxCount, required, hint, startWithCamera }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    defaultValue: [],
    rules: {
      validate(photos) {
        // Saving now would leave out the photo that is still being resized.
        if (capture.isPreparingRef.current) return t("photos.stillPreparing");
        return !required || photos.length > 0 || t("photos.required");
      },
    },
  });
  const photos = field.value;
  const remainingCount = maxCount - photos.length;
  const capture = usePhotoCapture(remainingCount, (added) => field.onChange([...photos, ...added]));
  const isPreparing = capture.status === "preparing";

  const openCamera = useEffectEvent(() => capture.addFromCamera());
  useEffect(() => {
    if (startWithCamera) openCamera();
  }, [startWithCamera]);

  function removePhoto(photoId) {
    if (!isPreparing) field.onChange(photos.filter((photo) => photo.id !== photoId));
  }

  return (
    <Column gap={spacing.xs}>
      <Row wrap gap={spacing.sm}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => removePhoto(photo.id)}
          />
        ))}
        {isPreparing && <PreparingTile />}
        {remainingCount > 0 && !isPreparing && (
          <Row gap={spacing.sm} style={styles.addTiles}>
            {" "}
            <AddPhotoTile
              icon="camera-plus-outline"
              label={t("photos.camera")}
              onPress={capture.addFromCamera}
            />
            <AddPhotoTile
              icon="image-plus-outline"
              label={t("photos.library")}
              onPress={capture.addFromLibrary}
            />
          </Row>
        )}
      </Row>
      <FieldMessage
        errorMessage={
          capture.status === "failed" ? t("photos.unreadable") : fieldState.error?.message
        }
        hint={remainingCount > 0 ? hint : t("photos.limit", { count: maxCount })}
      />
      <CameraDeniedSheet
        visible={capture.status === "denied"}
        onChooseFromLibrary={capture.addFromLibrary}
        onClose={capture.resetStatus}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  addTiles: { flexGrow: 1 },
});
