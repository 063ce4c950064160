// Made-up trails and rides whose truth is known. The same seed always gives the same ride.
import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import { moveBy, RADIANS_PER_DEGREE } from "@/lib/geo/sphere";
import type { Fix, LatLon, Polyline } from "@/types/geo";

/** Metres on a flat map whose origin is `HOME`, or the origin given. */
export type Metres = readonly [east: number, north: number];

export const HOME: LatLon = { lat: 31.1, lon: -4.01 };
const SET_OFF_AT = Date.UTC(2026, 2, 14, 7);

/** One second of a ride, as it truly was. */
export interface Moment {
  place: Metres;
  speedMps: number;
  headingDeg: number | null;
  /** Distance along the course, or null where the rider is not on it. */
  doneM: number | null;
  altM?: number;
}

export interface SimulatedFix extends Fix {
  truth: Moment;
}

/** Numbers spread round 0 with a deviation of 1: the sum of twelve draws of a Lehmer generator. */
export function seededNoise(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let value = 1 + ((seed * 7_654_321 + 12_345) % (modulus - 1));
  return () => {
    let sum = -6;
    for (let i = 0; i < 12; i++) sum += (value = (value * 48_271) % modulus) / modulus;
    return sum;
  };
}

/** A trail that sways from side to side on its way east, and never meets itself. */
export function meander(seed: number, points: number, spacingM = 10): Metres[] {
  const noise = seededNoise(seed);
  const [quick, slow] = [noise(), noise()];
  let [east, north] = [0, 0];
  return Array.from({ length: points }, (_, i) => {
    const place: Metres = [east, north];
    const sway = 0.7 * Math.sin((i * spacingM) / 47 + quick) + 0.6 * Math.sin((i * spacingM) / 311 + slow);
    east += spacingM * Math.cos(sway);
    north += spacingM * Math.sin(sway);
    return place;
  });
}

/** Laps of an oval that start and end at the origin, heading north. */
export function circuit(laps: number, pointsPerLap = 200, radiusM = 300): Metres[] {
  return Array.from({ length: laps * pointsPerLap + 1 }, (_, i) => {
    const angle = (2 * Math.PI * i) / pointsPerLap;
    return [1.2 * radiusM * (1 - Math.cos(angle)), 0.8 * radiusM * Math.sin(angle)];
  });
}

export function thereAndBack(path: readonly Metres[]): Metres[] {
  return [...path, ...path.slice(0, -1).reverse()];
}

/** An error that wanders as a receiver's does, losing its memory over about 20 steps. */
function wander(noise: () => number, errorM: number): () => Metres {
  let error: Metres = [0, 0];
  return () => (error = [0.95 * error[0] + 0.31 * errorM * noise(), 0.95 * error[1] + 0.31 * errorM * noise()]);
}

/** The path as someone's GPS logged it. */
export function asLogged(path: readonly Metres[], seed: number, errorM = 3): Metres[] {
  const nextError = wander(seededNoise(seed), errorM);
  return path.map(([east, north]) => {
    const error = nextError();
    return [east + error[0], north + error[1]];
  });
}

export function lineThrough(segments: readonly (readonly Metres[])[], origin = HOME): Polyline {
  const builder = new PolylineBuilder();
  for (const segment of segments) {
    for (const [east, north] of segment) {
      const { lat, lon } = moveBy(origin, east, north);
      builder.add(lat, lon);
    }
    builder.endSegment();
  }
  return builder.build();
}

/** Rides a path at a steady speed. It begins `fromM` along the course; null means that it is not on the course. */
export function rideAlong(path: readonly Metres[], speedMps: number, fromM: number | null = 0): Moment[] {
  const moments: Moment[] = [];
  let riddenM = 0;
  path.slice(1).forEach((to, i) => {
    const [east, north] = [to[0] - path[i][0], to[1] - path[i][1]];
    const legM = Math.hypot(east, north);
    const headingDeg = (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
    while (moments.length * speedMps < riddenM + legM) {
      const atM = moments.length * speedMps;
      const left = 1 - (atM - riddenM) / legM;
      const place: Metres = [to[0] - left * east, to[1] - left * north];
      moments.push({ place, speedMps, headingDeg, doneM: fromM === null ? null : fromM + atM });
    }
    riddenM += legM;
  });
  return moments;
}

export function standAt({ place, doneM }: Pick<Moment, "place" | "doneM">, seconds: number): Moment[] {
  return Array.from({ length: seconds }, () => ({ place, doneM, speedMps: 0, headingDeg: null }));
}

/** The same ground, ridden the other way. */
export function retrace(moments: readonly Moment[]): Moment[] {
  return moments
    .map((moment) => ({ ...moment, headingDeg: moment.headingDeg === null ? null : (moment.headingDeg + 180) % 360 }))
    .reverse();
}

export interface Receiver {
  seed?: number;
  origin?: LatLon;
  errorM?: number;
  /** Gives no speed or heading. */
  bare?: boolean;
  /** Seconds between fixes. */
  everySec?: number;
}

/** What a phone reports of those moments, which are a second apart. */
export function fixesOf(moments: readonly Moment[], receiver: Receiver = {}): SimulatedFix[] {
  const { seed = 1, origin = HOME, errorM = 3, bare = false, everySec = 1 } = receiver;
  const noise = seededNoise(seed);
  const nextError = wander(noise, errorM);
  const fixes = moments.map((truth, second) => {
    const error = nextError();
    return {
      ...moveBy(origin, truth.place[0] + error[0], truth.place[1] + error[1]),
      at: SET_OFF_AT + 1000 * second,
      accuracyM: Math.max(3, 1.5 * errorM),
      speedMps: bare ? null : Math.abs(truth.speedMps + (errorM / 40) * noise()),
      headingDeg: bare || truth.headingDeg === null ? null : (truth.headingDeg + errorM * noise() + 360) % 360,
      altM: truth.altM ?? null,
      truth,
    };
  });
  return fixes.filter((_, second) => second % everySec === 0);
}
