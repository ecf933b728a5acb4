import { findHomeByAddressKey } from "../../database/queries/homeQueries.js";

/**
 * An addressKey has no ZIP, but one postal city can have the same street address in two ZIPs, as
 * a city and its suburb do. The home that is entered second gets a key that ends in its ZIP.
 * @param {import("./resolveAddress.js").ResolvedAddress} address
 */
export async function chooseZipKey(database, { addressKey, zip, record }) {
  if (!zip) return addressKey;
  const zipKey = `${addressKey}|${zip}`;
  if (await findHomeByAddressKey(database, zipKey)) return zipKey;
  // The addresses of one public record can lie in two ZIPs, as on a corner lot.
  if (record) return addressKey;
  const home = await findHomeByAddressKey(database, addressKey);
  return home?.zip && home.zip !== zip ? zipKey : addressKey;
}
