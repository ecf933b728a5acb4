import { getIssueIcon } from "../diagnosis/issueIcon";
import { TRADE_ICONS } from "./tradeIcons";

export function getRequestIcon({ trade, snapshot }) {
  return snapshot.issueCode ? getIssueIcon(snapshot.issueCode) : TRADE_ICONS[trade];
}
