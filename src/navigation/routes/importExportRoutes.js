import { ExportScreen } from "../../screens/owner/export/ExportScreen";
import { ImportScreen } from "../../screens/owner/import/ImportScreen";

export const importExportRoutes = {
  owner: [
    { name: "Import", component: ImportScreen, path: "import" },
    { name: "Export", component: ExportScreen, path: "export" },
  ],
};
