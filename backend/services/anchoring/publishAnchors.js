import {
  deleteObsoleteTreeData,
  listPendingAnchors,
  lockAnchors,
  markAnchorConfirmed,
  savePendingProof,
} from "../../database/queries/anchorQueries.js";
import { calculateCheckpointDigest } from "./checkpoint.js";

/** Submits each pending anchor that has no proof. Throws when too few calendars accept one. */
export async function stampPendingAnchors({ database, ledger }) {
  const anchors = await listPendingAnchors(database);
  for (const anchor of anchors.filter(({ ledgerProof }) => !ledgerProof)) {
    const proof = await ledger.stampDigest(calculateCheckpointDigest(anchor));
    await savePendingProof(database, anchor.id, proof);
  }
}

/** Upgrades each pending proof, and confirms the anchors whose block header matches. */
export async function confirmPendingAnchors(dependencies) {
  const anchors = await listPendingAnchors(dependencies.database);
  for (const anchor of anchors.filter(({ ledgerProof }) => ledgerProof)) {
    // One anchor that can never be confirmed must not hold back the later ones.
    await confirmAnchor(dependencies, anchor).catch((error) =>
      dependencies.logger.warn({ err: error, anchorId: anchor.id }, "anchor confirmation failed"),
    );
  }
}

async function confirmAnchor({ database, ledger, logger }, anchor) {
  const { proof, errors } = await ledger.upgradeProof(anchor.ledgerProof);
  for (const error of errors) {
    logger.warn({ err: error, anchorId: anchor.id }, "proof upgrade failed");
  }

  const block = await ledger.findAttestingBlock(proof, calculateCheckpointDigest(anchor));
  if (!block) return;

  await database.withTransaction(async (transaction) => {
    await lockAnchors(transaction);
    await markAnchorConfirmed(transaction, anchor.id, { proof, block });
    await deleteObsoleteTreeData(transaction);
  });
}
