import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { addDays, getLocalDate } from "@homestamp/domain/dates";
import { listEntries } from "../../database/queries/entryQueries.js";
import { listOwnedHomes } from "../../database/queries/homeQueries.js";
import { listSystems } from "../../database/queries/systemQueries.js";
import { findUserByEmail } from "../../database/queries/userQueries.js";
import { acceptQuote } from "../../services/requests/acceptQuote.js";
import { completeJob, storeInvoicePhoto } from "../../services/requests/completeJob.js";
import { createRequest } from "../../services/requests/createRequest.js";
import { createQuote } from "../../services/requests/quotes.js";
import { drawReceipt } from "./owner/drawReceipt.js";
import { SAMPLE_PROS } from "./proSample.js";

const TEST_ACCOUNTS_URL = new URL("../../../dev/testAccounts.json", import.meta.url);
const HOUR_MS = 60 * 60 * 1000;

function rewindClock(dependencies, hourCount) {
  const time = new Date(dependencies.clock.now() - hourCount * HOUR_MS);
  return { ...dependencies, clock: { now: () => time } };
}

async function sendRequest(dependencies, { owner, home }, { systemKind, ...fields }) {
  const systems = await listSystems(dependencies.database, home.id);
  const systemId = systems.find(({ kind }) => kind === systemKind).id;
  const entries = await listEntries(dependencies.database, home.id, { systemId, limit: 3 });
  const entryIds = entries.map(({ id }) => id);
  const request = { id: randomUUID(), homeId: home.id, systemId, entryIds, ...fields };
  return createRequest(dependencies, owner, request);
}

function sendQuote(dependencies, pro, request, { leadDays, ...terms }) {
  const earliestDate = addDays(getLocalDate(dependencies.clock.now(), request.timeZone), leadDays);
  const quote = { id: randomUUID(), requestId: request.id, earliestDate, ...terms };
  return createQuote(dependencies, pro, quote);
}

async function addCompletedJob(dependencies, people) {
  const { owner, home, plumbers } = people;
  const request = await sendRequest(rewindClock(dependencies, 75), people, {
    issueCode: "water_heater_element_failed",
    systemKind: "water_heater",
    description: "The water is only lukewarm, and it runs cold after one shower.",
    window: "As soon as possible",
  });
  const terms = { amountCents: 24_000, leadDays: 2, message: "I carry both elements on the van." };
  const quote = await sendQuote(rewindClock(dependencies, 73), plumbers[0], request, terms);
  await acceptQuote(rewindClock(dependencies, 70), owner, quote.id, quote.version);

  const completionDependencies = rewindClock(dependencies, 6);
  const invoice = await drawReceipt({
    vendor: "Riverside Plumbing",
    date: getLocalDate(completionDependencies.clock.now(), home.timeZone),
    description: "Heating element",
    costCents: terms.amountCents,
  });
  await completeJob(completionDependencies, plumbers[0], request.id, {
    finalCostCents: terms.amountCents,
    workDone: "Replaced the lower heating element",
    invoicePhotoId: await storeInvoicePhoto(dependencies, plumbers[0], request.id, invoice),
  });
}

/** The test login has not quoted yet, so its inbox has a new request. */
async function addQuotedRequest(dependencies, people) {
  const request = await sendRequest(rewindClock(dependencies, 4), people, {
    issueCode: "sink_drain_leak",
    systemKind: "plumbing",
    description: "Water drips from the U-bend under the kitchen sink when it drains.",
    window: "Weekday mornings",
    notes: "We have a friendly dog.",
  });
  await sendQuote(rewindClock(dependencies, 3), people.plumbers[2], request, {
    amountCents: 18_500,
    leadDays: 2,
    message: "I can replace the trap and check both valves.",
  });
  await sendQuote(rewindClock(dependencies, 1), people.plumbers[1], request, {
    amountCents: 39_000,
    leadDays: 1,
    message: "Includes a new tailpiece.",
  });
}

async function addRequests(dependencies) {
  const { database } = dependencies;
  const { email } = JSON.parse(readFileSync(TEST_ACCOUNTS_URL, "utf8")).owner;
  const owner = await findUserByEmail(database, email);
  const [home] = await listOwnedHomes(database, owner.id);
  const plumbers = await Promise.all(
    SAMPLE_PROS.slice(0, 3).map((pro) => findUserByEmail(database, pro.email)),
  );
  await addCompletedJob(dependencies, { owner, home, plumbers });
  await addQuotedRequest(dependencies, { owner, home, plumbers });
}

export const requestSample = { name: "request", add: addRequests };
