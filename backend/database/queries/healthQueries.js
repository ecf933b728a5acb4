export function pingDatabase(database) {
  return database.query("SELECT 1");
}
