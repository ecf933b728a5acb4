const ANCHOR_COLUMNS = `anchors.id, date, tree_size, merkle_root, previous_checkpoint_hash,
  is_test_ledger, status, block_height, block_time`;
const LATEST_CONFIRMED_ID = "(SELECT max(id) FROM anchors WHERE status = 'confirmed')";

/** Makes other writers of anchors wait until `transaction` ends. Readers do not wait. */
export function lockAnchors(transaction) {
  return transaction.query("LOCK TABLE anchors IN SHARE ROW EXCLUSIVE MODE");
}

export function findLatestAnchor(database) {
  return database.queryOne(`SELECT ${ANCHOR_COLUMNS} FROM anchors ORDER BY id DESC LIMIT 1`);
}

export function findLatestConfirmedAnchor(database) {
  return database.queryOne(
    `SELECT ${ANCHOR_COLUMNS} FROM anchors WHERE id = ${LATEST_CONFIRMED_ID}`,
  );
}

export function insertAnchor(transaction, anchor) {
  const { date, treeSize, merkleRoot, previousCheckpointHash, isTestLedger } = anchor;
  return transaction.queryOne(
    `INSERT INTO anchors (date, tree_size, merkle_root, previous_checkpoint_hash, is_test_ledger)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${ANCHOR_COLUMNS}`,
    [date, treeSize, merkleRoot, previousCheckpointHash, isTestLedger],
  );
}

/** Lists the anchors after the latest confirmed one, oldest first. It supersedes earlier ones. */
export function listPendingAnchors(database) {
  return database.query(
    `SELECT ${ANCHOR_COLUMNS}, ledger_proof FROM anchors
     WHERE id > coalesce(${LATEST_CONFIRMED_ID}, 0) ORDER BY id`,
  );
}

export function listAnchorProofs(database, anchorIds) {
  return database.query("SELECT id, ledger_proof FROM anchors WHERE id = ANY($1) ORDER BY id", [
    anchorIds,
  ]);
}

/** Lists confirmed and pending anchors from `firstId` on, in chain order. */
export function listAnchors(database, { firstId, limit }) {
  return database.query(
    `SELECT ${ANCHOR_COLUMNS}, ledger_proof FROM anchors WHERE id >= $1 ORDER BY id LIMIT $2`,
    [firstId, limit],
  );
}

/** Saves the anchor's first proof. A proof that another process saved before stays. */
export function savePendingProof(database, anchorId, proof) {
  return database.query(
    "UPDATE anchors SET ledger_proof = $2 WHERE id = $1 AND ledger_proof IS NULL",
    [anchorId, proof],
  );
}

/** Does nothing when this anchor or a later one is already confirmed. */
export function markAnchorConfirmed(transaction, anchorId, { proof, block }) {
  return transaction.query(
    `UPDATE anchors SET status = 'confirmed', ledger_proof = $2, block_height = $3, block_time = $4
     WHERE id = $1 AND id > coalesce(${LATEST_CONFIRMED_ID}, 0)`,
    [anchorId, proof, block.height, block.time],
  );
}

/** Lists the confirmed anchors in which a home's head was new, oldest first, with its paths. */
export function listConfirmedHeads(database, leafIndex) {
  return database.query(
    `SELECT ${ANCHOR_COLUMNS}, event_count, inclusion_path
     FROM anchored_heads JOIN anchors ON anchors.id = anchor_id
     WHERE leaf_index = $1 AND status = 'confirmed' ORDER BY anchor_id`,
    [leafIndex],
  );
}

/** Deletes the trees before the latest confirmed anchor and the paths of erased homes. */
export async function deleteObsoleteTreeData(transaction) {
  await transaction.query(`DELETE FROM anchor_levels WHERE anchor_id < ${LATEST_CONFIRMED_ID}`);
  await transaction.query(
    `DELETE FROM anchored_heads
     WHERE leaf_index IN (SELECT leaf_index FROM home_chains WHERE home_id IS NULL)`,
  );
}
