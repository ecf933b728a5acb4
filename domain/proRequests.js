import { detectHazards } from "./hazards.js";
import { addIssueHazard } from "./issueHazards.js";
import { estimateLocalPrice } from "./localPrice.js";

/** The OpenAPI file repeats these. */
export const REQUEST_LIMITS = {
  photoCount: 4,
  historyCount: 20,
  workDoneLength: 3000,
  costReasonLength: 500,
};

/** True until a quote is accepted or the request is cancelled. */
export function isTakingQuotes({ status }) {
  return status === "open" || status === "quoted";
}

export function isLiveRequest(request) {
  return isTakingQuotes(request) || request.status === "accepted";
}

/** @returns {"below" | "fair" | "above" | null} Null when the job has no price range. */
export function compareToFairRange(amountCents, { priceLowCents, priceHighCents }) {
  if (priceLowCents === null) return null;
  if (amountCents < priceLowCents) return "below";
  return amountCents > priceHighCents ? "above" : "fair";
}

/** "Portland 97214" for "418 Alder Street, Portland, OR 97214". */
function describeLocality({ address, zip }) {
  const city = address.split(",").at(-2).trim();
  return zip ? `${city} ${zip}` : city;
}

function describeSystem({ label, installYear, brand, model }) {
  return { label, installYear, brand, model };
}

function describeEntry(entry, { sharesCosts, sharesPhotos }) {
  const { id, type, date, description } = entry;
  const costCents = sharesCosts ? entry.costCents : null;
  return { id, type, date, description, costCents, photoIds: sharesPhotos ? entry.photoIds : [] };
}

/**
 * Builds all that a pro learns about a job. The app previews the result and the server stores it.
 * @param {object} job
 * @param {import("./catalog/issues.js").Issue} [job.issue] Absent for a job that the owner describes.
 * @param {{hazards: object[]}} [job.diagnosis]
 * @param {object[]} job.entries The history to share.
 * @param {{sharesCosts?: boolean, sharesPhotos?: boolean}} sharing Applies to `job.entries`.
 */
export function createSnapshot(job, sharing) {
  const { home, issue, diagnosis, description, photoIds, system, entries } = job;
  const hazards = addIssueHazard(diagnosis?.hazards ?? detectHazards(description), issue);
  const price = issue && estimateLocalPrice(issue, home.state);
  return {
    issueCode: issue?.code ?? null,
    description,
    part: issue?.part ?? null,
    urgency: hazards.length > 0 ? "hazard" : (issue?.urgency ?? null),
    hazards,
    priceLowCents: price?.priceLowCents ?? null,
    priceHighCents: price?.priceHighCents ?? null,
    locality: describeLocality(home),
    system: system ? describeSystem(system) : null,
    photoIds,
    history: entries.map((entry) => describeEntry(entry, sharing)),
  };
}

export function listSnapshotPhotoIds({ photoIds, history }) {
  return [...photoIds, ...history.flatMap((entry) => entry.photoIds)];
}
