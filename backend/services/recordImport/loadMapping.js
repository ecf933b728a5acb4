import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { OperatorError } from "../../errors/OperatorError.js";
import { validateMapping } from "./validateMapping.js";

const BUNDLED_DIRECTORY = fileURLToPath(new URL("mappings", import.meta.url));

/**
 * @param {string} nameOrPath The name of a bundled mapping, or the path of a JSON file.
 * @param {string} baseDirectory The directory that a relative path starts from.
 */
export async function loadMapping(nameOrPath, baseDirectory) {
  const bundledNames = (await readdir(BUNDLED_DIRECTORY)).map((file) => path.parse(file).name);
  const filePath = bundledNames.includes(nameOrPath)
    ? path.join(BUNDLED_DIRECTORY, `${nameOrPath}.json`)
    : path.resolve(baseDirectory, nameOrPath);

  let mapping;
  try {
    mapping = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new OperatorError(
      `mapping must be ${bundledNames.join(", ")} or the path of a JSON file; ` +
        `${filePath}: ${error.message}`,
    );
  }
  validateMapping(mapping);
  return mapping;
}
