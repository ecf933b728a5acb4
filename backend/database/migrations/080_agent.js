export function up(knex) {
  return knex.raw(`
    -- One question with its answer. The chat belongs to the user who wrote it, not to the record.
    CREATE TABLE agent_exchanges (
      id uuid PRIMARY KEY,
      home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      sequence bigserial,
      question text NOT NULL,
      -- {id, text, links, draft, hazards}; null after a model fault.
      answer json,
      -- {name, input} of the last tool call, which a follow-up question refers to.
      tool_call json,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON agent_exchanges (home_id, sequence);
    CREATE INDEX ON agent_exchanges (user_id);
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE agent_exchanges");
}
