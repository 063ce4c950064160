import FlatQueue from "flatqueue";

import type { Steps } from "@/lib/async/steps";

import { buildLegTree, LEGS_PER_LEAF, type LegTree, squaredToBox } from "./leg-tree";
import { alongLegM, type Legs, overGroundM, shareOnLeg, type Spot, squaredToLeg } from "./legs";

/** A place on a course, and how far it is from the point that was asked about. */
export interface Pass {
  alongM: number;
  awayM: number;
}

/** A box is opened only if it could beat the best so far by this much. */
const SLACK_M = 0.25;
const SLACK_SHARE = 0.002;
/**
 * Where laps pile up, hundreds of legs are about equally near. After this many dives the slack widens with each one,
 * which bounds the work. On a thousand logged laps the answer is then up to a few metres long.
 */
const EXACT_DIVES = 6;
const WIDENING = 0.5;

const GRID_CELLS = 2 ** 16;
const MOST_LEGS = 2 ** 21;

function spreadBits(value: number): number {
  value = (value | (value << 8)) & 0x00ff00ff;
  value = (value | (value << 4)) & 0x0f0f0f0f;
  value = (value | (value << 2)) & 0x33333333;
  return (value | (value << 1)) & 0x55555555;
}

/** For each leg, its place along a Z-order curve and its own number, as one value to sort by. */
function placeKeys(legs: Legs, inOrder: LegTree): Float64Array {
  const [wide, deep] = [legs.x, legs.y, legs.z]
    .map((values, axis) => {
      const low = inOrder.boxes[6 + 2 * axis];
      return { values, low, spanM: inOrder.boxes[7 + 2 * axis] - low };
    })
    .sort((a, b) => b.spanM - a.spanM);
  const cellsPerM = GRID_CELLS / (wide.spanM + 1);
  const keys = new Float64Array(legs.from.length);
  for (let leg = 0; leg < keys.length; leg++) {
    const a = legs.from[leg];
    const column = ((wide.values[a] + wide.values[a + 1]) / 2 - wide.low) * cellsPerM;
    const row = ((deep.values[a] + deep.values[a + 1]) / 2 - deep.low) * cellsPerM;
    keys[leg] = (2 * spreadBits(column) + spreadBits(row)) * MOST_LEGS + leg;
  }
  return keys;
}

/** Groups legs by where they lie, so that the laps of a circuit share their boxes. */
export function* treeByPlace(legs: Legs, inOrder: LegTree): Steps<LegTree> {
  yield;
  const keys = placeKeys(legs, inOrder);
  yield;
  return yield* buildLegTree(legs, new Uint32Array(keys.sort().map((key) => key % MOST_LEGS)));
}

/** The nearest place of all, however far. It dives to a leaf from the nearest box not yet opened, until none is worth it. */
export function nearestOn(legs: Legs, { order, firstLeaf, boxes }: LegTree, spot: Spot): Pass {
  const waiting = new FlatQueue<number>();
  let [best2, worth2, bestLeg, dives] = [Infinity, Infinity, 0, 0];
  for (let node = 1; ;) {
    if (node < firstLeaf) {
      const left2 = squaredToBox(boxes, 2 * node, spot);
      const right2 = squaredToBox(boxes, 2 * node + 1, spot);
      const near2 = left2 <= right2 ? left2 : right2;
      const far2 = left2 <= right2 ? right2 : left2;
      node = left2 <= right2 ? 2 * node : 2 * node + 1;
      if (far2 < worth2) waiting.push(node ^ 1, far2);
      if (near2 < worth2) continue;
    } else {
      const first = (node - firstLeaf) * LEGS_PER_LEAF;
      for (let i = first; i < first + LEGS_PER_LEAF && i < order.length; i++) {
        const away2 = squaredToLeg(legs, order[i], shareOnLeg(legs, order[i], spot), spot);
        if (away2 >= best2) continue;
        best2 = away2;
        bestLeg = order[i];
      }
    }
    const bestM = Math.sqrt(best2);
    const slackM = (SLACK_M + SLACK_SHARE * bestM) * (1 + WIDENING * Math.max(0, ++dives - EXACT_DIVES));
    worth2 = Math.max(0, bestM - slackM) ** 2;
    if ((waiting.peekValue() ?? Infinity) >= worth2) break;
    node = waiting.pop()!;
  }
  return { alongM: alongLegM(legs, bestLeg, shareOnLeg(legs, bestLeg, spot)), awayM: overGroundM(Math.sqrt(best2)) };
}
