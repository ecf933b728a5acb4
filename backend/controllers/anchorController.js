import { listAnchors } from "../database/queries/anchorQueries.js";

const PAGE_SIZE = 100;

export function createAnchorController({ database }) {
  return {
    async listAnchors({ query }, response) {
      const anchors = await listAnchors(database, { firstId: query.cursor, limit: PAGE_SIZE + 1 });
      const items = anchors.slice(0, PAGE_SIZE).map((anchor) => ({
        ...anchor,
        ledgerProof: anchor.ledgerProof?.toString("base64") ?? null,
      }));
      response.json({ items, nextCursor: anchors[PAGE_SIZE]?.id.toString() ?? null });
    },
  };
}
