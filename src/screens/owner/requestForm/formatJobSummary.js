import { formatCents } from "@homestamp/domain/money";
import { i18n } from "../../../locales/i18n";
import { getEntryTitle } from "../../../utils/entries";
import { formatDate, joinDetails } from "../../../utils/format";

function describeEntry(entry) {
  const cost = entry.costCents !== null && formatCents(entry.costCents);
  return `- ${joinDetails([formatDate(entry.date), getEntryTitle(entry), cost])}`;
}

/** Plain text for a contractor outside Homestamp. Like a request, it has no street address. */
export function formatJobSummary({ title, window, notes }, snapshot) {
  const { description, part, system, locality, history } = snapshot;
  const facts = { part, system: system?.label, area: locality, when: window, notes };
  const factLines = Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${i18n.t(`requests.facts.${name}`)}: ${value}`);
  const historyLines =
    history.length > 0
      ? [`${i18n.t("requests.history.title")}:`, ...history.map(describeEntry)]
      : [];
  return [title, description, factLines.join("\n"), historyLines.join("\n")]
    .filter(Boolean)
    .join("\n\n");
}
