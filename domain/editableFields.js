/** The fields that an owner can set on each kind of row of the record. */
export const EDITABLE_FIELD_NAMES = {
  home: ["yearBuilt", "sqft", "beds", "baths", "heating"],
  system: [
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
  ],
  task: [
    "systemId",
    "templateCode",
    "title",
    "notes",
    "intervalCount",
    "intervalUnit",
    "dueOn",
    "lastDoneOn",
    "isArchived",
  ],
  entry: ["type", "date", "description", "vendor", "costCents", "systemId", "photoIds"],
};
