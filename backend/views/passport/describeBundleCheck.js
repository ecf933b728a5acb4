import { formatCents } from "@homestamp/domain/money";
import { presentCheck } from "../../services/passport/presentPassport.js";
import { describeCheck } from "./describeItems.js";
import { describeVerdict } from "./describeVerdict.js";
import { joinDetails } from "./format.js";

/** Returns the lines that `verify:bundle` prints for the result of `verifyBundle`. */
export function describeBundleCheck({ verdict, isChainValid, homes, systems, entries }) {
  const { title, message, note } = describeVerdict(verdict);
  const ledgerName = verdict.isTestLedger ? "Test ledger" : "Bitcoin";
  const lines = [
    ...homes.map((home) => describeSubject(home, ({ address }) => [address])),
    ...systems.map((system) =>
      describeSubject(system, ({ label, installYear }) => [label, installYear]),
    ),
    ...entries.map((entry) => describeSubject(entry, getEntryDetails)),
    !isChainValid && "The log of changes doesn't match its anchors, so no date is proven.",
    verdict.blockTime &&
      `Latest anchor: ${ledgerName} block ${verdict.blockHeight}, ${verdict.blockTime.toISOString()}`,
    note,
    `${title} — ${message}`,
  ];
  return lines.filter(Boolean).map(removeControlCharacters);
}

/** Keeps text from a bundle from moving the terminal's cursor or adding lines of its own. */
export function removeControlCharacters(text) {
  return text.replace(/\p{C}/gu, " ");
}

function describeSubject(subject, getDetails) {
  const { label, detail } = describeCheck(presentCheck(subject));
  const details = subject.parts
    ? getDetails(subject.parts.summary.fields, subject.parts)
    : [subject.id];
  return `[${label}] ${joinDetails([...details, detail])}`;
}

function getEntryDetails({ date, type, source }, { description, cost }) {
  const costCents = cost?.fields?.costCents;
  return [
    date,
    type,
    source,
    description?.fields?.description,
    Number.isInteger(costCents) && formatCents(costCents),
  ];
}
