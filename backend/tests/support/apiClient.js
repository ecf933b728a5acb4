import supertest from "supertest";

/** Supertest with an optional bearer token. `post`, `put` and `patch` take the JSON body. */
export function createApiClient(baseUrl, token) {
  function startRequest(method, path, body) {
    const request = supertest(baseUrl)[method](path);
    if (token) request.auth(token, { type: "bearer" });
    return body === undefined ? request : request.send(body);
  }

  return {
    get: (path) => startRequest("get", path),
    post: (path, body) => startRequest("post", path, body),
    put: (path, body) => startRequest("put", path, body),
    patch: (path, body) => startRequest("patch", path, body),
    delete: (path) => startRequest("delete", path),
  };
}

/** Resolves to the body of a 200 response, and throws with the body for any other status. */
export async function getBody(request) {
  const { status, body, req } = await request;
  if (status === 200) return body;
  throw new Error(`${req.method} ${req.path} returned ${status}: ${JSON.stringify(body)}`);
}
