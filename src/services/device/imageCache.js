import { Image } from "expo-image";

export const imageCache = {
  clear: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
