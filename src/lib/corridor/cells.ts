import { segmentRanges } from "@/lib/geo/polyline";
import { METRES_PER_DEGREE, metresPerDegreeEast, wrapDegrees } from "@/lib/geo/sphere";
import type { GeoBox, Polyline } from "@/types/geo";

import { boxHolds, TILED_WORLD } from "./boxes";
import { columnOfLon, latOfRow, lonOfColumn, rowOfLat } from "./tile-grid";

/** Tiles of one zoom, each as `row * 2 ** zoom + column`, so that they sort row by row. */
export type Cells = Set<number>;

interface Sweep {
  cells: Cells;
  /** Whether any of the line lies on the map's data. */
  meetsData: boolean;
  /** Whether any of the corridor lies beyond it. */
  leavesData: boolean;
}

/** The line is sampled at this share of the reach, and each sample reaches that much further. */
const STEP_SHARE = 0.1;
export const LONGEST_LINE_M = 20_000_000;
const WORK_BETWEEN_PAUSES = 2048;
/** A sample costs about as much as passing over this many points. */
const SAMPLE_WORK = 32;

const onMap = (lat: number): number => Math.max(TILED_WORLD[1], Math.min(TILED_WORLD[3], lat));

/** Finds every tile within `reachM` of the line. Null for a line past the limit. */
export async function sweepLine(
  line: Polyline,
  reachM: number,
  zoom: number,
  data: GeoBox,
  pause: () => Promise<void>,
): Promise<Sweep | null> {
  const size = 2 ** zoom;
  const stepM = reachM * STEP_SHARE;
  const reachDeg = reachM / METRES_PER_DEGREE;
  const sweep: Sweep = { cells: new Set(), meetsData: false, leavesData: false };
  // Tiles shrink towards the poles, so the narrowest in reach sets the scale.
  const narrowest = (lat: number): number => metresPerDegreeEast(onMap(Math.abs(lat) + reachDeg * (1 + STEP_SHARE)));

  function stamp(x: number, y: number): void {
    const [lat, lon] = [latOfRow(y, zoom), lonOfColumn(x, zoom)];
    const reachLon = reachM / narrowest(lat);
    sweep.meetsData ||= boxHolds(data, [lon, lat, lon, lat]);
    sweep.leavesData ||= !boxHolds(data, [lon - reachLon, lat - reachDeg, lon + reachLon, lat + reachDeg]);
    const radius = (reachLon * (1 + STEP_SHARE) * size) / 360;
    for (let row = Math.max(0, Math.floor(y - radius)); row <= y + radius && row < size; row++) {
      const rise = Math.max(0, row - y, y - row - 1);
      const half = Math.sqrt(radius * radius - rise * rise);
      for (let column = Math.floor(x - half); column <= x + half; column++) {
        sweep.cells.add(row * size + (column & (size - 1)));
      }
    }
  }

  const { lat, lon } = line;
  const stepDeg = stepM / METRES_PER_DEGREE;
  let samplesLeft = LONGEST_LINE_M / stepM;
  let work = 0;
  for (const [start, end] of segmentRanges(line)) {
    let [sampledLat, sampledLon, lonShare] = [Infinity, 0, 1];
    for (let i = start; i < end; i++) {
      if (++work >= WORK_BETWEEN_PAUSES) {
        work = 0;
        await pause();
      }
      const north = lat[i] - sampledLat;
      const east = (lon[i] - sampledLon) * lonShare;
      if (north * north + east * east < stepDeg * stepDeg) continue;

      // The leg is straight on the map, and takes the short way round the globe.
      const from = Math.max(start, i - 1);
      const [x, y] = [columnOfLon(lon[from], zoom), rowOfLat(onMap(lat[from]), zoom)];
      const [across, down] = [(wrapDegrees(lon[i] - lon[from]) * size) / 360, rowOfLat(onMap(lat[i]), zoom) - y];
      const nearestEquator = lat[i] * lat[from] < 0 ? 0 : Math.min(Math.abs(lat[i]), Math.abs(lat[from]));
      const cellM = (metresPerDegreeEast(onMap(nearestEquator)) * 360) / size;
      const samples = Math.max(1, Math.ceil((Math.hypot(across, down) * cellM) / stepM));
      if ((samplesLeft -= samples) < 0) return null;
      for (let n = 1; n <= samples; n++) {
        stamp(x + (across * n) / samples, y + (down * n) / samples);
        work += SAMPLE_WORK;
        if (n % SAMPLE_WORK === 0) await pause();
      }
      [sampledLat, sampledLon, lonShare] = [lat[i], lon[i], metresPerDegreeEast(lat[i]) / METRES_PER_DEGREE];
    }
  }
  return sweep;
}
