import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { GeoBox } from "@/types/geo";

import type { Region } from "../region/region-store";
import { type BytesByZoom, TERRAIN_TILE_PX, TILE_SETS, type TileSet, type TileSizes } from "../tiles/tile-store";
import { groundLayers } from "./ground";
import { INKS, type Inks } from "./inks";
import { contourLabels, nameLabels } from "./labels";
import { VECTOR } from "./parts";
import { roadLayers } from "./roads";

export interface MapFacts {
  baseUrl: string;
  region: Pick<Region, "bounds" | "madeUp">;
  sizes: TileSizes;
  fontBytes: number;
}

interface ImageryFacts {
  minzoom: number;
  maxzoom: number;
  bytes: BytesByZoom;
  attribution: string | undefined;
}

interface TileSource {
  tiles: string[];
  minzoom: number;
  maxzoom: number;
  bounds: GeoBox;
  attribution: string;
}

const MADE_UP_CREDIT = "Made-up valley, not a real place";
const CREDITS = { vector: "© OpenStreetMap contributors", terrain: "SRTM" };

/** MapLibre's bounds can't cross the antimeridian, so such a region takes its whole band of latitude. */
function sourceBounds([west, south, east, north]: GeoBox): GeoBox {
  return east > 180 ? [-180, south, 180, north] : [west, south, east, north];
}

function ownSource({ baseUrl, region }: MapFacts, set: TileSet): TileSource {
  const { minzoom, maxzoom, extension } = TILE_SETS[set];
  return {
    tiles: [`${baseUrl}/tiles/${set}/{z}/{x}/{y}.${extension}`],
    minzoom,
    maxzoom,
    bounds: sourceBounds(region.bounds),
    attribution: region.madeUp ? MADE_UP_CREDIT : CREDITS[set],
  };
}

function styleOf(
  facts: MapFacts,
  name: string,
  inks: Inks,
  extra: { sources: StyleSpecification["sources"]; bytes: Record<string, BytesByZoom | undefined> },
  layers: LayerSpecification[],
): StyleSpecification {
  return {
    version: 8,
    name,
    metadata: {
      "offroad:tileBytes": { [VECTOR]: facts.sizes.vector, ...extra.bytes },
      "offroad:fonts": facts.fontBytes,
    },
    glyphs: `${facts.baseUrl}/fonts/{fontstack}/{range}.pbf`,
    sources: { [VECTOR]: { type: "vector", ...ownSource(facts, "vector") }, ...extra.sources },
    layers: [
      { id: "background", type: "background", paint: { "background-color": inks.ground } },
      ...layers,
      ...roadLayers(inks),
      ...nameLabels(inks),
    ],
  };
}

/** Day and night share every source and font, so that one offline pack serves both. */
export function topoStyle(facts: MapFacts, light: "day" | "night"): StyleSpecification {
  const inks = INKS[light];
  const bytes = facts.sizes.terrain;
  const name = `Topo (${light})`;
  if (!bytes) return styleOf(facts, name, inks, { sources: {}, bytes: {} }, groundLayers(inks, false));
  const terrain = {
    type: "raster-dem",
    encoding: "terrarium",
    tileSize: TERRAIN_TILE_PX,
    ...ownSource(facts, "terrain"),
  } as const;
  const layers = [...groundLayers(inks, true), contourLabels(inks)];
  return styleOf(facts, name, inks, { sources: { terrain }, bytes: { terrain: bytes } }, layers);
}

export function satelliteStyle(facts: MapFacts, { bytes, ...imagery }: ImageryFacts): StyleSpecification {
  const tiles = [`${facts.baseUrl}/tiles/satellite/{z}/{x}/{y}`];
  const bounds = sourceBounds(facts.region.bounds);
  const satellite = { type: "raster", tileSize: 256, tiles, bounds, ...imagery } as const;
  return styleOf(facts, "Satellite", INKS.satellite, { sources: { satellite }, bytes: { satellite: bytes } }, [
    { id: "imagery", type: "raster", source: "satellite" },
  ]);
}
