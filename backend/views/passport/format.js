const createDateFormat = (dateStyle) =>
  new Intl.DateTimeFormat("en-US", { dateStyle, timeZone: "UTC" });
const longDateFormat = createDateFormat("long");
const mediumDateFormat = createDateFormat("medium");
const numberFormat = new Intl.NumberFormat("en-US");

// A date is a calendar date or an instant, which is shown as its date in UTC.
export const formatLongDate = (date) => longDateFormat.format(new Date(date));
export const formatDate = (date) => mediumDateFormat.format(new Date(date));

export const formatNumber = (value) => numberFormat.format(value);

export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function joinDetails(details) {
  return details.filter(Boolean).join(" · ");
}
