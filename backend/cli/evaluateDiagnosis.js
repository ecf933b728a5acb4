import { readFile } from "node:fs/promises";
import path from "node:path";
import { evaluateCases } from "../services/diagnosis/engine/evaluateCases.js";

const [casesArgument] = process.argv.slice(2);

if (!casesArgument) {
  console.error("Usage: npm --prefix backend run evaluate:diagnosis -- <cases.json>");
  process.exit(2);
}

// npm runs a script in its package's directory; INIT_CWD is where the command was typed.
const casesPath = path.resolve(process.env.INIT_CWD ?? ".", casesArgument);

try {
  const cases = JSON.parse(await readFile(casesPath, "utf8"));
  console.log(JSON.stringify(evaluateCases(cases)));
} catch (error) {
  console.error(`Cannot evaluate ${casesPath}: ${error.message}`);
  process.exitCode = 1;
}
