import { LIMITS } from "@homestamp/domain/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

export const photoResizer = {
  /** Converts any image, HEIC included, to an upright JPEG of at most 2048 pixels a side. */
  async resize({ uri }) {
    const context = ImageManipulator.manipulate(uri);
    // The decoded size has the EXIF orientation applied; the size that a picker reports may not.
    const original = await context.renderAsync();
    const { width, height } = original;
    const longEdge = LIMITS.photoLongEdgePixels;
    if (Math.max(width, height) > longEdge) {
      context.resize(width >= height ? { width: longEdge } : { height: longEdge });
    }
    const resized = await context.renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A 48-megapixel bitmap holds about 190 MB of native memory until garbage collection.
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
    return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
  },
};
