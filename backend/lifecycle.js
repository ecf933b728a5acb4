import { once } from "node:events";
import { promisify } from "node:util";
import { closeDependencies } from "./createDependencies.js";
import { OperatorError } from "./errors/OperatorError.js";

// Longer than the slowest request, a diagnosis. Only a long download is cut off.
const SHUTDOWN_TIMEOUT_MS = 28_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Waits for SIGINT or SIGTERM, lets open requests and jobs finish, and closes the adapters. */
export async function shutDownOnSignal(httpServer, dependencies) {
  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  dependencies.logger.info("shutting down");

  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await promisify(httpServer.close).call(httpServer);
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
  await closeDependencies(dependencies);
}

/**
 * pg-boss 10 does not await the statement that closes a job, so a database outage at that moment
 * would end the process. The job itself is safe: it expires and runs again.
 */
export function logUnhandledRejections({ logger }) {
  process.on("unhandledRejection", (error) => logger.error({ err: error }, "unhandled rejection"));
}

/** Prints why a start failed, without a stack trace when the operator can fix it, and exits. */
export function exitWithStartupError(error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
