/** Gives the same array when nothing changed, so that an idle sync renders and writes nothing. */
export function mergeRows<Row extends { id: string }>(
  rows: Row[],
  changed: Row[],
  removedIds: string[],
): Row[] {
  if (changed.length === 0 && removedIds.length === 0) {
    return rows;
  }
  const byId = new Map([...rows, ...changed].map(row => [row.id, row]));
  removedIds.forEach(id => byId.delete(id));
  return [...byId.values()];
}
