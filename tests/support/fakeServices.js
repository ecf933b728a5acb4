import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useImperativeHandle } from "react";
import { createFakeBilling } from "../../dev/fakeBilling";
import { datePicker } from "../../src/services/device/datePicker";
import { createFakePhotoFiles, createFakeSignal, createFakeTokenStorage } from "./memoryServices";

export const FAKE_PHOTO = { uri: "file:///cache/photo.jpg", width: 1536, height: 2048 };

function FakeCameraPreview({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => FAKE_PHOTO }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return null;
}

const mockResolved = (value) => jest.fn(async () => value);

/** Device services for tests. Permissions are granted, and each call is a Jest mock. */
export function createFakeServices(server) {
  const openedReminders = createFakeSignal();
  return {
    apiUrl: "https://api.test",
    legalUrls: { terms: "https://operator.test/terms", privacy: "https://operator.test/privacy" },
    httpAdapter: server.httpAdapter,
    storage: AsyncStorage,
    createId: randomUUID,
    tokenStorage: createFakeTokenStorage(),
    photoFiles: createFakePhotoFiles(),
    connectivity: createFakeSignal(true),
    appState: createFakeSignal(),
    storeBilling: createFakeBilling(),
    datePicker,
    camera: { Preview: FakeCameraPreview, requestPermission: mockResolved(true) },
    photoPicker: { pickFromLibrary: mockResolved([FAKE_PHOTO]) },
    photoResizer: { resize: jest.fn(async (photo) => photo) },
    documentPicker: { pickFile: mockResolved(null) },
    imageCache: { clear: mockResolved() },
    location: { getPosition: mockResolved(null) },
    settings: { open: mockResolved() },
    haptics: { notifySuccess: mockResolved(), notifyStreak: mockResolved() },
    sharing: {
      shareText: mockResolved(),
      shareFile: mockResolved(),
      shareDownload: mockResolved(),
      removeDownloads: mockResolved(),
    },
    reminders: {
      hasPermission: mockResolved(true),
      requestPermission: mockResolved(true),
      replaceAll: mockResolved(),
      takeLaunchPath: jest.fn(() => null),
      subscribeToOpen: openedReminders.subscribe,
      open: openedReminders.emit,
    },
  };
}
