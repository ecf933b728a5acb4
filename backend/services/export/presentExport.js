import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { getPhotoFile } from "../bundle/bundleFormat.js";
import { pickGivenFields } from "../fields.js";

const HOME_FIELDS = ["id", "address", ...EDITABLE_FIELD_NAMES.home, "score"];
const SYSTEM_FIELDS = ["id", ...EDITABLE_FIELD_NAMES.system];
const TASK_FIELDS = ["id", ...EDITABLE_FIELD_NAMES.task];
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
