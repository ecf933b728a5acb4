import { addDays, getLocalDate } from "@homestamp/domain/dates";

const SERVICE_NAMES = { home: "homes", system: "systems", task: "tasks" };

/** A later date than tomorrow came from a wrong clock, and the user has no field to correct it. */
function limitToPlausibleDate(capturedOn) {
  const today = getLocalDate(new Date());
  return capturedOn > addDays(today, 1) ? today : capturedOn;
}

function sendEntryRequest(entries, item, serverRow) {
  const { id, operation, subjectId, homeId, values } = item;
  if (operation === "create") {
    const capturedOn = limitToPlausibleDate(values.capturedOn);
    return entries.create({ ...values, id: subjectId, homeId, capturedOn });
  }
  if (operation === "update") {
    // Lets the server accept the device's today when that is ahead of the home's.
    const capturedOn = getLocalDate(new Date());
    const { version } = serverRow;
    return entries.update(subjectId, { ...values, capturedOn, version, mutationId: id });
  }
  return operation === "delete" ? entries.delete(subjectId) : entries.restore(subjectId);
}

/** Makes the API call for a queue item and resolves to the server's row. */
export function sendRequest(api, item, serverRow) {
  const { resource, operation, subjectId, homeId, values } = item;
  if (resource === "entry") return sendEntryRequest(api.entries, item, serverRow);

  const service = api[SERVICE_NAMES[resource]];
  if (operation === "create") return service.create({ ...values, id: subjectId, homeId });
  return operation === "update" ? service.update(subjectId, values) : service.delete(subjectId);
}
