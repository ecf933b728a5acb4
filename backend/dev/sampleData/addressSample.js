import { addPublicRecords } from "../addPublicRecords.js";
import { listFictionalHomes } from "../fictionalHomes.js";

const SOURCE = { id: "samples", name: "Fictional sample homes", isSample: true };

export const addressSample = {
  name: "address",
  add: ({ database }) => addPublicRecords(database, SOURCE, listFictionalHomes()),
};
