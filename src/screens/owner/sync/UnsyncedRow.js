import { ListRow } from "../../../components/common";
import { ENTRY_ICONS } from "../../../utils/entries";
import { formatTimeAgo, joinDetails } from "../../../utils/format";
import { getChangeName, getRowTitle } from "./describeChanges";

const RESOURCE_ICONS = {
  entry: "note-text-outline",
  system: "water-boiler",
  task: "calendar-check-outline",
  home: "home-outline",
};

export function UnsyncedRow({ row, ...rowProps }) {
  return (
    <ListRow
      icon={ENTRY_ICONS[row.localRow?.type] ?? RESOURCE_ICONS[row.resource]}
      title={getRowTitle(row)}
      titleLines={2}
      subtitle={joinDetails([getChangeName(row), formatTimeAgo(row.items.at(-1).queuedAt)])}
      {...rowProps}
    />
  );
}
