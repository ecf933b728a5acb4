// Part of every key. A release that changes a stored shape raises it and migrates the older keys.
const FORMAT_VERSION = 1;

function getKeyPrefix(collection) {
  return `homestamp/v${FORMAT_VERSION}/${collection}/`;
}

function parseDocument(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Stores named collections of immutable JSON documents in AsyncStorage. Calls run in call order.
 * @param {import("@react-native-async-storage/async-storage").AsyncStorageStatic} storage
 */
export function createDocumentStorage(storage) {
  const storedCollections = new Map();
  let previousOperation = Promise.resolve();

  function runInOrder(operation) {
    previousOperation = previousOperation.then(operation, operation);
    return previousOperation;
  }

  async function readCollection(collection) {
    const prefix = getKeyPrefix(collection);
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    const documents = Object.fromEntries(
      pairs.map(([key, text]) => [key.slice(prefix.length), parseDocument(text)]),
    );
    storedCollections.set(collection, documents);
    return documents;
  }

  async function writeCollection(collection, documents) {
    const prefix = getKeyPrefix(collection);
    const stored = storedCollections.get(collection) ?? (await readCollection(collection));
    const changedPairs = Object.keys(documents)
      .filter((name) => documents[name] !== stored[name])
      .map((name) => [prefix + name, JSON.stringify(documents[name])]);
    const removedKeys = Object.keys(stored)
      .filter((name) => !(name in documents))
      .map((name) => prefix + name);

    // After a failed write the stored contents are unknown, so the next call reads them again.
    storedCollections.delete(collection);
    // Removal comes last: an interrupted call leaves a document too many, never one too few.
    if (changedPairs.length > 0) await storage.multiSet(changedPairs);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    storedCollections.set(collection, documents);
  }

  return {
    /** Resolves to the documents by name. A document that is not valid JSON is null. */
    load: (collection) => runInOrder(() => readCollection(collection)),
    /** Replaces the collection, writing only the documents whose object identity changed. */
    save: (collection, documents) => runInOrder(() => writeCollection(collection, documents)),
  };
}
