import { getYear } from "@homestamp/domain/dates";
import { SERVICE_ENTRY_TYPES } from "@homestamp/domain/score";
import { createSelector } from "@reduxjs/toolkit";

import { i18n } from "../../locales/i18n";
import { formatLabelInSentence } from "../../utils/systemDisplay";
import { selectEntries, selectSystems, selectTasks } from "../record/recordSelectors";

function formatQuestion(key, values) {
  return i18n.t(`agent.suggestions.${key}`, values);
}

function formatSystemQuestion(key, system) {
  return system && formatQuestion(key, { name: formatLabelInSentence(system.label) });
}

/** Questions that the current home's record can answer. */
export const selectSuggestedQuestions = createSelector(
  [selectEntries, selectSystems, selectTasks],
  (entries, systems, tasks) => {
    const paidEntry = entries.find((entry) => entry.costCents > 0);
    const serviceEntry = entries.find(
      (entry) => entry.systemId && SERVICE_ENTRY_TYPES.includes(entry.type),
    );
    const servicedSystem = systems.find((system) => system.id === serviceEntry?.systemId);
    const datedSystem = systems.find((system) => system.installYear);
    return [
      tasks.length > 0 && formatQuestion("due"),
      paidEntry && formatQuestion("spending", { year: getYear(paidEntry.date) }),
      formatSystemQuestion("lastService", servicedSystem),
      formatSystemQuestion("age", datedSystem),
      datedSystem && formatQuestion("forecast"),
      systems.some((system) => system.warrantyEndsOn) && formatQuestion("warranties"),
      formatQuestion("score"),
      formatQuestion("help"),
    ].filter(Boolean);
  },
);
