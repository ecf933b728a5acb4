export const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** The haversine distance between two `{lat, lng}` points. */
export function measureDistanceKm(from, to) {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const scale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** The smallest box of degrees that contains the circle of `radiusKm` around a point. */
export function calculateBounds({ lat, lng }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latitudeSpan = toDegrees(angle);
  const longitudeSpan = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat))));
  return {
    south: lat - latitudeSpan,
    north: lat + latitudeSpan,
    west: lng - longitudeSpan,
    east: lng + longitudeSpan,
  };
}

/** Whole miles and at least 1: exact distances would reveal where a home or a base is. */
export function roundToMiles(distanceKm) {
  return Math.max(1, Math.round(distanceKm / KM_PER_MILE));
}
