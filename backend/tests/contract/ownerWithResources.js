import { createDiagnosis, TOILET_TEXT } from "../diagnoses/diagnosisFactories.js";
import { createShareLink, FULL_DISCLOSURE } from "../passport/passportFactories.js";
import { getBody } from "../support/apiClient.js";
import {
  createEmail,
  createEntry,
  createOwner,
  createPhoto,
  createSystem,
  createTask,
} from "../support/factories.js";
import { postTransfer } from "../transfers/transferFactories.js";

/**
 * A Plus owner who has one of every resource. `knownValues` names them for `createSampleRequest`.
 * An operation on a new kind of resource fails the contract tests until it is added here.
 */
export async function createOwnerWithResources(server) {
  const owner = await createOwner(server);
  await getBody(owner.post("/dev/plan", { plan: "plus" }));
  const homeId = owner.home.id;
  const photo = await createPhoto(owner);
  const entry = await createEntry(owner, { photoIds: [photo.id] });
  const system = await createSystem(owner);
  const link = await createShareLink(owner, FULL_DISCLOSURE);
  const diagnosis = await createDiagnosis(owner);
  const transfer = await getBody(postTransfer(owner, { buyerEmail: createEmail() }));

  const knownValues = {
    homeId,
    "homes/id": homeId,
    "entries/id": entry.id,
    "photos/id": photo.id,
    "systems/id": system.id,
    "tasks/id": (await createTask(owner)).id,
    "share-links/id": link.id,
    "verify/code": link.code,
    "passport/code": link.code,
    "diagnoses/id": diagnosis.id,
    "transfers/id": transfer.id,
    text: TOILET_TEXT,
    email: createEmail(),
    buyerEmail: createEmail(),
  };
  return { ...owner, knownValues };
}
