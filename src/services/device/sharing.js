import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { getAuthorizationHeaders } from "../api/client";

export function createSharing({ apiUrl, tokenStorage }) {
  return {
    // expo-sharing accepts only files, so text goes through React Native's Share.
    shareText: (message) => Share.share({ message }),

    shareFile: shareAsync,

    /** Streams the API's `path` into the cache, then opens the share sheet with the file. */
    async shareDownload({ path, fileName, mimeType }) {
      const token = await tokenStorage.getToken();
      const file = await File.downloadFileAsync(apiUrl + path, new File(Paths.cache, fileName), {
        headers: getAuthorizationHeaders(token),
        idempotent: true,
      });
      await shareAsync(file.uri, { mimeType });
    },
  };
}
