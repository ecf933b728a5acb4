import { findIssue } from "@homestamp/domain/catalog/issues";

import { TRADE_ICONS } from "../requests/tradeIcons";

const ICONS_BY_CODE_PREFIX = {
  toilet: "toilet",
  faucet: "faucet",
  shower: "shower-head",
  water_heater: "water-boiler",
  ac: "snowflake",
  furnace: "fire",
  thermostat: "thermostat",
  gas: "gas-burner",
  outlet: "power-socket-us",
  refrigerator: "fridge-outline",
  dishwasher: "dishwasher",
  dryer: "tumble-dryer",
  oven: "stove",
  door: "door",
  garage: "garage-variant",
};

/** The icon of the issue's fixture, else of its trade. A newer server may name an unknown issue. */
export function getIssueIcon(issueCode) {
  const prefix = Object.keys(ICONS_BY_CODE_PREFIX).find((key) => issueCode.startsWith(`${key}_`));
  return ICONS_BY_CODE_PREFIX[prefix] ?? TRADE_ICONS[findIssue(issueCode)?.trade ?? "handyman"];
}
