import { featureCollection, lineString, point, polygon } from "@turf/helpers";
import type { Feature, GeoJsonProperties, Position } from "geojson";

import { moveBy, wrapDegrees } from "@/lib/geo/sphere";
import type { LatLon } from "@/types/geo";

const RING_SIDES = 48;

/**
 * The map takes its data as GeoJSON text. The native side needs text anyway, text is far smaller in memory than
 * arrays of arrays, and an unchanged source then compares equal and is not sent again.
 */
export function joinFeatures(featureTexts: string[]): string {
  return `{"type":"FeatureCollection","features":[${featureTexts.join(",")}]}`;
}

export function writeFeatures(features: Feature[]): string {
  return JSON.stringify(featureCollection(features));
}

export const NO_FEATURES = writeFeatures([]);

/** Six decimals are 10 cm. */
export function positionAt(lat: number, lon: number): Position {
  return [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

/** Runs on past 180 degrees, or a line over the antimeridian would be drawn round the globe. */
export function positionNear(originLon: number, lat: number, lon: number): Position {
  return positionAt(lat, originLon + wrapDegrees(lon - originLon));
}

export function spotAt({ lat, lon }: LatLon, properties: GeoJsonProperties = {}): Feature {
  return point(positionAt(lat, lon), properties);
}

export function legBetween(from: LatLon, to: LatLon): Feature {
  return lineString([from, to].map(({ lat, lon }) => positionNear(from.lon, lat, lon)));
}

export function ringAround(centre: LatLon, radiusM: number, properties: GeoJsonProperties = {}): Feature {
  const corners = Array.from({ length: RING_SIDES }, (_, side) => {
    const angle = (2 * Math.PI * side) / RING_SIDES;
    const { lat, lon } = moveBy(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    return positionNear(centre.lon, lat, lon);
  });
  return polygon([[...corners, corners[0]]], properties);
}
