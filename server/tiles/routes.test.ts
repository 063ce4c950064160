import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import type { ServerResponse } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { imageryArchive, imageryTile, startImageryProvider } from "@test/support/imagery";
import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import type { GeoBox } from "@/types/geo";

import { sendError } from "../api-error";
import { readConfig } from "../config";
import type { Region } from "../region/region-store";
import { ORIGIN } from "../valley/land";
import { Sketch } from "../valley/sketch";
import { buildTiles } from "./build-tiles";
import { type Tile, tileAt } from "./grid";
import { openImagery } from "./imagery";
import { tileRoutes } from "./routes";

const bounds: GeoBox = [-5.64, 31.17, -5.56, 31.23];
const folder = mkdtempSync(join(tmpdir(), "off-road-gps-tiles-"));
const HERE = tileAt(ORIGIN, 14);
const path = ({ z, x, y }: Tile) => `${z}/${x}/${y}`;

beforeAll(() => {
  const sketch = new Sketch();
  sketch.point([0, 0], { place: "town", name: "Here" });
  return buildTiles(sketch.finish(bounds), { bounds, spacingM: 90, heightM: () => 1505 }, folder, () => {});
});
afterAll(() => rmSync(folder, { recursive: true }));

async function serve(env = {}, madeUp = false) {
  const app = fastify().setValidatorCompiler(validatorCompiler).setErrorHandler(sendError);
  onTestFinished(() => app.close());
  await app.register(tileRoutes, { region: { folder, bounds, madeUp } as Region, config: readConfig(env) });
  return (url: string, headers = {}) => app.inject({ url, headers });
}

async function provide() {
  const provider = await startImageryProvider();
  onTestFinished(provider.stop);
  return provider;
}

