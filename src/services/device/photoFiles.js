import { Directory, File, Paths } from "expo-file-system";

const PHOTO_DIRECTORY = "photos";

// Callers store relative paths, because iOS moves the document directory on an app update.
const getFile = (relativePath) => new File(Paths.document, relativePath);

export const photoFiles = {
  /** Copies a JPEG out of the cache, which the system may clear, and returns its relative path. */
  async save(sourceUri, photoId) {
    const relativePath = `${PHOTO_DIRECTORY}/${photoId}.jpg`;
    new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(relativePath), { overwrite: true });
    return relativePath;
  },

  getUri: (relativePath) => getFile(relativePath).uri,

  exists: (relativePath) => getFile(relativePath).exists,

  /** Resolves to a value for `FormData.append`, from the URI of any local JPEG. */
  getUploadPart: async (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" }),

  async remove(relativePath) {
    const file = getFile(relativePath);
    if (file.exists) {
      file.delete();
    }
  },
};
