import { baseApi, createPhotoRequest } from "../baseApi";

// The server stops reading after 20 s; the rest is for the upload.
const READING_TIMEOUT_MS = 45_000;

/** @param {string} url The endpoint to which the mutation sends a photo of PhotoField. */
function createReadingQuery(url) {
  return async (photo, { extra }, _options, sendRequest) => {
    const upload = { url, photo, timeout: READING_TIMEOUT_MS };
    return sendRequest(await createPhotoRequest(extra.services, upload));
  };
}

const readingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readReceipt: build.mutation({ queryFn: createReadingQuery("/readings/receipt") }),
    readLabel: build.mutation({ queryFn: createReadingQuery("/readings/label") }),
  }),
});

export const { useReadReceiptMutation, useReadLabelMutation } = readingApi;
