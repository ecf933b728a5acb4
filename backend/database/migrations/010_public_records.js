export async function up(knex) {
  await knex.raw(`
    CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

    CREATE TABLE record_sources (
      id text PRIMARY KEY,
      name text NOT NULL,
      is_sample boolean NOT NULL
    );

    -- One row per way to address a record: a range or a corner lot has several.
    -- The facts repeat on each row, since only an import writes them.
    CREATE TABLE record_addresses (
      source_id text NOT NULL REFERENCES record_sources ON DELETE CASCADE,
      record_id text NOT NULL,
      address_key text NOT NULL,
      -- True when the row is derived from the published address, as 170 from 168-170.
      is_alias boolean NOT NULL,

      -- Normalized parts; '' when absent. In "C" collation a prefix is an index range.
      base_number text COLLATE "C" NOT NULL,
      house_number text COLLATE "C" NOT NULL,
      predirection text COLLATE "C" NOT NULL,
      street_name text COLLATE "C" NOT NULL,
      street_type text COLLATE "C" NOT NULL,
      postdirection text COLLATE "C" NOT NULL,
      unit text COLLATE "C" NOT NULL,
      city text COLLATE "C" NOT NULL,
      state text COLLATE "C" NOT NULL,
      zip text COLLATE "C",

      -- Display forms.
      street text COLLATE "C" NOT NULL,
      city_name text COLLATE "C" NOT NULL,

      lat double precision,
      lng double precision,
      year_built integer,
      sqft integer,
      beds integer,
      baths double precision,
      heating text,
      roof_year integer,
      PRIMARY KEY (source_id, record_id, address_key)
    );

    CREATE INDEX record_addresses_search_index
      ON record_addresses (base_number, street_name, unit);
  `);
}

export async function down(knex) {
  await knex.raw("DROP TABLE record_addresses, record_sources");
}
