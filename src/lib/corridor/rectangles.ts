import type { Cells } from "./cells";
import { countIn, type TileRange } from "./tile-grid";

/** Keeps a pack's bytes within the 32 bits that Android reports them in. */
const MOST_CELLS = 192;
/** Each pack has a cost of its own, so a rectangle may take in some tiles that are not needed. */
const SPARE_SHARE = 0.25;
const SPARE_CELLS = 2;

interface Rectangle {
  range: TileRange;
  needed: number;
}

/** Unbroken runs of cells in a row, from the top. */
function runsOf(cells: Cells, size: number): TileRange[] {
  const runs: TileRange[] = [];
  for (const cell of Int32Array.from(cells).sort()) {
    const [x, y] = [cell % size, Math.floor(cell / size)];
    const last = runs[runs.length - 1];
    if (last && last[1] === y && last[2] === x - 1 && x - last[0] < MOST_CELLS) last[2] = x;
    else runs.push([x, y, x, y]);
  }
  return runs;
}

const holds = ([left, top, right, bottom]: TileRange, x: number, y: number): boolean =>
  x >= left && x <= right && y >= top && y <= bottom;

/** Covers the cells with few rectangles. No two share a tile, so their sizes add up. */
export async function coverCells(cells: Cells, zoom: number, pause: () => Promise<void>): Promise<TileRange[]> {
  const size = 2 ** zoom;
  const spareTaken: Cells = new Set();

  function grow(rectangle: Rectangle, run: TileRange): boolean {
    const [left, top, right, bottom] = rectangle.range;
    if (bottom !== run[1] - 1) return false;
    const grown: TileRange = [Math.min(left, run[0]), top, Math.max(right, run[2]), run[3]];
    const needed = rectangle.needed + countIn(run);
    if (countIn(grown) > Math.min(MOST_CELLS, needed * (1 + SPARE_SHARE) + SPARE_CELLS)) return false;
    const spare: number[] = [];
    for (let y = top; y <= grown[3]; y++) {
      for (let x = grown[0]; x <= grown[2]; x++) {
        if (!holds(rectangle.range, x, y) && !holds(run, x, y)) spare.push(y * size + x);
      }
    }
    if (spare.some((cell) => cells.has(cell) || spareTaken.has(cell))) return false;
    for (const cell of spare) spareTaken.add(cell);
    Object.assign(rectangle, { range: grown, needed });
    return true;
  }

  const rectangles: Rectangle[] = [];
  let open: Rectangle[] = [];
  for (const run of runsOf(cells, size)) {
    await pause();
    open = open.filter(({ range }) => range[3] >= run[1] - 1);
    if (open.some((rectangle) => grow(rectangle, run))) continue;
    const started = { range: run, needed: countIn(run) };
    rectangles.push(started);
    open.push(started);
  }
  return rectangles.map(({ range }) => range);
}
