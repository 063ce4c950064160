import type { GeoBox, Polyline } from "@/types/geo";

import { breakClimb, climbTo, NO_CLIMB } from "./ascent";
import { haversineM, wrapDegrees } from "./sphere";

export interface LineMeasures {
  distanceM: number;
  ascentM: number;
  pointCount: number;
  segmentCount: number;
  bounds: GeoBox;
}

/** Each segment's points, from `start` up to but not including `end`. */
export function segmentRanges({ lat, segmentStarts }: Polyline): [start: number, end: number][] {
  return Array.from(segmentStarts, (start, i) => [start, segmentStarts[i + 1] ?? lat.length]);
}

/** The distance along the line at each point. A gap between segments adds none. */
export function distancesAlong(line: Polyline): Float64Array {
  const { lat, lon } = line;
  const alongM = new Float64Array(lat.length);
  let totalM = 0;
  for (const [start, end] of segmentRanges(line)) {
    alongM[start] = totalM;
    for (let i = start + 1; i < end; i++) alongM[i] = totalM += haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i]);
  }
  return alongM;
}

function ascentOf(line: Polyline): number {
  let climb = NO_CLIMB;
  for (const [start, end] of segmentRanges(line)) {
    climb = breakClimb(climb);
    for (let i = start; i < end; i++) if (!Number.isNaN(line.altM[i])) climb = climbTo(climb, line.altM[i]);
  }
  return climb.ascentM;
}

function boundsOf({ lat, lon }: Polyline): GeoBox {
  let [west, south, east, north] = [lon[0], lat[0], lon[0], lat[0]];
  let turns = 0;
  for (let i = 1; i < lat.length; i++) {
    const step = lon[i] - lon[i - 1];
    if (step > 180 || step < -180) turns += wrapDegrees(step) - step;
    const unbroken = lon[i] + turns;
    if (unbroken < west) west = unbroken;
    if (unbroken > east) east = unbroken;
    if (lat[i] < south) south = lat[i];
    if (lat[i] > north) north = lat[i];
  }
  return west < -180 ? [west + 360, south, east + 360, north] : [west, south, east, north];
}

/** The figures of a line that holds at least one point. */
export function measureLine(line: Polyline): LineMeasures {
  const pointCount = line.lat.length;
  return {
    distanceM: distancesAlong(line)[pointCount - 1],
    ascentM: ascentOf(line),
    pointCount,
    segmentCount: line.segmentStarts.length,
    bounds: boundsOf(line),
  };
}
