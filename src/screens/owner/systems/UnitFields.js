import { LIMITS } from "@homestamp/domain/limits";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField, FieldRow, TextField, TextLink } from "../../../components/common";

const NAME_RULES = { maxLength: LIMITS.nameLength };
const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false, rules: NAME_RULES };

/** Brand, model, serial number and warranty: the fields that describe one physical unit. */
export function UnitFields({ control }) {
  const { t } = useTranslation();
  const { field: warranty } = useController({ control, name: "warrantyEndsOn" });
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="brand"
          label={t("systems.form.brand")}
          autoCapitalize="words"
          rules={NAME_RULES}
        />
        <TextField
          control={control}
          name="model"
          label={t("systems.form.model")}
          {...CODE_INPUT_PROPS}
        />
      </FieldRow>
      <TextField
        control={control}
        name="serialNumber"
        label={t("systems.form.serialNumber")}
        {...CODE_INPUT_PROPS}
      />
      <DateField control={control} name="warrantyEndsOn" label={t("systems.form.warrantyEndsOn")} />
      {warranty.value && (
        <TextLink label={t("systems.form.clearWarranty")} onPress={() => warranty.onChange(null)} />
      )}
    </>
  );
}
