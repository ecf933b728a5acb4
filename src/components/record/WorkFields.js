import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectToday } from "../../store/device/deviceSlice";
import { DateField, FieldRow, MoneyField } from "../common";
import { PhotoField } from "../photos/PhotoField";

/** The `costCents`, `date` and `photos` of the entry that a finished job adds to the record. */
export function WorkFields({ control, dateLabel, photoHint }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  return (
    <>
      <FieldRow weights={[3, 4]}>
        <MoneyField control={control} name="costCents" label={t("entries.form.cost")} />
        <DateField control={control} name="date" label={dateLabel} maximumDate={today} />
      </FieldRow>
      <PhotoField
        control={control}
        name="photos"
        maxCount={LIMITS.photosPerEntry}
        hint={photoHint}
      />
    </>
  );
}
