import { createZipStream } from "../services/createZipStream.js";
import { generateExportFiles, loadExport } from "../services/export/exportFiles.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { sendDownload } from "./sendDownload.js";

export function createExportController(dependencies) {
  return {
    async exportHome({ user, params }, response) {
      const home = await getOwnedHome(dependencies.database, user, params.id);
      const homeExport = await loadExport(dependencies, home);
      const archive = createZipStream(generateExportFiles(dependencies, homeExport));
      await sendDownload(response, "homestamp-export.zip", archive);
    },
  };
}
