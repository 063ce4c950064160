import { contours } from "d3-contour";

import type { Tags } from "../region/osm-data";
import { type Land, rollingNoise, type Spot } from "./land";
import { type Sketch, smoothed } from "./sketch";
import { riverNorthM, type Terrain } from "./terrain";

/** A stream starts where this many cells drain together. */
const SPRING_CELLS = 170;
const SWAY_M = 30;
/** A peak is the highest ground this many cells around. */
const PEAK_CELLS = 24;

export function drawStreams(sketch: Sketch, land: Land, { downhill, catchment }: Terrain): void {
  const wet = [...catchment.keys()].filter((cell) => catchment[cell] >= SPRING_CELLS && downhill[cell] >= 0);
  const bends = rollingNoise(41, 320);
  const feeders = new Uint8Array(land.cells);
  for (const cell of wet) feeders[downhill[cell]]++;
  for (const start of wet.filter((cell) => feeders[cell] !== 1)) {
    const course = [start];
    let cell = start;
    do course.push((cell = downhill[cell]));
    while (feeders[cell] === 1 && downhill[cell] >= 0);
    const spots = course.map((step, i): Spot => {
      const [eastM, northM] = land.spotOf(step);
      const swayM = i === 0 || i === course.length - 1 ? 0 : SWAY_M;
      return [eastM + swayM * bends([eastM, northM]), northM + swayM * bends([northM, eastM])];
    });
    sketch.line(smoothed(spots, 5), { waterway: "stream" });
  }
}

export function drawPeaks(sketch: Sketch, land: Land, { heightsM }: Terrain, nextName: () => string): void {
  const tops = (cell: number, reach: number): boolean => {
    let highest = true;
    land.around(cell, reach, (other) => void (highest &&= heightsM[other] < heightsM[cell]));
    return highest;
  };
  for (const cell of heightsM.keys()) {
    if (land.cellsFromEdge(cell) < 6 || !tops(cell, 1) || !tops(cell, PEAK_CELLS)) continue;
    sketch.point(land.spotOf(cell), { natural: "peak", name: `Mount ${nextName()}`, ele: heightsM[cell].toFixed(0) });
  }
}

/** Woods in the gullies and on shaded slopes, scrub above them, rock on top, and fields by the river. */
export function drawCover(sketch: Sketch, land: Land, { heightsM }: Terrain, settled: Spot[]): void {
  const patches = rollingNoise(31, 1900);
  const plots = rollingNoise(32, 700);
  const fromHomesM = land.distancesFrom(settled, 400);
  const cover = (tags: Tags, liking: (cell: number, spot: Spot) => number): void => {
    const values = Array.from(heightsM, (_, cell) => liking(cell, land.spotOf(cell)));
    for (const rings of contours().size([land.columns, land.rows]).contour(values, 0).coordinates) {
      const within = (step: number, count: number): number => Math.min(count - 1, Math.max(0, step - 0.5));
      const kept = rings.filter((ring) => ring.length > 12);
      const spots = kept.map((ring) =>
        ring.map(([x, y]) => land.spotAt(within(x, land.columns), within(y, land.rows))),
      );
      if (kept[0] === rings[0]) sketch.area(spots, tags);
    }
  };
  const fromRiverM = ([eastM, northM]: Spot): number => Math.abs(northM - riverNorthM(eastM));
  const shade = (cell: number): number => (heightsM[cell] - (heightsM[cell + land.columns] ?? heightsM[cell])) / 60;

  cover({ natural: "scrub" }, (cell, spot) => 0.25 - patches(spot) * 0.6 - Math.abs(heightsM[cell] - 1950) / 700);
  cover({ natural: "bare_rock" }, (cell, spot) => (heightsM[cell] - 2330) / 200 + plots(spot) * 0.5);
  cover({ landuse: "farmland" }, (_, spot) => 0.8 + plots(spot) - fromRiverM(spot) / 380);
  cover({ natural: "wood" }, (cell, spot) => 0.35 + patches(spot) + shade(cell) - ((heightsM[cell] - 1780) / 330) ** 2);
  cover({ landuse: "residential" }, (cell, spot) => 170 + 70 * plots(spot) - Math.min(500, fromHomesM[cell]));
}
