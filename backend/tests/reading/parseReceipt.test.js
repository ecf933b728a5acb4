import { LIMITS } from "@homestamp/domain/limits";
import { formatCents } from "@homestamp/domain/money";
import fc from "fast-check";
import { parseReceipt } from "../../services/reading/parseReceipt.js";

function parseLines(...lines) {
  return parseReceipt(lines.join("\n"), "2027-01-10");
}

describe("total", () => {
  test.each([
    [
      "cash and change follow it",
      "SUBTOTAL 40.00\nTAX 2.80\nTOTAL 42.80\nCASH 60.00\nCHANGE 17.20",
    ],
    ["savings are also called a total", "TOTAL 42.80\nTOTAL SAVINGS 55.00\nTOTAL TAX 2.80"],
    ["a deposit lowers the balance", "Total $42.80\nDeposit -$20.00\nBalance due $22.80"],
    ["an older debt raises the balance", "Total $42.80\nBalance due $60.00"],
    ["the invoice is paid", "Invoice total $42.80\nPayment $42.80\nBalance due $0.00"],
    ["a fee is added after a first total", "Total 40.00\nDelivery 2.80\nTotal 42.80"],
    ["a prize is advertised", "TOTAL 42.80\nEnter for a chance to win $5,000"],
    ["its amount is on the next line", "Ladder 99.00\nCoupon -56.20\nTOTAL\n$42.80"],
    ["a debit payment includes cash back", "BALANCE 42.80\nDebit 82.80\nCASH BACK 40.00"],
    [
      "it is under a heading, beside dates",
      "Issued   Amount due\nMay 22, 2025   $42.80\nLate fee $50.00",
    ],
    ["its own line is illegible", "SUBTOTAL 40.00\nTAX 2.80\nTOI #8"],
    ["its dollar sign is read as a digit", "SUBTOTAL 40.00\nTAX 2.80\nTOTAL 542.80"],
    ["its digits are read as letters", "T0TAL S42.8O"],
    ["its decimal point is lost", "Total Paid 42 80"],
    [
      "one digit is misread and the card line agrees with the sum",
      "Subtotal 40.00\nTax 2.80\nTotal 42.30\nVisa 42.80",
    ],
  ])("is found when %s", (_name, text) => {
    expect(parseLines(text).totalCents).toBe(4280);
  });

  test.each([
    ["Total $12,480.50", 1248050],
    ["Total: $1,200", 120000],
  ])("reads %s", (line, cents) => {
    expect(parseLines(line).totalCents).toBe(cents);
  });

  test("is any amount that is printed as the total", () => {
    const property = fc.property(fc.integer({ min: 1, max: 99_999_999 }), (cents) => {
      expect(parseLines(`TOTAL ${formatCents(cents)}`).totalCents).toBe(cents);
    });

    fc.assert(property, { seed: 7 });
  });

  test("is not taken from a phone number, a date or a tax rate", () => {
    expect(parseLines("818.855.1280", "30.07.2019", "RATE 8.25%").totalCents).toBeNull();
  });

  test("leaves the other amounts to offer, without the change", () => {
    const reading = parseLines("Valve 15.00", "Pipe 25.00", "TOTAL 40.00", "CHANGE 10.00");

    expect(reading.otherAmountsCents).toEqual([2500, 1500]);
  });
});

describe("date", () => {
  test.each([
    "03/04/24 10:15 AM",
    "3/4/2024",
    "2024-03-04",
    "March 4, 2024",
    "Mar04'24",
    "04-Mar-2024",
    "O3/O4/24",
    "03/04/202416:15",
    "Date: 03042024",
  ])("reads %s as 2024-03-04", (line) => {
    expect(parseLines(line).date).toBe("2024-03-04");
  });

  test("reads today's date", () => {
    expect(parseLines("01/10/2027").date).toBe("2027-01-10");
  });

  test("reads a two-digit year of the last century", () => {
    expect(parseLines("03/04/98").date).toBe("1998-03-04");
  });

  test("prefers the invoice date to the due date", () => {
    expect(parseLines("Due date: 04/03/2024", "Invoice date: 03/04/2024").date).toBe("2024-03-04");
  });

  test("prefers the earlier of two unlabelled dates", () => {
    expect(parseLines("A 1 90 06/02/2024", "03/04/24").date).toBe("2024-03-04");
  });

  test.each(["Return by 06/02/2024", "01/11/2027", "02/30/2024"])("finds none in %s", (line) => {
    expect(parseLines(line).date).toBeNull();
  });
});

describe("vendor", () => {
  test.each([
    ["a chain from its slogan", "How doers\nget more done.\nTOTAL 5.00", "The Home Depot"],
    ["a name in capitals", "MILLER'S HARDWARE #12\n10 Main St\nTOTAL 5.00", "Miller's Hardware"],
    ["a name after a greeting", "Welcome to Blue Heron\nTOTAL 5.00", "Blue Heron"],
    [
      "a contractor beside the title",
      "Delgado Plumbing LLC     INVOICE\nTotal 5.00",
      "Delgado Plumbing LLC",
    ],
    [
      "a contractor who lists a chain's part",
      "Delgado Plumbing\nBill to: Sam\nHome Depot valve 5.00",
      "Delgado Plumbing",
    ],
  ])("reads %s", (_name, text, vendor) => {
    expect(parseLines(text).vendor).toBe(vendor);
  });
});

test("finds nothing in text without an amount or a date", () => {
  expect(parseLines("Caution Hot Surface")).toEqual({
    totalCents: null,
    otherAmountsCents: [],
    date: null,
    vendor: null,
  });
});

test("offers only amounts that an entry accepts as its cost", () => {
  const fragments = fc.constantFrom(
    "TOTAL",
    "TAX",
    "CASH",
    "CHANGE",
    "$",
    " ",
    "\n",
    ",999",
    ".",
    "00",
    "12",
  );
  const property = fc.property(fc.string({ unit: fragments, maxLength: 40 }), (text) => {
    const { totalCents, otherAmountsCents } = parseLines(text);
    for (const cents of [totalCents ?? 1, ...otherAmountsCents]) {
      expect(cents).toBeGreaterThan(0);
      expect(cents).toBeLessThanOrEqual(LIMITS.maxCostCents);
    }
  });

  fc.assert(property, { seed: 7, numRuns: 500, examples: [["$12,999,999,999.00"]] });
});
