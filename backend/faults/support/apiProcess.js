// The production server with a configuration from the test, which can name the test ledger.
import { runServer } from "../../runServer.js";

process.on("message", () => {
  globalThis.gc();
  process.send(process.memoryUsage());
});
process.channel.unref();

await runServer(JSON.parse(process.argv[2]));
