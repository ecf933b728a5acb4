import { act, fireEvent, screen } from "@testing-library/react-native";

import { createEntry } from "../../../src/store/record/recordWrites";
import { pressButton, renderOwnerApp } from "../../support/renderApp";

const HOME = { address: "418 Alder Street, Portland, OR 97214" };

test("shares the home's ZIP file, named after its street", async () => {
  const { services, home } = await renderOwnerApp({ home: HOME, route: ["Export"] });

  await pressButton("Export ZIP file");

  expect(services.sharing.shareDownload).toHaveBeenCalledWith({
    path: `/homes/${home.id}/export`,
    fileName: expect.stringMatching(/^homestamp-418-alder-street-\d{4}-\d\d-\d\d\.zip$/),
    mimeType: "application/zip",
  });
});

test("exports another home of the account when it is chosen", async () => {
  let cabin;
  const { services } = await renderOwnerApp({
    home: HOME,
    arrange({ server, user }) {
      cabin = server.addHome(user, { address: "7 Lake Road, Bend, OR 97701" });
    },
    route: ["Export"],
  });

  fireEvent.press(await screen.findByRole("radio", { name: "7 Lake Road" }));
  await pressButton("Export ZIP file");

  expect(services.sharing.shareDownload.mock.lastCall[0].path).toBe(`/homes/${cabin.id}/export`);
});

test("reports a failed download", async () => {
  const { services } = await renderOwnerApp({ route: ["Export"] });
  services.sharing.shareDownload.mockRejectedValue(new Error("The disk is full"));

  await pressButton("Export ZIP file");

  expect(await screen.findByText(/The export didn't finish/)).toBeOnTheScreen();
});

test("disables the export offline", async () => {
  const { setOnline } = await renderOwnerApp({ route: ["Export"] });

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Export ZIP file" })).toBeDisabled();
});

test("warns that an unsynced entry is not in the export", async () => {
  const { store, setOnline } = await renderOwnerApp({ route: ["Export"] });
  await setOnline(false);

  await act(() =>
    store.dispatch(createEntry({ type: "note", date: "2020-06-01", description: "Paint color" })),
  );

  expect(await screen.findByText(/1 change hasn't synced yet/)).toBeOnTheScreen();
});
