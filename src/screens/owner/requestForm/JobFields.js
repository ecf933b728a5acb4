import { LIMITS } from "@homestamp/domain/limits";
import { REQUEST_LIMITS } from "@homestamp/domain/proRequests";
import { TRADES } from "@homestamp/domain/trades";
import { useTranslation } from "react-i18next";

import { PickerField, RequiredTextField, TextField } from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";

const TRADE_OPTIONS = TRADES.map(({ code, name }) => ({ value: code, label: name }));

/** The fields of a job with no diagnosis. A catalog issue supplies the trade and the title. */
export function JobFields({ control, hasIssue }) {
  const { t } = useTranslation();
  return (
    <>
      {!hasIssue && (
        <>
          <PickerField
            required
            control={control}
            name="trade"
            label={t("requests.form.trade")}
            options={TRADE_OPTIONS}
          />
          <RequiredTextField
            control={control}
            name="title"
            label={t("requests.form.jobTitle")}
            placeholder={t("requests.form.jobTitleExample")}
            maxLength={LIMITS.nameLength}
          />
        </>
      )}
      <TextField
        multiline
        control={control}
        name="description"
        label={t("requests.form.description")}
        rules={{ maxLength: LIMITS.textLength }}
      />
      <PhotoField control={control} name="photos" maxCount={REQUEST_LIMITS.photoCount} />
    </>
  );
}
