import { formatCents } from "@homestamp/domain/money";
import { i18n } from "../../../locales/i18n";
import { getEntryTitle } from "../../../utils/entries";
import { formatDate } from "../../../utils/format";

const FIELD_FORMATTERS = {
  type: (type) => i18n.t(`entries.types.${type}`),
  date: formatDate,
  costCents: formatCents,
  photoIds: (photoIds) => i18n.t("sync.photoCount", { count: photoIds.length }),
  systemId: (systemId, systems) => systems.find((system) => system.id === systemId)?.label,
  dueOn: formatDate,
  lastDoneOn: formatDate,
  warrantyEndsOn: formatDate,
  nextServiceDue: formatDate,
};

/**
 * One line for each of `fields` that the locale has wording for.
 * @param {{id: string, label: string}[]} systems Names the value of `systemId`.
 */
export function describeFields(row, fields, systems = []) {
  const labelledFields = fields.filter((field) => i18n.exists(`sync.fields.${field}`));
  return labelledFields.map((field) => {
    const format = FIELD_FORMATTERS[field] ?? String;
    const text = row[field] === null ? null : format(row[field], systems);
    return i18n.t(`sync.fields.${field}`, { value: text || i18n.t("sync.none") });
  });
}

/** Every field that the row's queued writes set, with its latest value. */
export function getQueuedValues({ items }) {
  return Object.assign({}, ...items.map((item) => item.values));
}

export function getRowTitle({ resource, localRow, items }) {
  if (!localRow) return items[0].title || i18n.t("entries.detail.title");
  if (resource === "entry") return getEntryTitle(localRow);
  return localRow.label ?? localRow.title ?? localRow.address;
}

/** Names the write that matters most: a create, else the latest one. */
export function getChangeName({ resource, items }) {
  const { operation } = items[0].operation === "create" ? items[0] : items.at(-1);
  return i18n.t(`sync.changes.${resource}.${operation}`);
}

/** The row's unsent values as plain text, for handing to a home's new owner. */
export function getShareText(unsyncedRow) {
  const values = getQueuedValues(unsyncedRow);
  const fields = Object.keys(values).filter(
    (field) => values[field] !== null && field !== "systemId" && field !== "photoIds",
  );
  const heading = `${getChangeName(unsyncedRow)}: ${getRowTitle(unsyncedRow)}`;
  const lines = describeFields(values, fields).filter((line) => line !== getRowTitle(unsyncedRow));
  return [heading, ...lines].join("\n");
}
