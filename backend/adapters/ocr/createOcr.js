import { Piscina } from "piscina";
import sharp from "sharp";
import { OcrError } from "./OcrError.js";

const MAX_IMAGE_EDGE = 2048;
const MAX_INPUT_PIXELS = 50_000_000;
const DEFAULT_TIMEOUT_MS = 20_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

/**
 * Creates the OCR adapter. Its worker thread (about 200 MB) starts with the first call and exits
 * when idle.
 *
 * @param {{maxPendingCount?: number}} [options] `maxPendingCount` bounds the running and queued calls.
 */
export function createOcr({ maxPendingCount = 8 } = {}) {
  const pool = new Piscina({
    filename: new URL("./ocrWorker.js", import.meta.url).href,
    name: "recognizeText",
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    useAtomics: false,
  });
  let pendingCount = 0;

  /**
   * Returns the text of a photo, one printed line per line, or "" when it has none.
   * Rejects with an OcrError when the queue is full, time runs out or the image is not decodable.
   *
   * @param {Buffer} jpegBuffer
   * @param {{timeoutMs?: number}} [options] `timeoutMs` includes the time in the queue.
   */
  async function readText(jpegBuffer, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    if (pendingCount >= maxPendingCount) {
      throw new OcrError("busy", `maxPendingCount of ${maxPendingCount} is reached`);
    }
    // On abort, Piscina terminates the thread that runs the task, so the CPU is released.
    const signal = AbortSignal.timeout(timeoutMs);
    pendingCount += 1;
    try {
      return await pool.run(await decodeGrayImage(jpegBuffer), { signal });
    } catch (error) {
      if (signal.aborted) throw new OcrError("timeout", `timeoutMs of ${timeoutMs} elapsed`);
      throw error;
    } finally {
      pendingCount -= 1;
    }
  }

  return { readText, close: () => pool.destroy() };
}

// Decoding stays outside the worker: terminating a thread during a native call can abort the process.
async function decodeGrayImage(jpegBuffer) {
  try {
    const { data, info } = await sharp(jpegBuffer, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .grayscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (cause) {
    throw new OcrError("invalidPhoto", "jpegBuffer is not a decodable image", { cause });
  }
}
