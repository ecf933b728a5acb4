import { formatCents, formatWholeDollars } from "@homestamp/domain/money";
import { i18n } from "../locales/i18n";
import { formatMoneyRange, joinDetails } from "./format";

/** "$185", or "$185.50" when there are cents. */
export function formatPrice(cents) {
  return cents % 100 === 0 ? formatWholeDollars(cents) : formatCents(cents);
}

/** Null for a job with no price range. */
export function formatFairRange({ priceLowCents, priceHighCents }) {
  return priceLowCents === null ? null : formatMoneyRange(priceLowCents, priceHighCents);
}

export function describePro({ distanceMiles, completedJobCount }) {
  return joinDetails([
    i18n.t("requests.distance", { count: distanceMiles }),
    i18n.t("requests.jobsDone", { count: completedJobCount }),
  ]);
}

export function getRequestPhotoPath(requestId, photoId) {
  return `/requests/${requestId}/photos/${photoId}`;
}

/** An open request that every pro has declined. */
export function isDeclinedByAllPros({ status, pros }) {
  return status === "open" && pros.every((pro) => pro.hasDeclined);
}
