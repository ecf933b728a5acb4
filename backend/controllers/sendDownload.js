import { pipeline } from "node:stream/promises";

/** Sends `stream` as an attachment. A client that cancels the download is not a server error. */
export async function sendDownload(response, fileName, stream) {
  try {
    await pipeline(stream, response.attachment(fileName));
  } catch (error) {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
