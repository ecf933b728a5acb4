import fc from "fast-check";
import {
  buildMerkleTree,
  getInclusionPath,
  hashLeaf,
  verifyInclusion,
} from "../../services/anchoring/merkleTree.js";

const getLeafData = (leafIndex) => Buffer.from(`leaf ${leafIndex}`);

async function createInclusionProof(treeSize, leafIndex) {
  const tree = await buildMerkleTree(treeSize, getLeafData);
  const path = getInclusionPath(tree, leafIndex);
  return { leafHash: hashLeaf(getLeafData(leafIndex)), leafIndex, treeSize, path, root: tree.root };
}

test("verifies any leaf of any tree", async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 70 }),
    fc.nat(),
    async (size, index) => verifyInclusion(await createInclusionProof(size, index % size)),
  );
  await fc.assert(property, { seed: 6962 });
});

test("rejects a leaf at another index", async () => {
  const proof = await createInclusionProof(8, 2);

  expect(verifyInclusion({ ...proof, leafIndex: 3 })).toBe(false);
});

test("rejects other leaf data", async () => {
  const proof = await createInclusionProof(8, 2);

  expect(verifyInclusion({ ...proof, leafHash: hashLeaf(getLeafData(3)) })).toBe(false);
});

test("gives another root when the last leaf is repeated", async () => {
  const tree = await buildMerkleTree(3, getLeafData);
  const paddedTree = await buildMerkleTree(4, (leafIndex) => getLeafData(Math.min(leafIndex, 2)));

  expect(paddedTree.root).not.toEqual(tree.root);
});
