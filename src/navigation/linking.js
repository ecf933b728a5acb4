import * as Linking from "expo-linking";
import { TABS_ROUTE_NAME } from "./routeTable";

function getPathsByName(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

/** Maps each route's `path` to its screen, for links and for opened reminders. */
export function createLinking({ rootName, tabs, screens }, reminders) {
  const tabsConfig = tabs.length > 0 && { [TABS_ROUTE_NAME]: { screens: getPathsByName(tabs) } };
  return {
    prefixes: [Linking.createURL("/")],
    // `initialRouteName` puts the root below a linked screen, so that Back stays in the app.
    config: { initialRouteName: rootName, screens: { ...tabsConfig, ...getPathsByName(screens) } },

    getInitialURL() {
      const reminderPath = reminders.takeLaunchPath();
      return reminderPath ? Linking.createURL(reminderPath) : Linking.getInitialURL();
    },

    subscribe(openUrl) {
      const subscription = Linking.addEventListener("url", ({ url }) => openUrl(url));
      const unsubscribe = reminders.subscribeToOpen((path) => openUrl(Linking.createURL(path)));
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
