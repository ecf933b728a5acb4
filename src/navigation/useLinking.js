import { getActionFromState, getStateFromPath } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { useEffect, useMemo, useRef } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectRecordStatus } from "../store/record/recordSelectors";
import { routeTable, TABS_ROUTE_NAME } from "./routeTable";

function getPathsByName(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

function createConfig({ rootName, tabs, screens }) {
  const tabsConfig = tabs.length > 0 && { [TABS_ROUTE_NAME]: { screens: getPathsByName(tabs) } };
  // `initialRouteName` puts the root below a linked screen, so that Back stays in the app.
  return { initialRouteName: rootName, screens: { ...tabsConfig, ...getPathsByName(screens) } };
}

function getLaunchUrl(reminders) {
  const reminderPath = reminders.takeLaunchPath();
  return reminderPath ? Linking.createURL(reminderPath) : Linking.getInitialURL();
}

function subscribeToUrls(reminders, openUrl) {
  const subscription = Linking.addEventListener("url", ({ url }) => openUrl(url));
  const unsubscribe = reminders.subscribeToOpen((path) => openUrl(Linking.createURL(path)));
  return () => {
    subscription.remove();
    unsubscribe();
  };
}

/**
 * Returns the `linking` prop of the navigation container, for links and opened reminders. A link
 * that `mode` has no screen for opens after the next sign-in.
 * @param {boolean} options.opensLaunchUrl false after a crash, which that URL may have caused
 */
export function useLinking(navigationRef, { mode, opensLaunchUrl }) {
  const { reminders } = useServices();
  const config = useMemo(() => createConfig(routeTable[mode]), [mode]);
  const deferredPathRef = useRef(null);
  // An owner's mode changes again when the homes arrive, which would close the linked screen.
  const isModeFinal = useSelector(selectRecordStatus) === "ready" || mode === "pro";

  useEffect(() => {
    if (!isModeFinal || deferredPathRef.current === null) return;
    const state = getStateFromPath(deferredPathRef.current, config);
    deferredPathRef.current = null;
    if (state) navigationRef.dispatch(getActionFromState(state, config));
  }, [config, isModeFinal, navigationRef]);

  return useMemo(
    () => ({
      prefixes: [Linking.createURL("/")],
      config,
      getInitialURL: () => (opensLaunchUrl ? getLaunchUrl(reminders) : null),
      subscribe: (openUrl) => subscribeToUrls(reminders, openUrl),
      getStateFromPath(path, currentConfig) {
        const state = getStateFromPath(path, currentConfig);
        deferredPathRef.current = state ? null : path;
        return state;
      },
    }),
    [config, opensLaunchUrl, reminders],
  );
}
