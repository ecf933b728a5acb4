import { formatShareCode, normalizeShareCode } from "@homestamp/domain/shareCode";

test.each([
  "K7QM4XPD",
  " k7qm 4xpd ",
  "#K7QM-4XPD.",
  "See my home: https://homestamp.example/passport/K7QM4XPD Thanks",
  "https://homestamp.example/passport/K7QM4XPD",
  "https://homestamp.example/passport/K7QM4XPD/?utm_source=mail",
])("normalizeShareCode reads %j", (text) => {
  expect(normalizeShareCode(text)).toBe("K7QM4XPD");
});

test("formatShareCode makes two groups of four", () => {
  expect(formatShareCode("K7QM4XPD")).toBe("K7QM 4XPD");
});
