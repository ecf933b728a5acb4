import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";

export function DiagnoseFields({ control }) {
  const { t } = useTranslation();

  function validateText(text, { photos }) {
    return photos.length > 0 || text.trim() !== "" || t("diagnosis.capture.empty");
  }

  return (
    <>
      <PhotoField control={control} name="photos" maxCount={LIMITS.photosPerDiagnosis} />
      <TextField
        multiline
        control={control}
        name="text"
        label={t("diagnosis.capture.textLabel")}
        placeholder={t("diagnosis.capture.textPlaceholder")}
        rules={{ maxLength: LIMITS.textLength, validate: validateText }}
      />
    </>
  );
}
