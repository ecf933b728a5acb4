const TASK_COLUMNS = `
  id, home_id, system_id, template_code, title, notes, interval_count, interval_unit, due_on,
  last_done_on, is_archived, change_sequence, created_at`;

function getMutableValues(task) {
  return [
    task.systemId,
    task.templateCode,
    task.title,
    task.notes,
    task.intervalCount,
    task.intervalUnit,
    task.dueOn,
    task.lastDoneOn,
    task.isArchived,
    task.changeSequence,
  ];
}

export function findTask(database, taskId) {
  return database.queryOne(`SELECT ${TASK_COLUMNS} FROM tasks WHERE id = $1`, [taskId]);
}

/** Archived tasks included. */
export function listTasks(database, homeId, { afterChangeSequence = 0 } = {}) {
  return database.query(
    `SELECT ${TASK_COLUMNS} FROM tasks WHERE home_id = $1 AND change_sequence > $2
     ORDER BY due_on, id`,
    [homeId, afterChangeSequence],
  );
}

export async function countActiveTasks(database, homeId) {
  const row = await database.queryOne(
    "SELECT count(*) FROM tasks WHERE home_id = $1 AND NOT is_archived",
    [homeId],
  );
  return row.count;
}

export function insertTask(transaction, task) {
  return transaction.queryOne(
    `INSERT INTO tasks (id, home_id, created_at, system_id, template_code, title, notes,
       interval_count, interval_unit, due_on, last_done_on, is_archived, change_sequence)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     RETURNING ${TASK_COLUMNS}`,
    [task.id, task.homeId, task.createdAt, ...getMutableValues(task)],
  );
}

export function updateTaskRow(transaction, task) {
  return transaction.queryOne(
    `UPDATE tasks SET system_id = $2, template_code = $3, title = $4, notes = $5,
       interval_count = $6, interval_unit = $7, due_on = $8, last_done_on = $9, is_archived = $10,
       change_sequence = $11
     WHERE id = $1
     RETURNING ${TASK_COLUMNS}`,
    [task.id, ...getMutableValues(task)],
  );
}
