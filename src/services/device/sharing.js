import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { getAuthorizationHeaders } from "../api/client";

const getDownloadDirectory = () => new Directory(Paths.cache, "downloads");

export function createSharing({ apiUrl, tokenStorage }) {
  return {
    // expo-sharing accepts only files, so text goes through React Native's Share.
    shareText: (message) => Share.share({ message }),
    shareFile: shareAsync,

    /** Streams the API's `path` into the cache, then opens the share sheet with the file. */
    async shareDownload({ path, fileName, mimeType }) {
      const headers = getAuthorizationHeaders(await tokenStorage.getToken());
      const directory = getDownloadDirectory();
      directory.create({ idempotent: true });
      // On Android a task waits 60 s for data, where `File.downloadFileAsync` waits 10 s.
      // On iOS a background session would wait for an unreachable server instead of failing.
      const task = File.createDownloadTask(apiUrl + path, new File(directory, fileName), {
        headers,
        sessionType: "foreground",
      });
      const file = await task.downloadAsync();
      await shareAsync(file.uri, { mimeType });
    },

    /** An export holds the whole record, so it must not outlive the session. */
    async removeDownloads() {
      const directory = getDownloadDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
