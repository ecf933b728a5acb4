import { AxiosError, getAdapter } from "axios";

export const FAULTS = ["lostRequest", "lostResponse", "serverError", "serverErrorAfterCommit"];

const sendOverHttp = getAdapter("http");

/** An axios adapter that applies the next of `faults` to each request; null means no fault. */
export function createUnreliableNetwork() {
  const faults = [];
  let previousRequest = Promise.resolve();

  async function sendWithFault(config) {
    const fault = faults.shift();
    if (!fault) return sendOverHttp(config);

    if (fault === "lostResponse" || fault === "serverErrorAfterCommit") {
      await sendOverHttp({ ...config, validateStatus: null });
    }
    const response = fault.startsWith("lost") ? undefined : { status: 503, headers: {}, data: "" };
    throw new AxiosError(fault, undefined, config, null, response);
  }

  // A request of a stopped app finishes before the restarted app's first one.
  function httpAdapter(config) {
    const send = () => sendWithFault(config);
    previousRequest = previousRequest.then(send, send);
    return previousRequest;
  }

  return { faults, httpAdapter };
}
