/** The height between the samples of a grid that is stored row by row. NaN outside it. */
export function heightBetween(heightsM: ArrayLike<number>, columns: number, column: number, row: number): number {
  const rows = heightsM.length / columns;
  if (!(column >= 0 && row >= 0 && column <= columns - 1 && row <= rows - 1)) return NaN;
  const left = Math.min(columns - 2, Math.floor(column));
  const top = Math.min(rows - 2, Math.floor(row));
  const at = top * columns + left;
  const upperM = heightsM[at] + (column - left) * (heightsM[at + 1] - heightsM[at]);
  const lowerM = heightsM[at + columns] + (column - left) * (heightsM[at + columns + 1] - heightsM[at + columns]);
  return upperM + (row - top) * (lowerM - upperM);
}
