import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { afterAll, beforeAll, expect, test } from "vitest";

import { fuelReplySchema } from "@/lib/api/fuel";
import { regionInfoSchema } from "@/lib/api/region";
import { ROUTE_PROFILES, routeReplySchema } from "@/lib/api/route";
import { searchReplySchema } from "@/lib/api/search";
import { signIn } from "@test/support/group-client";
import { startTestServer, type TestServer } from "@test/support/test-server";

import { readConfig } from "./config";
import { routingRoutes } from "./routing/routes";
import { loadValhalla } from "./routing/valhalla";

const WEB_DIR = mkdtempSync(join(tmpdir(), ".off-road-gps-web-"));
let server: TestServer;
const call = (path: string, init?: RequestInit) => fetch(server.url + path, init);
const get = async (path: string) => (await call(path)).json();
const post = (body: string) =>
  call("/route", { method: "POST", headers: { "content-type": "application/json" }, body });

beforeAll(async () => {
  writeFileSync(join(WEB_DIR, "index.html"), "<p>app</p>");
  mkdirSync(join(WEB_DIR, "maplibre"));
  writeFileSync(join(WEB_DIR, "maplibre", "worker.mjs"), "work();".repeat(1000));
  server = await startTestServer({ WEB_DIR });
}, 120_000);
afterAll(async () => {
  expect(await server.stop()).toBe(0);
  rmSync(WEB_DIR, { recursive: true });
});

test("the valley is labelled as made up, and has fuel and places", async () => {
  const { madeUp, bounds } = regionInfoSchema.parse(await get("/region"));
  const [station] = fuelReplySchema.parse(await get(`/fuel?bbox=${bounds}`));
  expect([madeUp, station.source]).toEqual([true, "made up"]);
  const places = searchReplySchema.parse(await get(`/search?q=${encodeURIComponent(station.name.toUpperCase())}`));
  expect(places.map(({ id }) => id)).toContain(station.id);
  expect(await get("/fuel?bbox=-1,-1,1,1")).toEqual([]);
});

test.skipIf(!loadValhalla())("across the valley, fastest is the quickest and max off-road the dirtiest", async () => {
  const [from, to] = fuelReplySchema.parse(await get("/fuel?bbox=-180,-90,180,90"));
  const [maxOffroad, balanced, fastest] = await Promise.all(
    ROUTE_PROFILES.map(async (profile) =>
      routeReplySchema.parse(await (await post(JSON.stringify({ from, to, profile }))).json()),
    ),
  );
  expect(fastest.durationSec).toBeLessThanOrEqual(Math.min(balanced.durationSec, maxOffroad.durationSec));
  expect(maxOffroad.dirtPct).toBeGreaterThan(fastest.dirtPct);
});

test("a region with no graphs says that it can't route", async () => {
  const app = fastify().setValidatorCompiler(validatorCompiler);
  await app.register(routingRoutes, { region: { ...(await get("/region")), folder: WEB_DIR } });
  const body = { from: { lat: 0, lon: 0 }, to: { lat: 1, lon: 1 }, profile: "fastest" };
  const reply = await app.inject({ method: "POST", url: "/route", body });
  expect([reply.statusCode, reply.json().code]).toEqual([503, "routingUnavailable"]);
});

test.each<[number, string, string, () => Promise<Response>]>([
  [400, "invalidRequest", "JSON", () => post("{")],
  [400, "invalidRequest", "from.lat", () => post('{"from":{"lat":91,"lon":0}}')],
  [
    415,
    "invalidRequest",
    "application/json",
    () => call("/route", { method: "POST", body: new URLSearchParams("a=1") }),
  ],
  [415, "invalidRequest", "application/json", () => call("/route", { method: "POST", body: "{}" })],
  [426, "notWebSocket", "Upgrade header", () => call("/ws")],
  [413, "tooLarge", "too large", () => post(JSON.stringify("x".repeat(20_000)))],
  [400, "invalidRequest", "q:", () => call(`/search?q=${"x".repeat(101)}`)],
  [400, "invalidRequest", "west,south,east,north", () => call("/fuel?bbox=1,2,3")],
  [404, "notFound", "nothing", () => call("/nowhere")],
  [404, "notFound", "nothing", () => call("/gone.js", { headers: { accept: "text/html" } })],
])("answers %i %s, saying %j", async (status, error, words, send) => {
  const response = await send();
  expect([response.status, await response.json()]).toEqual([
    status,
    { error, message: expect.stringContaining(words) },
  ]);
});

test("a call with no body may be labelled as JSON", async () => {
  const { token } = await signIn(server);
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  expect((await call("/me/position", { method: "DELETE", headers })).status).toBe(204);
  expect((await call("/auth/signout", { method: "POST", headers })).status).toBe(204);
});

test("a browser gets the app on a screen's path, and JSON on a call's", async () => {
  const open = async (path: string) => (await call(path, { headers: { accept: "text/html,*/*" } })).text();
  for (const path of ["/", "/library", "/search", "/offline?trailId=1.5"]) expect(await open(path)).toBe("<p>app</p>");
  expect([await open("/health"), await open("/search?q=qqq")]).toEqual(['{"status":"ok"}', "[]"]);
});

test("the map's worker comes as compressed JavaScript", async () => {
  const { headers } = await call("/maplibre/worker.mjs");
  expect([headers.get("content-type"), headers.get("content-encoding")]).toEqual([
    expect.stringContaining("javascript"),
    "gzip",
  ]);
});

test("a page of another origin may call", async () => {
  const headers = { origin: "http://localhost:8081", "access-control-request-method": "POST" };
  expect((await call("/route", { method: "OPTIONS", headers })).headers.get("access-control-allow-origin")).toBe("*");
});

test("a flood of one call is limited, whatever address it claims, and leaves the others alone", async () => {
  let answered = 0;
  let response: Response;
  do {
    response = await call("/search?q=qqq", { headers: { "x-forwarded-for": `192.0.2.${answered % 250}` } });
  } while (response.ok && (await response.text()) && ++answered < 5000);
  expect(answered).toBeGreaterThan(1000);
  expect([response.status, (await response.json()).error]).toEqual([429, "rateLimited"]);
  expect((await call("/fuel?bbox=0,0,1,1")).status).toBe(200);
});

test("a busy port is named", async () => {
  const { port } = new URL(server.url);
  await expect(startTestServer({ PORT: port })).rejects.toThrow(`Port ${port} is already in use`);
});

test("the defaults are private, and each bad setting is named", () => {
  expect(readConfig({ HOST: "" })).toMatchObject({ HOST: "127.0.0.1", PORT: 8080 });
  expect(() => readConfig({ PORT: "http", PUBLIC_URL: "here", TRUST_PROXY: "yes" })).toThrow(
    /PORT.*PUBLIC_URL.*TRUST_PROXY/s,
  );
});
