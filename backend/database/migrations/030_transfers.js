export function up(knex) {
  return knex.raw(`
    CREATE TABLE transfers (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      seller_id uuid REFERENCES users ON DELETE SET NULL,
      buyer_email text NOT NULL,
      -- Set on acceptance. From then on it, and not buyer_email, identifies the buyer.
      buyer_id uuid REFERENCES users ON DELETE SET NULL,
      closing_date date NOT NULL,
      status text NOT NULL CHECK (status IN ('pending', 'accepted', 'cancelled', 'completed')),
      created_at timestamptz NOT NULL
    );
    CREATE UNIQUE INDEX ON transfers (home_id) WHERE status IN ('pending', 'accepted');
    CREATE INDEX ON transfers (home_id);
    CREATE INDEX ON transfers (seller_id);
    CREATE INDEX ON transfers (buyer_id);
    CREATE INDEX ON transfers (buyer_email) WHERE status = 'pending';
    CREATE INDEX ON transfers (closing_date) WHERE status = 'accepted';
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE transfers");
}
