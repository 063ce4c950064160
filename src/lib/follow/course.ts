import { runAtOnce, type Steps } from "@/lib/async/steps";
import { distancesAlong } from "@/lib/geo/polyline";
import type { LatLon, Polyline } from "@/types/geo";

import { buildLegTree, LEGS_PER_LEAF, type LegTree, squaredToBox } from "./leg-tree";
import { alongLegM, type Legs, legsOf, placeBetween, shareOnLeg, type Spot, spotOf, squaredToLeg } from "./legs";
import { type Pass, treeByPlace } from "./nearest";

/** A line made ready to follow. */
export interface Course {
  /** The points in the followed direction. */
  line: Polyline;
  /** The distance along the line at each point. A gap between segments adds none. */
  alongM: Float64Array;
  lengthM: number;
  legs: Legs;
  inOrder: LegTree;
  byPlace: LegTree;
}

function reverseLine(line: Polyline): Polyline {
  const { segmentStarts: starts, lat } = line;
  return {
    lat: lat.slice().reverse(),
    lon: line.lon.slice().reverse(),
    altM: line.altM.slice().reverse(),
    timeMs: line.timeMs.slice().reverse(),
    speedMps: line.speedMps.slice().reverse(),
    accuracyM: line.accuracyM.slice().reverse(),
    segmentStarts: starts.map((_, i) => (i === 0 ? 0 : lat.length - starts[starts.length - i])),
  };
}

/** The line holds at least one point. */
export function* courseSteps(source: Polyline, reversed: boolean): Steps<Course> {
  const line = reversed ? reverseLine(source) : source;
  const alongM = distancesAlong(line);
  const legs = yield* legsOf(line, alongM);
  const inOrder = yield* buildLegTree(
    legs,
    legs.from.map((_, leg) => leg),
  );
  const byPlace = yield* treeByPlace(legs, inOrder);
  return { line, alongM, lengthM: alongM[alongM.length - 1], legs, inOrder, byPlace };
}

export const buildCourse = (source: Polyline, reversed: boolean): Course => runAtOnce(courseSteps(source, reversed));

/** How many of the ascending `values` are under `limit`. */
function countUnder(values: ArrayLike<number>, limit: number): number {
  let low = 0;
  for (let high = values.length; low < high;) {
    const middle = (low + high) >> 1;
    if (values[middle] < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The place at a distance along the course, or the nearer end. It is never in a gap. */
export function placeAt({ line, alongM, lengthM }: Course, atM: number): LatLon {
  const next = countUnder(alongM, Math.min(atM, lengthM));
  if (next === 0) return { lat: line.lat[0], lon: line.lon[0] };
  const fromM = alongM[next - 1];
  return placeBetween(line, next - 1, Math.min(1, (atM - fromM) / (alongM[next] - fromM)));
}

/** Goes along the course from leg `start`, up or down, and visits each leg within reach until `visit` gives false. */
function walk(
  { legs, inOrder: { firstLeaf, boxes } }: Course,
  spot: Spot,
  reachM: number,
  start: number,
  step: 1 | -1,
  visit: (leg: number, share: number, awayM: number) => boolean,
): void {
  const count = legs.from.length;
  const reach2 = reachM * reachM;
  const lastChild = step > 0 ? 1 : 0;
  if (start < 0 || start >= count) return;
  // A walk of the whole course starts at the root, and so need not climb to it.
  for (let node = start === 0 && step > 0 ? 1 : firstLeaf + Math.floor(start / LEGS_PER_LEAF); ; node += step) {
    while (squaredToBox(boxes, node, spot) <= reach2) {
      if (node < firstLeaf) {
        node = 2 * node + 1 - lastChild;
        continue;
      }
      const first = (node - firstLeaf) * LEGS_PER_LEAF;
      for (let i = 0; i < LEGS_PER_LEAF; i++) {
        const leg = step > 0 ? first + i : first + LEGS_PER_LEAF - 1 - i;
        if (leg >= count || (leg - start) * step < 0) continue;
        const share = shareOnLeg(legs, leg, spot);
        const away2 = squaredToLeg(legs, leg, share, spot);
        if (away2 <= reach2 && !visit(leg, share, Math.sqrt(away2))) return;
      }
      break;
    }
    while (node > 1 && (node & 1) === lastChild) node >>= 1;
    if (node === 1) return;
  }
}

/** The distance along the course of each separate pass within reach of `point`, at its nearest, ascending. */
export function passesNear(course: Course, point: LatLon, reachM: number): number[] {
  const { legs } = course;
  const spot = spotOf(point);
  const passes: Pass[] = [];
  let leftReach = true;
  walk(course, spot, reachM, 0, 1, (leg, share, awayM) => {
    const pass = { alongM: alongLegM(legs, leg, share), awayM };
    if (leftReach || squaredToLeg(legs, leg, 0, spot) > reachM * reachM) passes.push(pass);
    else if (awayM < passes[passes.length - 1].awayM) passes[passes.length - 1] = pass;
    leftReach = squaredToLeg(legs, leg, 1, spot) > reachM * reachM;
    return true;
  });
  return passes.map((pass) => pass.alongM);
}

/** A place where the course comes nearer to a point than just before and just after. */
export interface Approach extends Pass {
  leg: number;
}

/** Approaches this close together along the course are wiggles of one. */
const SAME_APPROACH_M = 10;

function isApproach(legs: Legs, leg: number, share: number, spot: Spot): boolean {
  const { from } = legs;
  if (share === 1) return from[leg + 1] !== from[leg] + 1;
  return share > 0 || from[leg - 1] !== from[leg] - 1 || shareOnLeg(legs, leg - 1, spot) === 1;
}

/** The approaches within reach of `spot`: only the first few each way from `fromM`, so that laps add no cost. */
export function approachesTo(course: Course, spot: Spot, reachM: number, fromM: number, eachWay: number): Approach[] {
  const { legs } = course;
  const start = countUnder(legs.from, countUnder(legs.alongM, fromM));
  return ([1, -1] as const).flatMap((step) => {
    const found: Approach[] = [];
    walk(course, spot, reachM, step > 0 ? start : start - 1, step, (leg, share, awayM) => {
      if (!isApproach(legs, leg, share, spot)) return true;
      const approach = { alongM: alongLegM(legs, leg, share), awayM, leg };
      const last = found[found.length - 1];
      if (!last || Math.abs(approach.alongM - last.alongM) > SAME_APPROACH_M) found.push(approach);
      else if (awayM < last.awayM) found[found.length - 1] = approach;
      return found.length < eachWay;
    });
    return found;
  });
}
