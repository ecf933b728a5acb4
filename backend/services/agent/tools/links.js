const MAX_TITLE_LENGTH = 80;

/** The first line of the description, shortened; without one, the vendor or the type. */
export function getEntryTitle({ description, vendor, type }) {
  const title = description.trim().split("\n", 1)[0] || vendor || type.replace("_", " ");
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters
    .slice(0, MAX_TITLE_LENGTH)
    .join("")
    .replace(/\s+\S*$/, "")}…`;
}

// A total can cover 10,000 entries, and a reply is stored with its links.
export const MAX_LINK_COUNT = 30;

export function createEntryLinks(entries) {
  return entries.slice(0, MAX_LINK_COUNT).map((entry) => ({
    kind: "entry",
    id: entry.id,
    label: getEntryTitle(entry),
    entryType: entry.type,
    costCents: entry.costCents,
  }));
}

export function createSystemLink({ id, label }) {
  return { kind: "system", id, label };
}

export function createTaskLink({ id, title }) {
  return { kind: "task", id, label: title };
}

export function createGuideLink({ code, name }) {
  return { kind: "guide", id: code, label: name };
}
