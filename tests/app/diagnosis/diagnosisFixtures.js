import { randomUUID } from "node:crypto";

/** A finished Diagnosis, as the API returns it. */
export function buildDiagnosis(fields) {
  return {
    id: randomUUID(),
    homeId: randomUUID(),
    photoIds: [],
    text: "The sink is slow",
    status: "done",
    failureReason: null,
    question: null,
    answerCount: 0,
    hazards: [],
    urgency: "medium",
    createdAt: "2027-01-10T20:00:00.000Z",
    issueCode: "drain_clogged",
    issue: "Clogged drain",
    part: "Drain strainer",
    priceLowCents: 13000,
    priceHighCents: 33500,
    stateName: "Oregon",
    safetyNote: "Don't plunge after drain cleaner.",
    steps: [],
    confidence: "high",
    otherIssueCodes: ["sewer_line_clogged"],
    basedOn: ["text"],
    paidBy: "free",
    ...fields,
  };
}

export function buildPendingDiagnosis() {
  const options = [
    { id: "one", label: "Only one" },
    { id: "several", label: "Several" },
  ];
  return buildDiagnosis({
    status: "pending",
    question: { id: "drains", text: "How many drains are slow?", options },
  });
}
