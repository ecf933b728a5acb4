import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { CODE, buildShareLink, buildVerdict } from "./passportFixtures";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

function openPassportTab({ links = [], verdict = buildVerdict() } = {}) {
  return renderOwnerApp({
    route: ["Tabs", { screen: "Passport" }],
    arrange({ server }) {
      server.on("GET /homes/:id/passport", () => verdict);
      server.on("GET /share-links", () => ({ items: links }));
      server.on("POST /share-links", ({ body }) => links.unshift(buildShareLink(body)));
      server.on("DELETE /share-links/:id", () =>
        Object.assign(links[0], { revoked: true, isActive: false }),
      );
    },
  });
}

const getCreatedLink = (server) => server.listRequests("POST /share-links").at(-1)?.body;

async function chooseCustomDays(text) {
  await act(async () => fireEvent.press(await screen.findByRole("radio", { name: "Other" })));
  await fillField("Days, from 1 to 90", text);
}

describe("the status", () => {
  test("names the anchor that the record matches", async () => {
    await openPassportTab();

    expect(await screen.findByText("All 48 entries match the Jan 10 anchor.")).toBeOnTheScreen();
  });

  test("does not call an altered record verified", async () => {
    await openPassportTab({
      verdict: buildVerdict({ status: "altered", reason: "mismatch", counts: { mismatched: 1 } }),
    });

    expect(await screen.findByText(/1 entry doesn't match/)).toBeOnTheScreen();
    expect(screen.queryByText("Verified")).toBeNull();
  });

  test("is checked again when the tab comes back into view", async () => {
    const { server, navigate } = await openPassportTab();
    await screen.findByText("Verified");
    await navigate("Tabs", { screen: "Home" });
    server.on("GET /homes/:id/passport", () =>
      buildVerdict({ status: "altered", reason: "newer_entries", counts: { newer: 1 } }),
    );

    await navigate("Tabs", { screen: "Passport" });

    expect(await screen.findByText(/1 newer entry isn't anchored yet/)).toBeOnTheScreen();
  });
});

describe("a new link", () => {
  test("lasts 30 days and discloses nothing optional by default", async () => {
    const { server } = await openPassportTab();

    await pressButton("Create a link");
    await pressButton("Create link");

    expect(await screen.findByText("K7QM 4XPD")).toBeOnTheScreen();
    expect(getCreatedLink(server)).toMatchObject({
      expiresInDays: 30,
      includesDescriptions: false,
      includesCosts: false,
      includesPhotos: false,
    });
  });

  test("has the owner's label, duration and disclosure", async () => {
    const { server } = await openPassportTab();
    await pressButton("Create a link");

    await fillField("Who is it for?", "Lender");
    await chooseCustomDays("1");
    await act(async () => fireEvent(screen.getByLabelText("Costs"), "valueChange", true));
    await pressButton("Create link");

    await screen.findByText("K7QM 4XPD");
    expect(getCreatedLink(server)).toMatchObject({
      label: "Lender",
      expiresInDays: 1,
      includesCosts: true,
      includesPhotos: false,
    });
  });

  test("cannot last 91 days", async () => {
    const { server } = await openPassportTab();
    await pressButton("Create a link");

    await chooseCustomDays("91");
    await pressButton("Create link");

    expect(await screen.findByText("Enter 90 or less.")).toBeOnTheScreen();
    expect(getCreatedLink(server)).toBeUndefined();
  });

  test("takes a preset that is chosen after an invalid duration", async () => {
    const { server } = await openPassportTab();
    await pressButton("Create a link");
    await chooseCustomDays("91");

    await act(async () => fireEvent.press(screen.getByRole("radio", { name: "7 days" })));
    await pressButton("Create link");

    await screen.findByText("K7QM 4XPD");
    expect(getCreatedLink(server).expiresInDays).toBe(7);
  });

  test("shows why the server refused it", async () => {
    const { server } = await openPassportTab();
    server.on("POST /share-links", () => {
      throw new FakeApiError(409, "share_link_limit_reached");
    });

    await pressButton("Create a link");
    await pressButton("Create link");

    expect(await screen.findByText(/50 active links/)).toBeOnTheScreen();
  });
});

describe("an active link", () => {
  const link = buildShareLink();
  const openTabWithLink = () => openPassportTab({ links: [{ ...link }] });

  test("shows how often it was opened", async () => {
    await openTabWithLink();

    expect(await screen.findByText("Opened 2 times")).toBeOnTheScreen();
  });

  test("is shared as text that has its URL", async () => {
    const { services } = await openTabWithLink();

    await pressButton("Share");

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(link.url));
  });

  test("is copied to the clipboard", async () => {
    await openTabWithLink();

    await pressButton("PDF report and more");
    await pressButton("Copy the link");

    expect(setStringAsync).toHaveBeenCalledWith(link.url);
  });

  test.each([
    [/Ready to print/, "report.pdf", "application/pdf"],
    [/Download the proof/, "bundle.zip", "application/zip"],
  ])("shares the download %s", async (buttonName, apiName, mimeType) => {
    const { services } = await openTabWithLink();

    await pressButton("PDF report and more");
    await pressButton(buttonName);

    expect(services.sharing.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({ path: `/verify/${CODE}/${apiName}`, mimeType }),
    );
  });

  test("says when a download fails", async () => {
    const { services } = await openTabWithLink();
    services.sharing.shareDownload.mockRejectedValue(new Error("network failure"));

    await pressButton("PDF report and more");
    await pressButton(/Ready to print/);

    expect(await screen.findByText(/Couldn't download that/)).toBeOnTheScreen();
  });

  test("is listed as revoked after a confirmation", async () => {
    await openTabWithLink();

    await pressButton("Revoke");
    await pressButton("Revoke link");

    expect(await screen.findByText("Revoked")).toBeOnTheScreen();
  });

  test("stays active when the confirmation is cancelled", async () => {
    const { server } = await openTabWithLink();

    await pressButton("Revoke");
    await pressButton("Cancel");

    expect(server.listRequests("DELETE /share-links/:id")).toEqual([]);
  });
});
