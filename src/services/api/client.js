import { AxiosError, create as createAxios } from "axios";

const DEFAULT_TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** A request that got an error response, or no response (`status` is null). */
export class RequestError extends Error {
  constructor({
    status = null,
    code,
    message,
    fieldErrors = {},
    details = null,
    retryAfterMs = 0,
  }) {
    super(message);
    this.name = "RequestError";
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
    this.isNetworkError = status === null;
  }
}

/** Copies an error into a plain object that the store can hold and persist. */
export function serializeError(error) {
  const { status = null, code = "unknown", message, fieldErrors = {}, details = null } = error;
  return {
    status,
    code,
    message,
    fieldErrors,
    details,
    isNetworkError: error.isNetworkError === true,
  };
}

/** True when the server refused the request and a repeat would get the same answer. */
export function isPermanentRejection(error) {
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function getAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** False for a sign-in attempt, and for a request that an earlier session sent. */
function isSessionRequest({ url, headers }, token) {
  return (
    !url.startsWith("/auth/") &&
    headers.Authorization === getAuthorizationHeaders(token).Authorization
  );
}

function toRequestError({ response, code, message }) {
  if (!response) {
    const isTimeout = TIMEOUT_CODES.includes(code);
    return new RequestError({ code: isTimeout ? "timeout" : "network_error", message });
  }
  // A proxy can answer with a body that is not the API's error object.
  return new RequestError({
    status: response.status,
    code: response.data?.code ?? "unknown",
    message: response.data?.message ?? message,
    fieldErrors: response.data?.fieldErrors,
    details: response.data?.details,
    retryAfterMs: (Number(response.headers["retry-after"]) || 0) * 1000,
  });
}

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import("axios").AxiosRequestConfig["adapter"]} options.adapter
 * @param {() => string | null} options.getToken
 * @param {() => Promise<boolean>} options.renewSession Called when the server refuses the current
 *   token. The request waits, and is repeated with the new token if the result is true.
 */
export function createClient({ baseUrl, adapter, getToken, renewSession }) {
  const client = createAxios({ baseURL: baseUrl, adapter, timeout: DEFAULT_TIMEOUT_MS });

  client.interceptors.request.use(
    (config) => {
      config.headers.set(getAuthorizationHeaders(getToken()));
      return config;
    },
    null,
    // Reads the token when the call is made, before a sign-out can clear it.
    { synchronous: true },
  );

  client.interceptors.response.use(null, async (axiosError) => {
    const { config, response } = axiosError;
    const isTokenRejected = response?.status === 401 && isSessionRequest(config, getToken());
    if (isTokenRejected && (await renewSession())) return client.request(config);
    throw toRequestError(axiosError);
  });

  return client;
}
