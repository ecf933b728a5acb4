import { findIssue } from "@homestamp/domain/catalog/issues";
import { getLocalDate } from "@homestamp/domain/dates";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { describePeriod, isInPeriod, parsePeriod } from "../language/periods.js";
import { matchesSubject, parseSubject } from "../language/subjects.js";
import { getTermReader } from "../language/termReader.js";
import { addRelatedEntry } from "./selectEntries.js";
import { describeProPrice, formatList, joinWords } from "./wording.js";

export const listDiagnosesTool = {
  name: "list_diagnoses",
  description: "Past diagnoses, newest first.",
  parameters: { subject: { type: "string" }, period: { type: "string" } },
  run(record, input) {
    const period = input.period ? parsePeriod(input.period, record) : {};
    const subject = input.subject && parseSubject(input.subject);
    const readTerms = getTermReader(record.systems);
    const diagnoses = record.diagnoses
      .map(({ id, issueCode, text, createdAt }) => {
        const issue = findIssue(issueCode);
        const date = getLocalDate(createdAt, record.home.timeZone);
        return { id, issue, date, description: `${issue.name}. ${text}` };
      })
      .filter(({ date }) => isInPeriod(date, period))
      .filter((diagnosis) => !subject || matchesSubject(readTerms(diagnosis), subject));

    const scope = joinWords(subject && `for ${subject.label}`, describePeriod(period));
    if (diagnoses.length === 0) {
      return addRelatedEntry(record, input, {
        text: `${joinWords("I found no diagnoses", scope)}.`,
      });
    }
    const heading = joinWords(
      `You have ${formatCount(diagnoses.length, "diagnosis", "diagnoses")}`,
      scope,
    );
    return {
      text: formatList(
        `${heading}${diagnoses.length > 1 ? ", newest first" : ""}:`,
        diagnoses,
        ({ issue, date }) =>
          `${issue.name}, on ${formatDate(date)}. ${describeProPrice(issue, record.home)}`,
      ),
      links: diagnoses.map(({ id, issue }) => ({ kind: "diagnosis", id, label: issue.name })),
    };
  },
};
