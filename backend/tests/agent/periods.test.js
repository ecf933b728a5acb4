import { addDays } from "@homestamp/domain/dates";
import fc from "fast-check";
import { describePeriod, parsePeriod } from "../../services/agent/language/periods.js";
import { UnclearInputError } from "../../services/agent/UnclearInputError.js";

// A Sunday.
const today = "2027-01-10";
const dates = fc.integer({ min: -3000, max: 3000 }).map((offset) => addDays(today, offset));

test.each([
  ["last year", "2026-01-01", "2026-12-31"],
  ["the last year", "2026-01-11", today],
  ["the past six months", "2026-07-11", today],
  ["last spring", "2026-03-01", "2026-05-31"],
  ["last winter", "2025-12-01", "2026-02-28"],
  ["this winter", "2026-12-01", "2027-02-28"],
  ["last January", "2026-01-01", "2026-01-31"],
  ["May", "2026-05-01", "2026-05-31"],
  ["February 2024", "2024-02-01", "2024-02-29"],
  ["last week", "2027-01-03", "2027-01-09"],
  ["Q2 2025", "2025-04-01", "2025-06-30"],
  ["from November to February 2026", "2025-11-01", "2026-02-28"],
  ["2024-2025", "2024-01-01", "2025-12-31"],
  ["two years ago", "2025-01-01", "2025-12-31"],
  ["since March", "2026-03-01", undefined],
  ["after 2025", "2026-01-01", undefined],
  ["before 2025", undefined, "2024-12-31"],
  ["on Tuesday", "2027-01-05", "2027-01-05"],
  ["Dec 3rd", "2026-12-03", "2026-12-03"],
  ["3/4/25", "2025-03-04", "2025-03-04"],
  ["3/4/98", "1998-03-04", "1998-03-04"],
  ["3/2026", "2026-03-01", "2026-03-31"],
  ["since the end of 2025", "2026-01-01", undefined],
  ["since the start of the year", "2027-01-01", undefined],
  ["through March", undefined, "2026-03-31"],
  ["last weekend", "2027-01-02", "2027-01-03"],
  ["next January", "2028-01-01", "2028-01-31"],
  ["the 28th", "2026-12-28", "2026-12-28"],
])("reads %s", (phrase, from, to) => {
  const period = parsePeriod(phrase, { today });

  expect([period.from, period.to]).toEqual([from, to]);
});

test("reads a season as the coming one in a question about the future", () => {
  expect(parsePeriod("this spring", { today, isFuture: true }).from).toBe("2027-03-01");
});

test.each([
  "Feb 30",
  "13/13/2026",
  "from 2026 to 2024",
  "early 2026",
  "the end of March",
  "a while ago",
])("refuses %s", (phrase) => {
  expect(() => parsePeriod(phrase, { today })).toThrow(UnclearInputError);
});

test("reads its own description of any range as that range", () => {
  const property = fc.property(dates, dates, (first, second) => {
    const [from, to] = [first, second].sort();

    expect(parsePeriod(describePeriod({ from, to }), { today })).toMatchObject({ from, to });
  });

  fc.assert(property, { seed: 8 });
});

test("ends the last occurrence of anything before today, on any day", () => {
  const names = fc.constantFrom(
    "spring",
    "winter",
    "march",
    "december",
    "week",
    "weekend",
    "friday",
    "quarter",
  );
  const property = fc.property(
    dates,
    names,
    (date, name) => parsePeriod(`last ${name}`, { today: date }).to < date,
  );

  fc.assert(property, { seed: 8 });
});
