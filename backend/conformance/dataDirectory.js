import path from "node:path";

/** The path of a file below the directory given to `npm run test:conformance`. */
export function getDataPath(...segments) {
  return path.join(process.env.CONFORMANCE_DIRECTORY, ...segments);
}
