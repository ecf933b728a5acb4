export function up(knex) {
  return knex.raw(`
    CREATE TABLE homes (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users,
      address text NOT NULL,
      address_key text NOT NULL UNIQUE,
      zip text,
      state text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      time_zone text NOT NULL,
      year_built integer,
      sqft integer,
      beds integer,
      baths double precision,
      heating text,
      secret text NOT NULL,
      -- Entries that are not deleted.
      entry_count integer NOT NULL DEFAULT 0,
      -- The highest change_sequence of any row of this home.
      change_sequence integer NOT NULL DEFAULT 0,
      -- The change_sequence of the last change to this row's own facts.
      facts_change_sequence integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON homes (owner_id);

    -- A sequence would leave gaps, and every index of the Merkle tree needs a leaf.
    CREATE TABLE leaf_counter (next_index integer NOT NULL);
    INSERT INTO leaf_counter VALUES (0);

    -- A row outlives its home, so that the leaf indexes of other homes stay valid.
    CREATE TABLE home_chains (
      leaf_index integer PRIMARY KEY,
      home_id uuid UNIQUE REFERENCES homes ON DELETE SET NULL,
      event_count integer NOT NULL DEFAULT 0,
      head_hash text
    );

    -- Keeps a second phone from uploading its copy of an erased home again.
    CREATE TABLE erased_homes (id uuid PRIMARY KEY);

    CREATE TABLE home_events (
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      sequence integer NOT NULL,
      previous_hash text,
      kind text NOT NULL CHECK (kind IN (
        'home_created', 'home_updated', 'home_transferred', 'system_created', 'system_updated',
        'entry_created', 'entry_updated', 'entry_deleted', 'entry_restored'
      )),
      subject_id uuid NOT NULL,
      -- Null for entry_deleted and home_transferred.
      content_hash text,
      recorded_at timestamptz NOT NULL,
      PRIMARY KEY (home_id, sequence)
    );

    CREATE TABLE daily_scores (
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      date date NOT NULL,
      score integer NOT NULL,
      PRIMARY KEY (home_id, date)
    );
  `);
}

export function down(knex) {
  return knex.raw(
    "DROP TABLE daily_scores, home_events, erased_homes, home_chains, leaf_counter, homes",
  );
}
