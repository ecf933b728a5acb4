import { addDays } from "@homestamp/domain/dates";
import { screen, waitFor } from "@testing-library/react-native";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { fixDateForEachTest, TODAY } from "./support";

fixDateForEachTest();

test("the hero states the score, the trend and the streak in words", async () => {
  await renderOwnerApp({
    arrange({ server, home }) {
      server.addEntry(home, { date: "2027-01-08", winDate: "2027-01-08" });
      server.addEntry(home, { date: "2027-01-09", winDate: "2027-01-09" });
    },
  });

  const name = /^Home Score 20 of 100\. Trend starts today\. 2-day streak\./;
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("today's win opens the form of the system that lacks an install year", async () => {
  await renderOwnerApp({ arrange: ({ server, home }) => server.addSystem(home) });

  await pressButton(/Add the install year of your roof/);

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Roof");
});

test("11 overdue tasks do not displace 2 upcoming ones", async () => {
  await renderOwnerApp({
    arrange({ server, home }) {
      for (let dayCount = 1; dayCount <= 11; dayCount += 1) {
        server.addTask(home, { title: `Overdue ${dayCount}`, dueOn: addDays(TODAY, -dayCount) });
      }
      server.addTask(home, { title: "Oil the gate", dueOn: "2027-01-16" });
      server.addTask(home, { title: "Wash the windows", dueOn: "2027-01-20" });
    },
  });

  for (const text of ["Overdue 11", "10 more overdue tasks", "Oil the gate", "Wash the windows"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("a warranty that ends within 60 days is coming up", async () => {
  await renderOwnerApp({
    arrange: ({ server, home }) =>
      server.addSystem(home, { label: "Washer", kind: "appliance", warrantyEndsOn: "2027-02-03" }),
  });

  expect(await screen.findByRole("button", { name: /Washer warranty/ })).toHaveTextContent(
    /Feb 3, 2027/,
  );
});

test("the switcher shows another home's record", async () => {
  await renderOwnerApp({
    arrange({ server, user }) {
      const cabin = server.addHome(user, { address: "9 Lake Road, Bend, OR 97701" });
      server.addTask(cabin, { title: "Stack the firewood", dueOn: "2027-01-20" });
    },
  });
  await pressButton("418 Alder Street. Switch or add a home");

  await pressButton(/9 Lake Road/);

  expect(await screen.findByText("Stack the firewood")).toBeOnTheScreen();
});

test("the score breakdown offers the action that raises a part", async () => {
  await renderOwnerApp({ home: { sqft: null }, route: ["ScoreBreakdown"] });

  expect(await screen.findByLabelText("Home profile: 10 of 20 points")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Fill in your home's details/ })).toHaveTextContent(
    /\+3 points/,
  );
});

test("home details sends only the fact that changed", async () => {
  const { server } = await renderOwnerApp({ route: ["HomeDetails"] });

  await fillField("Bedrooms", "4");
  await pressButton("Save changes");

  await waitFor(() => expect(server.listRequests("PATCH /homes/:id")).toHaveLength(1));
  expect(server.listRequests("PATCH /homes/:id")[0].body).toEqual({ beds: 4 });
});

test("a refused home deletion shows an error and stays on the screen", async () => {
  const { server } = await renderOwnerApp({ route: ["HomeDetails"] });
  server.on("DELETE /homes/:id", () => {
    throw new FakeApiError(500, "internal_error");
  });

  await pressButton("Delete this home");
  await pressButton("Delete home");

  expect(await screen.findByText(/had a problem on its side/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Bedrooms")).toBeOnTheScreen();
});
