import { EmergencyScreen } from "../../screens/owner/guides/EmergencyScreen";
import { GuideLibraryScreen } from "../../screens/owner/guides/GuideLibraryScreen";
import { GuideScreen } from "../../screens/owner/guides/GuideScreen";

const emergencyRoute = { name: "Emergency", component: EmergencyScreen, path: "emergency" };

export const guideRoutes = {
  guest: [emergencyRoute],
  owner: [
    { name: "GuideLibrary", component: GuideLibraryScreen, path: "guides" },
    { name: "Guide", component: GuideScreen, path: "guides/:issueCode" },
    emergencyRoute,
  ],
  pro: [emergencyRoute],
};
