import { readFile } from "node:fs/promises";
import canonicalize from "canonicalize";
import { listAnchorProofs } from "../../database/queries/anchorQueries.js";
import { readIntactPhoto } from "../photos/readPhoto.js";
import { BUNDLE_SCHEMA, RECORD_FILE, getPhotoFile } from "./bundleFormat.js";

const README_URL = new URL("../../views/passport/bundleReadme.txt", import.meta.url);

/**
 * Yields the files of a proof bundle (docs/passport.md), reading one photo at a time.
 * @param {import("../passport/loadPassport.js").LoadedPassport} loadedPassport
 */
export async function* generateBundleFiles(dependencies, { record, photosById }) {
  const anchors = record.anchors.map(
    ({ id, checkpoint, eventCount, inclusionPath, isTestLedger }) => ({
      checkpointFile: `checkpoints/${checkpoint.date}-${id}.json`,
      eventCount,
      inclusionPath,
      isTestLedger,
    }),
  );
  yield { name: "README.txt", content: await readFile(README_URL) };
  yield {
    name: RECORD_FILE,
    content: JSON.stringify({ schema: BUNDLE_SCHEMA, ...record, anchors }, null, 2),
  };

  const proofs = await listAnchorProofs(
    dependencies.database,
    record.anchors.map(({ id }) => id),
  );
  for (const [index, { checkpointFile }] of anchors.entries()) {
    yield { name: checkpointFile, content: canonicalize(record.anchors[index].checkpoint) };
    yield { name: `${checkpointFile}.ots`, content: proofs[index].ledgerProof };
  }

  const writtenDigests = new Set();
  for (const photo of photosById.values()) {
    if (writtenDigests.has(photo.sha256)) continue;
    const content = await readIntactPhoto(dependencies, photo);
    // The bundle check reports an entry as altered when its damaged photo is left out here.
    if (!content) continue;
    writtenDigests.add(photo.sha256);
    yield { name: getPhotoFile(photo.sha256), content };
  }
}
