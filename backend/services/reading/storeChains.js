// A chain's logo is rarely legible, so its slogan and web address also identify it.
export const STORE_CHAINS = [
  { name: "The Home Depot", pattern: /home ?depot|how doers|more saving\W+more doing/i },
  { name: "Lowe's", pattern: /\blowe['’]?s\b|mylowe/i },
  { name: "Menards", pattern: /\bmenard['’]?s\b/i },
  { name: "Ace Hardware", pattern: /\bace ?(hardware|rewards)/i },
  { name: "True Value", pattern: /\btrue ?value/i },
  { name: "Harbor Freight", pattern: /harbor ?freight/i },
  { name: "Tractor Supply", pattern: /tractor ?supply/i },
  { name: "Sherwin-Williams", pattern: /sherwin\W?williams/i },
  { name: "Floor & Decor", pattern: /floor ?(&|and) ?decor/i },
  { name: "Walmart", pattern: /\bwal\W?mart|save money\W+live better/i },
  { name: "Target", pattern: /^\W*target\W*$|target(\.com| circle)|expect more\W+pay less/i },
  { name: "Costco", pattern: /\bcostco/i },
  { name: "Sam's Club", pattern: /\bsam['’]?s ?club/i },
  { name: "Best Buy", pattern: /\bbest ?buy\b/i },
  { name: "IKEA", pattern: /\bikea\b/i },
  { name: "Amazon", pattern: /\bamazon\.com/i },
];
