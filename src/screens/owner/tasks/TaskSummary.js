import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, Card, Column, Row, Text } from "../../../components/common";
import { SyncBadge } from "../../../components/sync/SyncBadge";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectSystemById } from "../../../store/record/recordSelectors";
import { spacing } from "../../../styles/tokens";
import { formatDate } from "../../../utils/format";
import { formatDueDate, formatInterval } from "../../../utils/taskDisplay";

export function TaskSummary({ task, children }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, task.systemId));
  return (
    <Card>
      <Column gap={2}>
        <Text variant="overline">{system?.label ?? t("entries.form.noSystem")}</Text>
        <Text role="heading" variant="heading">
          {task.title}
        </Text>
      </Column>
      <Row wrap gap={spacing.sm}>
        <Badge
          icon="clock-outline"
          tone={task.dueOn < today ? "warning" : "primary"}
          label={formatDueDate(task.dueOn, today)}
        />
        <Badge icon="repeat" tone="neutral" label={formatInterval(task)} />
        <SyncBadge rowId={task.id} />
      </Row>
      {Boolean(task.notes) && <Text>{task.notes}</Text>}
      {Boolean(task.lastDoneOn) && (
        <Text variant="secondary">
          {t("tasks.detail.lastDone", { date: formatDate(task.lastDoneOn) })}
        </Text>
      )}
      {children}
    </Card>
  );
}
