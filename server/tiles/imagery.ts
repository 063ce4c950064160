import { open } from "node:fs/promises";
import { PMTiles, TileType } from "pmtiles";

import type { GeoBox } from "@/types/geo";

import { ApiError } from "../api-error";
import { OperatorError } from "../operator-error";
import { type Tile, tileAt } from "./grid";
import type { BytesByZoom } from "./tile-store";

export interface Picture {
  type: string;
  bytes: Buffer;
}

export interface Imagery {
  minzoom: number;
  maxzoom: number;
  /** Null where the source has no picture. */
  read(tile: Tile, timeoutMs?: number): Promise<Picture | null>;
  close(): Promise<void>;
}

const TIMEOUT_MS = 10_000;
const LARGEST_BYTES = 2 * 1024 * 1024;
const TYPES = new Map([
  [TileType.Png, "image/png"],
  [TileType.Jpeg, "image/jpeg"],
  [TileType.Webp, "image/webp"],
]);

/** Its message never holds the source's address, which may hold a key. */
const failure = (what: string): ApiError => new ApiError(502, "imageryFailed", `The imagery source ${what}.`);

async function fetchPicture(url: string, timeoutMs: number): Promise<Picture | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  const type = response.headers.get("content-type")?.split(";")[0].toLowerCase() ?? "";
  if (response.status !== 200 || !response.body || ![...TYPES.values()].includes(type)) {
    await response.body?.cancel();
    if (response.status === 404 || response.status === 204) return null;
    throw failure(response.ok ? "sent no PNG, JPEG or WebP picture" : `answered with status ${response.status}`);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > LARGEST_BYTES) throw failure("sent a tile of over 2 MB");
    chunks.push(chunk);
  }
  return { type, bytes: Buffer.concat(chunks) };
}

function proxied(template: string, maxzoom: number): Imagery {
  return {
    minzoom: 0,
    maxzoom,
    read(tile, timeoutMs = TIMEOUT_MS) {
      const url = template.replace(/\{([zxy])\}/g, (_, part: keyof Tile) => `${tile[part]}`);
      return fetchPicture(url, timeoutMs).catch((error: unknown) => {
        throw error instanceof ApiError ? error : failure("did not answer");
      });
    },
    close: async () => {},
  };
}

async function archived(path: string, maxzoom: number): Promise<Imagery> {
  const refusal = (what: string): OperatorError => new OperatorError(`Bad setting SATELLITE_TILES: ${path} ${what}.`);
  const file = await open(path).catch(() => Promise.reject(refusal("can't be opened")));
  const archive = new PMTiles({
    getKey: () => path,
    async getBytes(offset, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  });
  const header = await archive.getHeader().catch(() => null);
  const type = header && TYPES.get(header.tileType);
  if (!header || !type) {
    await file.close();
    throw refusal("is not a PMTiles file of PNG, JPEG or WebP pictures");
  }
  return {
    minzoom: header.minZoom,
    maxzoom: Math.max(header.minZoom, Math.min(header.maxZoom, maxzoom)),
    async read({ z, x, y }) {
      const found = await archive.getZxy(z, x, y);
      return found ? { type, bytes: Buffer.from(found.data) } : null;
    },
    close: () => file.close(),
  };
}

/** `source` is a URL template or the path of a PMTiles file. */
export async function openImagery(source: string, maxzoom: number): Promise<Imagery> {
  return /^https?:\/\//i.test(source) ? proxied(source, maxzoom) : archived(source, maxzoom);
}

/** Shares of the region's width and height. */
const SAMPLED_AT = [
  [0.3, 0.35],
  [0.5, 0.7],
  [0.7, 0.45],
];
/** A style waits for the samples, so they are given less time than a tile. */
const SAMPLE_TIMEOUT_MS = 3000;
const USUAL_BYTES = 20_000;

/** The mean size of a tile at each zoom, from a few samples. A zoom that gives none is taken to be usual. */
export async function sampleImagery(imagery: Imagery, [west, south, east, north]: GeoBox): Promise<BytesByZoom> {
  const places = SAMPLED_AT.map(([across, up]) => ({
    lat: south + up * (north - south),
    lon: west + across * (east - west),
  }));
  const zooms = Array.from({ length: imagery.maxzoom - imagery.minzoom + 1 }, async (_, i) => {
    const z = imagery.minzoom + i;
    const reads = places.map((place) => imagery.read(tileAt(place, z), SAMPLE_TIMEOUT_MS).catch(() => null));
    const sizes = (await Promise.all(reads)).flatMap((picture) => picture?.bytes.length ?? []);
    return [z, Math.round(sizes.reduce((sum, size) => sum + size, 0) / sizes.length) || USUAL_BYTES];
  });
  return Object.fromEntries(await Promise.all(zooms));
}
