import fc from "fast-check";
import { createAddressKey } from "../../services/addresses/normalizer/createAddressKey.js";
import { formatStreet } from "../../services/addresses/normalizer/formatAddress.js";
import { listRangeNumbers } from "../../services/addresses/normalizer/houseNumbers.js";
import { parseAddress } from "../../services/addresses/normalizer/parseAddress.js";

const PROPERTY_OPTIONS = { seed: 418, numRuns: 300 };

const createKey = (text) => createAddressKey(parseAddress(text));

describe("parseAddress", () => {
  test.each([
    ["12 Oak St. N.W.", "12 oak street northwest"],
    ["12 Oak Street, SE", "12 Oak St S E"],
    ["12 North Oak Avenue", "12 N. OAK AV"],
    ["12 Twenty-First St", "12 21 st"],
    ["12 Fifth Ave", "12 5th Ave"],
    ["12½ Oak St", "12 1/2 Oak St"],
    ["12-A Oak St", "12 A Oak St"],
    ["12 Saint Mary’s Rd", "12 St. Marys Rd"],
    ["12 Mc Kinley Blvd", "12 McKinley BL"],
    ["12 Cañada Rd", "12 Canada Rd"],
    ["12 MLK Blvd", "12 Dr Martin Luther King Jr Blvd"],
    ["Unit 5, 12 Oak St", "12 Oak St #5"],
    ["Apt PH 7, 12 Oak St", "12 Oak St #PH7"],
    ["12 Oak St Apt. C-304", "12 Oak St, C304"],
    ["12 Oak St, 2nd floor", "12 Oak St Fl 2"],
    ["12 Oak St\nSalem, Oregon, USA", "12 oak st salem or"],
    ["12 Oak St, Salem, Ore. 97301-1234", "12 Oak St, Salem OR"],
    ["12 Oak St, Salem, OR 97301 #5", "12 Oak St #5, Salem, OR"],
    ["12 Oak St, Georgetown, Washington, DC", "12 Oak St, Washington, D.C."],
    ["12 Oak St, Ward 2, Washington, DC", "12 Oak St, Washington, DC"],
    ["12 Oak St, PO Box 5, Salem, OR", "12 Oak St, Salem, OR"],
    ["12 Oak St, 97301 Salem, OR, EE. UU.", "12 Oak St, Salem, OR"],
    ["12 Oak St, N Las Vegas, NV", "12 Oak St, North Las Vegas, NV"],
    ["12 Oak St, New York City, NY", "12 Oak St, New York, NY"],
    ["12 S. E. 9th Ave", "12 South East 09th Ave"],
    ["12 No. Oak St", "12 N Oak St"],
    ["12 La Salle St", "12 LaSalle St"],
    ["12 Oak Crk Dr", "12 Oakcreek Dr"],
    ["12 Lewis & Clark Rd", "12 Lewis and Clark Rd"],
    ["12 Kaʻiulani Ave", "12 Kaiulani Ave"],
    ["100 CR 12", "100 Co Rd 12"],
    ["100 US-1", "100 U.S. Highway 1"],
    ["12 Oak St Apartment Number Four", "12 Oak St #4"],
    ["12 Oak St Apt 04", "12 Oak St #4"],
    ["12 Oak St, Space 4", "12 Oak St #4"],
    ["12 Oak St Apt 4, Apt 4", "12 Oak St #4"],
    ["12 Oak St Apt 4 East", "12 Oak St #4E"],
    ["12 Oak St Apt N/A", "12 Oak St"],
    ["12 Oak St, Second Floor", "12 Oak St 2nd Flr"],
    ["12 Oak St Bsmt", "12 Oak St, Basement"],
  ])("reads %j and %j as one address", (text, otherText) => {
    expect(createKey(text)).toBe(createKey(otherText));
  });

  test.each([
    ["614 A St NE", "614 A St SE"],
    ["12 Oak St", "12 Oak Pl"],
    ["12 N Oak St", "12 S Oak St"],
    ["12 Oak St", "12 1/2 Oak St"],
    ["12 Oak St", "12R Oak St"],
    ["12 E St", "12 East St"],
    ["12 Oak St", "12 Oak St, Basement"],
    ["12 Oak St #26/1", "12 Oak St #261"],
    ["12 1/4 Oak St", "12 14 Oak St"],
    ["12 25 1/2 Rd", "12 255 Rd"],
    ["12 N East River Rd", "12 NE River Rd"],
    ["12 Oak St Apt 1 Unit A", "12 Oak St Apt 1 Unit B"],
    ["12 Oak St, Apt 4, Tower A, Salem, OR", "12 Oak St, Apt 4, Tower B, Salem, OR"],
    ["12 Oak St, Villa 3, Salem, OR", "12 Oak St, Villa 4, Salem, OR"],
    ["12 Oak St, Upstairs, Salem, OR", "12 Oak St, Downstairs, Salem, OR"],
    ["12 Oak St, Guest House, Salem, OR", "12 Oak St, Salem, OR"],
  ])("keeps %j and %j apart", (text, otherText) => {
    expect(createKey(text)).not.toBe(createKey(otherText));
  });

  test.each([
    ["1378 W St NE", { predirection: "", streetName: "W", postdirection: "NE", state: "" }],
    ["12 Oak St, Washington", { city: "WASHINGTON", state: "" }],
    ["45 Old Salem Ct", { streetName: "OLDSALEM", streetType: "CT", state: "" }],
    ["5 Oak Ct Hartford CT", { streetType: "CT", city: "HARTFORD", state: "CT" }],
    ["12 Main St West Hartford CT", { postdirection: "", city: "WESTHARTFORD" }],
    ["12 Main St St Louis MO", { streetName: "MAIN", city: "STLOUIS" }],
    ["12 Oak St, Upper Marlboro, MD", { unit: "", city: "UPPERMARLBORO" }],
    ["12 Oak St, Upper Arlington, OH", { unit: "", city: "UPPERARLINGTON" }],
    ["12 Oak St, Tower, MN", { unit: "", city: "TOWER" }],
    ["12 Deer Run Hollow 97214", { streetName: "DEERRUNHOLLOW", city: "" }],
    ["12 Via Del Mar 92014", { streetName: "VIADELMAR", city: "" }],
    ["12 Calle 1, San Juan, PR", { streetName: "CALLE1", unit: "" }],
    ["100 County Road K", { streetName: "COUNTYROADK", unit: "" }],
    ["12345 Main St Apt 10001", { houseNumber: "12345", unit: "10001", zip: "" }],
  ])("assigns the ambiguous words of %j", (text, expectedParts) => {
    expect(parseAddress(text)).toMatchObject(expectedParts);
  });

  test.each(["", "Oak Street", "5th Avenue", "PO Box 1142, Milwaukee, WI 53201"])(
    "returns null for %j, which has no house number",
    (text) => {
      expect(parseAddress(text)).toBeNull();
    },
  );

  test("never throws on arbitrary text after a house number", () => {
    const word = fc.oneof(
      fc.string({ unit: "binary", maxLength: 6 }),
      fc.constantFrom(",", "#", "-", "apt", "N", "st", "1/2", "5", "OR", "97214", "usa"),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 8 }), (words) => {
        expect(() => parseAddress(["12", ...words].join(" "))).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("spellings of one address", () => {
  const spellingSets = fc.tuple(
    fc.constantFrom(["418"], ["7A", "7-a"], ["80 1/2", "80½", "80.5"]),
    fc.constantFrom([""], ["N", "North", "n."], ["SW", "Southwest", "S.W."]),
    fc.constantFrom(["Alder"], ["Mt Vernon", "Mount Vernon"], ["9th", "Ninth"], ["Park Hill"]),
    fc.constantFrom(["St", "St.", "Street"], ["Ct", "Court"], ["Ave", "Av", "Avenue"]),
    fc.constantFrom([""], ["#4B", "Apt 4b", ", Unit 4-B", "apartment #4B"]),
    fc.constantFrom(
      [", Portland, OR 97214", "portland oregon", "Portland, OR, USA"],
      [", Saint Paul, MN", "St. Paul Minn. 55102"],
    ),
  );
  const spellingPairs = spellingSets.chain((sets) => {
    const spelling = fc.tuple(...sets.map((set) => fc.constantFrom(...set)));
    const text = spelling.map((parts) => parts.join(" "));
    return fc.tuple(text, text);
  });

  test("have one key", () => {
    fc.assert(
      fc.property(spellingPairs, ([text, otherText]) => {
        expect(createKey(text)).toBe(createKey(otherText));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("have a display form that parses to the same street and unit", () => {
    fc.assert(
      fc.property(spellingPairs, ([text]) => {
        const address = parseAddress(text);

        const key = createKey(formatStreet(address));

        expect(key).toBe(createAddressKey({ ...address, city: "", state: "" }));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("formatStreet", () => {
  test.each([
    ["4910 41 st nw", "4910 41st Street NW"],
    ["12 N MCKINLEY BL APT 3B", "12 N McKinley Boulevard, Unit 3B"],
    ["80.5 o'brien hwy", "80 1/2 O'Brien Highway"],
    ["100 county road 12", "100 County Road 12"],
    ["12¾ highway a1a", "12 3/4 Highway A1A"],
    ["12 via de la valle", "12 Via De La Valle"],
    ["n89 w16758 appleton ave", "N89W16758 Appleton Avenue"],
  ])("formats %j as %j", (text, expectedStreet) => {
    expect(formatStreet(parseAddress(text))).toBe(expectedStreet);
  });
});

describe("listRangeNumbers", () => {
  test.each([
    ["168-170", ["168", "170"]],
    ["8-12", ["8", "12", "10"]],
    ["1234-36", ["1234", "1236"]],
    ["8-13", ["8", "13"]],
    ["100-400", ["100", "400"]],
    ["36-1", []],
    ["53R", []],
  ])("expands %j to %j", (houseNumber, expectedNumbers) => {
    expect(listRangeNumbers(houseNumber)).toEqual(expectedNumbers);
  });
});
