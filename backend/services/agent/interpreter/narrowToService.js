import { removeActionWords } from "../language/subjects.js";
import { isContractor } from "../language/vendors.js";
import { selectEntries } from "../tools/selectEntries.js";

const VISIT_TOOLS = ["find_last_service", "list_vendors", "count_entries"];
const VISIT_PATTERN =
  /\b(visits?|come|came|work(s|ed)?|maintenance|maintained|upkeep|guys?|tech|technician|call(ed|s)?)\b/;

/** "When was the furnace last worked on?" skips a purchase of filters, if a service is recorded. */
export function narrowToService(record, call, { rest }) {
  const { subject, type } = call.input;
  if (!VISIT_TOOLS.includes(call.name) || !VISIT_PATTERN.test(rest) || !subject || type)
    return call;
  if (removeActionWords(subject) !== subject || /\b(and|or)\b/.test(subject)) return call;
  const input = { ...call.input, subject: `${subject} service` };
  const services = new Set(selectEntries(record, input).entries);
  const others = selectEntries(record, call.input).entries.filter((entry) => !services.has(entry));
  // A contractor's entry is a visit whatever its type, so it must not be dropped.
  const canDropOthers = others.length > 0 && !others.some(({ vendor }) => isContractor(vendor));
  return services.size > 0 && canDropOthers ? { ...call, input } : call;
}
