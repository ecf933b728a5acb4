import { parseLegalUrls } from "../../../src/services/parseLegalUrls";

const URLS = { terms: "https://example.com/legal#terms", privacy: "https://example.com/?page=2" };

test("keeps a URL's query and fragment", () => {
  expect(parseLegalUrls(URLS)).toEqual(URLS);
});

test.each([
  [{ terms: undefined }, "EXPO_PUBLIC_TERMS_URL"],
  [{ privacy: "" }, "EXPO_PUBLIC_PRIVACY_URL"],
  [{ privacy: "http://example.com/privacy" }, "EXPO_PUBLIC_PRIVACY_URL"],
])("refuses %j and names %s", (invalidUrls, settingName) => {
  expect(() => parseLegalUrls({ ...URLS, ...invalidUrls })).toThrow(
    `${settingName} must be an https:// URL`,
  );
});
