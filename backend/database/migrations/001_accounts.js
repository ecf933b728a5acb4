export function up(knex) {
  return knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      is_email_verified boolean NOT NULL DEFAULT false,
      -- Replaces a verified address once it is verified too.
      pending_email text,
      password_hash text,
      role text NOT NULL CHECK (role IN ('owner', 'pro')),
      plus_expires_at timestamptz,
      plan_renews_at timestamptz,
      free_diagnoses_used integer NOT NULL DEFAULT 0,
      diagnosis_credits integer NOT NULL DEFAULT 0 CHECK (diagnosis_credits >= 0),
      billing_account_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      created_at timestamptz NOT NULL
    );

    CREATE TABLE tokens (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON tokens (user_id);

    CREATE TABLE email_codes (
      email text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL
    );

    -- The layout that rate-limiter-flexible expects; expire is in epoch milliseconds.
    -- Unlogged, so that counting a request waits for no disk write. A crash resets the counts.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE rate_limits, email_codes, tokens, users");
}
