const HTTPS_URL = /^https:\/\/[^\s/?#]+\S*$/;

function parsePageUrl(settingName, value) {
  if (!HTTPS_URL.test(value)) {
    throw new Error(
      `${settingName} must be an https:// URL when the app is built; received ${value}`,
    );
  }
  return value;
}

/** Returns the URLs of the operator's pages. Both stores require them of an app with a subscription. */
export function parseLegalUrls({ terms, privacy }) {
  return {
    terms: parsePageUrl("EXPO_PUBLIC_TERMS_URL", terms),
    privacy: parsePageUrl("EXPO_PUBLIC_PRIVACY_URL", privacy),
  };
}
