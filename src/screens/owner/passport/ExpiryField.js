import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, NumberField, Row, SectionHeader } from "../../../components/common";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { spacing } from "../../../styles/tokens";

const PRESET_DAYS = [7, 30, 90];
const MAX_DAYS = 90;

/** Presets, and a number field for any other duration. */
export function ExpiryField({ control }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field } = useController({ control, name: "expiryPreset" });
  const options = [
    ...PRESET_DAYS.map((count) => ({ value: count, label: t("passport.form.days", { count }) })),
    { value: null, label: t("passport.form.otherDays") },
  ];

  return (
    <>
      <SectionHeader title={t("passport.form.expiry")} />
      <Row
        role="radiogroup"
        aria-label={t("passport.form.expiry")}
        wrap={isLargeText}
        gap={spacing.sm}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={value === field.value}
            selected={value === field.value}
            fill={!isLargeText}
            label={label}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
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
