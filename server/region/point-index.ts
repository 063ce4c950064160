import Flatbush from "flatbush";

import { searchAround } from "@/lib/geo/search-around";
import { metresBetween } from "@/lib/geo/sphere";
import type { LatLon } from "@/types/geo";

/** Gives a look-up of the points within reach of a place, nearest first. */
export function indexPoints<Point extends LatLon>(points: Point[]): (place: LatLon, reachM: number) => Point[] {
  if (points.length === 0) return () => [];
  const index = new Flatbush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return (place, reachM) =>
    searchAround(index, place, reachM)
      .map((at) => ({ point: points[at], distanceM: metresBetween(place, points[at]) }))
      .filter(({ distanceM }) => distanceM <= reachM)
      .sort((a, b) => a.distanceM - b.distanceM)
      .map(({ point }) => point);
}

/** Keeps each point unless it repeats an earlier kept one within reach. */
export function dropRepeats<Point extends LatLon>(points: Point[], reachM: number): Point[] {
  if (points.length < 2) return points;
  const around = indexPoints(points);
  const repeats = new Set<Point>();
  return points.filter((point) => {
    if (repeats.has(point)) return false;
    for (const neighbour of around(point, reachM)) repeats.add(neighbour);
    return true;
  });
}
