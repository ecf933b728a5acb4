import { suggestTasks } from "@homestamp/domain/starterPlan";
import { groupTasks } from "@homestamp/domain/tasks";
import { createSelector } from "@reduxjs/toolkit";

import { i18n } from "../../locales/i18n";
import { selectToday } from "../device/deviceSlice";
import { selectAllTasks, selectSystems, selectTasks } from "../record/recordSelectors";

export const selectTaskGroups = createSelector([selectTasks, selectToday], groupTasks);

/** The starter tasks that the current home lacks, as the values of new tasks. */
export const selectTaskSuggestions = createSelector(
  [selectSystems, selectAllTasks, selectToday],
  (systems, tasks, today) =>
    suggestTasks({ systems, tasks, today }).map((suggestion) => ({
      ...suggestion,
      title: i18n.t(`tasks.templates.${suggestion.templateCode}.title`),
      notes: i18n.t(`tasks.templates.${suggestion.templateCode}.notes`),
    })),
);
