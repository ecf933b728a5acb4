import { getBody } from "../support/apiClient.js";
import { useTestServer } from "../support/testServer.js";
import {
  createOwnerWithPros,
  createQuotedRequest,
  createScheduledJob,
  expectError,
  getRequest,
  listActivityKinds,
  postAcceptance,
  postQuote,
  sendQuote,
  sendRequest,
} from "./requestFactories.js";

const server = useTestServer();

async function createOpenRequest() {
  const { owner, pros } = await createOwnerWithPros(server);
  return { owner, pros, request: await sendRequest(owner) };
}

describe("listing", () => {
  test("returns every quote to the owner, cheapest first", async () => {
    const { owner, request, quotes } = await createQuotedRequest(server);

    expect((await getBody(owner.get(`/quotes?requestId=${request.id}`))).items).toEqual(quotes);
  });

  test("returns only their own quote to a pro", async () => {
    const { pros, request, quotes } = await createQuotedRequest(server);

    const { items } = await getBody(pros[1].get(`/quotes?requestId=${request.id}`));

    expect(items).toEqual([quotes[1]]);
  });
});

describe("quoting", () => {
  test("moves the request to quoted and mails the owner", async () => {
    const { owner, pros, request } = await createOpenRequest();

    await sendQuote(pros[0], request);

    expect((await getRequest(owner, request)).status).toBe("quoted");
    expect((await server.readMail(owner.user.email))[0].subject).toBe("New quote: $185.00");
  });

  test("returns the stored quote for a repeat", async () => {
    const { pros, request, quotes } = await createQuotedRequest(server);

    expect(await sendQuote(pros[0], request, { id: quotes[0].id })).toEqual(quotes[0]);
  });

  test("returns 409 for a pro's second quote", async () => {
    const { pros, request } = await createQuotedRequest(server);

    expectError(await postQuote(pros[0], request), 409, "quote_exists");
  });

  test("returns 400 for a date before today at the home", async () => {
    const { pros, request } = await createOpenRequest();

    const response = await postQuote(pros[0], request, { earliestDate: "2027-01-09" });

    expectError(response, 400, "quote_date_past");
  });

  test("returns 409 after acceptance", async () => {
    const { owner, pros, request } = await createOpenRequest();
    await getBody(postAcceptance(owner, await sendQuote(pros[0], request)));

    expectError(await postQuote(pros[1], request), 409, "quote_already_accepted");
  });
});

describe("revising", () => {
  test("keeps the version when nothing changes", async () => {
    const { pros, quotes } = await createQuotedRequest(server);

    const quote = await getBody(pros[0].patch(`/quotes/${quotes[0].id}`, { amountCents: 18_500 }));

    expect(quote.version).toBe(1);
  });

  test("returns 404 for another pro's quote", async () => {
    const { pros, quotes } = await createQuotedRequest(server);

    await pros[1].patch(`/quotes/${quotes[0].id}`, { amountCents: 1 }).expect(404);
  });

  test("returns 409 after acceptance", async () => {
    const { hiredPro, quotes } = await createScheduledJob(server);

    const response = await hiredPro.patch(`/quotes/${quotes[0].id}`, { amountCents: 99_000 });

    expectError(response, 409, "quote_already_accepted");
  });
});

describe("accepting", () => {
  test("declines the other quotes", async () => {
    const { owner, request } = await createScheduledJob(server);

    const { quotes } = await getRequest(owner, request);

    expect(quotes.map(({ status }) => status)).toEqual(["accepted", "declined"]);
  });

  test("tells each pro the outcome", async () => {
    const { hiredPro, losingPro } = await createScheduledJob(server);

    expect((await listActivityKinds(hiredPro))[0]).toBe("quote_accepted");
    expect((await listActivityKinds(losingPro))[0]).toBe("quote_declined");
  });

  test("moves the request from the inbox to the scheduled or past list", async () => {
    const { hiredPro, losingPro } = await createScheduledJob(server);
    const listStages = async (pro, group) =>
      (await getBody(pro.get(`/pro/requests?group=${group}`))).items.map(({ stage }) => stage);

    expect(await listStages(hiredPro, "inbox")).toEqual([]);
    expect(await listStages(hiredPro, "scheduled")).toEqual(["scheduled"]);
    expect(await listStages(losingPro, "past")).toEqual(["lost"]);
  });

  test("returns 409 for a quote that was just revised", async () => {
    const { owner, pros, quotes } = await createQuotedRequest(server);
    await getBody(pros[0].patch(`/quotes/${quotes[0].id}`, { amountCents: 25_000 }));

    expectError(await postAcceptance(owner, quotes[0]), 409, "quote_revised");
  });

  test("returns 409 for a second acceptance", async () => {
    const { owner, quotes } = await createScheduledJob(server);

    expectError(await postAcceptance(owner, quotes[1]), 409, "quote_already_accepted");
  });

  test("leaves one job after two concurrent acceptances", async () => {
    const { owner, request, quotes } = await createQuotedRequest(server);

    const responses = await Promise.all(quotes.map((quote) => postAcceptance(owner, quote)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    const stored = await getRequest(owner, request);
    const acceptedQuotes = stored.quotes.filter(({ status }) => status === "accepted");
    expect(acceptedQuotes.map(({ proId }) => proId)).toEqual([stored.job.proId]);
  });

  test("returns 404 when a pro accepts the pro's own quote", async () => {
    const { pros, quotes } = await createQuotedRequest(server);

    await postAcceptance(pros[0], quotes[0]).expect(404);
  });
});

describe("declining", () => {
  test("withdraws the only quote and reopens the request", async () => {
    const { owner, pros, request } = await createOpenRequest();
    await sendQuote(pros[0], request);

    await getBody(pros[0].post(`/requests/${request.id}/decline`));

    expect(await getRequest(owner, request)).toMatchObject({ status: "open", quotes: [] });
  });

  test("rules out a later quote", async () => {
    const { pros, request } = await createOpenRequest();
    await getBody(pros[0].post(`/requests/${request.id}/decline`));

    expectError(await postQuote(pros[0], request), 409, "request_declined");
  });
});
