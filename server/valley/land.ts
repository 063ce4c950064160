import { createNoise2D } from "simplex-noise";

import { moveBy } from "@/lib/geo/sphere";
import { sampleLine } from "@/lib/sample/sample-trail";
import type { LatLon } from "@/types/geo";

/** Metres east and north of the sample trail's start. */
export type Spot = [eastM: number, northM: number];

export const CELL_M = 50;
export const TRAIL = sampleLine();
export const ORIGIN: LatLon = { lat: TRAIL.lat[0], lon: TRAIL.lon[0] };

export function placeAt([eastM, northM]: Spot): LatLon {
  return moveBy(ORIGIN, eastM, northM);
}

export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Rolling values from about -1 to 1, whose largest features are `sizeM` across. */
export function rollingNoise(seed: number, sizeM: number): (spot: Spot) => number {
  const noise = createNoise2D(seededRandom(seed));
  return ([eastM, northM]) => {
    let sum = 0;
    for (let scale = 1; scale <= 16; scale *= 2) {
      sum += noise((eastM * scale) / sizeM + scale, (northM * scale) / sizeM) / scale ** 1.1;
    }
    return sum * 0.7;
  };
}

/** The valley as square cells, numbered in rows from the south-west corner. */
export class Land {
  readonly columns: number;
  readonly rows: number;
  readonly cells: number;
  private readonly westM: number;
  private readonly southM: number;

  constructor(areaScale: number) {
    const cellsIn = (metres: number): number => Math.round((metres * Math.sqrt(areaScale)) / CELL_M);
    this.columns = cellsIn(15_000) + 1;
    this.rows = cellsIn(12_000) + 1;
    this.cells = this.columns * this.rows;
    this.westM = -cellsIn(6000) * CELL_M;
    this.southM = -cellsIn(5000) * CELL_M;
  }

  spotAt(column: number, row: number): Spot {
    return [this.westM + column * CELL_M, this.southM + row * CELL_M];
  }

  spotOf(cell: number): Spot {
    return this.spotAt(cell % this.columns, Math.floor(cell / this.columns));
  }

  /** The nearest cell, also for a spot beyond the edge. */
  cellAt([eastM, northM]: Spot): number {
    const step = (metres: number, count: number): number =>
      Math.min(count - 1, Math.max(0, Math.round(metres / CELL_M)));
    return step(northM - this.southM, this.rows) * this.columns + step(eastM - this.westM, this.columns);
  }

  /** Visits the cells in a square of `reach` cells each way, but not the middle one. */
  around(cell: number, reach: number, visit: (other: number, distanceM: number) => void): void {
    const column = cell % this.columns;
    const row = (cell - column) / this.columns;
    for (let north = -Math.min(reach, row); north <= Math.min(reach, this.rows - 1 - row); north++) {
      for (let east = -Math.min(reach, column); east <= Math.min(reach, this.columns - 1 - column); east++) {
        if (east || north) visit(cell + north * this.columns + east, CELL_M * Math.sqrt(east * east + north * north));
      }
    }
  }

  cellsFromEdge(cell: number): number {
    const column = cell % this.columns;
    const row = (cell - column) / this.columns;
    return Math.min(column, row, this.columns - 1 - column, this.rows - 1 - row);
  }

  /** Each cell's distance from the nearest of the spots, or Infinity when well past `reachM`. */
  distancesFrom(spots: Spot[], reachM: number): Float32Array {
    const distancesM = new Float32Array(this.cells).fill(Infinity);
    for (const cell of new Set(spots.map((spot) => this.cellAt(spot)))) {
      distancesM[cell] = 0;
      this.around(cell, Math.ceil(reachM / CELL_M), (other, distanceM) => {
        distancesM[other] = Math.min(distancesM[other], distanceM);
      });
    }
    return distancesM;
  }
}
