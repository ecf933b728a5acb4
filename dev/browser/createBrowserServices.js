import { camera } from "./camera";
import { datePicker } from "./datePicker";
import { documentPicker } from "./documentPicker";
import { photoFiles } from "./photoFiles";
import { reminders } from "./reminders";
import { createSharing } from "./sharing";
import { tokenStorage } from "./tokenStorage";

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices(apiUrl) {
  return {
    camera,
    datePicker,
    documentPicker,
    photoFiles,
    reminders,
    tokenStorage,
    sharing: createSharing({ apiUrl, tokenStorage }),
    settings: { open: async () => window.alert("A phone opens the app's settings here.") },
  };
}
