import { splitWords } from "./normalizeText.js";

// Words that never narrow a question. Any other word must be matched or refused, so a word that can
// change a figure (not, most, each, before, half, average) does not belong here.
const FILLER_WORDS = new Set(
  `a able about absolutely according accumulated across actual actually again aggregate all
  already also altogether am amount amounted amounts an answer any anybody anymore anyone
  anything anyway anyways anywhere apparently approx approximate approximately are around as ask
  asking at back ballpark basically be been being both bother by came can combined come complete
  concerning could cumulative cumulatively curious currently damn dang darn data database date
  dates definitely details did display do documented does dollars done dude earth else
  entered entire entries entry essentially even ever every everything exact exactly far fetch
  figure find for freaking from fyi gave get gets getting gimme give given go goes going gone
  gosh got gotten grand guess guy guys had happen happened has have having he heck hell hello
  her here hey hi him his history hmm home homes honestly hoping house houses how i id idea ill
  im in info information instead into involving is it itd item items its ive job jobs just kinda kindly
  know lemme let lets like list literally log logged logging logs lol looking made maintain
  maintaining maintenance make many maybe me mention mentioning mentions mind mine money much my
  noted now nowadays of off oh ok okay on one ones our ours out over overall overview perhaps
  please possibly precisely presently pretty property provide pull quick quickly rather really
  recap record recorded records regarding related remember remind report rough roughly rundown
  say see seem seems she show simply so some somebody someone something somewhere sorry sorta
  specifically stuff stupid sum summarize summary sure system systems talking tell telling thank
  thanks that thatd thats the their them then there theres these they theyd theyre theyve thing
  things this tho those though thru thus time timeline times to together told too total totaled
  totaling totally totals toward towards tracked trying ugh uh um unit up upkeep us ve wanna
  want wanted wants was we wed went were weve what whatd whatever whats whatve when whens where
  whereabouts wheres which who whole whos whys wish with wonder wondering work worked would wow ya
  yall yet you your youre youve`.split(/\s+/),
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
