import { TaskDetailScreen } from "../../screens/owner/tasks/TaskDetailScreen";
import { TaskFormScreen } from "../../screens/owner/tasks/TaskFormScreen";
import { TasksScreen } from "../../screens/owner/tasks/TasksScreen";

export const taskRoutes = {
  owner: [
    { name: "Tasks", component: TasksScreen, path: "tasks" },
    { name: "TaskDetail", component: TaskDetailScreen },
    { name: "TaskForm", component: TaskFormScreen },
  ],
};
