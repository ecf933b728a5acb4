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
