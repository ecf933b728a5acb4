import { addDays } from "@homestamp/domain/dates";

import { i18n } from "../locales/i18n";
import { formatNearDate } from "./format";

export const ENTRY_ICONS = {
  repair: "wrench-outline",
  receipt: "receipt-text-outline",
  appliance: "tag-outline",
  inspection: "clipboard-check-outline",
  note: "note-text-outline",
  pro_job: "account-hard-hat-outline",
  public_record: "bank-outline",
};

/** The params of the EntryForm route that start a receipt with the camera open. */
export const SNAP_RECEIPT_PARAMS = { initialValues: { type: "receipt" }, startWithCamera: true };

export function getEntryTone(entry) {
  return entry.type === "pro_job" ? "accent" : "primary";
}

/** A pro's or a public record's entry can only be annotated. */
export function isEntryEditable(entry) {
  return entry.source === "owner";
}

/** The description's first line; without one, the vendor or the type. */
export function getEntryTitle({ description, vendor, type }) {
  return description.trim().split("\n", 1)[0] || vendor || i18n.t(`entries.types.${type}`);
}

export function formatEntryDate(date, today) {
  if (date === today) return i18n.t("entries.today");
  if (date === addDays(today, -1)) return i18n.t("entries.yesterday");
  return formatNearDate(date, today);
}
