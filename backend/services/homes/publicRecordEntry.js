import { randomUUID } from "node:crypto";

function listFacts({ yearBuilt, sqft, beds, baths, heating, roofYear }) {
  const facts = [
    yearBuilt && `Built ${yearBuilt}`,
    sqft && `${sqft.toLocaleString("en-US")} sq ft`,
    beds && `${beds} bed`,
    baths && `${baths} bath`,
    heating && heating !== "other" && `Heating: ${heating.replaceAll("_", " ")}`,
    roofYear && `Roof from ${roofYear}`,
  ];
  return facts.filter(Boolean);
}

/** The entry that keeps the source's own values, whatever the owner corrects. */
export function createPublicRecordEntry(publicRecord, date) {
  return {
    id: randomUUID(),
    type: "public_record",
    source: "public",
    date,
    description: `Public record of this home\n${listFacts(publicRecord).join(" · ")}`.trim(),
    vendor: publicRecord.source.name,
  };
}
