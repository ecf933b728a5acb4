import { loadMapping } from "../../services/recordImport/loadMapping.js";
import { buildMapping, useTemporaryDirectory } from "./importHarness.js";

const directory = useTemporaryDirectory();

test.each(["washington-dc", "cambridge-ma", "milwaukee-wi"])("loads %s by name", async (name) => {
  expect(await loadMapping(name, directory.path)).toMatchObject({ id: name });
});

test("lists the bundled names when a mapping does not exist", async () => {
  await expect(loadMapping("boston", directory.path)).rejects.toThrow("cambridge-ma, milwaukee-wi");
});

test.each([
  [buildMapping({}, { state: "Oregon" }), "mapping.state must be a two-letter state code"],
  [buildMapping({}, { heatingTypes: { Gas: "gas" } }), "mapping.heatingTypes must be"],
  [buildMapping({ fields: { id: "Id" } }), "mapping.tables[0].fields.address must be"],
  [buildMapping({ fields: { year: "Year" } }), "mapping.tables[0].fields.year is unknown"],
  [buildMapping({ joins: [{ as: "a" }] }), "mapping.tables[0].joins[0].file must be"],
])("names the invalid key of mapping %#", async (mapping, expectedMessage) => {
  await directory.writeFiles({ "city.json": JSON.stringify(mapping) });

  await expect(loadMapping("city.json", directory.path)).rejects.toThrow(expectedMessage);
});
