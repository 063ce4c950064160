import FlatQueue from "flatqueue";

import { offsetFrom } from "@/lib/geo/sphere";
import { sampleAltitudeM } from "@/lib/sample/sample-trail";

import { type Land, ORIGIN, placeAt, rollingNoise, type Spot, TRAIL } from "./land";

export interface Terrain {
  heightsM: Float32Array;
  /** The cell that each drains into, or -1 at the river and the edge. */
  downhill: Int32Array;
  /** How many cells drain through each. */
  catchment: Float32Array;
}

export const TRAIL_SPOTS: Spot[] = Array.from(TRAIL.lat, (lat, i) => offsetFrom(ORIGIN, { lat, lon: TRAIL.lon[i] }));

const EROSION_ROUNDS = 14;
const EROSION_RATE = 0.75;
/** The ground is the sample trail's own within the first distance of it, and free beyond the second. */
const TRAIL_GROUND_M = [130, 900];

export function riverNorthM(eastM: number): number {
  return -1150 + 650 * Math.cos((eastM - 900) / 1700) + 110 * Math.sin(eastM / 370) + 45 * Math.sin(eastM / 130);
}

function ramp(value: number, from: number, to: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

function rawHeights(land: Land): Float32Array {
  const massifs = rollingNoise(7, 6500);
  const knolls = rollingNoise(8, 1100);
  return Float32Array.from({ length: land.cells }, (_, cell) => {
    const spot = land.spotOf(cell);
    const fromRiverM = Math.abs(spot[1] - riverNorthM(spot[0]));
    const fromFloorM = Math.abs(spot[1] + 1150 - 650 * Math.cos((spot[0] - 900) / 1700));
    const floorM = 1468 + 0.012 * spot[0] + 14 * ramp(fromRiverM, 0, 450);
    const flankM = (250 + 50 * knolls(spot)) * ramp(fromFloorM, 150, 1900);
    return floorM + flankM + (560 + 430 * massifs(spot)) * ramp(fromFloorM, 500, 4600);
  });
}

/** Floods the land from its outlets upwards, so that every cell drains. Gives the cells from low to high. */
function drain(land: Land, outlets: number[], { heightsM, downhill, catchment }: Terrain): number[] {
  const order: number[] = [];
  const levelsM = new Float64Array(land.cells).fill(NaN);
  const queue = new FlatQueue<number>();
  const reach = (cell: number, levelM: number): void => {
    levelsM[cell] = levelM;
    queue.push(cell, levelM);
  };
  for (const cell of outlets) reach(cell, heightsM[cell]);
  downhill.fill(-1);
  for (let next = queue.pop(); next !== undefined; next = queue.pop()) {
    const cell = next;
    let steepest = 0;
    land.around(cell, 1, (other, distanceM) => {
      if (Number.isNaN(levelsM[other])) return reach(other, Math.max(heightsM[other], levelsM[cell] + 0.01));
      const slope = (levelsM[cell] - levelsM[other]) / distanceM;
      if (slope > steepest) [steepest, downhill[cell]] = [slope, other];
    });
    order.push(cell);
  }
  for (const cell of outlets) downhill[cell] = -1;
  catchment.fill(1);
  for (let i = order.length - 1; i >= 0; i--) {
    if (downhill[order[i]] >= 0) catchment[downhill[order[i]]] += catchment[order[i]];
  }
  return order;
}

/** Hills worn by their own streams, which is what gives real ground its branching ridges and gullies. */
export function shapeTerrain(land: Land, river: Spot[]): Terrain {
  const heightsM = rawHeights(land);
  const terrain = { heightsM, downhill: new Int32Array(land.cells), catchment: new Float32Array(land.cells) };
  const cells = [...heightsM.keys()];
  const edge = cells.filter((cell) => land.cellsFromEdge(cell) === 0);
  const outlets = [...new Set([...edge, ...river.map((spot) => land.cellAt(spot))])];
  const fromTrailM = land.distancesFrom(TRAIL_SPOTS, TRAIL_GROUND_M[1]);
  const freedom = fromTrailM.map((distanceM) => ramp(distanceM, TRAIL_GROUND_M[0], TRAIL_GROUND_M[1]));
  for (const cell of cells) {
    heightsM[cell] += (1 - freedom[cell]) * (sampleAltitudeM(placeAt(land.spotOf(cell))) - heightsM[cell]);
  }

  for (let round = 0; round < EROSION_ROUNDS; round++) {
    for (const cell of drain(land, outlets, terrain)) {
      const below = terrain.downhill[cell];
      if (below < 0) continue;
      const power = (EROSION_RATE * Math.sqrt(terrain.catchment[cell])) / EROSION_ROUNDS;
      heightsM[cell] += (freedom[cell] * (heightsM[below] - heightsM[cell]) * power) / (1 + power);
    }
    const worn = heightsM.slice();
    for (const cell of cells) {
      if (land.cellsFromEdge(cell) === 0) continue;
      const meanM = (worn[cell - 1] + worn[cell + 1] + worn[cell - land.columns] + worn[cell + land.columns]) / 4;
      heightsM[cell] += 0.3 * freedom[cell] * (meanM - worn[cell]);
    }
  }
  drain(land, outlets, terrain);
  return terrain;
}
