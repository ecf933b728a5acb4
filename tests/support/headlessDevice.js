import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { createStore } from "../../src/store/createStore";
import { selectIsAccountRestored } from "../../src/store/record/recordSlice";
import { selectSessionStatus } from "../../src/store/session/sessionSlice";
import { startSession } from "../../src/store/session/sessionThunks";
import { findNextItem } from "../../src/store/syncQueue/queueItems";
import {
  refreshRequested,
  selectItems,
  selectRefreshStatus,
  selectSyncError,
} from "../../src/store/syncQueue/syncQueueSlice";
import { createFakePhotoFiles, createFakeSignal, createFakeTokenStorage } from "./memoryServices";

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function isIdle(state) {
  return selectRefreshStatus(state) === "done" && !findNextItem(selectItems(state));
}

/** A phone without screens: the real store over in-memory storage that survives `restart`. */
export function createHeadlessDevice({ apiUrl = "http://api.test", httpAdapter }) {
  const services = {
    apiUrl,
    httpAdapter,
    createId: randomUUID,
    storage: createMemoryStorage(),
    photoFiles: createFakePhotoFiles(),
    connectivity: createFakeSignal(true),
    appState: createFakeSignal(true),
    imageCache: { clear: async () => {} },
    sharing: { removeDownloads: async () => {} },
    reminders: { replaceAll: async () => {} },
    storeBilling: {
      addListener: () => ({ remove() {} }),
      getUnfinishedPurchases: async () => [],
    },
    tokenStorage: createFakeTokenStorage(),
  };
  let store = createStore(services);

  /** Resolves once `predicate(state)` holds. */
  function waitUntil(predicate) {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState() {
        if (!predicate(store.getState())) return;
        unsubscribe();
        resolve();
      }
      checkState();
    });
  }

  const waitUntilStarted = () => waitUntil((state) => selectSessionStatus(state) !== "restoring");

  /** Starts a sync attempt without waiting for the backoff, and resolves when it ends or fails. */
  function sync() {
    const previousError = selectSyncError(store.getState());
    const hasFailed = (state) => ![null, previousError].includes(selectSyncError(state));
    store.dispatch(refreshRequested());
    return waitUntil((state) => isIdle(state) || hasFailed(state));
  }

  return {
    services,
    sync,
    waitUntil,
    waitUntilIdle: () => waitUntil(isIdle),
    dispatch: (action) => store.dispatch(action),
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    setOnline: services.connectivity.emit,
    close: () => store.close(),

    async signIn(session) {
      await waitUntilStarted();
      await store.dispatch(startSession(session));
      await waitUntil(selectIsAccountRestored);
    },

    /** Stops the app and starts it again from storage. */
    async restart() {
      // Lets storage calls finish. Requests that are in flight lose their responses.
      await setImmediate();
      store.close();
      store = createStore(services);
      await waitUntil(
        (state) => selectSessionStatus(state) === "signedOut" || selectIsAccountRestored(state),
      );
    },

    /** Puts a photo in the cache directory and returns it as PhotoField would. */
    capturePhoto(bytes = "jpeg") {
      const id = randomUUID();
      services.photoFiles.cache.set(`cache://${id}`, bytes);
      return { id, uri: `cache://${id}` };
    },
  };
}
