export function up(knex) {
  return knex.raw(`
    CREATE TABLE pros (
      id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      business_name text NOT NULL,
      phone text NOT NULL,
      trades text[] NOT NULL,
      -- A ZIP or an address.
      base text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      license_number text,
      is_accepting_jobs boolean NOT NULL,
      is_suspended boolean NOT NULL DEFAULT false,
      last_offered_at timestamptz
    );
    -- Holds every column that matching ranks by, so that only the chosen rows are read.
    CREATE INDEX ON pros (lat, lng) INCLUDE (id, trades, last_offered_at)
      WHERE is_accepting_jobs AND NOT is_suspended;

    -- A request outlives its home and its owner, so that a pro keeps the list of past jobs.
    CREATE TABLE requests (
      id uuid PRIMARY KEY,
      home_id uuid REFERENCES homes ON DELETE SET NULL,
      -- Null once the home is erased, or transferred without this request.
      owner_id uuid REFERENCES users ON DELETE SET NULL,
      -- True for a job that an earlier owner booked.
      is_inherited boolean NOT NULL DEFAULT false,
      diagnosis_id uuid REFERENCES diagnoses ON DELETE SET NULL,
      system_id uuid REFERENCES systems ON DELETE SET NULL,
      trade text NOT NULL,
      title text NOT NULL,
      snapshot jsonb NOT NULL,
      preferred_window text NOT NULL,
      notes text NOT NULL,
      contact_phone text,
      status text NOT NULL
        CHECK (status IN ('open', 'quoted', 'accepted', 'completed', 'cancelled')),
      cancel_reason text
        CHECK (cancel_reason IN ('owner', 'pro', 'replaced', 'transferred', 'home_erased')),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON requests (home_id, created_at DESC, id DESC);
    CREATE INDEX ON requests (owner_id);
    CREATE INDEX ON requests (diagnosis_id);
    CREATE INDEX ON requests (system_id);

    CREATE TABLE request_recipients (
      request_id uuid REFERENCES requests ON DELETE CASCADE,
      pro_id uuid REFERENCES pros ON DELETE CASCADE,
      distance_km double precision NOT NULL,
      has_declined boolean NOT NULL DEFAULT false,
      PRIMARY KEY (request_id, pro_id)
    );
    CREATE INDEX ON request_recipients (pro_id);

    CREATE TABLE quotes (
      id uuid PRIMARY KEY,
      request_id uuid NOT NULL,
      pro_id uuid NOT NULL,
      amount_cents integer NOT NULL,
      earliest_date date NOT NULL,
      message text NOT NULL,
      status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'accepted', 'declined')),
      version integer NOT NULL DEFAULT 1,
      UNIQUE (request_id, pro_id),
      FOREIGN KEY (request_id, pro_id) REFERENCES request_recipients ON DELETE CASCADE
    );

    -- Copies the accepted quote's terms, which stay when the pro's account is deleted.
    CREATE TABLE pro_jobs (
      request_id uuid PRIMARY KEY REFERENCES requests ON DELETE CASCADE,
      pro_id uuid REFERENCES pros ON DELETE SET NULL,
      business_name text NOT NULL,
      quoted_cents integer NOT NULL,
      earliest_date date NOT NULL,
      -- The latest upload until completion, and then the entry's photo.
      invoice_photo_id uuid,
      final_cost_cents integer,
      work_done text,
      cost_reason text,
      entry_id uuid,
      completed_on date
    );
    CREATE INDEX ON pro_jobs (pro_id, completed_on);

    CREATE TABLE activities (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL,
      request_id uuid REFERENCES requests ON DELETE SET NULL,
      transfer_id uuid REFERENCES transfers ON DELETE SET NULL,
      -- The values that the text of this kind names.
      details jsonb NOT NULL,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON activities (user_id, id DESC);
    CREATE INDEX ON activities (user_id) WHERE NOT is_read;
    CREATE INDEX ON activities (request_id);
    CREATE INDEX ON activities (transfer_id);
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE activities, pro_jobs, quotes, request_recipients, requests, pros");
}
