import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipRow, NumberField, SectionHeader } from "../../../components/common";

const PRESET_DAYS = [7, 30, 90];
const MAX_DAYS = 90;

/** Presets, and a number field for any other duration. */
export function ExpiryField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "expiryPreset" });
  const options = [
    ...PRESET_DAYS.map((count) => ({ value: count, label: t("passport.form.days", { count }) })),
    { value: null, label: t("passport.form.otherDays") },
  ];

  return (
    <>
      <SectionHeader title={t("passport.form.expiry")} />
      <ChipRow
        label={t("passport.form.expiry")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === null && (
        <NumberField
          required
          control={control}
          name="customDays"
          label={t("passport.form.dayCount")}
          min={1}
          max={MAX_DAYS}
        />
      )}
    </>
  );
}
