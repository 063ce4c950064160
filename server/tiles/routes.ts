import { createHash } from "node:crypto";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { ApiError } from "../api-error";
import type { Config } from "../config";
import type { Region } from "../region/region-store";
import { FONT } from "../styles/labels";
import { type MapFacts, satelliteStyle, topoStyle } from "../styles/styles";
import { loadGlyphs } from "./glyphs";
import { type Tile, tileMeets } from "./grid";
import { openImagery, sampleImagery } from "./imagery";
import { type BytesByZoom, readTile, readTileSizes, TILE_SETS } from "./tile-store";

const HOUR_S = 3600;
const PROTOBUF = "application/x-protobuf";

const index = z
  .string()
  .regex(/^(0|[1-9]\d{0,6})$/, "must be a whole number")
  .transform(Number);
const params = z
  .object({ z: index, x: index, y: index })
  .refine((tile) => tile.z <= 22 && Math.max(tile.x, tile.y) < 2 ** tile.z, "there is no such tile");

/** With no bytes it answers 200 and an empty body, which a map draws as nothing and an offline pack stores. */
function sendCached(reply: FastifyReply, type: string, bytes: Buffer | null, maxAgeS: number): FastifyReply {
  const body = bytes ?? Buffer.alloc(0);
  const etag = `W/"${createHash("sha1").update(body).digest("base64url")}"`;
  reply.headers({ etag, "cache-control": `public, max-age=${maxAgeS}` });
  if (reply.request.headers["if-none-match"]?.includes(etag)) return reply.status(304).send();
  if (bytes && type === PROTOBUF) reply.header("content-encoding", "gzip");
  return reply.type(type).send(body);
}

/** Styles, tiles, glyphs and imagery. No address names the build, so stored packs outlive a rebuilt region. */
export const tileRoutes: FastifyPluginAsyncZod<{ region: Region; config: Config }> = async (
  app,
  { region, config },
) => {
  const [sizes, glyphs] = await Promise.all([readTileSizes(region.folder), loadGlyphs()]);
  const fontBytes = [...glyphs.values()].reduce((sum, range) => sum + (range?.length ?? 0), 0);
  const imagery = config.SATELLITE_TILES ? await openImagery(config.SATELLITE_TILES, config.SATELLITE_MAX_ZOOM) : null;
  app.addHook("onClose", async () => imagery?.close());
  let imageryBytes: Promise<BytesByZoom> | undefined;

  const factsFor = ({ protocol, host }: FastifyRequest): MapFacts => ({
    baseUrl: config.PUBLIC_URL ?? `${protocol}://${host}`,
    region,
    sizes,
    fontBytes,
  });
  const noTile = (): ApiError => new ApiError(404, "noTile", "The map has no tile here.");
  const noImagery = (): ApiError => new ApiError(404, "noImagery", "This server has no satellite imagery.");
  const checkCovered = (tile: Tile, { minzoom, maxzoom }: { minzoom: number; maxzoom: number }): void => {
    if (tile.z < minzoom || tile.z > maxzoom || !tileMeets(region.bounds, tile)) throw noTile();
  };
  const sendStyle = (reply: FastifyReply, style: object): FastifyReply =>
    sendCached(reply, "application/json", Buffer.from(JSON.stringify(style)), 0);

  // MapLibre checks a stored corridor's tiles whenever it draws them online, and a 404 would blank its copy for good.
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof ApiError && error.statusCode === 404 && request.url.startsWith("/tiles/"))) throw error;
    if (!request.headers["if-none-match"]) throw error;
    return reply.header("cache-control", `public, max-age=${HOUR_S}`).status(304).send();
  });

  app.get("/styles/topo.json", (request, reply) => sendStyle(reply, topoStyle(factsFor(request), "day")));
  app.get("/styles/topo-night.json", (request, reply) => sendStyle(reply, topoStyle(factsFor(request), "night")));
  app.get("/styles/satellite.json", async (request, reply) => {
    if (!imagery) throw noImagery();
    const { minzoom, maxzoom } = imagery;
    const bytes = await (imageryBytes ??= sampleImagery(imagery, region.bounds));
    const attribution = config.SATELLITE_ATTRIBUTION;
    return sendStyle(reply, satelliteStyle(factsFor(request), { minzoom, maxzoom, bytes, attribution }));
  });

  app.get("/tiles/vector/:z/:x/:y.pbf", { schema: { params } }, async ({ params: tile }, reply) => {
    checkCovered(tile, TILE_SETS.vector);
    return sendCached(reply, PROTOBUF, await readTile(region.folder, "vector", tile), HOUR_S);
  });

  app.get("/tiles/terrain/:z/:x/:y.png", { schema: { params } }, async ({ params: tile }, reply) => {
    const bytes = await readTile(region.folder, "terrain", tile);
    if (!bytes) throw noTile();
    return sendCached(reply, "image/png", bytes, HOUR_S);
  });

  app.get("/tiles/satellite/:z/:x/:y", { schema: { params } }, async ({ params: tile }, reply) => {
    if (!imagery) throw noImagery();
    checkCovered(tile, imagery);
    const picture = await imagery.read(tile);
    if (!picture) throw noTile();
    return sendCached(reply, picture.type, picture.bytes, 24 * HOUR_S);
  });

  app.get<{ Params: { font: string; range: string } }>("/fonts/:font/:range.pbf", (request, reply) => {
    const range = request.params.font === FONT ? glyphs.get(request.params.range) : undefined;
    if (range === undefined) throw new ApiError(404, "noGlyphs", "There is no such font or range of glyphs.");
    return sendCached(reply, PROTOBUF, range, 30 * 24 * HOUR_S);
  });
};
