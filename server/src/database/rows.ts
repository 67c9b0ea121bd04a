/** For a query whose single row is guaranteed by a constraint or a lock. Any other row count is a bug. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);

  return row;
}
