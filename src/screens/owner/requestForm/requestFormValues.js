import { findIssueSystem, listRelatedEntryIds } from "@homestamp/domain/requestDefaults";

import { i18n } from "../../../locales/i18n";

const WINDOW_KEYS = ["soon", "mornings", "afternoons", "evenings", "weekends", "flexible"];
const URGENT_LEVELS = ["high", "hazard"];

/** The API takes a window as text, so an option's value is its label. */
export function listWindowOptions() {
  const labels = WINDOW_KEYS.map((key) => i18n.t(`requests.windows.${key}`));
  return labels.map((label) => ({ value: label, label }));
}

const toPhotos = (photoIds) => photoIds.map((id) => ({ id }));

function copyRequest({ trade, title, systemId, window, notes, contactPhone, snapshot }) {
  const { description, photoIds, history } = snapshot;
  return {
    trade,
    title,
    description,
    systemId,
    notes,
    ...(window !== "" && { window }),
    photos: toPhotos(photoIds),
    entryIds: history.map((entry) => entry.id),
    sharesCosts: history.some((entry) => entry.costCents !== null),
    sharesPhotos: history.some((entry) => entry.photoIds.length > 0),
    contactPhone: contactPhone ?? "",
  };
}

/** @param {{issue?: object, diagnosis?: object, replacedRequest?: object}} source */
export function getDefaultValues({ issue, diagnosis, replacedRequest }, { systems, entries }) {
  const systemId = (issue && findIssueSystem(issue, systems)?.id) ?? null;
  const isUrgent = URGENT_LEVELS.includes((diagnosis ?? issue)?.urgency);
  return {
    trade: issue?.trade ?? null,
    title: issue?.name ?? "",
    description: diagnosis?.text ?? "",
    photos: toPhotos(diagnosis?.photoIds ?? []),
    systemId,
    entryIds: listRelatedEntryIds(entries, systemId),
    sharesCosts: false,
    sharesPhotos: false,
    window: i18n.t(isUrgent ? "requests.windows.soon" : "requests.windows.flexible"),
    notes: "",
    contactPhone: "",
    ...(replacedRequest && copyRequest(replacedRequest)),
    // The owner may have switched the diagnosis to another issue since the replaced request.
    ...(issue && { trade: issue.trade, title: issue.name }),
  };
}
