export function up(knex) {
  return knex.raw(`
    CREATE TABLE purchases (
      store text NOT NULL,
      purchase_id text NOT NULL,
      subscription_id text,
      product_id text NOT NULL,
      -- The owner's users.billing_account_id, or null until someone claims the purchase. It is
      -- not a foreign key, so that a receipt stays spent after its account is deleted.
      billing_account_id uuid,
      state text NOT NULL CHECK (state IN ('pending', 'purchased', 'inactive', 'voided')),
      observed_at timestamptz NOT NULL,
      is_test boolean NOT NULL,
      quantity integer NOT NULL,
      -- Credits added to the owner's balance and not taken back.
      granted_credit_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz,
      -- Null until the store has reported the subscription's renewal settings.
      is_auto_renewing boolean,
      grace_expires_at timestamptz,
      renewal_observed_at timestamptz,
      PRIMARY KEY (store, purchase_id)
    );
    CREATE INDEX ON purchases (billing_account_id);
    CREATE INDEX ON purchases (store, subscription_id) WHERE subscription_id IS NOT NULL;
  `);
}

export function down(knex) {
  return knex.raw("DROP TABLE purchases");
}
