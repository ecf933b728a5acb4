import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import { InvalidReceiptError, StoreUnavailableError } from "./storeErrors.js";

const GOOGLE_API_URL = "https://androidpublisher.googleapis.com";
const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const REQUEST_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;
const BAD_TOKEN_STATUSES = [400, 404, 410];

/**
 * An authenticated client for the `purchases` resources of the Google Play Developer API.
 *
 * @param {object} settings
 * @param {string} settings.packageName
 * @param {{client_email: string, private_key: string, token_uri: string}} settings.serviceAccount
 *   the content of the service account's JSON key file
 * @param {string} [settings.apiUrl]
 */
export function createGooglePlayClient(
  { packageName, serviceAccount, apiUrl = GOOGLE_API_URL },
  clock,
) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const privateKey = createPrivateKey(serviceAccount.private_key);
  let accessToken = null;

  async function requestAccessToken() {
    const nowMs = clock.now().getTime();
    const issuedAt = Math.floor(nowMs / 1000);
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + 3600)
      .sign(privateKey);
    const { status, body } = await fetchJson(serviceAccount.token_uri, {
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
    });
    if (status !== 200) throw new StoreUnavailableError(`Google OAuth returned status ${status}`);
    return {
      value: body.access_token,
      expiresAtMs: nowMs + body.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS,
    };
  }

  async function sendRequest(method, path, requestBody) {
    if (!accessToken || accessToken.expiresAtMs <= clock.now().getTime()) {
      accessToken = await requestAccessToken();
    }
    const { status, body } = await fetchJson(`${purchasesUrl}${path}`, {
      method,
      headers: { Authorization: `Bearer ${accessToken.value}`, "Content-Type": "application/json" },
      body: JSON.stringify(requestBody),
    });
    if (status < 300) return body;
    if (status === 401) accessToken = null;
    const message = `Google Play returned status ${status}`;
    if (BAD_TOKEN_STATUSES.includes(status)) throw new InvalidReceiptError(message);
    throw new StoreUnavailableError(message);
  }

  return {
    get: (path) => sendRequest("GET", path),
    post: (path, body) => sendRequest("POST", path, body),
  };
}

async function fetchJson(url, options) {
  try {
    const response = await fetch(url, {
      ...options,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    // Acknowledge and consume reply with an empty body.
    return { status: response.status, body: response.ok && text ? JSON.parse(text) : null };
  } catch (cause) {
    throw new StoreUnavailableError(`The request to Google failed: ${cause.message}`, { cause });
  }
}
