export interface StoredPack {
  id: string;
  metadata: string;
  mapStyle: string;
  bounds: [number, number, number, number];
  minZoom: number;
  maxZoom: number;
  /** The addresses that it holds. */
  holds: Set<string>;
}

/** A resource's size, the JSON of a style, or null when the host can't be reached. */
export type MapHost = (url: string) => { status: number; bytes: number; json?: any } | null;

/** MapLibre's database, which outlives the process, and the network as its downloader sees it. */
export const newMapStorage = () => ({
  packs: new Map<string, StoredPack>(),
  packsMade: 0,
  /** By address. What no pack holds is cache. */
  resources: new Map<string, { bytes: number; json?: any }>(),
  host: (() => null) as MapHost,
  fetched: [] as string[],
  /** MapLibre's HTTP clients store a tile's 404 as an empty tile. Any other 404 is skipped. */
  missingTiles: "storedEmpty" as "storedEmpty" | "skipped",
  database: "works" as "works" | "fails",
});
