import type { Legs, Spot } from "./legs";

export const LEGS_PER_LEAF = 4;

/** Boxes round legs taken in some order. Node 1 is the root, node n holds 2n and 2n + 1, and leaves come last. */
export interface LegTree {
  order: Uint32Array;
  firstLeaf: number;
  /** For each node: the least and greatest x, then y, then z. */
  boxes: Float64Array;
}

export function buildLegTree({ x, y, z, from }: Legs, order: Uint32Array): LegTree {
  const firstLeaf = 2 ** Math.ceil(Math.log2(Math.ceil(order.length / LEGS_PER_LEAF)));
  const boxes = new Float64Array(12 * firstLeaf);
  [x, y, z].forEach((values, axis) => {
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
  });
  return { order, firstLeaf, boxes };
}

/** The squared distance from `spot` to a node's box. An empty box is infinitely far. */
export function squaredToBox(boxes: Float64Array, node: number, spot: Spot): number {
  let sum = 0;
  for (let axis = 0, i = 6 * node; axis < 3; axis++, i += 2) {
    const below = boxes[i] - spot[axis];
    const outside = below > 0 ? below : spot[axis] - boxes[i + 1];
    if (outside > 0) sum += outside * outside;
  }
  return sum;
}
