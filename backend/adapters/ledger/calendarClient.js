import { parseTimestamp } from "./proofCodec.js";
import { requestBytes } from "./requestBytes.js";
import { findAttestations } from "./timestampTree.js";

const headers = { Accept: "application/vnd.opentimestamps.v1" };

/** Submits `digest` to a calendar and returns its node, which ends in a pending attestation. */
export async function submitDigest(calendarUrl, digest, timeoutMs) {
  const url = `${calendarUrl}/digest`;
  const body = await requestBytes(url, { method: "POST", body: digest, headers, timeoutMs });
  if (!body) throw new Error(`${url} responded with status 404`);

  const timestamp = parseTimestamp(body, digest);
  if (findAttestations(timestamp, "pending").length === 0) {
    throw new Error(`${url} responded with no pending attestation`);
  }
  return timestamp;
}

/** Returns the calendar's node for `commitment`, or null while it is not in a block. */
export async function fetchTimestamp(calendarUrl, commitment, timeoutMs) {
  const url = `${calendarUrl}/timestamp/${commitment.toString("hex")}`;
  const body = await requestBytes(url, { headers, timeoutMs });
  return body && parseTimestamp(body, commitment);
}

/**
 * Checks a URL from a pending attestation, which is remote input, against an allow list.
 * @param {string[]} allowedUrls URLs whose host may start with `*.` to allow its subdomains
 */
export function isAllowedCalendar(calendarUrl, allowedUrls) {
  if (!URL.canParse(calendarUrl)) return false;
  const url = new URL(calendarUrl);
  return allowedUrls.some((allowedUrl) => {
    const allowed = new URL(allowedUrl);
    const isHostAllowed = allowed.hostname.startsWith("*.")
      ? url.hostname.endsWith(allowed.hostname.slice(1))
      : url.hostname === allowed.hostname;
    const exactComponents = ["protocol", "username", "port", "pathname", "search", "hash"];
    return isHostAllowed && exactComponents.every((name) => url[name] === allowed[name]);
  });
}
