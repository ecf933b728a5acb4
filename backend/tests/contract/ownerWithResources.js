import { createDiagnosis, TOILET_TEXT } from "../diagnoses/diagnosisFactories.js";
import { createShareLink, FULL_DISCLOSURE } from "../passport/passportFactories.js";
import {
  createPro,
  createRemoteOwner,
  postAcceptance,
  sendQuote,
  sendRequest,
} from "../requests/requestFactories.js";
import { getBody } from "../support/apiClient.js";
import {
  createEmail,
  createEntry,
  createPhoto,
  createSystem,
  createTask,
} from "../support/factories.js";
import { postTransfer } from "../transfers/transferFactories.js";

const JOB_OPERATION_IDS = ["uploadInvoice", "completeJob"];
const PRO_OPERATION_IDS = [
  "getProProfile",
  "saveProProfile",
  "listProRequests",
  "declineRequest",
  "createQuote",
  "reviseQuote",
  ...JOB_OPERATION_IDS,
];

/**
 * A Plus owner who has one of every resource. `knownValues` names them for `createSampleRequest`.
 * An operation on a new kind of resource fails the contract tests until it is added here.
 */
export async function createOwnerWithResources(server, operation) {
  const owner = await createRemoteOwner(server);
  await getBody(owner.post("/dev/plan", { plan: "plus" }));
  const homeId = owner.home.id;
  const photo = await createPhoto(owner);
  const entry = await createEntry(owner, { photoIds: [photo.id] });
  const system = await createSystem(owner);
  const link = await createShareLink(owner, FULL_DISCLOSURE);
  const diagnosis = await createDiagnosis(owner, { photoIds: [photo.id] });
  const pro = await createPro(server, owner);
  const request = await sendRequest(owner, { diagnosisId: diagnosis.id, issueCode: undefined });
  const quote = await sendQuote(pro, request);
  if (JOB_OPERATION_IDS.includes(operation?.operationId)) {
    await getBody(postAcceptance(owner, quote));
  }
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
    "requests/id": request.id,
    requestId: request.id,
    "photos/photoId": photo.id,
    "quotes/id": quote.id,
    text: TOILET_TEXT,
    email: createEmail(),
    buyerEmail: createEmail(),
  };
  return { ...owner, pro, knownValues };
}

/** The owner, or the pro who quoted the owner's request, as the operation's role requires. */
export function getCaller(owner, { operationId }) {
  return PRO_OPERATION_IDS.includes(operationId) ? owner.pro : owner;
}
