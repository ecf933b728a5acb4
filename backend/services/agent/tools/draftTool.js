import { randomUUID } from "node:crypto";
import { LIMITS } from "@homestamp/domain/limits";
import { formatCents } from "@homestamp/domain/money";
import { formatDate } from "../../../views/passport/format.js";
import { parseAmount } from "../language/amounts.js";
import { parsePeriod } from "../language/periods.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { guessSystem } from "./guessSystem.js";
import { capitalize, joinWords } from "./wording.js";

const TYPE_RULES = [
  { type: "inspection", pattern: /\binspect/i },
  { type: "repair", pattern: /\b(replac|install|fix|repair)/i },
  { type: "receipt", pattern: /\b(bought|purchased|ordered|picked up|receipt)\b/i },
  { type: "note", pattern: /^(note|noticed)\b/i },
];

function resolveDate(phrase, today) {
  if (!phrase) return { date: today, note: "You gave no date, so I used today's." };
  const { from, to } = parsePeriod(phrase, { today });
  if (!from || !to) throw new UnclearInputError("Which day was that? Send it again with the date.");
  if (from > today) {
    throw new UnclearInputError(
      "An entry is for work already done, so it can't have a future date.",
    );
  }
  const note = from !== to && `You gave no exact day, so I used ${formatDate(from)}.`;
  return { date: from, note };
}

function resolveCost(text) {
  const costCents = text ? parseAmount(text) : null;
  if (costCents > LIMITS.maxCostCents) {
    throw new UnclearInputError(
      `An entry's cost can be at most ${formatCents(LIMITS.maxCostCents)}.`,
    );
  }
  return costCents;
}

export const draftEntryTool = {
  name: "draft_entry",
  description: "Drafts an entry for the owner to confirm. Saves nothing.",
  parameters: {
    description: { type: "string" },
    date: { type: "string" },
    cost: { type: "string" },
    vendor: { type: "string" },
    type: { type: "string", enum: ["repair", "receipt", "inspection", "note"] },
  },
  run({ systems, today }, { description, date: datePhrase, cost, vendor, type }) {
    if (!description) {
      throw new UnclearInputError(
        "What was done? For example: “I cleaned the gutters yesterday, $120”.",
      );
    }
    const { date, note } = resolveDate(datePhrase, today);
    const draft = {
      id: randomUUID(),
      type: type ?? TYPE_RULES.find(({ pattern }) => pattern.test(description))?.type ?? "repair",
      date,
      description: capitalize(description).slice(0, LIMITS.textLength),
      costCents: resolveCost(cost),
      systemId: guessSystem(systems, description)?.id ?? null,
      vendor: vendor?.slice(0, LIMITS.nameLength) ?? null,
    };
    const costNote = draft.costCents === null && "It has no cost; tap Edit to enter one.";
    return { text: joinWords("Here's a draft.", note, costNote, "Shall I add it?"), draft };
  },
};
