import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { appState } from "./appState";
import { camera } from "./camera";
import { connectivity } from "./connectivity";
import { datePicker } from "./datePicker";
import { documentPicker } from "./documentPicker";
import { haptics } from "./haptics";
import { imageCache } from "./imageCache";
import { location } from "./location";
import { photoFiles } from "./photoFiles";
import { photoPicker } from "./photoPicker";
import { photoResizer } from "./photoResizer";
import { reminders } from "./reminders";
import { createSharing } from "./sharing";
import { tokenStorage } from "./tokenStorage";

/** Everything that the app needs from the phone. `apiUrl` has no trailing slash. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    // Expo's fetch rejects the {uri, name, type} parts of a photo upload.
    httpAdapter: "xhr",
    storage: AsyncStorage,
    createId: randomUUID,
    settings: { open: openSettings },
    sharing: createSharing({ apiUrl, tokenStorage }),
    appState,
    camera,
    connectivity,
    datePicker,
    documentPicker,
    haptics,
    imageCache,
    location,
    photoFiles,
    photoPicker,
    photoResizer,
    reminders,
    tokenStorage,
  };
}
