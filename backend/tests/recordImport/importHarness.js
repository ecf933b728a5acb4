import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

export const HEADER = "Id,Address,Year,Area";

/** A mapping of homes.csv, whose columns are `HEADER`. */
export function buildMapping(tableOverrides, mappingOverrides) {
  const fields = { id: "Id", address: "Address", yearBuilt: "Year", sqft: "Area" };
  return {
    id: "salem-or",
    name: "Salem assessor",
    city: "Salem",
    state: "OR",
    tables: [{ file: "homes.csv", fields, ...tableOverrides }],
    ...mappingOverrides,
  };
}

/** Gives each test an empty directory: `path`, and `writeFiles({fileName: content})`. */
export function useTemporaryDirectory() {
  const directory = {
    async writeFiles(contentsByName) {
      for (const [fileName, content] of Object.entries(contentsByName)) {
        await writeFile(path.join(directory.path, fileName), content);
      }
    },
  };
  beforeEach(async () => {
    directory.path = await mkdtemp(path.join(tmpdir(), "homestamp-records-"));
  });
  afterEach(() => rm(directory.path, { recursive: true }));
  return directory;
}
