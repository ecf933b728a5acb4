import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { parseApiUrl } from "./src/services/parseApiUrl";
import { createStoreBilling } from "./src/services/billing/storeBilling";
import { createDeviceServices } from "./src/services/device/createDeviceServices";

const services = {
  ...createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  storeBilling: createStoreBilling(),
};

registerRootComponent(createApp(services).App);
