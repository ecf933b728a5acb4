import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { parseApiUrl } from "./src/services/parseApiUrl";
import { parseLegalUrls } from "./src/services/parseLegalUrls";
import { createStoreBilling } from "./src/services/billing/storeBilling";
import { createDeviceServices } from "./src/services/device/createDeviceServices";

const services = {
  ...createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  storeBilling: createStoreBilling(),
  legalUrls: parseLegalUrls({
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  }),
};

registerRootComponent(createApp(services).App);
