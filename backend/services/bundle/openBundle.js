import path from "node:path";
import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";
import { InvalidBundleError, RECORD_FILE } from "./bundleFormat.js";

const MAX_FILE_BYTES = 256 * 1024 * 1024;

/**
 * Opens a ZIP file that has a bundle at its root or in one directory. The caller closes it.
 * @returns {Promise<{readFile: (name: string) => Promise<Buffer | null>, close: () => void}>}
 */
export async function openBundle(zipPath) {
  const zipFile = await yauzl.openPromise(zipPath, { autoClose: false });
  const entriesByName = new Map();
  for await (const entry of zipFile.eachEntry()) {
    // An archive tool could show the verifier one copy while this check reads the other.
    if (entriesByName.has(entry.fileName)) {
      zipFile.close();
      throw new InvalidBundleError(`${entry.fileName} occurs twice in the archive`);
    }
    entriesByName.set(entry.fileName, entry);
  }
  const recordPath = [...entriesByName.keys()].find(
    (name) => path.posix.basename(name) === RECORD_FILE,
  );
  const directory = path.posix.dirname(recordPath ?? RECORD_FILE);

  async function readFile(name) {
    const entry = entriesByName.get(path.posix.join(directory, name));
    if (!entry) return null;
    if (entry.uncompressedSize > MAX_FILE_BYTES) {
      throw new InvalidBundleError(`${name} is larger than ${MAX_FILE_BYTES} bytes`);
    }
    return buffer(await zipFile.openReadStreamPromise(entry));
  }

  return { readFile, close: () => zipFile.close() };
}
