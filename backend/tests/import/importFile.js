export function createCsv(...lines) {
  return Buffer.from(lines.join("\n"));
}

/** Resolves to the response of the import, whatever its status. */
export function postImport(owner, file, fields = {}) {
  return owner
    .post(`/homes/${owner.home.id}/imports`)
    .field(fields)
    .attach("file", file, "history.csv");
}
