export const MONEY_PATTERN =
  /\b(spen[dt]|spending|pa(y|id|ying)|costs?|costing|charged?|expenses?|bills?|invested|sunk|(lay|laid) out|cough(ed)? up|expenditures?|shell(ed)?|fork|(run|ran) (me|us)|money|price|tally|outlay|forked|set (me|us) back)\b/;
export const PAST_SPENDING_PATTERN =
  /\b(spen[dt]|spending|pa(y|id)|charged?|expenses?)\b|\b(did|has|have)\b.*\bcost\b/;

/** Words that narrow no question about entries. */
export const ENTRY_WORDS = `spend spent spending pay paid paying payment payments cost costs costing
  charge charged charges expense expenses bill bills billed price buy bought purchase purchased
  purchases add added visit visits project projects transaction transactions activity crew folks
  people man tech technician use used hire hired call called problem problems issue issues trouble
  needed place invoice invoices invoiced fee fees tab expenditure expenditures outlays callout
  callouts appointment appointments trip trips occasions instances handled perform
  performed completed finished occur occurred arrive arrived showed involved outfit fella
  lady gal`;

/** Verbs that are filler only beside an amount: "put into the house", but not "put on the roof". */
export const AMOUNT_WORDS = `invested invest put sunk shell shelled fork pour poured throw thrown threw lay laid hand handed cough coughed
  dumped burned plunked dished sent send racked parted funds financially runs
  worth run ran set adds end ended owned cash
  tally outlay dropped drop forked wasted blown blew take took keep keeping`;

export const VENDOR_WORDS = `company companies contractor contractors vendor vendors store stores
  business businesses pro pros person name names called call hire hired use used`;

export const SYSTEM_WORDS = `current existing major main installed install installation put new buy
  bought purchase purchased year years will should still hold holds survive good another stand lasting`;
