import { earthRadius } from "@turf/helpers";

import type { Steps } from "@/lib/async/steps";
import { segmentRanges } from "@/lib/geo/polyline";
import { RADIANS_PER_DEGREE, wrapDegrees } from "@/lib/geo/sphere";
import type { LatLon, Polyline } from "@/types/geo";

/** Metres from the Earth's centre. These axes have no antimeridian and no poles, and keep far places in order. */
export type Spot = readonly [x: number, y: number, z: number];

/** A line as straight legs, in order. Leg `i` runs from corner `from[i]` to the next corner. */
export interface Legs {
  x: Float64Array;
  y: Float64Array;
  z: Float64Array;
  alongM: Float64Array;
  from: Uint32Array;
}

/** Points are merged into one leg while none can lie further than this from it, so a dense line costs no more. */
const STRAY_M = 0.25;
const LONGEST_MERGED_M = 20;
/** A longer leg would tunnel under the ground, so it is split, unless that makes too many. */
const LONGEST_LEG_M = 500;
const MOST_SPLITS = 50_000;
const POINTS_PER_STEP = 10_000;

export function spotOf({ lat, lon }: LatLon): Spot {
  const fromAxisM = earthRadius * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    fromAxisM * Math.cos(lon * RADIANS_PER_DEGREE),
    fromAxisM * Math.sin(lon * RADIANS_PER_DEGREE),
    earthRadius * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** The distance over the ground between two spots that are `chordM` apart in a straight line. */
export function overGroundM(chordM: number): number {
  return 2 * earthRadius * Math.asin(Math.min(1, chordM / (2 * earthRadius)));
}

/** The place that lies `share` of the way from point `i` to the next. */
export function placeBetween({ lat, lon }: Polyline, i: number, share: number): LatLon {
  return {
    lat: lat[i] + share * (lat[i + 1] - lat[i]),
    lon: wrapDegrees(lon[i] + share * wrapDegrees(lon[i + 1] - lon[i])),
  };
}

/** A gap between segments gets no leg, and a segment of one point gets a leg of no length. */
export function* legsOf(line: Polyline, pointAlongM: Float64Array): Steps<Legs> {
  const longestM = Math.max(LONGEST_LEG_M, pointAlongM[pointAlongM.length - 1] / MOST_SPLITS);
  const capacity = pointAlongM.length + line.segmentStarts.length + MOST_SPLITS;
  const [x, y, z, alongM] = Array.from({ length: 4 }, () => new Float64Array(capacity));
  const from = new Uint32Array(capacity);
  let [corners, legs] = [0, 0];
  const addCorner = (spot: Spot, atM: number, joined = true): void => {
    if (joined) from[legs++] = corners - 1;
    x[corners] = spot[0];
    y[corners] = spot[1];
    z[corners] = spot[2];
    alongM[corners++] = atM;
  };
  const straysTo = (spot: Spot, atM: number): boolean => {
    const last = corners - 1;
    const pathM = atM - alongM[last];
    if (pathM > LONGEST_MERGED_M) return true;
    // A path of this length between these two ends stays inside an ellipse, whose width this is.
    const chord2 = (spot[0] - x[last]) ** 2 + (spot[1] - y[last]) ** 2 + (spot[2] - z[last]) ** 2;
    return pathM * pathM - chord2 > 4 * STRAY_M * STRAY_M;
  };

  for (const [start, end] of segmentRanges(line)) {
    let held = spotOf({ lat: line.lat[start], lon: line.lon[start] });
    addCorner(held, pointAlongM[start], false);
    for (let i = start + 1; i < end; i++) {
      const spot = spotOf({ lat: line.lat[i], lon: line.lon[i] });
      const heldM = pointAlongM[i - 1];
      const stepM = pointAlongM[i] - heldM;
      if (heldM > alongM[corners - 1] && straysTo(spot, pointAlongM[i])) addCorner(held, heldM);
      for (let pieces = Math.ceil(stepM / longestM), piece = 1; piece < pieces; piece++) {
        addCorner(spotOf(placeBetween(line, i - 1, piece / pieces)), heldM + (stepM * piece) / pieces);
      }
      held = spot;
      if (i % POINTS_PER_STEP === 0) yield;
    }
    addCorner(held, pointAlongM[end - 1]);
  }
  return {
    x: x.slice(0, corners),
    y: y.slice(0, corners),
    z: z.slice(0, corners),
    alongM: alongM.slice(0, corners),
    from: from.slice(0, legs),
  };
}

/** How far along a leg (0 to 1) it passes nearest to `spot`. */
export function shareOnLeg({ x, y, z, from }: Legs, leg: number, spot: Spot): number {
  const a = from[leg];
  const dx = x[a + 1] - x[a];
  const dy = y[a + 1] - y[a];
  const dz = z[a + 1] - z[a];
  const ahead = (spot[0] - x[a]) * dx + (spot[1] - y[a]) * dy + (spot[2] - z[a]) * dz;
  const length2 = dx * dx + dy * dy + dz * dz;
  return ahead <= 0 ? 0 : ahead >= length2 ? 1 : ahead / length2;
}

/** The squared distance from `spot` to the place at `share` of a leg. */
export function squaredToLeg({ x, y, z, from }: Legs, leg: number, share: number, spot: Spot): number {
  const a = from[leg];
  const dx = x[a] + share * (x[a + 1] - x[a]) - spot[0];
  const dy = y[a] + share * (y[a + 1] - y[a]) - spot[1];
  const dz = z[a] + share * (z[a + 1] - z[a]) - spot[2];
  return dx * dx + dy * dy + dz * dz;
}

export function alongLegM({ alongM, from }: Legs, leg: number, share: number): number {
  const a = from[leg];
  return alongM[a] + share * (alongM[a + 1] - alongM[a]);
}

/** 1 when a leg runs along a compass heading, -1 when it runs against it, 0 across it or when it has no length. */
export function legAgreement({ x, y, z, from }: Legs, leg: number, headingDeg: number): number {
  const a = from[leg];
  const east = (x[a] * y[a + 1] - y[a] * x[a + 1]) / earthRadius;
  const north = z[a + 1] - z[a];
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return (east * Math.sin(heading) + north * Math.cos(heading)) / (Math.hypot(east, north) || 1);
}
