export function up(knex) {
  return knex.raw(`
    -- A diagnosis belongs to its home, not to a user, so it moves with the home at a transfer.
    CREATE TABLE diagnoses (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      photo_ids uuid[] NOT NULL,
      text text NOT NULL,
      status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
      failure_reason text CHECK (failure_reason IN ('undecided', 'engine_error')),
      engine_name text NOT NULL,
      -- What the engine read from the photos, so that an answer needs no second OCR or model call.
      evidence jsonb,
      answers jsonb NOT NULL,
      -- The open question while status is pending.
      question jsonb,
      hazards jsonb NOT NULL,
      -- The engine's ranking. issue_code is its first element until the owner switches.
      likely_issue_codes text[] NOT NULL,
      issue_code text,
      confidence text CHECK (confidence IN ('high', 'medium', 'low')),
      based_on text[] NOT NULL,
      paid_by text CHECK (paid_by IN ('free', 'credit', 'plus')),
      created_at timestamptz NOT NULL,
      CHECK ((status = 'done') = (paid_by IS NOT NULL AND issue_code IS NOT NULL))
    );
    CREATE INDEX ON diagnoses (home_id, created_at DESC, id DESC);
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE diagnoses");
}
