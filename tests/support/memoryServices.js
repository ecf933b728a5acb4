// Fakes that need neither Jest nor React Native.

/** A subscribable value. `emit(value)` notifies the subscribers. */
export function createFakeSignal(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (currentValue !== undefined) {
        listener(currentValue);
      }
      return () => listeners.delete(listener);
    },
    emit(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** `cache` maps a URI to its bytes, and `documents` maps a relative path to its bytes. */
export function createFakePhotoFiles() {
  const documentsUri = "file:///documents/";
  const cache = new Map();
  const documents = new Map();
  const readBytes = (uri) => cache.get(uri) ?? documents.get(uri.replace(documentsUri, ""));
  return {
    cache,
    documents,
    async save(sourceUri, photoId) {
      const relativePath = `photos/${photoId}.jpg`;
      documents.set(relativePath, cache.get(sourceUri));
      return relativePath;
    },
    exists: (relativePath) => documents.has(relativePath),
    getUri: (relativePath) => documentsUri + relativePath,
    getUploadPart: async (uri) => new File([readBytes(uri)], uri, { type: "image/jpeg" }),
    remove: async (relativePath) => documents.delete(relativePath),
  };
}
