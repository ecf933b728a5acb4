/** @param {object} entry A saved entry, or the `initialValues` of a new one. */
export function toFormValues(entry, today) {
  return {
    type: entry.type ?? "repair",
    date: entry.date ?? today,
    costCents: entry.costCents ?? null,
    systemId: entry.systemId ?? null,
    vendor: entry.vendor ?? "",
    description: entry.description ?? "",
    photos: entry.photos ?? entry.photoIds?.map((id) => ({ id })) ?? [],
  };
}

export function toEntryValues({ description, vendor, ...values }) {
  return { ...values, description: description.trim(), vendor: vendor.trim() || null };
}
