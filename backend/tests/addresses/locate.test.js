import { locateAddress, locateZip } from "../../services/addresses/locate.js";

describe("locateZip", () => {
  test.each(["02139", " 02139-4307 ", "021394307"])("locates %j", (text) => {
    expect(locateZip(text)).toMatchObject({
      zip: "02139",
      state: "MA",
      lat: expect.closeTo(42.36, 1),
      lng: expect.closeTo(-71.1, 1),
      timeZone: "America/New_York",
    });
  });

  test.each(["00000", "2139", "09001", "02139 Main St"])("returns null for %j", (text) => {
    expect(locateZip(text)).toBeNull();
  });

  test("takes the nearest ZIP's time zone when the time zone table lacks the ZIP", () => {
    expect(locateZip("85025").timeZone).toBe("America/Phoenix");
  });
});

describe("locateAddress", () => {
  test("locates a city without inventing a ZIP", () => {
    expect(locateAddress({ zip: "", city: "MILWAUKEE", state: "WI" })).toMatchObject({
      zip: null,
      lat: expect.closeTo(43.04, 1),
      timeZone: "America/Chicago",
    });
  });

  test("keeps a ZIP that the table lacks when the city is known", () => {
    expect(locateAddress({ zip: "97000", city: "SALEM", state: "OR" }).zip).toBe("97000");
  });

  test("returns null when the ZIP is in another state", () => {
    expect(locateAddress({ zip: "02139", city: "SALEM", state: "OR" })).toBeNull();
  });
});
