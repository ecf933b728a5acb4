import { readFile } from "node:fs/promises";
import { resolveArgumentPath } from "../config.js";
import { evaluateCases } from "../services/diagnosis/engine/evaluateCases.js";

const [casesArgument] = process.argv.slice(2);

if (!casesArgument) {
  console.error("Usage: npm --prefix backend run evaluate:diagnosis -- <cases.json>");
  process.exit(2);
}

const casesPath = resolveArgumentPath(casesArgument);

try {
  const cases = JSON.parse(await readFile(casesPath, "utf8"));
  console.log(JSON.stringify(evaluateCases(cases)));
} catch (error) {
  console.error(`Cannot evaluate ${casesPath}: ${error.message}`);
  process.exitCode = 1;
}
