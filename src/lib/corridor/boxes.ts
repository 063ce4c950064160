import type { GeoBox } from "@/types/geo";

/** As far as a web map's tiles go. */
export const TILED_WORLD: GeoBox = [-180, -85.05, 180, 85.05];

/** Either may cross the antimeridian. */
export function boxHolds([west, south, east, north]: GeoBox, inner: GeoBox): boolean {
  const turn = 360 * Math.ceil((west - inner[0]) / 360);
  return inner[1] >= south && inner[3] <= north && (east - west >= 360 || inner[2] + turn <= east);
}

/** For boxes that don't cross the antimeridian. */
export function overlapOf(a: GeoBox, b: GeoBox): GeoBox {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

export function splitAtAntimeridian(box: GeoBox): GeoBox[] {
  const [west, south, east, north] = box;
  if (east <= 180) return [box];
  return [
    [west, south, 180, north],
    [-180, south, east - 360, north],
  ];
}
