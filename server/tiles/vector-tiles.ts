import { gzipSync } from "node:zlib";
import { type Feature, fromGeojsonVt } from "@maplibre/vt-pbf";
import GeoJsonTiles from "geojson-vt";

import type { Elevation, OsmData } from "../region/osm-data";
import type { Drawing } from "./classify";
import { contourLines, TILE_EXTENT } from "./contours";
import type { Tile } from "./grid";
import { mapShapes } from "./shapes";
import { TILE_SETS } from "./tile-store";

/** Gives each vector tile gzipped, or null for an empty one. */
export function vectorTileMaker(osm: OsmData, elevation: Elevation | null): (tile: Tile) => Buffer | null {
  const index = new GeoJsonTiles(
    { type: "FeatureCollection", features: mapShapes(osm) },
    { maxZoom: TILE_SETS.vector.maxzoom, extent: TILE_EXTENT },
  );
  return (tile) => {
    const layers: Record<string, { features: Feature[] }> = {};
    for (const feature of index.getTile(tile.z, tile.x, tile.y)?.features ?? []) {
      const { layer, minZoom, properties } = feature.tags as unknown as Drawing;
      if (tile.z >= minZoom) (layers[layer] ??= { features: [] }).features.push({ ...feature, tags: properties });
    }
    const lines = elevation ? contourLines(elevation, tile) : [];
    if (lines.length > 0) layers.contour = { features: lines };
    if (Object.keys(layers).length === 0) return null;
    return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
  };
}
