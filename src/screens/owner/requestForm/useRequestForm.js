import { createSnapshot } from "@homestamp/domain/proRequests";
import { useNavigation } from "@react-navigation/native";
import { createSelector } from "@reduxjs/toolkit";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useApiForm } from "../../../hooks/useApiForm";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import {
  selectCurrentHome,
  selectEntries,
  selectSystems,
} from "../../../store/record/recordSelectors";
import {
  useCreateRequestMutation,
  useListProMatchesQuery,
} from "../../../store/requests/requestsApi";
import { selectUnsyncedRows } from "../../../store/syncQueue/syncSelectors";
import { getDefaultValues } from "./requestFormValues";

// The server copies its own rows, so a row with queued changes would differ from the preview.
const selectSyncedRecord = createSelector(
  [selectSystems, selectEntries, selectUnsyncedRows],
  (systems, entries, unsyncedRows) => {
    const unsyncedIds = new Set(unsyncedRows.map(({ id }) => id));
    const isSynced = ({ id }) => !unsyncedIds.has(id);
    return { systems: systems.filter(isSynced), entries: entries.filter(isSynced) };
  },
);

/** @param {{issue?: object, diagnosis?: object, replacedRequest?: object}} source */
export function useRequestForm(source) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { createId, haptics } = useServices();
  const home = useSelector(selectCurrentHome);
  const record = useSelector(selectSyncedRecord);
  const [id] = useState(createId);
  const [defaultValues] = useState(() => getDefaultValues(source, record));
  const [position, setPosition] = useState();
  const [createRequest] = useCreateRequestMutation();

  const form = useApiForm({
    defaultValues,
    codeToField: { invalid_phone: "contactPhone" },
    onSubmit: sendRequest,
  });
  const values = useWatch({ control: form.control });
  const allowExit = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);

  const { issue, diagnosis, replacedRequest } = source;
  const search = {
    homeId: home.id,
    position: position ?? undefined,
    replacesRequestId: replacedRequest?.id,
  };
  const matches = useListProMatchesQuery(
    values.trade ? { ...search, trade: values.trade } : skipToken,
  );

  const system = record.systems.find((row) => row.id === values.systemId);
  const entries = record.entries.filter((entry) => values.entryIds.includes(entry.id));
  const photoIds = values.photos.map((photo) => photo.id);
  const { description } = values;
  const job = { home, issue, diagnosis, description, photoIds, system, entries };

  function openRequest(requestId) {
    allowExit();
    if (replacedRequest) navigation.popTo("RequestDetail", { requestId });
    else navigation.replace("RequestDetail", { requestId });
  }

  async function sendRequest(fields) {
    const { error } = await createRequest({
      ...fields,
      ...search,
      id,
      diagnosisId: diagnosis?.id,
      issueCode: issue?.code,
      systemId: system?.id,
      entryIds: entries.map((entry) => entry.id),
      proIds: matches.currentData.items.map((pro) => pro.id),
    });
    if (error?.code === "pros_changed") matches.refetch();
    if (error) throw error;
    haptics.notifySuccess();
    showToast(t("requests.form.sent"));
    openRequest(id);
  }

  const snapshot = createSnapshot(job, values);
  return { form, values, record, snapshot, matches, position, setPosition, openRequest };
}
