import { getDocumentAsync } from "expo-document-picker";

export const documentPicker = {
  /** Resolves to null when cancelled. `uploadPart` is a value for `FormData.append`. */
  async pickFile({ mimeTypes }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) {
      return null;
    }
    const [{ uri, name, size, mimeType = "application/octet-stream" }] = assets;
    return { name, size, uploadPart: { uri, name, type: mimeType } };
  },
};
