import { TILE_DP } from "@/constants/map";
import { distancesAlong } from "@/lib/geo/polyline";
import { METRES_PER_DEGREE, metresPerDegreeEast, wrapDegrees } from "@/lib/geo/sphere";
import type { GeoBox, LatLon, Polyline } from "@/types/geo";

import { MAX_OFF_ROUTE_M } from "./stops";

/** Few calls for a long route, and few stations that are nowhere near it. */
const STRETCH_M = 100_000;
const MARGIN_M = 1.02 * MAX_OFF_ROUTE_M;

/** Further out than this, stations would bury the map. */
const LEAST_VIEW_ZOOM = 8;
/** Closer in than this the box stays the same size, so that a rider seldom leaves it. */
const MOST_VIEW_ZOOM = 11;

function withMargin([west, south, east, north]: GeoBox): GeoBox {
  const marginDeg = MARGIN_M / METRES_PER_DEGREE;
  const [bottom, top] = [Math.max(-90, south - marginDeg), Math.min(90, north + marginDeg)];
  const sideDeg = Math.min(180, MARGIN_M / metresPerDegreeEast(Math.max(-bottom, top)));
  return [west - sideDeg, bottom, east + sideDeg, top];
}

/** A chain of boxes that holds every place within 5 km of the line. */
export function boxesAlong(line: Polyline): GeoBox[] {
  const { lat, lon } = line;
  const alongM = distancesAlong(line);
  const boxes: GeoBox[] = [];
  // Each stretch starts at the point where the last one ended, so that no leg falls between two.
  for (let first = 0, last = 0; first < lat.length - 1; first = last) {
    let [west, south, east, north] = [lon[first], lat[first], lon[first], lat[first]];
    while (last < lat.length - 1 && alongM[last] - alongM[first] < STRETCH_M) {
      last++;
      const unbroken = lon[first] + wrapDegrees(lon[last] - lon[first]);
      west = Math.min(west, unbroken);
      east = Math.max(east, unbroken);
      south = Math.min(south, lat[last]);
      north = Math.max(north, lat[last]);
    }
    boxes.push(withMargin([west, south, east, north]));
  }
  return boxes;
}

/** Cut across its longer side. */
export function halveBox([west, south, east, north]: GeoBox): GeoBox[] {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  const wide = east - west > north - south;
  return [
    [west, south, wide ? lon : east, wide ? north : lat],
    [wide ? lon : west, wide ? south : lat, east, north],
  ];
}

/** A box round the view, on a grid, so that small moves ask for nothing new. Null when the view is too wide. */
export function boxForView(centre: LatLon, zoom: number, screenDiagonalDp: number): GeoBox | null {
  if (zoom < LEAST_VIEW_ZOOM) return null;
  const cellDeg = 360 / 2 ** Math.min(MOST_VIEW_ZOOM, Math.floor(zoom));
  const reachDeg = cellDeg * Math.ceil(screenDiagonalDp / 2 / TILE_DP + 0.5);
  const [lon, lat] = [centre.lon, centre.lat].map((degrees) => Math.round(degrees / cellDeg) * cellDeg);
  return [lon - reachDeg, Math.max(-90, lat - reachDeg), lon + reachDeg, Math.min(90, lat + reachDeg)];
}
