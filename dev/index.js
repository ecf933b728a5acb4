import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createApp } from "../src/createApp";
import { createDeviceServices } from "../src/services/device/createDeviceServices";
import { createBrowserServices } from "./browser/createBrowserServices";
import { simulateFontScale } from "./browser/fontScale";
import { DevMenu } from "./DevMenu";
import { createFakeBilling } from "./fakeBilling";

const isBrowser = Platform.OS === "web";

/** The API runs on the computer that serves the bundle; a phone cannot reach it as localhost. */
function getDefaultApiUrl() {
  const { hostUri } = Constants.expoConfig;
  const hostname = isBrowser ? window.location.hostname : hostUri.split(":")[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// End-to-end tests set HOMESTAMP_API_URL, and control the stand-ins through devServices.
const apiUrl = globalThis.HOMESTAMP_API_URL ?? getDefaultApiUrl();
const services = {
  ...createDeviceServices(apiUrl),
  ...(isBrowser && createBrowserServices(apiUrl)),
  storeBilling: createFakeBilling(),
  legalUrls: { terms: "https://example.com/terms", privacy: "https://example.com/privacy" },
};
globalThis.devServices = services;

if (globalThis.HOMESTAMP_FONT_SCALE) {
  simulateFontScale(globalThis.HOMESTAMP_FONT_SCALE);
}

const { App } = createApp(services);

function DevApp() {
  return <App>{__DEV__ && <DevMenu />}</App>;
}

registerRootComponent(DevApp);
