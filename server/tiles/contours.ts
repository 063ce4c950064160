import type { Feature } from "@maplibre/vt-pbf";
import { contours } from "d3-contour";
import simplify from "simplify-js";

import type { Elevation } from "../region/osm-data";
import { latOfRow, lonOfColumn, type Tile } from "./grid";

export const TILE_EXTENT = 4096;
/** By zoom. Every fifth line is an index line. */
const INTERVALS_M: Record<number, number> = { 11: 100, 12: 50, 13: 20, 14: 20 };
const STEPS = 64;
/** Samples past each side, so that a line runs on into the next tile. */
const MARGIN = 2;
const SIDE = STEPS + 1 + 2 * MARGIN;
const SIMPLIFY_UNITS = 2;

/** The tracer closes its rings along the edge of the grid and of the data. This keeps only the true stretches. */
function trueStretches(ring: number[][], heightsM: number[]): [number, number][][] {
  const known = (column: number, row: number): boolean =>
    column >= 0 && column < SIDE && Number.isFinite(heightsM[row * SIDE + column]);
  const stretches: { x: number; y: number }[][] = [[]];
  for (const point of ring) {
    const [column, row] = [point[0] - 0.5, point[1] - 0.5];
    const [left, right, top, bottom] = [
      Math.ceil(column - 1),
      Math.floor(column + 1),
      Math.ceil(row - 1),
      Math.floor(row + 1),
    ];
    if (known(left, top) && known(right, top) && known(left, bottom) && known(right, bottom)) {
      const [x, y] = [column, row].map((step) => Math.round(((step - MARGIN) * TILE_EXTENT) / STEPS));
      stretches[stretches.length - 1].push({ x, y });
    } else stretches.push([]);
  }
  return stretches
    .filter((stretch) => stretch.length > 1)
    .map((stretch) => simplify(stretch, SIMPLIFY_UNITS, true).map(({ x, y }) => [x, y]));
}

/** One feature for each height that crosses the tile. */
export function contourLines(elevation: Elevation, { z, x, y }: Tile): Feature[] {
  const intervalM = INTERVALS_M[z];
  if (!intervalM) return [];
  const shares = Array.from({ length: SIDE }, (_, i) => (i - MARGIN) / STEPS);
  const heightsM = shares.flatMap((down) => {
    const lat = latOfRow(y + down, z);
    return shares.map((across) => elevation.heightM(lat, lonOfColumn(x + across, z)));
  });
  const knownM = heightsM.filter(Number.isFinite);
  const highestM = Math.max(...knownM);
  const tracer = contours().size([SIDE, SIDE]);
  const lines: Feature[] = [];
  for (let level = Math.ceil(Math.min(...knownM) / intervalM); level * intervalM < highestM; level++) {
    // Just above the level, or a lake or the sea lying exactly on it would be traced as noise.
    const rings = tracer.contour(heightsM, level * intervalM + 0.01).coordinates.flat();
    const geometry = rings.flatMap((ring) => trueStretches(ring, heightsM));
    if (geometry.length)
      lines.push({ type: 2, geometry, tags: { heightM: level * intervalM, index: level % 5 === 0 } });
  }
  return lines;
}
