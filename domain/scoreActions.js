import { getYear } from "./dates.js";
import { calculateHomeScore, getMissingProfileFacts, isSystemCaredFor } from "./score.js";
import { getDefaultLifeYears } from "./systemTypes.js";

const COMMON_APPLIANCES = ["refrigerator", "dishwasher", "range", "washer", "dryer"];
const SIMULATED_SYSTEM_ID = "simulated";

// Each function below returns actions with a `result`: the score input after the action is taken.

function withWinningEntry(input, servicedSystemId) {
  const { entrySummary, today } = input;
  const servicedSystemIds = servicedSystemId ? [servicedSystemId] : [];
  return {
    ...input,
    entrySummary: {
      ...entrySummary,
      recentEntryCount: entrySummary.recentEntryCount + 1,
      servicedSystemIds: [...entrySummary.servicedSystemIds, ...servicedSystemIds],
      winDates: [...entrySummary.winDates, today],
    },
  };
}

function getHomeFactActions(input) {
  const { homeFields } = getMissingProfileFacts(input.home, input.systems);
  if (homeFields.length === 0) return [];
  const filledFields = Object.fromEntries(homeFields.map((field) => [field, 1]));
  const result = { ...input, home: { ...input.home, ...filledFields } };
  return [{ type: "add_home_facts", result }];
}

function getSystemActions(input) {
  const { systems, entrySummary, today } = input;
  return systems.flatMap((system) => {
    if (!system.installYear) {
      const datedSystem = { ...system, installYear: getYear(today) };
      const datedSystems = systems.map((other) => (other === system ? datedSystem : other));
      return [{ type: "add_install_year", system, result: { ...input, systems: datedSystems } }];
    }
    if (isSystemCaredFor(system, entrySummary, today)) return [];
    return [{ type: "log_service", system, result: withWinningEntry(input, system.id) }];
  });
}

function getApplianceActions(input) {
  const subtype = COMMON_APPLIANCES.find(
    (candidate) => !input.systems.some((system) => system.subtype === candidate),
  );
  if (!subtype) return [];
  const appliance = {
    id: SIMULATED_SYSTEM_ID,
    kind: "appliance",
    expectedLifeYears: getDefaultLifeYears("appliance", subtype),
  };
  const withAppliance = { ...input, systems: [...input.systems, appliance] };
  const result = withWinningEntry(withAppliance, appliance.id);
  return [{ type: "tag_appliance", subtype, result }];
}

/**
 * What the owner can do now, with the largest gain first. "snap_receipt" is always included.
 * @param {object} scoreInput The argument of `calculateHomeScore`.
 * @returns {{type, system?, subtype?, points, raisedParts}[]} `points` is the gain in the score,
 *   and is an upper bound for "add_install_year". `raisedParts` names the parts that gain.
 */
export function getScoreActions(scoreInput) {
  const input = { ...scoreInput, systems: scoreInput.systems.filter((item) => !item.isArchived) };
  const current = calculateHomeScore(input);
  const actions = [
    ...getHomeFactActions(input),
    ...getSystemActions(input),
    { type: "snap_receipt", result: withWinningEntry(input) },
    ...getApplianceActions(input),
  ];

  return actions
    .map(({ result, ...action }) => {
      const { score, parts } = calculateHomeScore(result);
      const raisedParts = Object.keys(parts).filter(
        (name) => parts[name].points > current.parts[name].points,
      );
      return { ...action, points: score - current.score, raisedParts };
    })
    .sort((first, second) => second.points - first.points);
}
