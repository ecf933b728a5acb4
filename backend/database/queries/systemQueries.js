const SYSTEM_COLUMNS = `
  id, home_id, kind, subtype, label, install_year, expected_life_years, next_service_due, brand,
  model, serial_number, warranty_ends_on, is_archived, change_sequence, created_at`;

function getMutableValues(system) {
  return [
    system.kind,
    system.subtype,
    system.label,
    system.installYear,
    system.expectedLifeYears,
    system.nextServiceDue,
    system.brand,
    system.model,
    system.serialNumber,
    system.warrantyEndsOn,
    system.isArchived,
    system.secret,
    system.changeSequence,
  ];
}

export function findSystem(database, systemId) {
  return database.queryOne(`SELECT ${SYSTEM_COLUMNS} FROM systems WHERE id = $1`, [systemId]);
}

/** Archived systems included. */
export function listSystems(database, homeId, { afterChangeSequence = 0 } = {}) {
  return database.query(
    `SELECT ${SYSTEM_COLUMNS} FROM systems WHERE home_id = $1 AND change_sequence > $2
     ORDER BY created_at, label, id`,
    [homeId, afterChangeSequence],
  );
}

export async function countSystems(database, homeId) {
  const row = await database.queryOne("SELECT count(*) FROM systems WHERE home_id = $1", [homeId]);
  return row.count;
}

/** Resolves to null when the id is taken. */
export function insertSystem(transaction, system) {
  return transaction.queryOne(
    `INSERT INTO systems (id, home_id, created_at, kind, subtype, label, install_year,
       expected_life_years, next_service_due, brand, model, serial_number, warranty_ends_on,
       is_archived, secret, change_sequence)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${SYSTEM_COLUMNS}`,
    [system.id, system.homeId, system.createdAt, ...getMutableValues(system)],
  );
}

/** Keeps the stored secret when `system.secret` is absent. */
export function updateSystemRow(transaction, system) {
  return transaction.queryOne(
    `UPDATE systems SET kind = $2, subtype = $3, label = $4, install_year = $5,
       expected_life_years = $6, next_service_due = $7, brand = $8, model = $9, serial_number = $10,
       warranty_ends_on = $11, is_archived = $12, secret = coalesce($13, secret),
       change_sequence = $14
     WHERE id = $1
     RETURNING ${SYSTEM_COLUMNS}`,
    [system.id, ...getMutableValues(system)],
  );
}
