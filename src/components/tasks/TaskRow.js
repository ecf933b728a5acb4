import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { selectToday } from "../../store/device/deviceSlice";
import { selectSystemById } from "../../store/record/recordSelectors";
import { joinDetails } from "../../utils/format";
import { formatDueDate, formatInterval, getTaskIcon } from "../../utils/taskDisplay";
import { ListRow } from "../common";

/**
 * A task or a suggested task. It opens the task unless `rowProps` replaces `onPress`.
 * @param {string} [props.dueText] replaces the wording of the due date
 */
export function TaskRow({ task, dueText, showsInterval, ...rowProps }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, task.systemId));
  const isCompact = useIsCompactLayout();
  const details = [dueText ?? formatDueDate(task.dueOn, today)];
  if (showsInterval) details.push(formatInterval(task));

  return (
    <ListRow
      icon={getTaskIcon(task, system)}
      tone={task.dueOn < today ? "warning" : "primary"}
      title={task.title}
      subtitle={isCompact ? details.join("\n") : joinDetails(details)}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      {...rowProps}
    />
  );
}
