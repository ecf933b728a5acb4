import { launchImageLibraryAsync } from "expo-image-picker";

export const photoPicker = {
  /** Resolves to [] when cancelled. The system picker needs no permission. */
  async pickFromLibrary({ limit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return (assets ?? []).slice(0, limit).map(({ uri, width, height }) => ({ uri, width, height }));
  },
};
