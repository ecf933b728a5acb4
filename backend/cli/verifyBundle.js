import { parseArgs } from "node:util";
import { resolveArgumentPath } from "../config.js";
import { openBundle } from "../services/bundle/openBundle.js";
import { verifyBundle } from "../services/bundle/verifyBundle.js";
import {
  describeBundleCheck,
  removeControlCharacters,
} from "../views/passport/describeBundleCheck.js";

const USAGE =
  "Usage: npm --prefix backend run verify:bundle -- <bundle.zip> [--header-source <url>]";
const EXIT_CODES = { authentic: 0, altered: 1, unverified: 2 };

async function runBundleCheck() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "header-source": { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const bundle = await openBundle(resolveArgumentPath(positionals[0]));
  try {
    const result = await verifyBundle(bundle, values["header-source"]);
    console.log(describeBundleCheck(result).join("\n"));
    return EXIT_CODES[result.verdict.status];
  } finally {
    bundle.close();
  }
}

process.exitCode = await runBundleCheck().catch((error) => {
  console.error(`Not verified. ${removeControlCharacters(error.message)}`);
  return EXIT_CODES.unverified;
});
