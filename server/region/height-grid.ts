/** A Catmull-Rom curve from `b` to `c`. Straight lines between samples would show as facets in the hillshade. */
function curve(a: number, b: number, c: number, d: number, share: number): number {
  return b + 0.5 * share * (c - a + share * (2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a)));
}

/** The height between the samples of a grid that is stored row by row. NaN outside it. */
export function heightBetween(heightsM: ArrayLike<number>, columns: number, column: number, row: number): number {
  const rows = heightsM.length / columns;
  if (!(column >= 0 && row >= 0 && column <= columns - 1 && row <= rows - 1)) return NaN;
  const left = Math.floor(column);
  const top = Math.floor(row);
  const before = Math.max(0, left - 1);
  const right = Math.min(columns - 1, left + 1);
  const after = Math.min(columns - 1, left + 2);
  const alongRow = (index: number): number => {
    const at = Math.min(rows - 1, Math.max(0, index)) * columns;
    return curve(heightsM[at + before], heightsM[at + left], heightsM[at + right], heightsM[at + after], column - left);
  };
  return curve(alongRow(top - 1), alongRow(top), alongRow(top + 1), alongRow(top + 2), row - top);
}

/** As `heightBetween`, but a place outside the grid takes the height at its edge. */
export function heightNear(heightsM: ArrayLike<number>, columns: number, column: number, row: number): number {
  const lastRow = heightsM.length / columns - 1;
  return heightBetween(
    heightsM,
    columns,
    Math.min(columns - 1, Math.max(0, column)),
    Math.min(lastRow, Math.max(0, row)),
  );
}

/** Replaces each NaN from a copy at half the size, filled in the same way. With nothing known, all is sea level. */
export function fillGaps(heightsM: Float32Array, columns: number): void {
  if (!heightsM.some(Number.isNaN)) return;
  if (heightsM.length === 1) return void heightsM.fill(0);
  const halfColumns = Math.ceil(columns / 2);
  const sumsM = new Float32Array(halfColumns * Math.ceil(heightsM.length / columns / 2));
  const counts = new Uint8Array(sumsM.length);
  heightsM.forEach((heightM, i) => {
    if (Number.isNaN(heightM)) return;
    const at = ((i / columns) >> 1) * halfColumns + ((i % columns) >> 1);
    sumsM[at] += heightM;
    counts[at]++;
  });
  const halfM = sumsM.map((sumM, i) => sumM / counts[i]);
  fillGaps(halfM, halfColumns);
  heightsM.forEach((heightM, i) => {
    if (!Number.isNaN(heightM)) return;
    heightsM[i] = heightNear(halfM, halfColumns, (i % columns) / 2 - 0.25, Math.floor(i / columns) / 2 - 0.25);
  });
}
