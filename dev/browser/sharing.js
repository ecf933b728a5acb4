import { setStringAsync } from "expo-clipboard";
import { getAuthorizationHeaders } from "../../src/services/api/client";

function downloadUrl(href, fileName) {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** Copies shared text to the clipboard and to `sharedTexts`, and saves files as downloads. */
export function createSharing({ apiUrl, tokenStorage }) {
  const sharedTexts = [];
  return {
    sharedTexts,

    async shareText(message) {
      sharedTexts.push(message);
      await setStringAsync(message);
    },

    shareFile: async (uri) => downloadUrl(uri, ""),
    removeDownloads: async () => {},

    async shareDownload({ path, fileName }) {
      const token = await tokenStorage.getToken();
      const response = await fetch(apiUrl + path, {
        headers: getAuthorizationHeaders(token),
      });
      if (!response.ok) {
        throw new Error(`GET ${path} returned status ${response.status}`);
      }
      downloadUrl(URL.createObjectURL(await response.blob()), fileName);
    },
  };
}
