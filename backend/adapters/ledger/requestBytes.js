const MAX_RESPONSE_BYTES = 10_000;

/**
 * Sends one request to a calendar or header source, without following redirects.
 * @returns {Promise<Buffer | null>} the response body, or null for a 404
 */
export async function requestBytes(url, { timeoutMs, headers, ...options }) {
  const response = await fetch(url, {
    ...options,
    headers: { "User-Agent": "homestamp", ...headers },
    redirect: "error",
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((cause) => {
    throw new Error(`request to ${url} failed: ${(cause.cause ?? cause).message}`, { cause });
  });
  if (response.status !== 200) {
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new Error(`${url} responded with status ${response.status}`);
  }

  let body = Buffer.alloc(0);
  for await (const chunk of response.body) {
    body = Buffer.concat([body, chunk]);
    if (body.length > MAX_RESPONSE_BYTES) {
      throw new Error(`${url} responded with more than ${MAX_RESPONSE_BYTES} bytes`);
    }
  }
  return body;
}
