import { listProsInRange } from "../../database/queries/proQueries.js";
import { calculateBounds, EARTH_RADIUS_KM, measureDistanceKm, roundToMiles } from "./geography.js";

const RADIUS_KM = 25;
const MAX_PRO_COUNT = 3;
const MAX_POSITION_OFFSET_KM = 10;

/** Whether the phone's `position` is close enough to stand in for the home's coordinates. */
export function isAtHome(home, position) {
  return Boolean(position) && measureDistanceKm(home, position) <= MAX_POSITION_OFFSET_KM;
}

/**
 * @param {{lat: number, lng: number}} [search.position]
 * @param {string[]} [search.proIds] Considers only these pros.
 * @param {object} [search.replacedRequest] Leaves out the pros who turned this request down.
 */
export function matchPros(database, home, { trade, position, proIds, replacedRequest }) {
  const center = isAtHome(home, position) ? position : home;
  const decliners = replacedRequest?.recipients.filter((pro) => pro.hasDeclined) ?? [];
  return listProsInRange(database, {
    trade,
    center,
    bounds: calculateBounds(center, RADIUS_KM),
    earthRadiusKm: EARTH_RADIUS_KM,
    radiusKm: RADIUS_KM,
    onlyProIds: proIds ?? null,
    excludedProIds: decliners.map((pro) => pro.id),
    limit: MAX_PRO_COUNT,
  });
}

/** Turns a matched pro or a recipient into the API's NearbyPro. */
export function presentNearbyPro({ distanceKm, ...pro }) {
  return { ...pro, distanceMiles: roundToMiles(distanceKm) };
}
