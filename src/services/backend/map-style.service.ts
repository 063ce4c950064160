import { utf8toString } from "@exodus/bytes/utf8.js";
import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { create } from "axios";
import { z } from "zod";

import { createQueue } from "@/lib/async/queue";
import { appDisk } from "@/services/storage/app-disk";
import { readWhole, writeWhole } from "@/services/storage/whole-file";
import type { BaseMap } from "@/types/settings";

import { SERVER_URL } from "./address";
import { failedWith, readReply, throwBackendError } from "./backend-error";
import { CALL_TIMEOUT_MS } from "./http";

const FORMAT_VERSION = 1;

const PROVIDER_URLS = {
  topo: process.env.EXPO_PUBLIC_TOPO_STYLE_URL,
  // A provider with no night form is used by night too.
  "topo-night": process.env.EXPO_PUBLIC_TOPO_NIGHT_STYLE_URL || process.env.EXPO_PUBLIC_TOPO_STYLE_URL,
  satellite: process.env.EXPO_PUBLIC_SATELLITE_STYLE_URL,
};

const tileJsonSchema = z
  .object({
    attribution: z.string(),
    tiles: z.array(z.string()),
    scheme: z.string(),
    minzoom: z.number(),
    maxzoom: z.number(),
    bounds: z.array(z.number()),
  })
  .partial();
const styleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), z.looseObject({ attribution: z.string().optional(), url: z.string().optional() })),
  layers: z.array(z.looseObject({ id: z.string() })).min(1),
});
const keptSchema = z.object({ version: z.literal(FORMAT_VERSION), url: z.string(), style: styleSchema });

/** Apart from `http`, so that a provider is never sent what our server is. */
const anyHost = create({ timeout: CALL_TIMEOUT_MS });
anyHost.interceptors.response.use(undefined, throwBackendError);
const inTurn = createQueue();

function nameOf(style: BaseMap, night: boolean): keyof typeof PROVIDER_URLS {
  return style === "topo" && night ? "topo-night" : style;
}

const fileOf = (style: BaseMap, night: boolean): string => `styles/${nameOf(style, night)}.json`;

/** Null when this build has neither a server nor a provider for it. */
export function styleUrl(style: BaseMap, night: boolean): string | null {
  const name = nameOf(style, night);
  return PROVIDER_URLS[name] || (SERVER_URL && `${SERVER_URL}/styles/${name}.json`);
}

async function fetchStyle(url: string): Promise<StyleSpecification> {
  const style = readReply(styleSchema, await anyHost.get(url));
  // A provider's credit, zooms and tile addresses are often only in the TileJSON that its source points to.
  for (const [id, { url: described, ...source }] of Object.entries(style.sources)) {
    if (!described?.startsWith("http") || source.type === "image") continue;
    const tileJson = readReply(tileJsonSchema, await anyHost.get(described));
    style.sources[id] = { ...tileJson, ...source, ...(!tileJson.tiles && { url: described }) };
  }
  return style as StyleSpecification;
}

/** False for a 404. Rejects when the host can't be reached. */
export async function tileExists(url: string, signal: AbortSignal): Promise<boolean> {
  return (await anyHost.head(url, { signal, validateStatus: (status) => status < 500 })).status !== 404;
}

/** The last good copy, with no call. Null when there is none that can be read. */
export async function keptMapStyle(style: BaseMap, night: boolean): Promise<StyleSpecification | null> {
  const kept = await inTurn(() =>
    readWhole(appDisk, fileOf(style, night), (bytes) => keptSchema.parse(JSON.parse(utf8toString(bytes)))),
  ).catch(() => null);
  return kept?.url === styleUrl(style, night) ? (kept.style as StyleSpecification) : null;
}

/**
 * Fetches the style and keeps it, or else gives the last good copy. Null when this build has no address for it.
 * Rejects with a `BackendError` when there is no copy, and with "noImagery" whenever the server says so.
 */
export async function loadMapStyle(style: BaseMap, night: boolean): Promise<StyleSpecification | null> {
  const url = styleUrl(style, night);
  if (!url) return null;
  try {
    const fresh = await fetchStyle(url);
    const kept = JSON.stringify({ version: FORMAT_VERSION, url, style: fresh });
    // A full disk must not cost the rider the map that has just arrived.
    await inTurn(() => writeWhole(appDisk, fileOf(style, night), kept)).catch(() => {});
    return fresh;
  } catch (error) {
    const kept = failedWith(error, "noImagery") ? null : await keptMapStyle(style, night);
    if (!kept) throw error;
    return kept;
  }
}
