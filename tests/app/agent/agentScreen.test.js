import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { createEntry } from "../../../src/store/record/recordWrites";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const COMPOSER = "Ask about your home";
const QUESTION = "What did I spend?";
const ANSWER = "You spent $325.00.";
const POST_ROUTE = "POST /agent/messages";
const DRAFT = {
  id: "0b7f6f0e-6a53-4f0a-9d43-0c1de5a1a001",
  type: "repair",
  date: "2026-01-09",
  description: "Cleaned the gutters",
  costCents: 12000,
  systemId: null,
  vendor: null,
};

function buildMessage(fields) {
  const defaults = { role: "assistant", text: ANSWER, status: "sent", links: [], hazards: [] };
  return { id: randomUUID(), draft: null, ...defaults, ...fields };
}

/** @param {object[]} options.history Stored messages, newest first. */
async function renderAgent({ plan = "plus", history = [], arrange } = {}) {
  const items = [...history];
  const answerQuestion = ({ body }) => {
    items.unshift(buildMessage(), buildMessage({ id: body.id, role: "user", text: body.text }));
    return items[0];
  };
  const app = await renderOwnerApp({
    user: { plan },
    arrange: (context) => {
      context.server.on("GET /agent/messages", () => ({ items, nextCursor: null }));
      context.server.on("DELETE /agent/messages", () => void items.splice(0));
      context.server.on(POST_ROUTE, answerQuestion);
      arrange?.(context);
    },
    route: ["Agent"],
  });
  return { ...app, answerQuestion };
}

async function sendMessage(text) {
  await fillField(COMPOSER, text);
  await waitFor(() => expect(screen.getByRole("button", { name: "Send" })).toBeEnabled());
  await pressButton("Send");
}

function failWith(status, code) {
  return () => Promise.reject(new FakeApiError(status, code));
}

test("shows the answer to a typed question", async () => {
  await renderAgent();

  await sendMessage(QUESTION);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

test("suggests a question from the record", async () => {
  await renderAgent({
    arrange: ({ server, home }) => server.addEntry(home, { date: "2025-03-11", costCents: 32500 }),
  });

  expect(await screen.findByText("What did I spend in 2025?")).toBeOnTheScreen();
});

test("retries a failed question with the same id", async () => {
  const { server, answerQuestion } = await renderAgent();
  server.on(POST_ROUTE, failWith(503, "agent_unavailable"));
  await sendMessage(QUESTION);
  await screen.findByText("Couldn't answer that.");
  server.on(POST_ROUTE, answerQuestion);

  await pressButton("Retry");

  await screen.findByText(ANSWER);
  const [first, second] = server.listRequests(POST_ROUTE);
  expect(second.body).toEqual(first.body);
});

test("cannot send offline", async () => {
  const { setOnline } = await renderAgent();
  await fillField(COMPOSER, QUESTION);

  await setOnline(false);

  expect(await screen.findByText("The Home Agent needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("tells the server about a change that could not sync", async () => {
  const { server, store } = await renderAgent();
  server.on("POST /entries", failWith(400, "invalid_request"));
  await waitFor(() => store.dispatch(createEntry(DRAFT)));

  await sendMessage(QUESTION);

  await screen.findByText(ANSWER);
  expect(server.listRequests(POST_ROUTE)[0].body.unsyncedChangeCount).toBe(1);
});

test("clears the chat after a confirmation", async () => {
  await renderAgent({ history: [buildMessage()] });

  await pressButton("Clear chat");
  await pressButton("Clear");

  expect(await screen.findByText("Try asking")).toBeOnTheScreen();
});

test("an ongoing chat opens emergency help in one press", async () => {
  await renderAgent({ history: [buildMessage()] });
  await screen.findByText(ANSWER);

  await pressButton(/Emergency help/);

  expect(await screen.findByText("You smell gas")).toBeOnTheScreen();
});

describe("a draft", () => {
  const history = [buildMessage({ text: "Here's a draft.", draft: DRAFT })];

  test("is saved by Add entry", async () => {
    const { server } = await renderAgent({ history });

    await pressButton("Add entry");

    await waitFor(() =>
      expect(server.listRequests("POST /entries")).toMatchObject([{ body: DRAFT }]),
    );
  });

  test("opens in the entry form on Edit", async () => {
    await renderAgent({ history });

    await pressButton("Edit");

    expect(await screen.findByDisplayValue("120.00")).toBeOnTheScreen();
  });

  test("cannot be added again once its entry exists", async () => {
    await renderAgent({ history, arrange: ({ server, home }) => server.addEntry(home, DRAFT) });

    expect(await screen.findByText("Added to your timeline")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add entry" })).toBeNull();
  });
});

describe("without Plus", () => {
  test("a question opens the purchase sheet and is not sent", async () => {
    const { server } = await renderAgent({ plan: "free" });

    await sendMessage(QUESTION);

    expect(await screen.findByText("The Home Agent comes with Plus")).toBeOnTheScreen();
    expect(server.listRequests(POST_ROUTE)).toEqual([]);
  });

  test("the old chat stays readable", async () => {
    await renderAgent({ plan: "free", history: [buildMessage()] });

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  test("a typed hazard shows safety advice, also offline", async () => {
    const { setOnline } = await renderAgent({ plan: "free" });
    await setOnline(false);

    await fillField(COMPOSER, "I smell gas");

    expect(await screen.findByRole("button", { name: "Call 911" })).toBeOnTheScreen();
  });
});