it("gives the same addresses at every start, so that stored packs keep drawing", async () => {
  const addresses = async () => {
    const get = await serve({ SATELLITE_TILES: (await provide()).template });
    const styles = await Promise.all(["topo", "satellite"].map((name) => get(`/styles/${name}.json?corridor=1`)));
    return styles.flatMap(({ body }) => body.match(/http:[^"]+/g));
  };
  const first = await addresses();
  expect(first).toContain("http://localhost:80/tiles/satellite/{z}/{x}/{y}");
  expect(await addresses()).toEqual(first);
});

it("serves valid styles, with day and night sharing their sources and fonts", async () => {
  const get = await serve({ SATELLITE_TILES: (await provide()).template });
  const [day, night, satellite] = await Promise.all(
    ["topo", "topo-night", "satellite"].map(async (name) => (await get(`/styles/${name}.json`)).json()),
  );
  for (const style of [day, night, satellite]) {
    expect(validateStyleMin(style)).toEqual([]);
    expect(style.sprite).toBeUndefined();
    expect(Object.keys(style.metadata["offroad:tileBytes"])).toEqual(Object.keys(style.sources));
  }
  expect({ ...night, name: day.name, layers: day.layers }).toEqual(day);
  expect(night.layers).not.toEqual(day.layers);
  expect(day.sources.vector.attribution).toContain("OpenStreetMap");
});

it("takes its addresses from PUBLIC_URL or the request, and says when the map is made up", async () => {
  const sourceOf = async (env: object) =>
    (await (await serve(env, true))("/styles/topo.json", { host: "localhost:9" })).json().sources.vector;
  expect((await sourceOf({})).tiles).toEqual(["http://localhost:9/tiles/vector/{z}/{x}/{y}.pbf"]);
  expect(await sourceOf({ PUBLIC_URL: "https://localhost/maps/" })).toMatchObject({
    tiles: ["https://localhost/maps/tiles/vector/{z}/{x}/{y}.pbf"],
    attribution: expect.stringContaining("Made-up"),
  });
});

it("sends tiles gzipped and cacheable, and an empty one as an empty body", async () => {
  const get = await serve();
  const url = `/tiles/vector/${path(HERE)}.pbf`;
  const { headers, rawPayload } = await get(url);
  expect(headers).toMatchObject({ "content-encoding": "gzip", "cache-control": "public, max-age=3600" });
  expect(gunzipSync(rawPayload).toString()).toContain("Here");
  expect((await get(url, { "if-none-match": headers.etag })).statusCode).toBe(304);
  expect(await get(`/tiles/vector/${path({ ...HERE, x: HERE.x + 1 })}.pbf`)).toMatchObject({
    statusCode: 200,
    body: "",
  });
  expect((await get(`/tiles/terrain/${path(tileAt(ORIGIN, 11))}.png`)).headers["content-type"]).toBe("image/png");
});

it.each(["vector/14/0/0.pbf", "terrain/11/0/0.png", "satellite/14/0/0"])(
  "lets a phone keep its copy of %s, which is no longer served",
  async (tile) => {
    const get = await serve();
    expect((await get(`/tiles/${tile}`, { "if-none-match": 'W/"from another region"' })).statusCode).toBe(304);
  },
);

it.each([
  ["/tiles/vector/14/0/0.pbf", 404, "noTile"],
  [`/tiles/vector/${path(tileAt(ORIGIN, 15))}.pbf`, 404, "noTile"],
  ["/tiles/terrain/11/0/0.png", 404, "noTile"],
  ["/tiles/vector/6/64/0.pbf", 400, "invalidRequest"],
  ["/tiles/vector/6/1e1/0.pbf", 400, "invalidRequest"],
  ["/tiles/terrain/8/..%2F8/0.png", 400, "invalidRequest"],
  ["/fonts/Arial/0-255.pbf", 404, "noGlyphs"],
  ["/fonts/Noto%20Sans%20Regular/1-256.pbf", 404, "noGlyphs"],
  ["/styles/satellite.json", 404, "noImagery"],
])("refuses %s", async (url, status, code) => {
  const reply = await (await serve())(url);
  expect([reply.statusCode, reply.json().error]).toEqual([status, code]);
});

it("answers every range of glyphs, which add up to the size that the style states", async () => {
  const get = await serve();
  let bytes = 0;
  for (let first = 0; first < 65536; first += 256) {
    const reply = await get(`/fonts/Noto%20Sans%20Regular/${first}-${first + 255}.pbf`);
    expect(reply.statusCode).toBe(200);
    bytes += reply.rawPayload.length;
  }
  expect(bytes).toBeGreaterThan(1e6);
  expect((await get("/styles/topo.json")).json().metadata["offroad:fonts"]).toBe(bytes);
});

it("relays a provider's imagery for the region only, and keeps its address secret", async () => {
  const provider = await provide();
  const get = await serve({ SATELLITE_TILES: provider.template, SATELLITE_ATTRIBUTION: "Generated" });
  expect((await get(`/tiles/satellite/${path(HERE)}`)).rawPayload).toEqual(imageryTile(HERE));
  expect((await get("/tiles/satellite/14/0/0")).statusCode).toBe(404);
  expect(provider.requests).toEqual([`/${path(HERE)}.png?key=secret`]);
  const style = await get("/styles/satellite.json");
  expect(style.body).not.toContain("secret");
  expect(style.json().sources.satellite).toMatchObject({ attribution: "Generated", maxzoom: 16 });
  expect(style.json().metadata["offroad:tileBytes"].satellite[14] / imageryTile(HERE).length).toBeCloseTo(1, 1);
});

it.each<[string, number, (response: ServerResponse) => void]>([
  ["no tile", 404, (response) => response.writeHead(404).end()],
  ["status 403", 502, (response) => response.writeHead(403).end("Bad key: secret")],
  ["no PNG", 502, (response) => response.writeHead(200, { "content-type": "text/html" }).end("secret")],
  ["over 2 MB", 502, (response) => response.writeHead(200, { "content-type": "image/png" }).end(Buffer.alloc(3e6))],
  ["did not answer", 502, (response) => response.destroy()],
])("reports a provider's fault: %s", async (message, status, fault) => {
  const provider = Object.assign(await provide(), { fault });
  const reply = await (await serve({ SATELLITE_TILES: provider.template }))(`/tiles/satellite/${path(HERE)}`);
  expect([reply.statusCode, reply.json().message]).toEqual([status, expect.stringContaining(message)]);
  expect(reply.body).not.toContain("secret");
});

it("gives up on a silent provider", async () => {
  const imagery = await openImagery(Object.assign(await provide(), { fault: () => {} }).template, 16);
  await expect(imagery.read(HERE, 50)).rejects.toThrow("did not answer");
});

it("serves a PMTiles file as tiles, and will not start on any other file", async () => {
  const file = join(folder, "imagery.pmtiles");
  writeFileSync(file, imageryArchive([tileAt(ORIGIN, 13), HERE]));
  const get = await serve({ SATELLITE_TILES: file });
  expect((await get("/styles/satellite.json")).json().sources.satellite).toMatchObject({ minzoom: 13, maxzoom: 14 });
  expect((await get(`/tiles/satellite/${path(HERE)}`)).rawPayload).toEqual(imageryTile(HERE));
  expect((await get(`/tiles/satellite/${path({ ...HERE, x: HERE.x + 1 })}`)).statusCode).toBe(404);

  await expect(openImagery(join(folder, "tiles", "sizes.json"), 16)).rejects.toThrow("is not a PMTiles file");
  await expect(openImagery(join(folder, "missing"), 16)).rejects.toThrow("can't be opened");
  expect(() => readConfig({ SATELLITE_TILES: "https://localhost/{z}/{x}" })).toThrow("{z}, {x} and {y}");
});
