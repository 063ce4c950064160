import type Flatbush from "flatbush";

import type { LatLon } from "@/types/geo";

import { METRES_PER_DEGREE, metresPerDegreeEast } from "./sphere";

/** The items of a longitude and latitude index whose boxes come within `reachM`, on both sides of the antimeridian. */
export function searchAround(index: Flatbush, { lat, lon }: LatLon, reachM: number): number[] {
  const south = lat - reachM / METRES_PER_DEGREE;
  const north = lat + reachM / METRES_PER_DEGREE;
  const halfWidth = Math.min(180, reachM / metresPerDegreeEast(lat));
  const found = index.search(lon - halfWidth, south, lon + halfWidth, north);
  const twin = lon > 0 ? lon - 360 : lon + 360;
  if (twin + halfWidth < index.minX || twin - halfWidth > index.maxX) return found;
  return [...new Set([...found, ...index.search(twin - halfWidth, south, twin + halfWidth, north)])];
}
