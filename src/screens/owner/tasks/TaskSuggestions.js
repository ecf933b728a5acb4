import { useTranslation } from "react-i18next";

import { Banner, ListCard, SectionHeader } from "../../../components/common";
import { TaskSuggestionRow } from "../../../components/tasks/TaskSuggestionRow";
import { useRecordWrite } from "../../../hooks/useRecordWrite";
import { addSuggestedTasks } from "../../../store/tasks/taskThunks";

export function TaskSuggestions({ suggestions }) {
  const { t } = useTranslation();
  const writeRecord = useRecordWrite();
  const message = t("tasks.suggestions.added", { count: suggestions.length });
  return (
    <>
      <SectionHeader
        title={t("tasks.suggestions.title")}
        actionLabel={t("tasks.suggestions.addAll")}
        onAction={() => writeRecord(addSuggestedTasks(suggestions), { message })}
      />
      <Banner icon="auto-fix" message={t("tasks.suggestions.intro")} />
      <ListCard>
        {suggestions.map((suggestion) => (
          <TaskSuggestionRow
            key={`${suggestion.templateCode}-${suggestion.systemId}`}
            suggestion={suggestion}
          />
        ))}
      </ListCard>
    </>
  );
}
