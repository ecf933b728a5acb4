import { useTranslation } from "react-i18next";

import { useRecordWrite } from "../../hooks/useRecordWrite";
import { addSuggestedTasks } from "../../store/tasks/taskThunks";
import { joinDetails, formatShortDate } from "../../utils/format";
import { formatInterval } from "../../utils/taskDisplay";
import { IconButton } from "../common";
import { TaskRow } from "./TaskRow";

export function TaskSuggestionRow({ suggestion }) {
  const { t } = useTranslation();
  const writeRecord = useRecordWrite();
  const message = t("tasks.suggestions.added", { count: 1 });
  const start = t("tasks.suggestions.start", { date: formatShortDate(suggestion.dueOn) });
  return (
    <TaskRow
      task={suggestion}
      tone="neutral"
      subtitle={joinDetails([formatInterval(suggestion), start])}
      onPress={undefined}
      right={
        <IconButton
          icon="plus"
          color="link"
          label={t("tasks.suggestions.add", { title: suggestion.title })}
          onPress={() => writeRecord(addSuggestedTasks([suggestion]), { message })}
        />
      }
    />
  );
}
