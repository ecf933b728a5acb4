import { findIssue } from "@homestamp/domain/catalog/issues";
import { searchGuides } from "@homestamp/domain/catalog/searchGuides";
import { diagnoseSymptoms } from "../../diagnosis/engine/diagnoseSymptoms.js";
import { removeFiller } from "../language/fillerWords.js";
import { normalizeQuestion } from "../language/normalizeText.js";
import { listStems } from "../language/terms.js";
import { createGuideLink } from "./links.js";
import { describeProPrice, formatList, joinWords } from "./wording.js";

const GUIDE_COUNT = 3;
const MIN_PREFIX_LENGTH = 4;
const MAX_QUERY_WORD_COUNT = 12;
const REQUEST_WORDS = `guide guides steps step instructions diy myself fix fixing repair repairing
  replace change clean stop rid deal handle should why keeps keep wont not help cost costs price
  fair typical typically usually and or if best way reset relight patch tighten adjust seal remove
  prevent troubleshoot install walk through easiest ideas tips advice changing replacing cleaning`;

/** The guide search matches prefixes, which would read "car" as "carbon monoxide". */
function searchWord(word) {
  const guides = searchGuides(word);
  if (word.length >= MIN_PREFIX_LENGTH) return guides;
  return guides.filter(({ name, summary }) => listStems(`${name} ${summary}`).includes(word));
}

/** The issue that the symptoms decide, or else the guides that have every word of the query. */
export function findGuides(query) {
  const diagnosis = diagnoseSymptoms({ text: query, photoText: "", systems: [], answers: [] });
  if (diagnosis.status === "done") return [findIssue(diagnosis.issueCodes[0])];

  const words = removeFiller(
    normalizeQuestion(query).replace(/\bunclog\w*/, "clog"),
    REQUEST_WORDS,
  );
  if (words.length === 0 || words.length > MAX_QUERY_WORD_COUNT) return [];
  const guidesByWord = words.map(searchWord);
  return searchGuides(words.join(" "))
    .filter((issue) => guidesByWord.every((guides) => guides.includes(issue)))
    .slice(0, GUIDE_COUNT);
}

export const findGuideTool = {
  name: "find_guide",
  description: "A DIY guide and a price estimate for a problem.",
  parameters: { query: { type: "string" } },
  run({ home }, { query = "" }) {
    const issues = findGuides(query);
    const links = issues.map(createGuideLink);
    if (issues.length === 0) {
      return {
        text: "I found no guide for that. You can browse the guides, or describe the problem in Diagnose.",
        links: [{ kind: "guide_library", label: "All guides" }],
      };
    }
    if (issues.length > 1) {
      return { text: formatList("These guides may fit:", issues, ({ name }) => name), links };
    }
    const [issue] = issues;
    const verdict = issue.isDiySafe ? "The guide has the steps." : "This is a job for a pro.";
    const advice = [issue.safetyNote, verdict, describeProPrice(issue, home)];
    return {
      text: joinWords(`The closest guide is “${issue.name}” (${issue.summary}).`, ...advice),
      links,
    };
  },
};
