import { formatDecimalDollars } from "@homestamp/domain/money";

const OPTIONS_BY_STYLE = {
  short: { year: "2-digit", month: "2-digit", day: "2-digit" },
  padded: { year: "numeric", month: "2-digit", day: "2-digit" },
  numeric: { year: "numeric", month: "numeric", day: "numeric" },
  medium: { dateStyle: "medium" },
  long: { dateStyle: "long" },
  full: { dateStyle: "full" },
};

/** @param {keyof OPTIONS_BY_STYLE} style */
export function formatDate(date, style) {
  return new Date(date).toLocaleDateString("en-US", {
    ...OPTIONS_BY_STYLE[style],
    timeZone: "UTC",
  });
}

export function listPlainItems({ items }) {
  return items.map((item) => ({ left: item.name, right: formatDecimalDollars(item.cents) }));
}
