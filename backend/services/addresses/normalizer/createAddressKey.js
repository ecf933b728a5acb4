/**
 * The identity of a home: equal for every spelling of one address and unit.
 * It holds the city and not the ZIP, which people and assessors often omit.
 */
export function createAddressKey(address) {
  return [
    address.state,
    address.city,
    address.houseNumber,
    address.predirection,
    address.streetName,
    address.streetType,
    address.postdirection,
    address.unit,
  ].join("|");
}
