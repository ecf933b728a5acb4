import { isTakingQuotes } from "@homestamp/domain/proRequests";
import { pickGivenFields } from "../fields.js";
import { roundToMiles } from "../pros/geography.js";
import { presentNearbyPro } from "../pros/matchPros.js";
import { findProQuote, findRecipient, isHiredPro } from "./requestAccess.js";

/** The empty value of each snapshot field that the owner wrote or that comes from the record. */
export const EMPTY_PRIVATE_FIELDS = { description: "", system: null, photoIds: [], history: [] };

const COMMON_FIELD_NAMES = [
  "id",
  "status",
  "cancelReason",
  "isInherited",
  "trade",
  "title",
  "snapshot",
  "window",
  "notes",
  "createdAt",
];
const STAGES_WITH_DETAILS = ["new", "quoted", "scheduled", "completed"];

/** Where one recipient stands on a request. */
function getProStage(request, proId) {
  if (isHiredPro(request, proId)) {
    return request.status === "accepted" ? "scheduled" : request.status;
  }
  if (findRecipient(request, proId).hasDeclined) return "declined";
  if (isTakingQuotes(request)) return findProQuote(request, proId) ? "quoted" : "new";
  return request.job ? "lost" : "cancelled";
}

function presentJob({ invoicePhotoId, ...job }, homeId) {
  return { ...job, invoicePhotoId: job.completedOn && homeId ? invoicePhotoId : null };
}

function getCommonFields(request) {
  return { ...pickGivenFields(request, COMMON_FIELD_NAMES), proCount: request.recipients.length };
}

function presentToOwner(request) {
  const { homeId, diagnosisId, systemId, contactPhone, recipients, quotes, job } = request;
  return {
    ...getCommonFields(request),
    homeId,
    diagnosisId,
    systemId,
    contactPhone,
    proIds: recipients.map((pro) => pro.id),
    pros: recipients.map(presentNearbyPro),
    quotes,
    job: job && presentJob(job, homeId),
  };
}

/** Leaves out what an earlier owner and the pros wrote to each other. */
function presentToLaterOwner(request) {
  const snapshot = { ...request.snapshot, description: "", history: [] };
  return presentToOwner({ ...request, snapshot, recipients: [], quotes: [] });
}

/** A later owner never chose this pro, so the pro gets only the address. */
function presentContact({ address, ownerEmail, contactPhone, isInherited }) {
  if (address === null) return null;
  return { address, email: isInherited ? null : ownerEmail, phone: contactPhone };
}

function presentToPro(request, proId) {
  const stage = getProStage(request, proId);
  const isHired = isHiredPro(request, proId);
  const hasDetails = STAGES_WITH_DETAILS.includes(stage);
  const hiddenDetails = { notes: "", snapshot: { ...request.snapshot, ...EMPTY_PRIVATE_FIELDS } };
  return {
    ...getCommonFields(request),
    ...(!hasDetails && hiddenDetails),
    stage,
    distanceMiles: roundToMiles(findRecipient(request, proId).distanceKm),
    quotes: request.quotes.filter((quote) => quote.proId === proId),
    job: isHired ? presentJob(request.job, request.homeId) : null,
    contact: isHired && hasDetails ? presentContact(request) : null,
  };
}

/** Turns a request's row into the API's ProRequest, for a user with access to it. */
export function presentRequest(request, user) {
  if (request.ownerId !== user.id) return presentToPro(request, user.id);
  return request.isInherited ? presentToLaterOwner(request) : presentToOwner(request);
}
