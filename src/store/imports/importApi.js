import { baseApi } from "../baseApi";
import { refreshRequested } from "../syncQueue/syncQueueSlice";

const IMPORT_TIMEOUT_MS = 120_000;
const PREVIEW_ENTRY_COUNT = 20;

/**
 * @typedef {object} ImportInput
 * @property {string} homeId
 * @property {{uploadPart: object}} file From the document picker.
 * @property {Record<string, number | null>} [columns] The column index of each field, or null for none.
 * @property {string} [dateOrder]
 */

/** @param {ImportInput} input */
function createRequest({ homeId, file, columns = {}, dateOrder }, isDryRun) {
  const data = new FormData();
  data.append("dryRun", String(isDryRun));
  if (dateOrder) data.append("dateOrder", dateOrder);
  for (const [field, index] of Object.entries(columns)) {
    data.append(`${field}Column`, String(index ?? "none"));
  }
  data.append("file", file.uploadPart);
  return {
    url: `/homes/${homeId}/imports`,
    method: "post",
    headers: { "Content-Type": "multipart/form-data" },
    data,
    timeout: IMPORT_TIMEOUT_MS,
  };
}

/** Keeps totals and the first new entries, so that the store does not hold thousands of rows. */
function summarizeResult({ items, ...result }) {
  const newEntries = items.filter((item) => !item.isDuplicate);
  const dates = newEntries.map((entry) => entry.date).sort();
  return {
    ...result,
    firstEntries: newEntries.slice(0, PREVIEW_ENTRY_COUNT),
    totalCents: newEntries.reduce((sum, entry) => sum + (entry.costCents ?? 0), 0),
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
  };
}

const importApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation({
      query: (input) => createRequest(input, true),
      transformResponse: summarizeResult,
    }),
    importEntries: build.mutation({
      query: (input) => createRequest(input, false),
      transformResponse: summarizeResult,
      async onQueryStarted(_input, { dispatch, queryFulfilled }) {
        // Also after a failure, since the server may have stored the entries before the reply was lost.
        await Promise.allSettled([queryFulfilled]);
        dispatch(refreshRequested());
      },
    }),
  }),
});

export const { usePreviewImportMutation, useImportEntriesMutation } = importApi;
