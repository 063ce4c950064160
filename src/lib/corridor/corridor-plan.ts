import type { GeoBox, Polyline } from "@/types/geo";
import type { CorridorWidthKm, PackArea } from "@/types/offline";

import { overlapOf, splitAtAntimeridian } from "./boxes";
import { type Cells, sweepLine } from "./cells";
import { type MapNeeds, weighArea } from "./map-needs";
import { coverCells } from "./rectangles";
import { latOfRow, lonOfColumn, rangeOver, type TileRange } from "./tile-grid";

export interface CorridorPlan {
  /** From the overview down to the closest zoom. No two share a tile. */
  areas: PackArea[];
  tileCount: number;
  estimateBytes: number;
  /** Part of the corridor lies beyond the map's data, and is not in `areas`. */
  leavesData: boolean;
}

/** Imagery is then about 2 m to the pixel. Each further zoom would take four times the room. */
const CLOSEST_MAP_ZOOM = 15;
/** A rectangle stops this share of a tile short of its edges, so that no rounding takes in the tiles next door. */
const INSET = 0.01;

function boundsOf([left, top, right, bottom]: TileRange, zoom: number, data: GeoBox): GeoBox {
  const box = (inset: number): GeoBox => [
    lonOfColumn(left + inset, zoom),
    latOfRow(bottom + 1 - inset, zoom),
    lonOfColumn(right + 1 - inset, zoom),
    latOfRow(top + inset, zoom),
  ];
  // The data may end within the inset, and the sliver before that end is still wanted.
  const [inner, edge] = [box(INSET), overlapOf(box(0), data)];
  const [west, south, east, north] = overlapOf(inner, data);
  const middle = (low: number, high: number): number => (edge[low] + edge[high]) / 2;
  return [
    Math.min(west, middle(0, 2)),
    Math.min(south, middle(1, 3)),
    Math.max(east, middle(0, 2)),
    Math.max(north, middle(1, 3)),
  ];
}

function within(cells: Cells, zoom: number, box: GeoBox): Cells {
  const [left, top, right, bottom] = rangeOver(box, zoom);
  const size = 2 ** zoom;
  const kept: Cells = new Set();
  for (const cell of cells) {
    if (cell % size >= left && cell % size <= right && cell >> zoom >= top && cell >> zoom <= bottom) kept.add(cell);
  }
  return kept;
}

function parentsOf(cells: Cells, zoom: number): Cells {
  const size = 2 ** zoom;
  const parents: Cells = new Set();
  for (const cell of cells) parents.add((cell >> (zoom + 1)) * (size / 2) + ((cell % size) >> 1));
  return parents;
}

/**
 * Plans the packs that hold every tile within `widthKm` of the line, on either side, as far as the map's data goes.
 * Each zoom has a chain of its own, until one rectangle serves all the zooms further out.
 */
export async function planCorridor(
  line: Polyline,
  widthKm: CorridorWidthKm,
  { sources, sharedBytes, bounds }: MapNeeds,
  pause: () => Promise<void>,
): Promise<CorridorPlan | "outside" | "tooLong"> {
  const closest = Math.min(CLOSEST_MAP_ZOOM, Math.max(0, ...sources.map((each) => each.maxzoom - each.zoomShift)));
  const furthest = Math.min(closest, Math.max(0, Math.min(...sources.map((each) => each.minzoom - each.zoomShift))));
  const sweep = await sweepLine(line, widthKm * 1000, closest, bounds, pause);
  if (!sweep) return "tooLong";
  if (!sweep.meetsData) return "outside";

  const areas: PackArea[] = [];
  for (const data of splitAtAntimeridian(bounds)) {
    let cells = within(sweep.cells, closest, data);
    for (let zoom = closest; zoom >= furthest; cells = parentsOf(cells, zoom--)) {
      const ranges = await coverCells(cells, zoom, pause);
      const minZoom = ranges.length === 1 ? furthest : zoom;
      for (const range of ranges) areas.push({ bounds: boundsOf(range, zoom, data), minZoom, maxZoom: zoom });
      if (ranges.length <= 1) break;
    }
  }

  const plan = { areas: areas.reverse(), tileCount: 0, estimateBytes: sharedBytes, leavesData: sweep.leavesData };
  for (const area of areas) {
    const { tiles, bytes } = weighArea(area, sources);
    plan.tileCount += tiles;
    plan.estimateBytes += bytes;
    await pause();
  }
  return plan;
}
