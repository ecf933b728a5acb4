import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { createStoreBilling } from "./src/services/billing/storeBilling";
import { createDeviceServices } from "./src/services/device/createDeviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the API's base URL when the app is built");
}

const services = {
  ...createDeviceServices(apiUrl.replace(/\/$/, "")),
  storeBilling: createStoreBilling(),
};

registerRootComponent(createApp(services).App);
