import { SystemDetailScreen } from "../../screens/owner/systems/SystemDetailScreen";
import { SystemFormScreen } from "../../screens/owner/systems/SystemFormScreen";
import { SystemReplacementScreen } from "../../screens/owner/systems/SystemReplacementScreen";
import { SystemsScreen } from "../../screens/owner/systems/SystemsScreen";
import { TagApplianceScreen } from "../../screens/owner/systems/TagApplianceScreen";

export const systemRoutes = {
  ownerTabs: [{ name: "Systems", component: SystemsScreen, path: "systems" }],
  owner: [
    { name: "SystemDetail", component: SystemDetailScreen, path: "systems/:systemId" },
    { name: "SystemForm", component: SystemFormScreen },
    { name: "SystemReplacement", component: SystemReplacementScreen },
    { name: "TagAppliance", component: TagApplianceScreen },
  ],
};
