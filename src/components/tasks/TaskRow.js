import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { selectToday } from "../../store/device/deviceSlice";
import { selectSystemById } from "../../store/record/recordSelectors";
import { joinDetails } from "../../utils/format";
import { formatDueDate, getTaskIcon } from "../../utils/taskDisplay";
import { ListRow } from "../common";

/** A task or a suggested task. It opens the task unless `rowProps` replaces `onPress`. */
export function TaskRow({ task, detail, ...rowProps }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, task.systemId));
  return (
    <ListRow
      icon={getTaskIcon(task, system)}
      tone={task.dueOn < today ? "warning" : "primary"}
      title={task.title}
      subtitle={joinDetails([formatDueDate(task.dueOn, today), detail])}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      {...rowProps}
    />
  );
}
