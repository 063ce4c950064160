import { wrapDegrees } from "@/lib/geo/sphere";
import type { GeoBox, LatLon } from "@/types/geo";

/** A box across the antimeridian may have its east past 180, or below its west. */
export function boxHolds([west, south, east, north]: GeoBox, { lat, lon }: LatLon): boolean {
  const width = east < west ? east - west + 360 : east - west;
  return lat >= south && lat <= north && (((lon - west) % 360) + 360) % 360 <= width;
}

/** The box of points that span less than half the globe. */
export function boxAround(points: Iterable<LatLon>): GeoBox | null {
  let firstLon: number | undefined;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    firstLon ??= point.lon;
    const lon = point.lon - 360 * Math.round((point.lon - firstLon) / 360);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }
  if (firstLon === undefined) return null;
  return west < -180 ? [west + 360, south, east + 360, north] : [west, south, east, north];
}

export function boxCentre([west, south, east, north]: GeoBox): LatLon {
  return { lat: (south + north) / 2, lon: wrapDegrees((west + east) / 2) };
}

export function boxesMeet(a: GeoBox, b: GeoBox): boolean {
  const lat = Math.max(a[1], b[1]);
  return [a[0], b[0]].some((lon) => boxHolds(a, { lat, lon }) && boxHolds(b, { lat, lon }));
}
