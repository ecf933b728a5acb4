import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const SCRIPT_PATH = path.join(__dirname, "../../backend/tests/support/restorableServer.js");

/** Starts a second API, whose database a test can back up and restore. */
export async function startRestorableServer() {
  const serverProcess = fork(SCRIPT_PATH, { execArgv: [] });
  const [url] = await once(serverProcess, "message");

  function runCommand(command) {
    serverProcess.send(command);
    return once(serverProcess, "message");
  }

  return {
    url,
    backUp: () => runCommand("backUp"),
    restore: () => runCommand("restore"),
    close() {
      serverProcess.disconnect();
      return once(serverProcess, "exit");
    },
  };
}
