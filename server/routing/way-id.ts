import type { Going } from "./road";

// Valhalla names the way of each edge in a route. Our ids carry the way's real speed and surface in their low bits,
// so that a route is measured with no table beside the graph.
const GOING_VALUES = 512;

export function toGraphWayId(ordinal: number, { speedKmh, dirt }: Going): number {
  return ordinal * GOING_VALUES + speedKmh * 2 + Number(dirt);
}

export function goingOf(graphWayId: number): Going {
  return { speedKmh: Math.floor((graphWayId % GOING_VALUES) / 2), dirt: graphWayId % 2 === 1 };
}
