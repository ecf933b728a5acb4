import { LIMITS } from "@homestamp/domain/limits";
import { getDefaultLifeYears } from "@homestamp/domain/systemTypes";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { StreakHint } from "../../../components/cards/StreakHint";
import { RequiredTextField, YearField } from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";
import { LabelReader } from "../../../components/reading/LabelReader";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { useServices } from "../../../context/ServicesContext";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectSystemById } from "../../../store/record/recordSelectors";
import { tagSystem } from "../../../store/systems/systemThunks";
import { formatLabelInSentence, getDefaultLabel } from "../../../utils/systemDisplay";
import { SubtypeField } from "./SubtypeField";
import { getTypeDefaults, getUnitValues, toUnitChanges } from "./systemFormValues";
import { UnitFields } from "./UnitFields";

function getFormValues(system, suggestedSubtype) {
  return {
    photos: [],
    subtype: system?.subtype ?? suggestedSubtype,
    label:
      system?.label ?? (suggestedSubtype ? getDefaultLabel("appliance", suggestedSubtype) : ""),
    installYear: system?.installYear ?? null,
    ...getUnitValues(system),
  };
}

/** Adds an appliance, or tags the label of the existing system in `route.params.systemId`. */
export function TagApplianceScreen({ route }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, route.params?.systemId));
  const form = useRecordForm(getFormValues(system, route.params?.subtype ?? null));
  const [entryId] = useState(useServices().createId);
  const { control, getValues, setValue } = form;
  const hasPhoto = useWatch({ control, name: "photos" }).length > 0;
  const kind = system?.kind ?? "appliance";

  function applyDefaultLabel() {
    setValue("label", getTypeDefaults({ kind, ...getValues() }).label, { shouldValidate: true });
  }

  function save({ photos, subtype, label, installYear, ...unitValues }) {
    const isSameType = system && subtype === (system.subtype ?? null);
    const changes = {
      kind,
      subtype,
      label: label.trim(),
      installYear,
      expectedLifeYears: isSameType ? system.expectedLifeYears : getDefaultLifeYears(kind, subtype),
      ...toUnitChanges(unitValues),
    };
    const description = t("systems.tag.description", {
      name: formatLabelInSentence(changes.label),
    });
    const entry = { id: entryId, type: "appliance", date: today, description, photos };
    const thunk = tagSystem(system?.id ?? form.newRowId, changes, entry);
    return form.saveAndClose(thunk, { message: t("systems.tag.saved", { label: changes.label }) });
  }

  return (
    <RecordFormScreen
      title={t("systems.tag.title")}
      form={form}
      saveLabel={t("systems.tag.save")}
      onSave={save}
    >
      <PhotoField
        control={control}
        name="photos"
        maxCount={LIMITS.photosPerEntry}
        hint={hasPhoto ? undefined : t("systems.tag.photoHint")}
      />
      <LabelReader form={form} />
      <SubtypeField control={control} kind={kind} rules={{ onChange: applyDefaultLabel }} />
      <RequiredTextField
        control={control}
        name="label"
        label={t("systems.form.label")}
        placeholder={t("systems.tag.labelPlaceholder")}
        maxLength={LIMITS.nameLength}
      />
      <YearField control={control} name="installYear" label={t("systems.form.installYear")} />
      <UnitFields control={control} />
      <StreakHint qualifies />
    </RecordFormScreen>
  );
}
