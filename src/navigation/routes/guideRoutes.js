import { EmergencyScreen } from "../../screens/owner/guides/EmergencyScreen";
import { GuideLibraryScreen } from "../../screens/owner/guides/GuideLibraryScreen";
import { GuideScreen } from "../../screens/owner/guides/GuideScreen";

export const guideRoutes = {
  owner: [
    { name: "GuideLibrary", component: GuideLibraryScreen, path: "guides" },
    { name: "Guide", component: GuideScreen, path: "guides/:issueCode" },
    { name: "Emergency", component: EmergencyScreen, path: "emergency" },
  ],
};
