import { parseApiUrl } from "../../../src/services/parseApiUrl";

test("removes a trailing slash", () => {
  expect(parseApiUrl("https://api.example.com/v1/")).toBe("https://api.example.com/v1");
});

test.each([undefined, "", "http://api.example.com", "api.example.com", "https://"])(
  "refuses %j",
  (value) => {
    expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL must be an https:// URL");
  },
);
