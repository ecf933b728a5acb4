const HOME_COLUMNS = `
  id, owner_id, address, zip, state, lat, lng, time_zone, year_built, sqft, beds, baths, heating,
  created_at`;

export function findHome(database, homeId) {
  return database.queryOne(`SELECT ${HOME_COLUMNS} FROM homes WHERE id = $1`, [homeId]);
}

export function findHomeByAddressKey(database, addressKey) {
  return database.queryOne(`SELECT ${HOME_COLUMNS} FROM homes WHERE address_key = $1`, [
    addressKey,
  ]);
}

export function listOwnedHomes(database, ownerId) {
  return database.query(
    `SELECT ${HOME_COLUMNS} FROM homes WHERE owner_id = $1 ORDER BY created_at, id`,
    [ownerId],
  );
}

/** Locks the home until the transaction ends, and returns it with the head of its chain. */
export function lockHome(transaction, homeId) {
  return transaction.queryOne(
    `SELECT ${HOME_COLUMNS}, entry_count, change_sequence, leaf_index, event_count, head_hash
     FROM homes JOIN home_chains ON home_chains.home_id = homes.id
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [homeId],
  );
}

/** Resolves to null when the id or the address is taken. */
export function insertHome(transaction, home) {
  return transaction.queryOne(
    `INSERT INTO homes (id, owner_id, address, address_key, zip, state, lat, lng, time_zone,
       year_built, sqft, beds, baths, heating, secret, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     ON CONFLICT DO NOTHING
     RETURNING ${HOME_COLUMNS}`,
    [
      home.id,
      home.ownerId,
      home.address,
      home.addressKey,
      home.zip,
      home.state,
      home.lat,
      home.lng,
      home.timeZone,
      home.yearBuilt,
      home.sqft,
      home.beds,
      home.baths,
      home.heating,
      home.secret,
      home.createdAt,
    ],
  );
}

export function updateHomeFacts(transaction, home, { secret, changeSequence }) {
  return transaction.query(
    `UPDATE homes SET year_built = $2, sqft = $3, beds = $4, baths = $5, heating = $6, secret = $7,
       facts_change_sequence = $8
     WHERE id = $1`,
    [
      home.id,
      home.yearBuilt,
      home.sqft,
      home.beds,
      home.baths,
      home.heating,
      secret,
      changeSequence,
    ],
  );
}

export function deleteHome(transaction, homeId) {
  return transaction.query(
    `WITH deleted AS (DELETE FROM homes WHERE id = $1 RETURNING id)
     INSERT INTO erased_homes SELECT id FROM deleted`,
    [homeId],
  );
}

export async function isHomeErased(database, homeId) {
  return (await database.queryOne("SELECT id FROM erased_homes WHERE id = $1", [homeId])) !== null;
}
