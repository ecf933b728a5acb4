import { serializeError } from "../../services/api/client";
import { baseApi } from "../baseApi";

// The server stops reading after 20 s; the rest is for the upload.
const READING_TIMEOUT_MS = 45_000;

/** @param {string} url The endpoint to which the mutation sends a photo of PhotoField. */
function createReadingQuery(url) {
  return async (photo, { extra }, _extraOptions, baseQuery) => {
    const { createId, photoFiles } = extra.services;
    try {
      const path = await photoFiles.save(photo.uri, createId());
      const data = new FormData();
      data.append("file", await photoFiles.getUploadPart(path));
      const headers = { "Content-Type": "multipart/form-data" };
      const result = await baseQuery({
        url,
        method: "POST",
        data,
        headers,
        timeout: READING_TIMEOUT_MS,
      });
      await photoFiles.remove(path);
      return result;
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

const readingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readReceipt: build.mutation({ queryFn: createReadingQuery("/readings/receipt") }),
    readLabel: build.mutation({ queryFn: createReadingQuery("/readings/label") }),
  }),
});

export const { useReadReceiptMutation, useReadLabelMutation } = readingApi;
