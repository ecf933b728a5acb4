import { splitWords } from "./normalizeText.js";

// Words that never narrow a question. Any other word must be matched or refused, so a word that can
// change a figure (not, most, each, before, half, average) does not belong here.
const FILLER_WORDS = new Set(
  `a about across actually again all already also altogether am amount an any anybody
  anyone anything approximately are around as at back be been being by came can come combined
  could curious currently date dates day details did do does dollars done entire entries entry ever
  every everything exactly far find for from get gets getting give go goes going gone got gotten grand had
  happen happened has have having hello hey hi history home homes house houses how i id ill im in
  info information into involving is it item items its ive job jobs just know let lets like list
  log logged made maintenance make many me mention mentions mentioning mine money much
  my now of off ok okay on one ones our ours out overall please property pull quick record recorded
  records regarding related remember remind roughly say see show so some somebody someone something
  stuff sum summarize summary system systems tell thank thanks that thats the their them then there
  these they thing things this those time timeline times to total totals unit up upkeep us ve want
  was we went were weve what whats when whens where wheres which who whole whos with wondering work
  worked would you approx ballpark basically even figure guy guys here hmm honestly kindly literally
  maintain maintaining over really theres thus together both toward towards um yet your he him she her else uh
  darn dang damn stupid freaking heck hell earth anyway anyways lol though thru maybe kinda sorta
  possibly precisely specifically pretty gimme lemme`.split(/\s+/),
);

// Both words of these pairs narrow a question: a water bill is not the water heater.
const COMPOUND_PATTERN =
  /^((electric|electricity|water|gas|heat|heating|cooling|power|energy|oil|sewer) bills?|(home|house) (inspection|inspected|cleaning|cleaned))$/;

/** @param {string} [extraWords] More words to drop, separated by white space. */
export function removeFiller(text, extraWords = "") {
  const extras = new Set(splitWords(extraWords));
  const words = splitWords(text);
  const startsCompound = (index) => COMPOUND_PATTERN.test(`${words[index]} ${words[index + 1]}`);
  return words.filter(
    (word, index) =>
      startsCompound(index) ||
      startsCompound(index - 1) ||
      (!FILLER_WORDS.has(word) && !extras.has(word)),
  );
}
