export function up(knex) {
  return knex.raw(`
    CREATE TABLE anchors (
      -- Increases in the order of the checkpoint chain.
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      date date NOT NULL,
      tree_size integer NOT NULL,
      merkle_root text NOT NULL,
      previous_checkpoint_hash text UNIQUE,
      is_test_ledger boolean NOT NULL,
      -- The .ots file; null until enough calendars have accepted the checkpoint.
      ledger_proof bytea,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'confirmed')),
      block_height integer,
      block_time timestamptz
    );

    -- The Merkle trees of the latest confirmed anchor and of later ones.
    CREATE TABLE anchor_levels (
      anchor_id integer NOT NULL REFERENCES anchors,
      level integer NOT NULL,
      hashes bytea NOT NULL,
      PRIMARY KEY (anchor_id, level)
    );
    -- Uncompressed storage lets substring() read one hash without the rest of its level.
    ALTER TABLE anchor_levels ALTER hashes SET STORAGE EXTERNAL;

    -- A row for each chain head that was new in an anchor. A foreign key would lock every changed
    -- home against writes until the anchor's transaction ends.
    CREATE TABLE anchored_heads (
      leaf_index integer NOT NULL,
      anchor_id integer NOT NULL,
      event_count integer NOT NULL,
      inclusion_path bytea NOT NULL,
      PRIMARY KEY (leaf_index, event_count, anchor_id)
    );

    CREATE VIEW confirmed_home_anchors AS
      SELECT DISTINCT ON (home_id, anchored_heads.event_count)
        home_id, anchors.date AS anchor_date, anchored_heads.event_count, is_test_ledger
      FROM home_chains
      JOIN anchored_heads USING (leaf_index)
      JOIN anchors ON anchors.id = anchor_id AND anchors.status = 'confirmed'
      ORDER BY home_id, anchored_heads.event_count, anchor_id;

    CREATE TABLE share_links (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      code text NOT NULL UNIQUE,
      label text,
      includes_descriptions boolean NOT NULL,
      includes_costs boolean NOT NULL,
      includes_photos boolean NOT NULL,
      revoked boolean NOT NULL DEFAULT false,
      open_count integer NOT NULL DEFAULT 0,
      last_opened_at timestamptz,
      expires_at timestamptz NOT NULL,
      -- The owner at creation. A later owner of the home does not see the link or its label.
      creator_id uuid REFERENCES users ON DELETE SET NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON share_links (home_id);
    CREATE INDEX ON share_links (creator_id);
  `);
}

export function down(knex) {
  return knex.raw(`
    DROP VIEW confirmed_home_anchors;
    DROP TABLE share_links, anchored_heads, anchor_levels, anchors;
  `);
}
