const HTTPS_URL = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Returns the API's base URL with no trailing slash. Tokens must never travel in clear text. */
export function parseApiUrl(value) {
  if (!HTTPS_URL.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL with no query when the app is built; received ${value}`,
    );
  }
  return value.replace(/\/+$/, "");
}
