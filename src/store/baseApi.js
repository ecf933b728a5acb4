import { createApi } from "@reduxjs/toolkit/query/react";

import { serializeError } from "../services/api/client";

/** @param {import("axios").AxiosRequestConfig} request */
async function sendRequest(request, { extra, signal }) {
  try {
    const response = await extra.api.client.request({ ...request, signal });
    return { data: response.data };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

/** Request-and-response data. Each feature injects its endpoints; the record is not cached here. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of an operation that returns `{items, nextCursor}`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/** The request that posts `photo`, as PhotoField holds it, to `url` as the multipart field `file`. */
export async function createPhotoRequest({ photoFiles }, { url, photo, timeout }) {
  const data = new FormData();
  data.append("file", await photoFiles.getUploadPart(photo.uri));
  return { url, method: "post", data, headers: { "Content-Type": "multipart/form-data" }, timeout };
}
