/** A Catmull-Rom curve from `b` to `c`. Straight lines between samples would show as facets in the hillshade. */
function curve(a: number, b: number, c: number, d: number, share: number): number {
  return b + 0.5 * share * (c - a + share * (2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a)));
}

function alongRow(heightsM: ArrayLike<number>, columns: number, column: number, row: number): number {
  const left = Math.floor(column);
  const start = row * columns;
  return curve(
    heightsM[start + Math.max(0, left - 1)],
    heightsM[start + left],
    heightsM[start + Math.min(columns - 1, left + 1)],
    heightsM[start + Math.min(columns - 1, left + 2)],
    column - left,
  );
}

/** The height between the samples of a grid that is stored row by row. NaN outside it. */
export function heightBetween(heightsM: ArrayLike<number>, columns: number, column: number, row: number): number {
  const lastRow = heightsM.length / columns - 1;
  if (!(column >= 0 && row >= 0 && column <= columns - 1 && row <= lastRow)) return NaN;
  const top = Math.floor(row);
  return curve(
    alongRow(heightsM, columns, column, Math.max(0, top - 1)),
    alongRow(heightsM, columns, column, top),
    alongRow(heightsM, columns, column, Math.min(lastRow, top + 1)),
    alongRow(heightsM, columns, column, Math.min(lastRow, top + 2)),
    row - top,
  );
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
