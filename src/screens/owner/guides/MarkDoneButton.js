import { findIssueSystem } from "@homestamp/domain/requestDefaults";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, Button } from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { useRecordWrite } from "../../../hooks/useRecordWrite";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectEntryById, selectSystems } from "../../../store/record/recordSelectors";
import { createEntry } from "../../../store/record/recordWrites";
import { getGuideKind } from "./guideKind";

/** @param {string[]} props.photoIds Uploaded photos of the problem, to attach to the entry. */
export function MarkDoneButton({ issue, photoIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecord = useRecordWrite();
  const { createId } = useServices();
  const [entryId] = useState(createId);
  const today = useSelector(selectToday);
  const systems = useSelector(selectSystems);
  const savedEntry = useSelector((state) => selectEntryById(state, entryId));

  function saveRepair() {
    const entry = {
      id: entryId,
      type: "repair",
      date: today,
      description: t(`guides.entry.${getGuideKind(issue)}`, { name: issue.name }),
      systemId: findIssueSystem(issue, systems)?.id ?? null,
      photos: photoIds.map((id) => ({ id })),
    };
    return writeRecord(createEntry(entry), { message: t("guides.markedDone") });
  }

  if (savedEntry) {
    return (
      <Banner
        tone="success"
        message={t("guides.saved")}
        actionLabel={t("guides.editEntry")}
        onAction={() => navigation.navigate("EntryForm", { entryId })}
      />
    );
  }
  return <Button variant="tonal" icon="check" label={t("guides.markDone")} onPress={saveRepair} />;
}
