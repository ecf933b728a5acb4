import { LIMITS } from "@homestamp/domain/limits";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  DateField,
  FieldRow,
  MoneyField,
  PickerField,
  TextField,
} from "../../../components/common";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectAllSystems } from "../../../store/record/recordSelectors";

const OWNER_ENTRY_TYPES = ["repair", "receipt", "appliance", "inspection", "note"];

/** @param props.isAnnotation hides the type, since an annotation is always a note */
export function EntryFields({ control, isAnnotation }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const systems = useSelector(selectAllSystems);
  const systemId = useWatch({ control, name: "systemId" });

  const typeOptions = OWNER_ENTRY_TYPES.map((value) => ({
    value,
    label: t(`entries.types.${value}`),
  }));
  const systemOptions = systems
    .filter((system) => !system.isArchived || system.id === systemId)
    .map((system) => ({ value: system.id, label: system.label }));

  // A snapped receipt needs no typing: its photo or its vendor says what it is.
  function validateDescription(description, { photos, vendor }) {
    const isIdentified = description.trim() !== "" || photos.length > 0 || vendor.trim() !== "";
    return isIdentified || t("entries.form.descriptionRequired");
  }

  return (
    <>
      {!isAnnotation && (
        <PickerField
          control={control}
          name="type"
          label={t("entries.form.type")}
          options={typeOptions}
        />
      )}
      <FieldRow weights={[3, 4]}>
        <MoneyField control={control} name="costCents" label={t("entries.form.cost")} />
        <DateField
          control={control}
          name="date"
          label={t("entries.form.date")}
          minimumDate={LIMITS.earliestEntryDate}
          maximumDate={today}
          rules={{ validate: (date) => date <= today || t("entries.errors.future_date") }}
        />
      </FieldRow>
      <PickerField
        control={control}
        name="systemId"
        label={t("entries.form.system")}
        options={[{ value: null, label: t("entries.form.noSystem") }, ...systemOptions]}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t("entries.form.description")}
        rules={{ maxLength: LIMITS.textLength, validate: validateDescription }}
      />
      <TextField
        control={control}
        name="vendor"
        label={t("entries.form.vendor")}
        autoCapitalize="words"
        rules={{ maxLength: LIMITS.nameLength }}
      />
    </>
  );
}
