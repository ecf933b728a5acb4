import { LIMITS } from "@homestamp/domain/limits";
import sharp from "sharp";
import { createFieldError } from "../../errors/fieldError.js";
import { photoErrors } from "../../errors/photoErrors.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_EDGE_PIXELS = 400;

// No upload is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

function throwNotJpeg() {
  throw createFieldError(photoErrors.notJpeg, "file");
}

/** Call before decoding, so that no other format's decoder ever sees an upload. */
export function assertJpegSignature(upload) {
  if (!upload.subarray(0, 3).equals(JPEG_SIGNATURE)) throwNotJpeg();
}

function encodeWithin(image, edgePixels) {
  return image
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
}

/**
 * Decodes an upload and encodes it again: upright, within the size limit and with no metadata.
 * @returns {Promise<{bytes: Buffer, width: number, height: number}>}
 */
export async function normalizeJpeg(upload) {
  assertJpegSignature(upload);

  // Phone cameras write harmless irregularities that the default, "warning", refuses.
  const image = sharp(upload, { limitInputPixels: false, failOn: "error", autoOrient: true });
  const { width, height } = await image.metadata().catch(throwNotJpeg);
  if (width * height > LIMITS.photoPixels) {
    throw createFieldError(photoErrors.tooManyPixels, "file");
  }

  const { data, info } = await encodeWithin(image, LIMITS.photoLongEdgePixels).catch(throwNotJpeg);
  return { bytes: data, width: info.width, height: info.height };
}

export async function createThumbnail(jpeg) {
  const { data } = await encodeWithin(sharp(jpeg), THUMBNAIL_EDGE_PIXELS);
  return data;
}
