import * as fc from "fast-check";
import { en } from "../../../src/locales/en";
import { getErrorMessage } from "../../../src/utils/errors";
import { formatDate, formatNumber, formatTimeAgo, splitAddress } from "../../../src/utils/format";
import { parseNumber } from "../../../src/utils/parseNumber";

test("each API error code has one wording", () => {
  const codes = Object.values(en).flatMap((section) => Object.keys(section.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test("an unknown error code does not show the server's message", () => {
  const message = getErrorMessage({ status: 400, code: "new_code", message: "id must be a UUID" });

  expect(message).toBe("Something went wrong. Please try again.");
});

test.each([
  ["418 Alder Street, Portland, OR 97214", "418 Alder Street"],
  ["418 Alder Street, Unit 2, Portland, OR 97214", "418 Alder Street, Unit 2"],
])("splitAddress splits %s before the city", (address, street) => {
  expect(splitAddress(address)).toEqual({ street, locality: "Portland, OR 97214" });
});

test("formatDate keeps the calendar day", () => {
  expect(formatDate("2019-03-01")).toBe("Mar 1, 2019");
});

test.each([
  ["2026-06-10T11:59:30Z", "Just now"],
  ["2026-06-10T11:01:00Z", "59 min ago"],
  ["2026-06-10T09:30:00Z", "2 h ago"],
])("formatTimeAgo shows %s as %s at noon", (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, new Date("2026-06-10T12:00:00Z"))).toBe(expectedText);
});

test.each([
  ["1,840", 1840],
  [" 2,5 ", 2.5],
  ["1.2.3", NaN],
  ["-3", NaN],
  ["1e3", NaN],
])("parseNumber reads %j as %d", (text, expectedNumber) => {
  expect(parseNumber(text)).toBe(expectedNumber);
});

test("parseNumber inverts formatNumber", () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (hundredths) => {
      expect(parseNumber(formatNumber(hundredths / 100))).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});
