import { LIMITS } from "@homestamp/domain/limits";

/** The accepted range of each numeric fact, as props of its field. */
export function getFactRanges(currentYear) {
  const yearRange = { min: LIMITS.earliestYear, max: currentYear };
  return {
    yearBuilt: yearRange,
    roofYear: yearRange,
    hvacYear: yearRange,
    sqft: { min: 1, max: LIMITS.maxSqft },
    beds: { min: 0, max: LIMITS.maxRoomCount },
    baths: { min: 0, max: LIMITS.maxRoomCount, decimal: true },
  };
}

/** Returns `facts` with null in place of each number that its field would reject. */
export function omitInvalidFacts(facts, currentYear) {
  const validFacts = { ...facts };
  for (const [name, { min, max, decimal }] of Object.entries(getFactRanges(currentYear))) {
    const value = facts[name];
    const isNumber = decimal ? Number.isFinite(value) : Number.isInteger(value);
    validFacts[name] = isNumber && value >= min && value <= max ? value : null;
  }
  return validFacts;
}
