import { getYear } from "@homestamp/domain/dates";
import { calculateHomeScore, summarizeEntries } from "@homestamp/domain/score";
import { getScoreActions } from "@homestamp/domain/scoreActions";
import { formatCount, formatNumber } from "../../../views/passport/format.js";
import { formatList } from "./wording.js";

const ADVICE_COUNT = 3;

const ACTION_WORDING = {
  add_home_facts: () => "Fill in your home's details",
  add_install_year: ({ system }) => `Add the install year for ${system.label}`,
  log_service: ({ system }) => `Log a service for ${system.label}`,
  snap_receipt: () => "Snap a receipt",
  tag_appliance: ({ subtype }) => `Tag your ${subtype}`,
};

function describeAction(action) {
  const gain = `+${formatCount(action.points, "point", "points")}`;
  const isUpperBound = action.type === "add_install_year";
  return `${ACTION_WORDING[action.type](action)} (${isUpperBound ? `up to ${gain}` : gain})`;
}

export const getScoreAdviceTool = {
  name: "get_score_advice",
  description: "Today's Home Score and streak, and how to raise the score.",
  parameters: {},
  run({ home, systems, entries, today }) {
    const scoreInput = { home, systems, entrySummary: summarizeEntries(entries, today), today };
    const { score, parts } = calculateHomeScore(scoreInput);
    const streakDays = parts.streak.count;
    const streak = streakDays > 0 ? `a ${streakDays}-day streak` : "no streak";
    const summary = `Your Home Score is ${score} out of 100 today, and you have ${streak}.`;
    const actions = getScoreActions(scoreInput).filter(({ points }) => points > 0);
    const text =
      actions.length === 0
        ? `${summary} Add an entry with a photo or a cost each day to keep it up.`
        : formatList(`${summary} To raise it:`, actions.slice(0, ADVICE_COUNT), describeAction);
    return { text, links: [{ kind: "score", label: "Your score" }] };
  },
};

const HOME_FACTS = {
  yearBuilt: {
    name: "year built",
    describe: (year, today) =>
      `Your home was built in ${year}, so it is ${formatCount(getYear(today) - year, "year", "years")} old.`,
  },
  sqft: { name: "size", describe: (sqft) => `Your home has ${formatNumber(sqft)} square feet.` },
  beds: {
    name: "number of bedrooms",
    describe: (count) => `Your home has ${formatCount(count, "bedroom", "bedrooms")}.`,
  },
  baths: {
    name: "number of bathrooms",
    describe: (count) => `Your home has ${formatCount(count, "bathroom", "bathrooms")}.`,
  },
  heating: {
    name: "heating type",
    describe: (type) => `Your heating type is ${type.replace("_", " ")}.`,
  },
  address: { name: "address", describe: (address) => `Your address is ${address}.` },
};

export const getHomeFactsTool = {
  name: "get_home_facts",
  description: "Facts about the home; all of them without fact.",
  parameters: { fact: { type: "string", enum: Object.keys(HOME_FACTS) } },
  run({ home, today }, { fact }) {
    const sentences = (fact ? [fact] : Object.keys(HOME_FACTS)).map((field) => {
      const { name, describe } = HOME_FACTS[field];
      return home[field] === null ? `No ${name} is recorded.` : describe(home[field], today);
    });
    return { text: sentences.join("\n"), links: [{ kind: "home", label: "Home details" }] };
  },
};
