import { hash } from "node:crypto";
import { readFileSync, readdirSync } from "node:fs";
import { buildMerkleTree, verifyInclusion } from "../services/anchoring/merkleTree.js";
import { hashJson } from "../services/chain/hashes.js";
import { getDataPath } from "./dataDirectory.js";

const readVector = (...segments) => readFileSync(getDataPath("vectors", ...segments));
const fromHex = (text) => Buffer.from(text, "hex");

describe("RFC 6962", () => {
  const { leafInputs, rootsByTreeSize } = JSON.parse(readVector("merkle", "rfc6962-roots.json"));

  test.each([...rootsByTreeSize.entries()])("root of %i leaves", async (treeSize, expectedRoot) => {
    const { root } = await buildMerkleTree(treeSize, (leafIndex) => fromHex(leafInputs[leafIndex]));

    expect(root.toString("hex")).toBe(expectedRoot);
  });

  test.each(JSON.parse(readVector("merkle", "rfc6962-inclusion.json")))(
    "inclusion proof $name",
    ({ leafHash, leafIndex, treeSize, proof, root, expectedValid }) => {
      const isValid = verifyInclusion({
        leafHash: fromHex(leafHash),
        leafIndex,
        treeSize,
        path: proof.map(fromHex),
        root: fromHex(root),
      });

      expect(isValid).toBe(expectedValid);
    },
  );
});

test.each(readdirSync(getDataPath("vectors", "jcs", "input")))(
  "RFC 8785 hash of %s",
  (fileName) => {
    const input = JSON.parse(readVector("jcs", "input", fileName));

    expect(hashJson(input)).toBe(hash("sha256", readVector("jcs", "output", fileName)));
  },
);
