import { readConfig } from "./config.js";
import { exitWithStartupError } from "./lifecycle.js";
import { runServer } from "./runServer.js";

try {
  await runServer(readConfig());
} catch (error) {
  exitWithStartupError(error);
}
