import { routeGroups } from "./routes";
import { TAB_ICONS } from "./tabIcons";

export const TABS_ROUTE_NAME = "Tabs";

const TAB_ORDER = Object.keys(TAB_ICONS);

// The other owner screens read the current home.
const HOME_INDEPENDENT_ROUTE_NAMES = new Set([
  "Account",
  "AddressEntry",
  "Appearance",
  "ChangeEmail",
  "ChangePassword",
  "DeleteAccount",
  "Emergency",
  "Guide",
  "GuideLibrary",
  "HomeSetup",
  "PhotoViewer",
  "Plan",
  "PrefillReview",
  "Purchase",
  "SyncStatus",
  "TransferOffer",
  "Verify",
  "VerifyEmail",
]);

function collectRoutes(groupKey) {
  return routeGroups.flatMap((group) => group[groupKey] ?? []);
}

function collectTabs(groupKey) {
  return collectRoutes(groupKey).sort(
    (first, second) => TAB_ORDER.indexOf(first.name) - TAB_ORDER.indexOf(second.name),
  );
}

/** For each navigation mode: the bottom of its stack, its tabs, and its other screens. */
export const routeTable = {
  guest: { rootName: "AddressEntry", tabs: [], screens: collectRoutes("guest") },
  ownerWithoutHome: {
    rootName: "HomeSetup",
    tabs: [],
    screens: collectRoutes("owner").filter(({ name }) => HOME_INDEPENDENT_ROUTE_NAMES.has(name)),
  },
  owner: {
    rootName: TABS_ROUTE_NAME,
    tabs: collectTabs("ownerTabs"),
    screens: collectRoutes("owner"),
  },
  pro: { rootName: TABS_ROUTE_NAME, tabs: collectTabs("proTabs"), screens: collectRoutes("pro") },
};
