export async function countLeaves(transaction) {
  const { leafCount } = await transaction.queryOne(
    "SELECT next_index AS leaf_count FROM leaf_counter",
  );
  return leafCount;
}

/**
 * Returns the 32-byte chain heads from leaf index `start` up to `end`, concatenated. An absent
 * head reads as zeros, so that it cannot shift the leaves of other homes.
 */
export async function readChainHeads(transaction, { start, end }) {
  const { heads } = await transaction.queryOne(
    `SELECT string_agg(decode(coalesce(head_hash, repeat('0', 64)), 'hex'), '' ORDER BY index) AS heads
     FROM generate_series($1::integer, $2::integer - 1) AS index
     LEFT JOIN home_chains ON leaf_index = index AND leaf_index >= $1 AND leaf_index < $2`,
    [start, end],
  );
  return heads;
}

/** Lists the heads from leaf index `start` up to `end` that no confirmed anchor covers. */
export function listNewHeads(transaction, { start, end }) {
  return transaction.query(
    `SELECT leaf_index, event_count FROM home_chains
     WHERE leaf_index >= $1 AND leaf_index < $2 AND home_id IS NOT NULL
     EXCEPT
     SELECT leaf_index, event_count FROM anchored_heads JOIN anchors ON anchors.id = anchor_id
     WHERE leaf_index >= $1 AND leaf_index < $2 AND status = 'confirmed'`,
    [start, end],
  );
}

/** @param {{leafIndex: number, eventCount: number, inclusionPath: Buffer}[]} heads */
export function insertAnchoredHeads(transaction, anchorId, heads) {
  // The paths travel as one binary value, because pg would send a bytea[] as hex text.
  return transaction.query(
    `INSERT INTO anchored_heads (anchor_id, leaf_index, event_count, inclusion_path)
     SELECT $1, leaf_index, event_count,
       substring($5::bytea FROM (sum(path_bytes) OVER (ORDER BY position))::integer - path_bytes + 1
         FOR path_bytes)
     FROM unnest($2::integer[], $3::integer[], $4::integer[])
       WITH ORDINALITY AS heads (leaf_index, event_count, path_bytes, position)`,
    [
      anchorId,
      heads.map((head) => head.leafIndex),
      heads.map((head) => head.eventCount),
      heads.map((head) => head.inclusionPath.length),
      Buffer.concat(heads.map((head) => head.inclusionPath)),
    ],
  );
}

export function insertTreeLevel(transaction, anchorId, level, hashes) {
  return transaction.query(
    "INSERT INTO anchor_levels (anchor_id, level, hashes) VALUES ($1, $2, $3)",
    [anchorId, level, hashes],
  );
}

/**
 * Returns the 32-byte nodes at `positions` of an anchor's tree, concatenated.
 * @param {{level: number, index: number}[]} positions in ascending order of level
 */
export async function readTreeNodes(database, anchorId, positions) {
  const { nodes } = await database.queryOne(
    `SELECT coalesce(string_agg(substring(hashes FROM index * 32 + 1 FOR 32), '' ORDER BY level), '')
       AS nodes
     FROM unnest($2::integer[], $3::integer[]) AS positions (level, index)
     JOIN anchor_levels USING (level) WHERE anchor_id = $1`,
    [anchorId, positions.map(({ level }) => level), positions.map(({ index }) => index)],
  );
  return nodes;
}
