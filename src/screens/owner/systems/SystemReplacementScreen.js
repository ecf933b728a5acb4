import { getYear } from "@homestamp/domain/dates";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, SectionHeader } from "../../../components/common";
import { MissingRowScreen } from "../../../components/record/MissingRowScreen";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { WorkFields } from "../../../components/record/WorkFields";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectSystemById } from "../../../store/record/recordSelectors";
import { replaceSystem } from "../../../store/systems/systemThunks";
import { formatLabelInSentence } from "../../../utils/systemDisplay";
import { SubtypeField } from "./SubtypeField";
import { getSubtypeChanges, getUnitValues, toUnitChanges } from "./systemFormValues";
import { UnitFields } from "./UnitFields";

/** The entry keeps the old unit's details, because the system's own fields are overwritten. */
function describeReplacement(t, { label, brand, model, serialNumber, installYear }) {
  const summary = t("systems.replace.description", { name: formatLabelInSentence(label) });
  const details = [
    [brand, model].filter(Boolean).join(" "),
    serialNumber && t("systems.replace.previousSerialNumber", { serialNumber }),
    installYear && t("systems.replace.previousInstallYear", { year: installYear }),
  ].filter(Boolean);
  if (details.length === 0) return summary;
  return `${summary}\n${t("systems.replace.previous", { details: details.join(", ") })}`;
}

export function SystemReplacementScreen({ route }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, route.params.systemId));
  const form = useRecordForm({
    date: today,
    costCents: null,
    photos: [],
    subtype: system?.subtype ?? null,
    ...getUnitValues(),
  });
  const { control } = form;
  if (!system) return <MissingRowScreen resource="system" />;

  function save({ date, costCents, photos, subtype, ...unitValues }) {
    const changes = {
      installYear: getYear(date),
      ...getSubtypeChanges(system, subtype),
      ...toUnitChanges(unitValues),
    };
    const entry = {
      id: form.newRowId,
      type: system.kind === "appliance" ? "appliance" : "repair",
      description: describeReplacement(t, system),
      date,
      costCents,
      photos,
    };
    const message = t("systems.replace.saved");
    return form.saveAndClose(replaceSystem(system.id, changes, entry), { message });
  }

  return (
    <RecordFormScreen
      title={t("systems.replace.title")}
      form={form}
      saveLabel={t("systems.replace.save")}
      onSave={save}
    >
      <Banner
        icon="autorenew"
        message={t("systems.replace.intro", { name: formatLabelInSentence(system.label) })}
      />
      <WorkFields control={control} dateLabel={t("systems.replace.date")} />
      <SectionHeader title={t("systems.replace.newUnit")} />
      <SubtypeField control={control} kind={system.kind} />
      <UnitFields control={control} />
    </RecordFormScreen>
  );
}
