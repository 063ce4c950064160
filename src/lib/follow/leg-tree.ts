import type { Steps } from "@/lib/async/steps";

import type { Legs, Spot } from "./legs";

export const LEGS_PER_LEAF = 4;

/** Boxes round legs taken in some order. Node 1 is the root, node n holds 2n and 2n + 1, and leaves come last. */
export interface LegTree {
  order: Uint32Array;
  firstLeaf: number;
  /** For each node: the least and greatest x, then y, then z. */
  boxes: Float64Array;
}

function fillAxis({ order, firstLeaf, boxes }: LegTree, from: Uint32Array, values: Float64Array, axis: number): void {
  for (let leaf = 0, i = 0; leaf < firstLeaf; leaf++) {
    let low = Infinity;
    let high = -Infinity;
    for (const end = Math.min(i + LEGS_PER_LEAF, order.length); i < end; i++) {
      const corner = from[order[i]];
      const a = values[corner];
      const b = values[corner + 1];
      if (a < low) low = a;
      if (b < low) low = b;
      if (a > high) high = a;
      if (b > high) high = b;
    }
    boxes[6 * (firstLeaf + leaf) + 2 * axis] = low;
    boxes[6 * (firstLeaf + leaf) + 2 * axis + 1] = high;
  }
  for (let node = firstLeaf - 1; node > 0; node--) {
    const left = 12 * node + 2 * axis;
    boxes[6 * node + 2 * axis] = Math.min(boxes[left], boxes[left + 6]);
    boxes[6 * node + 2 * axis + 1] = Math.max(boxes[left + 1], boxes[left + 7]);
  }
}

export function* buildLegTree({ x, y, z, from }: Legs, order: Uint32Array): Steps<LegTree> {
  const firstLeaf = 2 ** Math.ceil(Math.log2(Math.ceil(order.length / LEGS_PER_LEAF)));
  const tree = { order, firstLeaf, boxes: new Float64Array(12 * firstLeaf) };
  for (const [axis, values] of [x, y, z].entries()) {
    yield;
    fillAxis(tree, from, values, axis);
  }
  return tree;
}

/** The squared distance from `spot` to a node's box. An empty box is infinitely far. Unrolled: a fix's hottest code. */
export function squaredToBox(boxes: Float64Array, node: number, spot: Spot): number {
  const i = 6 * node;
  let x = boxes[i] - spot[0];
  if (x < 0 && (x = spot[0] - boxes[i + 1]) < 0) x = 0;
  let y = boxes[i + 2] - spot[1];
  if (y < 0 && (y = spot[1] - boxes[i + 3]) < 0) y = 0;
  let z = boxes[i + 4] - spot[2];
  if (z < 0 && (z = spot[2] - boxes[i + 5]) < 0) z = 0;
  return x * x + y * y + z * z;
}
