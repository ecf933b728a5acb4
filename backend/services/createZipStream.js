import { once } from "node:events";
import { ZipArchive } from "archiver";

/**
 * Streams a ZIP archive. It takes the next file only after writing the previous one, so memory
 * use does not grow with the archive. Destroying the stream stops the iteration.
 * @param {AsyncIterable<{name: string, content: Buffer | string | import("node:stream").Readable}>} files
 */
export function createZipStream(files) {
  const archive = new ZipArchive();
  const closeController = new AbortController();
  archive.once("close", () => closeController.abort());
  appendFiles(archive, files, closeController.signal).catch((error) => archive.destroy(error));
  return archive;
}

async function appendFiles(archive, files, signal) {
  for await (const { name, content } of files) {
    // The archiver does not forward the errors of a source stream.
    content.once?.("error", (error) => archive.destroy(error));
    const entryWritten = once(archive, "entry", { signal });
    archive.append(content, { name, store: name.endsWith(".jpg") });
    await entryWritten;
  }
  await archive.finalize();
}
