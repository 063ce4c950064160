import { earthRadius } from "@turf/helpers";

import type { LatLon } from "@/types/geo";

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = earthRadius * RADIANS_PER_DEGREE;

/** Takes plain numbers so that a loop over a line's columns allocates nothing. */
export function haversineM(latA: number, lonA: number, latB: number, lonB: number): number {
  const north = Math.sin(((latB - latA) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((lonB - lonA) * RADIANS_PER_DEGREE) / 2);
  const h = north * north + Math.cos(latA * RADIANS_PER_DEGREE) * Math.cos(latB * RADIANS_PER_DEGREE) * east * east;
  return 2 * earthRadius * Math.asin(Math.min(1, Math.sqrt(h)));
}

export function metresBetween(a: LatLon, b: LatLon): number {
  return haversineM(a.lat, a.lon, b.lat, b.lon);
}

/** Brings a longitude, or a difference of angles, into -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Where `point` lies from `origin` on a flat map centred there. Good to a metre within a few kilometres. */
export function offsetFrom(origin: LatLon, point: LatLon): [eastM: number, northM: number] {
  return [
    wrapDegrees(point.lon - origin.lon) * metresPerDegreeEast(origin.lat),
    (point.lat - origin.lat) * METRES_PER_DEGREE,
  ];
}

/** The inverse of `offsetFrom`. */
export function moveBy(origin: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / metresPerDegreeEast(origin.lat)),
  };
}

/** Clockwise from north, 0 to 360. */
export function headingBetween(from: LatLon, to: LatLon): number {
  const [eastM, northM] = offsetFrom(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** How far along the leg from A to B (0 to 1) it passes nearest to the origin of a flat map. */
function nearestShare(eastA: number, northA: number, eastB: number, northB: number): number {
  const east = eastB - eastA;
  const north = northB - northA;
  const squared = east * east + north * north;
  return squared === 0 ? 0 : Math.min(1, Math.max(0, -(eastA * east + northA * north) / squared));
}

/** The least distance from `point` to the straight leg between `a` and `b`. */
export function metresToLeg(point: LatLon, a: LatLon, b: LatLon): number {
  const [eastA, northA] = offsetFrom(point, a);
  const [eastB, northB] = offsetFrom(point, b);
  const share = nearestShare(eastA, northA, eastB, northB);
  return Math.hypot(eastA + share * (eastB - eastA), northA + share * (northB - northA));
}
