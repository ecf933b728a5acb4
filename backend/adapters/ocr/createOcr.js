import { once } from "node:events";
import { LIMITS } from "@homestamp/domain/limits";
import sharp from "sharp";
import { createOcrThread } from "./createOcrThread.js";
import { OcrError } from "./OcrError.js";

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Creates the OCR adapter, which reads one photo at a time outside the request thread.
 *
 * @param {{maxPendingCount?: number}} [options] `maxPendingCount` bounds the running and queued calls.
 */
export function createOcr({ maxPendingCount = 8 } = {}) {
  const thread = createOcrThread();
  const pendingControllers = new Set();
  let queueTail = Promise.resolve();

  function enqueuePhoto(jpegBuffer, signal) {
    const result = queueTail.then(async () => {
      signal.throwIfAborted();
      return thread.recognizeText(await decodeGrayImage(jpegBuffer), signal);
    });
    queueTail = Promise.allSettled([result]);
    return result;
  }

  /**
   * Returns the text of a photo, one printed line per line, or "" when it has none.
   * Rejects with an OcrError when the queue is full, time runs out or the image is not decodable.
   *
   * @param {Buffer} jpegBuffer
   * @param {{timeoutMs?: number}} [options] `timeoutMs` includes the time in the queue.
   */
  async function readText(jpegBuffer, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    if (pendingControllers.size >= maxPendingCount) {
      throw new OcrError("busy", `maxPendingCount of ${maxPendingCount} is reached`);
    }
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(
      () => controller.abort(new OcrError("timeout", `timeoutMs of ${timeoutMs} elapsed`)),
      timeoutMs,
    );
    pendingControllers.add(controller);
    try {
      const text = await Promise.race([once(signal, "abort"), enqueuePhoto(jpegBuffer, signal)]);
      signal.throwIfAborted();
      return text;
    } finally {
      clearTimeout(timer);
      pendingControllers.delete(controller);
    }
  }

  async function close() {
    for (const controller of pendingControllers) {
      controller.abort(new OcrError("busy", "The adapter is closed"));
    }
    await queueTail;
    await thread.stop();
  }

  return { readText, close };
}

// Decoding stays outside the worker: terminating a thread during a native call can abort the process.
async function decodeGrayImage(jpegBuffer) {
  try {
    const { data, info } = await sharp(jpegBuffer, { limitInputPixels: LIMITS.photoPixels })
      .autoOrient()
      .resize(LIMITS.photoLongEdgePixels, LIMITS.photoLongEdgePixels, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      .grayscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (cause) {
    throw new OcrError("invalidPhoto", "jpegBuffer is not a decodable image", { cause });
  }
}
