import { parseArgs } from "node:util";
import { OperatorError } from "../errors/OperatorError.js";
import {
  eraseDisputedHome,
  findDisputedHome,
  reassignDisputedHome,
} from "../services/transfers/settleDispute.js";
import { runOperatorCommand } from "./runOperatorCommand.js";

const USAGE = 'Usage: npm run settle:dispute -- "<address>" [--transfer-to <e-mail> | --erase]';

await runOperatorCommand(async (dependencies) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "transfer-to": { type: "string" }, erase: { type: "boolean" } },
  });
  const claimantEmail = values["transfer-to"];
  if (positionals.length !== 1 || (claimantEmail && values.erase)) throw new OperatorError(USAGE);

  const dispute = await findDisputedHome(dependencies.database, positionals[0]);
  const { home, holder } = dispute;
  console.log(`${home.address}: held by ${holder.email}, created ${home.createdAt.toISOString()}`);

  if (claimantEmail) {
    await reassignDisputedHome(dependencies, dispute, claimantEmail);
    console.log(`The record now belongs to ${claimantEmail}.`);
  } else if (values.erase) {
    await eraseDisputedHome(dependencies, dispute);
    console.log("The record is erased and the address is free.");
  } else {
    console.log("Nothing changed. Pass --transfer-to or --erase to settle.");
  }
});
