import { renderApp } from "../../support/renderApp";
import { createFakeServer } from "../../support/fakeServer";

const REQUEST_ID = "00000000-0000-4000-8000-0000000000a1";
export const REQUEST_ROUTE = ["RequestDetail", { requestId: REQUEST_ID }];

export const RIVERSIDE = {
  id: "00000000-0000-4000-8000-0000000000b1",
  businessName: "Riverside Plumbing",
  licenseNumber: null,
  completedJobCount: 41,
  distanceMiles: 3,
  hasDeclined: false,
};

export const QUOTE = {
  id: "00000000-0000-4000-8000-0000000000c1",
  proId: RIVERSIDE.id,
  amountCents: 18_500,
  earliestDate: "2099-01-12",
  message: "",
  status: "sent",
  version: 2,
};

export const JOB = {
  businessName: RIVERSIDE.businessName,
  phone: "(503) 555-0142",
  email: "pro@example.com",
  quotedCents: 18_500,
  earliestDate: "2099-01-12",
  entryId: null,
};

export const PROFILE = {
  businessName: RIVERSIDE.businessName,
  phone: JOB.phone,
  trades: ["plumbing"],
  base: "97214",
  licenseNumber: null,
  isAcceptingJobs: true,
  isSuspended: false,
  completedJobCount: 41,
};

export const createPage = (items) => ({ items, nextCursor: null });

/** An open request with the fields of both the owner's and a pro's view. */
export function buildRequest(fields) {
  return {
    id: REQUEST_ID,
    status: "open",
    stage: "new",
    trade: "plumbing",
    title: "Leaking sink trap",
    window: "Any time",
    notes: "",
    proCount: 1,
    distanceMiles: 3,
    pros: [RIVERSIDE],
    quotes: [],
    job: null,
    createdAt: "2026-01-01T00:00:00.000Z",
    snapshot: {
      issueCode: "sink_drain_leak",
      description: "",
      urgency: "medium",
      hazards: [],
      priceLowCents: 15_000,
      priceHighCents: 32_000,
      locality: "Portland 97214",
      photoIds: [],
      history: [],
    },
    ...fields,
  };
}

/** Renders the app for a signed-in pro whose only request is `request`. */
export function renderProApp({ user, profile = PROFILE, request = buildRequest(), route } = {}) {
  const server = createFakeServer();
  server.on("GET /pro/profile", () => ({ profile }));
  server.on("PUT /pro/profile", ({ body }) => ({ profile: { ...PROFILE, ...body } }));
  server.on("GET /pro/requests", () => createPage([request]));
  server.on("GET /requests/:id", () => request);
  return renderApp({ server, session: server.addUser({ role: "pro", ...user }), route });
}
