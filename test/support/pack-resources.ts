import type { PackArea } from "@/types/offline";

// Shares no code with the app's planner, so that each can be held against the other.

export function tileOf(lat: number, lon: number, z: number) {
  const sine = Math.sin((lat * Math.PI) / 180);
  const y = (0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)) * 2 ** z;
  return { z, x: Math.floor((lon / 360 + 0.5) * 2 ** z), y: Math.floor(y) };
}

export const addressOf = (template: string, { z, x, y }: ReturnType<typeof tileOf>) =>
  template.replace("{z}", `${z}`).replace("{x}", `${x}`).replace("{y}", `${y}`);

/** What MapLibre Native asks for to fill a pack. It takes no notice of a source's bounds. */
export function packResources(style: any, { bounds: [west, south, east, north], minZoom, maxZoom }: PackArea) {
  const tiles: string[] = [];
  for (const { tiles: templates, tileSize = 512, minzoom = 0, maxzoom = 22 } of Object.values<any>(style.sources)) {
    const deeper = Math.log2(512 / tileSize);
    for (let z = Math.max(minzoom, minZoom + deeper); z <= Math.min(maxzoom, maxZoom + deeper); z++) {
      const [first, last] = [tileOf(north, west, z), tileOf(south, east, z)];
      for (let x = first.x; x <= last.x; x++) {
        for (let y = first.y; y <= last.y; y++) tiles.push(addressOf(templates[0], { z, x: x % 2 ** z, y }));
      }
    }
  }
  const fonts = new Set<string>(style.layers.flatMap((layer: any) => layer.layout?.["text-font"]?.join() ?? []));
  const ranges = Array.from({ length: 256 }, (_, i) => `${256 * i}-${256 * i + 255}`);
  const glyphs: string[] = [...fonts].flatMap((font) =>
    ranges.map((range) => style.glyphs.replace("{fontstack}", font).replace("{range}", range)),
  );
  return { tiles, glyphs };
}

/** The server's two styles, cut down to what a pack depends on. */
export function styleLike(kind: "topo" | "satellite", bounds?: number[], origin = "https://maps.example"): any {
  const source = (type: string, name: string, minzoom: number, maxzoom: number, tileSize?: number) => ({
    [name]: { type, tiles: [`${origin}/tiles/${name}/{z}/{x}/{y}`], minzoom, maxzoom, tileSize, bounds },
  });
  return {
    version: 8,
    glyphs: `${origin}/fonts/{fontstack}/{range}.pbf`,
    sources: {
      ...source("vector", "vector", 6, 14),
      ...(kind === "topo" ? source("raster-dem", "terrain", 8, 11, 512) : source("raster", "satellite", 0, 16, 256)),
    },
    layers: [{ id: "names", type: "symbol", source: "vector", layout: { "text-field": "x", "text-font": ["Noto"] } }],
  };
}
