import { INTERVAL_UNITS } from "@homestamp/domain/tasks";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  FieldRow,
  ListCard,
  NumberField,
  PickerField,
  SwitchField,
} from "../../../components/common";

const MAX_INTERVAL_COUNT = 365;

export function IntervalFields({ control }) {
  const { t } = useTranslation();
  const isRecurring = useWatch({ control, name: "isRecurring" });
  return (
    <>
      <ListCard>
        <SwitchField control={control} name="isRecurring" label={t("tasks.form.isRecurring")} />
      </ListCard>
      {isRecurring && (
        <FieldRow>
          <NumberField
            required
            control={control}
            name="intervalCount"
            label={t("tasks.form.intervalCount")}
            min={1}
            max={MAX_INTERVAL_COUNT}
          />
          <PickerField
            control={control}
            name="intervalUnit"
            label={t("tasks.form.intervalUnit")}
            options={INTERVAL_UNITS.map((value) => ({
              value,
              label: t(`tasks.form.units.${value}`),
            }))}
          />
        </FieldRow>
      )}
    </>
  );
}
