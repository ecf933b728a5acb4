import { once } from "node:events";
import { Worker } from "node:worker_threads";

const WORKER_URL = new URL("./ocrWorker.js", import.meta.url);
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** The worker thread (about 200 MB). It starts on demand, exits when idle and takes one image at a time. */
export function createOcrThread() {
  let worker = null;
  let idleTimer;

  async function stop() {
    clearTimeout(idleTimer);
    const stoppedWorker = worker;
    worker = null;
    await stoppedWorker?.terminate();
  }

  /** Aborting `signal` terminates the thread, which is the only way to interrupt Tesseract. */
  async function recognizeText(grayImage, signal) {
    signal.throwIfAborted();
    clearTimeout(idleTimer);
    // `once` below reports an error during a call; this listener keeps any error from being uncaught.
    worker ??= new Worker(WORKER_URL).on("error", stop);
    worker.postMessage(grayImage);
    try {
      const [text] = await once(worker, "message", { signal });
      idleTimer = setTimeout(stop, IDLE_TIMEOUT_MS);
      return text;
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { recognizeText, stop };
}
