export function up(knex) {
  return knex.raw(`
    -- Identifies an imported row even after the owner has edited its entry.
    CREATE TABLE import_fingerprints (
      entry_id uuid PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
      fingerprint text NOT NULL
    );
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE import_fingerprints");
}
