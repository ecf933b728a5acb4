import { addressErrors } from "../../errors/addressErrors.js";
import { ApiError } from "../../errors/ApiError.js";
import { describeAddress } from "./resolveAddress.js";
import { suggestAddresses } from "./suggestAddresses.js";

/**
 * Returns the public record of exactly `addressText`.
 * @throws {ApiError} `address_not_found`, with what the app needs to continue in `details`.
 */
export async function lookUpAddress(database, addressText) {
  const found = await describeAddress(database, addressText);
  if (found?.record) {
    return { address: found.address, lat: found.lat, lng: found.lng, ...found.record };
  }
  const locatedAddress = found?.address ?? null;
  // An address that several records share has no facts, so suggesting it again would loop.
  const suggestions = (await suggestAddresses(database, addressText)).filter(
    ({ address }) => !locatedAddress || !address.startsWith(locatedAddress),
  );
  throw new ApiError(addressErrors.addressNotFound, { details: { locatedAddress, suggestions } });
}
