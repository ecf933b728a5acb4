/**
 * Reads one page of a list whose cursor is the id of the last row. It asks for one extra row,
 * which shows whether another page follows.
 * @param {(limit: number) => Promise<{id: string | number}[]>} listRows
 */
export async function readPage(pageSize, listRows) {
  const rows = await listRows(pageSize + 1);
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? String(items.at(-1).id) : null };
}
