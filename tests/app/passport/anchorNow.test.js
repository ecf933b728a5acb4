import { render, screen } from "@testing-library/react-native";
import { LedgerSection } from "../../../dev/menu/LedgerSection";
import { createApp } from "../../../src/createApp";
import { createFakeServer } from "../../support/fakeServer";
import { createFakeServices } from "../../support/fakeServices";
import { pressButton } from "../../support/renderApp";

let app;

afterEach(() => app.store.close());

test("the dev menu's Anchor now requests an anchor", async () => {
  const server = createFakeServer();
  server.on("POST /dev/anchor", () => ({ status: "confirmed" }));
  app = createApp(createFakeServices(server));
  render(
    <app.App>
      <LedgerSection onClose={jest.fn()} />
    </app.App>,
  );

  await pressButton(/Anchor now/);

  expect(await screen.findByText("Anchored on the test ledger")).toBeOnTheScreen();
});
