import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

/**
 * @typedef {object} PhotoStorage A key has the form `homeId/name`.
 * @property {(key: string, bytes: Buffer) => Promise<void>} write
 * @property {(key: string) => Promise<Buffer | null>} read Resolves to null for a missing key.
 * @property {(key: string) => Promise<void>} delete
 * @property {(homeId: string) => Promise<void>} deleteHome Deletes every key of the home.
 */

/** @returns {PhotoStorage} */
export function createDiskPhotoStorage({ directory }) {
  const getPath = (key) => path.join(directory, key);

  return {
    async write(key, bytes) {
      const temporaryPath = `${getPath(key)}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(temporaryPath), { recursive: true });
      // The rename is atomic, so a crash never leaves half a file under the key.
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, getPath(key));
    },

    async read(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if (error.code === "ENOENT") return null;
        throw error;
      }
    },

    delete: (key) => rm(getPath(key), { force: true }),
    deleteHome: (homeId) => rm(getPath(homeId), { force: true, recursive: true }),
  };
}
