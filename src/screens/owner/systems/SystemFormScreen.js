import { LIMITS } from "@homestamp/domain/limits";
import { SYSTEM_KINDS } from "@homestamp/domain/systemTypes";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  FieldRow,
  NumberField,
  PickerField,
  RequiredTextField,
  SectionHeader,
  YearField,
} from "../../../components/common";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { selectSystemById } from "../../../store/record/recordSelectors";
import { saveSystem } from "../../../store/systems/systemThunks";
import { getDefaultLabel } from "../../../utils/systemDisplay";
import { SubtypeField } from "./SubtypeField";
import { getTypeDefaults, getUnitValues, toUnitChanges } from "./systemFormValues";
import { UnitFields } from "./UnitFields";

const NEW_SYSTEM = { kind: "hvac", subtype: null, label: "" };

function getFormValues(system = { ...NEW_SYSTEM, ...getTypeDefaults(NEW_SYSTEM) }) {
  const { kind, subtype = null, label, installYear = null, expectedLifeYears } = system;
  return { kind, subtype, label, installYear, expectedLifeYears, ...getUnitValues(system) };
}

export function SystemFormScreen({ route }) {
  const { t } = useTranslation();
  const system = useSelector((state) => selectSystemById(state, route.params?.systemId));
  const form = useRecordForm(getFormValues(system));
  const { control, getValues, setValue } = form;
  const kind = useWatch({ control, name: "kind" });

  function applyTypeDefaults() {
    const { label, expectedLifeYears } = getTypeDefaults(getValues());
    setValue("label", label);
    setValue("expectedLifeYears", expectedLifeYears);
  }

  function resetSubtype() {
    setValue("subtype", null);
    applyTypeDefaults();
  }

  function save(values) {
    const changes = { ...values, label: values.label.trim(), ...toUnitChanges(values) };
    const message = t("systems.form.saved", { label: changes.label });
    return form.saveAndClose(saveSystem(system?.id ?? form.newRowId, changes), { message });
  }

  return (
    <RecordFormScreen
      title={t(system ? "systems.form.editTitle" : "systems.form.addTitle")}
      form={form}
      saveLabel={t("systems.form.save")}
      onSave={save}
    >
      {!system && (
        <PickerField
          control={control}
          name="kind"
          label={t("systems.form.kind")}
          options={SYSTEM_KINDS.map((value) => ({ value, label: getDefaultLabel(value) }))}
          rules={{ onChange: resetSubtype }}
        />
      )}
      <SubtypeField control={control} kind={kind} rules={{ onChange: applyTypeDefaults }} />
      <RequiredTextField
        control={control}
        name="label"
        label={t("systems.form.label")}
        maxLength={LIMITS.nameLength}
      />
      <FieldRow>
        <YearField control={control} name="installYear" label={t("systems.form.installYear")} />
        <NumberField
          required
          control={control}
          name="expectedLifeYears"
          label={t("systems.form.expectedLifeYears")}
          min={1}
          max={LIMITS.maxLifeYears}
        />
      </FieldRow>
      <SectionHeader title={t("systems.form.labelSection")} />
      <UnitFields control={control} />
    </RecordFormScreen>
  );
}
