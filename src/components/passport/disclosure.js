/** The optional parts of an entry, by the ShareLink field that discloses each. */
export const DISCLOSURE_FIELDS = ["includesDescriptions", "includesCosts", "includesPhotos"];
