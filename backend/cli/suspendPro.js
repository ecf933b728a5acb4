import { parseArgs } from "node:util";
import { OperatorError } from "../errors/OperatorError.js";
import { setProSuspension } from "../services/pros/suspendPro.js";
import { runOperatorCommand } from "./runOperatorCommand.js";

const USAGE = "Usage: npm run suspend:pro -- <e-mail> [--lift]";

await runOperatorCommand(async (dependencies) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lift: { type: "boolean" } },
  });
  if (positionals.length !== 1) throw new OperatorError(USAGE);

  const { businessName } = await setProSuspension(dependencies, positionals[0], !values.lift);
  console.log(`${businessName} is ${values.lift ? "active" : "suspended"}.`);
});
