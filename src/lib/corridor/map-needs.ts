import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { z } from "zod";

import { TILE_DP } from "@/constants/map";
import type { GeoBox } from "@/types/geo";
import type { PackArea } from "@/types/offline";

import { overlapOf, TILED_WORLD } from "./boxes";
import { countIn, rangeOver, type Tile, tilesOver } from "./tile-grid";

export interface TileSource {
  kind: "vector" | "raster" | "raster-dem";
  template: string;
  /** Its rows are counted from the south. */
  tms: boolean;
  minzoom: number;
  maxzoom: number;
  /** How much deeper its tiles are than the map's zoom: 1 for tiles of 256 pixels. */
  zoomShift: number;
  /** The typical size of a tile by zoom, where the style says. */
  typicalBytes: Record<string, number>;
}

/** All that a style fetches. */
export interface MapNeeds {
  sources: TileSource[];
  /** Glyphs, which every area shares, and sprites. */
  sharedUrls: string[];
  sharedBytes: number;
  bounds: GeoBox;
}

const DEEPEST_TILE_ZOOM = 22;
const GLYPH_RANGES = 256;
const DEFAULT_FONTS = ["Open Sans Regular", "Arial Unicode MS Regular"];
/** For a provider's style, which gives no sizes. */
const USUAL_BYTES = { vector: 30_000, raster: 20_000, "raster-dem": 100_000, font: 2_000_000 };

const sizesSchema = z
  .object({ "offroad:tileBytes": z.record(z.string(), z.record(z.string(), z.number())), "offroad:fonts": z.number() })
  .optional()
  .catch(undefined);

/** Each list of names in a `text-font`, which may be an expression with several. */
function fontStacksIn(value: unknown): string[] {
  if (!Array.isArray(value)) return [];
  if (value[0] === "get" || value[0] === "zoom") return [];
  return value.every((name) => typeof name === "string") ? [value.join(",")] : value.flatMap(fontStacksIn);
}

function glyphUrls({ glyphs, layers }: StyleSpecification): string[] {
  if (!glyphs) return [];
  const stacks = layers.flatMap((layer) =>
    layer.type === "symbol" && layer.layout?.["text-field"]
      ? fontStacksIn(layer.layout["text-font"] ?? DEFAULT_FONTS)
      : [],
  );
  return [...new Set(stacks)].flatMap((stack) =>
    Array.from({ length: GLYPH_RANGES }, (_, i) =>
      glyphs.replace("{fontstack}", stack).replace("{range}", `${i * 256}-${i * 256 + 255}`),
    ),
  );
}

function spriteUrls({ sprite = [] }: StyleSpecification): string[] {
  const roots = typeof sprite === "string" ? [sprite] : sprite.map(({ url }) => url);
  return roots.flatMap((root) =>
    [".json", ".png", "@2x.json", "@2x.png"].map((end) => root.replace(/\?|$/, `${end}$&`)),
  );
}

/** Null for a style that can't be stored: one with no tiles, or with tiles that are not plain z/x/y addresses. */
export function needsOf(style: StyleSpecification): MapNeeds | null {
  const sizes = sizesSchema.parse(style.metadata);
  const sources: TileSource[] = [];
  let bounds = TILED_WORLD;
  for (const [id, source] of Object.entries(style.sources)) {
    if (source.type !== "vector" && source.type !== "raster" && source.type !== "raster-dem") continue;
    const template = source.tiles?.[0];
    if (!template || !/^https?:.*\{z\}/.test(template)) return null;
    const tilePx = source.type === "vector" ? TILE_DP : (source.tileSize ?? TILE_DP);
    sources.push({
      kind: source.type,
      template,
      tms: "scheme" in source && source.scheme === "tms",
      minzoom: source.minzoom ?? 0,
      maxzoom: source.maxzoom ?? DEEPEST_TILE_ZOOM,
      zoomShift: Math.round(Math.log2(TILE_DP / tilePx)),
      typicalBytes: sizes?.["offroad:tileBytes"][id] ?? {},
    });
    if (source.bounds) bounds = overlapOf(bounds, source.bounds);
  }
  if (sources.length === 0) return null;
  const glyphs = glyphUrls(style);
  const sharedBytes = sizes?.["offroad:fonts"] ?? (glyphs.length / GLYPH_RANGES) * USUAL_BYTES.font;
  return { sources, sharedUrls: [...glyphs, ...spriteUrls(style)], sharedBytes, bounds };
}

export const templatesOf = ({ sources }: MapNeeds): string[] => sources.map(({ template }) => template);

/** Tiles are stored by address. One match will do, as a rebuilt region may gain or lose its terrain. */
export function drawsFrom(needs: MapNeeds, storedTemplates: string[]): boolean {
  return templatesOf(needs).some((template) => storedTemplates.includes(template));
}

/** The zooms of a source's tiles that MapLibre takes for an area. */
export function tileZooms({ minzoom, maxzoom, zoomShift }: TileSource, { minZoom, maxZoom }: PackArea): number[] {
  const [first, last] = [Math.max(minzoom, minZoom + zoomShift), Math.min(maxzoom, maxZoom + zoomShift)];
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, i) => first + i);
}

export function tileUrl({ template, tms }: TileSource, { z, x, y }: Tile): string {
  const parts = { z, x, y: tms ? 2 ** z - 1 - y : y };
  return template.replace(/\{([zxy])\}/g, (_, part: keyof Tile) => `${parts[part]}`);
}

export function tileUrlsOf(area: PackArea, sources: TileSource[]): string[] {
  return sources.flatMap((source) =>
    tileZooms(source, area).flatMap((zoom) => tilesOver(area.bounds, zoom).map((tile) => tileUrl(source, tile))),
  );
}

/** How many tiles an area holds, and about what they weigh. */
export function weighArea(area: PackArea, sources: TileSource[]): { tiles: number; bytes: number } {
  let [tiles, bytes] = [0, 0];
  for (const source of sources) {
    for (const zoom of tileZooms(source, area)) {
      const count = countIn(rangeOver(area.bounds, zoom));
      tiles += count;
      bytes += count * (source.typicalBytes[zoom] ?? USUAL_BYTES[source.kind]);
    }
  }
  return { tiles, bytes };
}
