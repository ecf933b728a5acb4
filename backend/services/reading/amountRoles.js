// The first match names the role, so "total tax" and "total savings" come before "total".
// The brackets hold the characters that OCR confuses.
const ROLE_PATTERNS = [
  // Suggested tips, prizes and offers.
  [
    "ignored",
    /suggest|tip guide|survey|\bwin\b|chance|year.to.date|\bytd\b|limit|points|over \$|under \$/i,
  ],
  ["discount", /sav(ed|ings?)|discount|coupon|rebate|reward|promo|\boff\b/i],
  ["change", /\bcha?nge?\b|\bcg\b|cash ?back/i],
  // The balance of a card or an account, and item counts.
  [
    "ignored",
    /(gift|card|remaining|previous|prior|new|unpaid|ending) *bal|items? ?sold|(number|#) ?of ?items/i,
  ],
  // "Subtotal", also when its start or end is misread.
  ["subtotal", /s[uo]b\W{0,3}(t[o0a]|ttl)|[bh] ?t[o0]ta/i],
  // The total of one part of the bill.
  [
    "subtotal",
    /(net|item|merchandise|parts|labor|materials?) ?(total|sales)|total ?(parts|labor|materials?|before|\d+ item)|taxable|pre.?tax/i,
  ],
  ["total", /total.*(incl|with|after|w\/).*tax/i],
  ["tax", /\b(ta[xk]|tax\w{1,2}|txtl|tx|hst|gst|vat)\b|(sales|state|local|county|city|total)tax/i],
  ["deposit", /deposit|down payment|payments?\/credits?/i],
  ["tendered", /\bcash\b|tender/i],
  [
    "grandTotal",
    /(grand|invoice|job|contract|project) *t[o0]tal|total *(invoice|price|cost|charges?|amount|sale|purchase|paid)/i,
  ],
  // "Total", also with a letter misread or lost: "T0TAL", "TOTA", "OTAL".
  ["total", /\b[t7f1il][o0aq] ?[t7f1il][a4]? ?[l1i|]\b|\bt[o0]ta\b|\b[o0]tal\b|\bttl\b/i],
  ["due", /due\b|\bbal(ance)?\b|\bamount\b|\bamt\b|please pay|\bowed?\b/i],
  [
    "payment",
    /visa|master ?card|\bmc\b|amex|american express|discover|debit|credit|\bcard\b|\bcheck\b|\bpaid|payment|\bcharged?\b|\busd\b/i,
  ],
];

/** Returns the role that a receipt line's label gives its amount; "item" when it has none. */
export function findAmountRole(line) {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? "item";
}
