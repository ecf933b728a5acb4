import { useTranslation } from "react-i18next";

import { useRecordWrite } from "../../hooks/useRecordWrite";
import { addSuggestedTasks } from "../../store/tasks/taskThunks";
import { formatShortDate } from "../../utils/format";
import { IconButton } from "../common";
import { TaskRow } from "./TaskRow";

export function TaskSuggestionRow({ suggestion }) {
  const { t } = useTranslation();
  const writeRecord = useRecordWrite();
  const message = t("tasks.suggestions.added", { count: 1 });
  return (
    <TaskRow
      task={suggestion}
      tone="neutral"
      dueText={t("tasks.suggestions.start", { date: formatShortDate(suggestion.dueOn) })}
      showsInterval
      onPress={undefined}
      accessory={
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
