export function up(knex) {
  return knex.raw(`
    CREATE TABLE systems (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      kind text NOT NULL,
      subtype text,
      label text NOT NULL,
      install_year integer,
      expected_life_years integer NOT NULL,
      next_service_due date,
      brand text,
      model text,
      serial_number text,
      warranty_ends_on date,
      is_archived boolean NOT NULL,
      secret text NOT NULL,
      change_sequence integer NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON systems (home_id, change_sequence);

    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      width integer NOT NULL,
      height integer NOT NULL,
      sha256 text NOT NULL,
      thumbnail_sha256 text NOT NULL,
      is_attached boolean NOT NULL DEFAULT false,
      -- True while the stored file is missing or differs from sha256.
      is_damaged boolean NOT NULL DEFAULT false,
      taken_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON photos (home_id);
    CREATE INDEX ON photos (created_at) WHERE NOT is_attached;

    CREATE TABLE entries (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      system_id uuid REFERENCES systems DEFERRABLE INITIALLY DEFERRED,
      -- Hashed, so it outlives a deleted parent that a transfer erases.
      parent_entry_id uuid,
      type text NOT NULL,
      date date NOT NULL,
      cost_cents integer,
      quoted_cents integer,
      description text NOT NULL,
      vendor text,
      photo_ids uuid[] NOT NULL,
      source text NOT NULL CHECK (source IN ('owner', 'pro', 'public')),
      -- The device's local date at capture, if the entry qualified for the streak when created.
      win_date date,
      version integer NOT NULL DEFAULT 1,
      last_mutation_id uuid,
      secret text NOT NULL,
      hash text NOT NULL,
      -- The sequence of the entry's latest event.
      event_sequence integer NOT NULL,
      change_sequence integer NOT NULL,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      deleted_at timestamptz
    );
    CREATE INDEX ON entries (home_id, date DESC, created_at DESC, id DESC) WHERE deleted_at IS NULL;
    CREATE INDEX ON entries (home_id, change_sequence);
    CREATE INDEX ON entries (system_id, date) WHERE system_id IS NOT NULL;

    CREATE TABLE tasks (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      system_id uuid REFERENCES systems DEFERRABLE INITIALLY DEFERRED,
      template_code text,
      title text NOT NULL,
      notes text,
      interval_count integer,
      interval_unit text,
      due_on date NOT NULL,
      last_done_on date,
      is_archived boolean NOT NULL,
      change_sequence integer NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON tasks (home_id, change_sequence);
    CREATE INDEX ON tasks (system_id);
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE tasks, entries, photos, systems");
}
