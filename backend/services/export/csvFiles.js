import { formatDecimalDollars } from "@homestamp/domain/money";
import { stringify } from "csv-stringify/sync";
import { escapeFormula } from "../formulaEscaping.js";

const CSV_OPTIONS = {
  header: true,
  // Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
  bom: true,
  record_delimiter: "windows",
  // Quotes keep outer spaces on import, and keep a cell whole in a spreadsheet that splits at semicolons.
  quoted_string: true,
  cast: { string: escapeFormula, boolean: (value) => (value ? "yes" : "no") },
};

/** @param {Record<string, (item: object) => unknown>} gettersByHeader */
function formatCsv(items, gettersByHeader) {
  const getters = Object.values(gettersByHeader);
  const rows = items.map((item) => getters.map((getValue) => getValue(item)));
  return stringify(rows, { ...CSV_OPTIONS, columns: Object.keys(gettersByHeader) });
}

function formatCost(cents) {
  return cents === null ? null : formatDecimalDollars(cents);
}

function createSystemLabelGetter(systems) {
  const labelsById = new Map(systems.map(({ id, label }) => [id, label]));
  return ({ systemId }) => labelsById.get(systemId);
}

/** The import detects the first six headers. */
export function formatEntriesCsv({ entries, systems }) {
  return formatCsv(entries, {
    date: (entry) => entry.date,
    type: (entry) => entry.type,
    description: (entry) => entry.description,
    cost: (entry) => formatCost(entry.costCents),
    vendor: (entry) => entry.vendor,
    system: createSystemLabelGetter(systems),
    "quoted cost": (entry) => formatCost(entry.quotedCents),
    source: (entry) => entry.source,
    photos: (entry) => entry.photoFiles.join(" "),
  });
}

export function formatSystemsCsv({ systems }) {
  return formatCsv(systems, {
    name: (system) => system.label,
    kind: (system) => system.kind,
    "install year": (system) => system.installYear,
    "expected life in years": (system) => system.expectedLifeYears,
    brand: (system) => system.brand,
    model: (system) => system.model,
    "serial number": (system) => system.serialNumber,
    "warranty ends": (system) => system.warrantyEndsOn,
    "next service": (system) => system.nextServiceDue,
    archived: (system) => system.isArchived,
  });
}

export function formatTasksCsv({ tasks, systems }) {
  return formatCsv(tasks, {
    title: (task) => task.title,
    system: createSystemLabelGetter(systems),
    due: (task) => task.dueOn,
    "last done": (task) => task.lastDoneOn,
    "repeats every": (task) => task.intervalCount,
    unit: (task) => task.intervalUnit,
    notes: (task) => task.notes,
    archived: (task) => task.isArchived,
  });
}
