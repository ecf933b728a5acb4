import { getYear } from "@homestamp/domain/dates";
import { formatCents } from "@homestamp/domain/money";
import { sumSpending } from "@homestamp/domain/spending";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { describePeriod } from "../language/periods.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { createEntryLinks, getEntryTitle } from "./links.js";
import { describeNoEntries, FILTER_PARAMETERS, selectEntries } from "./selectEntries.js";
import { GROUP_READERS, groupSpending } from "./spendingGroups.js";
import { formatEntryCount, formatList, joinWords } from "./wording.js";

/** Adds `paidEntries` and `totalCents`, and `emptyResult` when no entry has a cost. */
function selectSpending(record, input) {
  const selection = selectEntries(record, input);
  const paidEntries = selection.entries.filter((entry) => entry.costCents > 0);
  const spending = { ...selection, paidEntries, totalCents: sumSpending(paidEntries) };
  if (selection.entries.length === 0) {
    return { ...spending, emptyResult: describeNoEntries(record, selection) };
  }
  if (paidEntries.length > 0) return spending;
  const found = joinWords(
    `I found ${formatEntryCount(selection.entries.length)}`,
    selection.describe("for"),
  );
  const text = `${found}, with no cost recorded.`;
  return { ...spending, emptyResult: { text, links: createEntryLinks(selection.entries) } };
}

function describeScope({ describe, period }) {
  return joinWords(describe("on"), describePeriod(period) === "" && "over your whole record");
}

function describeTotal(spending) {
  const { entries, paidEntries, totalCents } = spending;
  const [first] = paidEntries;
  const basis =
    paidEntries.length === 1
      ? `in 1 entry: “${getEntryTitle(first)}” on ${formatDate(first.date)}`
      : `across ${formatEntryCount(paidEntries.length)}`;
  const unpricedCount = entries.filter((entry) => entry.costCents === null).length;
  return joinWords(
    `You spent ${formatCents(totalCents)} ${describeScope(spending)}, ${basis}.`,
    unpricedCount > 0 &&
      `${formatCount(unpricedCount, "other has", "others have")} no cost recorded.`,
  );
}

export const totalSpendingTool = {
  name: "total_spending",
  description: "Adds up costs, optionally split by groupBy.",
  parameters: {
    ...FILTER_PARAMETERS,
    groupBy: { type: "string", enum: Object.keys(GROUP_READERS) },
    groupOrder: { type: "string", enum: ["highest", "lowest"] },
  },
  run(record, input) {
    const spending = selectSpending(record, input);
    if (spending.emptyResult) return spending.emptyResult;
    const links = createEntryLinks(spending.paidEntries);
    if (!input.groupBy) return { text: describeTotal(spending), links };

    const groups = groupSpending(record, spending.paidEntries, input.groupBy);
    const { groupOrder = "highest" } = input;
    if (groupOrder === "lowest") groups.reverse();
    const heading = `Your spending ${describeScope(spending)} by ${input.groupBy}, ${groupOrder} first:`;
    const text = formatList(
      heading,
      groups,
      ({ label, entries, costCents }) =>
        `${label}: ${formatCents(costCents)} (${formatEntryCount(entries.length)})`,
    );
    return { text, links };
  },
};

/** The calendar months or years from the period's start, or the first cost, to its end or today. */
function measurePeriod({ period, paidEntries }, unit, today) {
  const from = period.from ?? paidEntries.at(-1).date;
  // An entry made in a time zone to the east can be dated tomorrow.
  const lastDate = paidEntries[0].date > today ? paidEntries[0].date : today;
  const to = period.to < lastDate ? period.to : lastDate;
  const yearCount = getYear(to) - getYear(from);
  const monthCount = yearCount * 12 + Number(to.slice(5, 7)) - Number(from.slice(5, 7));
  return { from, to, count: (unit === "year" ? yearCount : monthCount) + 1 };
}

export const averageSpendingTool = {
  name: "average_spending",
  description: "Average cost per entry, month or year.",
  parameters: { ...FILTER_PARAMETERS, per: { type: "string", enum: ["entry", "month", "year"] } },
  run(record, { per = "entry", ...input }) {
    const spending = selectSpending(record, input);
    if (spending.emptyResult) return spending.emptyResult;
    const { paidEntries, totalCents } = spending;
    const span = per === "entry" ? null : measurePeriod(spending, per, record.today);
    const count = span?.count ?? paidEntries.length;
    const basis = span
      ? `the ${formatCount(count, `calendar ${per}`, `calendar ${per}s`)} ${describePeriod(span)}`
      : `${formatEntryCount(count)} with a cost`;
    const average = formatCents(Math.round(totalCents / count));
    return {
      text: `You averaged ${average} per ${per} ${describeScope(spending)}: ${formatCents(totalCents)} over ${basis}.`,
      links: createEntryLinks(paidEntries),
    };
  },
};

export const compareSpendingTool = {
  name: "compare_spending",
  description: "Compares two totals that differ by otherPeriod or otherSubject.",
  parameters: {
    ...FILTER_PARAMETERS,
    otherPeriod: { type: "string" },
    otherSubject: { type: "string" },
  },
  run(record, { otherPeriod, otherSubject, ...input }) {
    if (!otherPeriod && !otherSubject) {
      throw new UnclearInputError("I need a second period or subject to compare with.");
    }
    const otherInput = {
      ...input,
      period: otherPeriod ?? input.period,
      subject: otherSubject ?? input.subject,
    };
    const sides = [input, otherInput].map((sideInput) => selectSpending(record, sideInput));
    // A subject with no entry may be a word that was not understood, so it is not a zero.
    const emptySides = sides.filter((side) => side.entries.length === 0);
    if (emptySides.length >= (otherSubject ? 1 : 2)) return emptySides[0].emptyResult;

    const [lower, higher] = sides.toSorted((first, second) => first.totalCents - second.totalCents);
    const differenceCents = higher.totalCents - lower.totalCents;
    const heading =
      differenceCents === 0
        ? "You spent the same on both:"
        : `You spent ${formatCents(differenceCents)} more ${higher.describe("on")}:`;
    const text = formatList(
      heading,
      sides,
      (side) => `${formatCents(side.totalCents)} ${describeScope(side)}`,
    );
    return { text, links: createEntryLinks(sides.flatMap((side) => side.paidEntries)) };
  },
};
