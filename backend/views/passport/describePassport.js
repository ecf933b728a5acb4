import { formatShareCode } from "@homestamp/domain/shareCode";
import { describeCheck, describeEntry, describeSystem } from "./describeItems.js";
import { describeVerdict } from "./describeVerdict.js";
import { formatLongDate, formatNumber, joinDetails } from "./format.js";

const HEATING_NAMES = {
  forced_air: "Forced-air heat",
  heat_pump: "Heat pump",
  hot_water: "Hot-water heat",
  steam: "Steam heat",
  electric: "Electric heat",
  wall_unit: "Wall-unit heat",
};

const EXPLANATIONS = [
  {
    title: "What this check proves",
    text: "Every day, a fingerprint of this record is anchored to a public ledger that nobody can rewrite. An authentic entry is unchanged since it was anchored, and no anchored entry can be taken out unnoticed.",
  },
  {
    title: "What it doesn't prove",
    text: "It proves the record is unchanged, not that the work was done. Entry dates and ownership are the owner's own statements. The Home Score and system health are worked out from the record.",
  },
];

const listFormat = new Intl.ListFormat("en-US");

/** Turns the API's Passport into the text that the web page and the PDF both show. */
export function describePassport(passport) {
  const { home, link } = passport;
  const [street, ...localityParts] = home.address.split(",");
  const systemLabels = new Map(passport.systems.map(({ id, label }) => [id, label]));
  return {
    street,
    locality: localityParts.join(",").trim(),
    facts: describeFacts(home),
    homeCheck: describeCheck(home),
    verdict: describeVerdict(passport),
    isTestLedger: passport.isTestLedger,
    block: describeBlock(passport),
    stats: [
      { value: formatNumber(home.score), label: "Home Score" },
      {
        value: formatNumber(passport.entryCount),
        label: passport.entryCount === 1 ? "entry" : "entries",
      },
      {
        value: formatNumber(passport.proEntryCount),
        label: passport.proEntryCount === 1 ? "pro job" : "pro jobs",
      },
    ],
    systems: passport.systems.map(describeSystem),
    entryGroups: groupEntries(passport.entries.map((entry) => describeEntry(entry, systemLabels))),
    withheldNote: link && describeWithheldParts(link),
    link: link && {
      ...link,
      displayCode: formatShareCode(link.code),
      expiry: `Works until ${formatLongDate(link.expiresAt)}`,
    },
    explanations: EXPLANATIONS,
  };
}

function describeFacts({ yearBuilt, sqft, beds, baths, heating }) {
  return joinDetails([
    yearBuilt && `Built ${yearBuilt}`,
    sqft && `${formatNumber(sqft)} sq ft`,
    beds !== null && `${beds} bed`,
    baths !== null && `${baths} bath`,
    HEATING_NAMES[heating],
  ]);
}

function describeBlock({ blockHeight, blockTime, isTestLedger }) {
  if (!blockTime) return null;
  const block = `block ${formatNumber(blockHeight)} on ${formatLongDate(blockTime)}`;
  return isTestLedger
    ? `Test ledger, ${block}. A test anchor is not public proof.`
    : `Confirmed in Bitcoin ${block}, through OpenTimestamps.`;
}

function describeWithheldParts({ includesDescriptions, includesCosts, includesPhotos }) {
  const names = [
    !includesDescriptions && "descriptions",
    !includesCosts && "costs",
    !includesPhotos && "photos",
  ].filter(Boolean);
  return names.length > 0 ? `The owner kept ${listFormat.format(names)} private.` : null;
}

/** Groups consecutive entries by year. */
function groupEntries(entries) {
  const groups = [];
  for (const entry of entries) {
    if (groups.at(-1)?.title !== entry.group) groups.push({ title: entry.group, entries: [] });
    groups.at(-1).entries.push(entry);
  }
  return groups;
}
