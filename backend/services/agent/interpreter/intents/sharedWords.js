const MONEY_PHRASES = [
  "spen[dt]|spending|pa(y|id|ying)|costs?|costing|charged?|billed|invested|sunk",
  "expenses?|expenditures?|bills?|money|price|tally|outlay",
  "(lay|laid) out|cough(ed)? up|shell(ed)?|fork(ed)?|(run|ran) (me|us)|set (me|us) back",
];
export const MONEY_PATTERN = new RegExp(`\\b(${MONEY_PHRASES.join("|")})\\b`);
/** "More repairs" compares counts, not amounts. */
export const COUNT_PATTERN =
  /\b(how many(?! (dollars|(more )?(days|weeks|months|years)))|(?<!serial |model )number of|(more|fewer) (repairs|entries|jobs|inspections|visits|times))\b/;
export const PAST_SPENDING_PATTERN =
  /\b(spen[dt]|spending|pa(y|id)|charged?|expenses?)\b|\b(did|has|have)\b.*\bcost\b/;

/** Words that narrow no question about entries, or that `applyImpliedFilters` interprets. */
export const ENTRY_WORDS = `spend spent spending pay paid paying payment payments cost costs costing
  charge charged charges expense expenses bill bills billed price buy bought purchase purchased
  purchases add added project projects transaction transactions activity use used needed place
  invoice invoices invoiced tab expenditure expenditures outlays occasions instances handled perform
  performed completed finished occur occurred involved break broke separately respectively only sold`;

/** Words that are filler only beside a subject or a company. */
export const VISIT_WORDS = `visit visits visited crew folks people man tech technician hire hired
  call called calls problem problems issue issues trouble fee fees callout callouts appointment
  appointments trip trips arrive arrived showed outfit fella lady gal touch touched company contractor person`;

/** Verbs that are filler only beside an amount: "put into the house", but not "put on the roof". */
export const AMOUNT_WORDS = `invested invest put sunk shell shelled fork pour poured throw thrown threw lay laid hand handed cough coughed
  dumped burned plunked dished sent send racked parted funds financially runs
  worth run ran set adds end ended owned cash
  tally outlay dropped drop forked wasted blown blew take took keep keeping`;

export const VENDOR_WORDS = `company companies contractor contractors vendor vendors store stores
  business businesses pro pros person people name names called call hire hired use used`;

export const SYSTEM_WORDS = `current existing major main installed install installation put new buy
  bought purchase purchased year years will should still hold holds survive good another stand lasting`;

export const VENDOR_NOUN = "compan(y|ies)|contractors?|vendors?|stores?|business(es)?|pros?";
