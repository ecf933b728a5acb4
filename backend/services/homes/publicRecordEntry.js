import { randomUUID } from "node:crypto";

function describeFacts({ yearBuilt, sqft, beds, baths, heating, roofYear }) {
  const facts = [
    yearBuilt && `built ${yearBuilt}`,
    sqft && `${sqft.toLocaleString("en-US")} sq ft`,
    beds && `${beds} bed`,
    baths && `${baths} bath`,
    heating && heating !== "other" && `${heating.replaceAll("_", " ")} heat`,
    roofYear && `roof from ${roofYear}`,
  ];
  return facts.filter(Boolean).join(", ") || "address on file";
}

/** The entry that keeps the source's own values, whatever the owner corrects. */
export function createPublicRecordEntry(publicRecord, date) {
  return {
    id: randomUUID(),
    type: "public_record",
    source: "public",
    date,
    description: `Public record: ${describeFacts(publicRecord)}`,
    vendor: publicRecord.source.name,
  };
}
