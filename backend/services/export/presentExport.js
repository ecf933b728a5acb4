import { getPhotoFile } from "../bundle/bundleFormat.js";
import { pickGivenFields } from "../fields.js";

const HOME_FIELDS = ["id", "address", "yearBuilt", "sqft", "beds", "baths", "heating", "score"];
const SYSTEM_FIELDS = [
  "id",
  "kind",
  "subtype",
  "label",
  "installYear",
  "expectedLifeYears",
  "nextServiceDue",
  "brand",
  "model",
  "serialNumber",
  "warrantyEndsOn",
  "isArchived",
];
const TASK_FIELDS = [
  "id",
  "systemId",
  "title",
  "notes",
  "intervalCount",
  "intervalUnit",
  "dueOn",
  "lastDoneOn",
  "isArchived",
];
const ENTRY_FIELDS = [
  "id",
  "type",
  "date",
  "description",
  "vendor",
  "costCents",
  "quotedCents",
  "systemId",
  "parentEntryId",
  "source",
  "firstAnchorDate",
];

/** Builds the content of home.json. Entries come from the passport, so they agree with the proofs. */
export function presentExport({ exportedAt, passport, systems, tasks }) {
  return {
    schema: "export/1",
    exportedAt,
    home: pickGivenFields(passport.home, HOME_FIELDS),
    systems: systems.map((system) => pickGivenFields(system, SYSTEM_FIELDS)),
    tasks: tasks.map((task) => pickGivenFields(task, TASK_FIELDS)),
    // The passport also lists removed entries, which have no content.
    entries: passport.entries.filter((entry) => entry.date).map(presentEntry),
  };
}

function presentEntry(entry) {
  const intactPhotos = entry.photos.filter((photo) => !photo.isDamaged);
  return {
    ...pickGivenFields(entry, ENTRY_FIELDS),
    photoFiles: intactPhotos.map((photo) => getPhotoFile(photo.sha256)),
  };
}
