import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";

import { copyEmptyDatabase } from "@test/support/database-template";
import { sketchOsm, toPbf } from "@test/support/osm-sketch";
import { spawnEntry, startTestServer } from "@test/support/test-server";

import { holdRegion, readRegion, replaceRegion, sweepReplacedRegions } from "./region-store";

const root = mkdtempSync(join(tmpdir(), "off-road-gps-region-"));
const DATA_DIR = join(root, "my data");

function extract(village: string, highway = "track") {
  const map = sketchOsm();
  map.way({ highway }, [0, 0], [1000, 500], [2000, 0]);
  map.node([0, 50], { place: "village", name: village });
  return toPbf(map.data());
}

function saved(name: string, bytes: Uint8Array | string) {
  writeFileSync(join(root, name), bytes);
  return join(root, name);
}

const startBuild = (...args: string[]) => spawnEntry("server/region/main.ts", args, { DATA_DIR });
async function build(...args: string[]) {
  const { exited, lines } = startBuild(...args);
  return { status: await exited, output: lines.join("\n") };
}
const folders = () => readdirSync(join(DATA_DIR, "regions"));
const manifest = () => readFileSync(join(DATA_DIR, "region.json"), "utf8");

const host = createServer(({ url }, response) => {
  if (url === "/second-latest.osm.pbf") response.end(extract("Zweitdorf"));
  else response.writeHead(404).end();
});
const hosted = (path: string) => `http://127.0.0.1:${(host.address() as AddressInfo).port}${path}`;

beforeAll(async () => {
  await once(host.listen(0, "127.0.0.1"), "listening");
  expect(await build(saved("first.osm.pbf", extract("Erstdorf")))).toMatchObject({ status: 0 });
}, 120_000);
afterAll(() => {
  host.close();
  rmSync(root, { recursive: true });
});

test.each<[string, () => string[]]>([
  ["Usage", () => []],
  ["There is no file", () => [join(root, "missing.pbf")]],
  ["not an OSM PBF", () => [saved("page.osm.pbf", "<html>Not found</html>")]],
  ["cut short", () => [saved("cut.osm.pbf", extract("Cut").subarray(0, -20))]],
  ["damaged", () => [saved("bad.osm.pbf", extract("Bad").fill(7, 100, 130))]],
  ["no road or track", () => [saved("steps.osm.pbf", extract("Steps", "steps"))]],
  ["answered 404", () => [hosted("/none.osm.pbf")]],
])("a build that fails with %j leaves what was there", async (message, args) => {
  const before = [manifest(), folders()];
  expect(await build(...args())).toEqual({ status: 1, output: expect.stringContaining(message) });
  expect([manifest(), folders()]).toEqual(before);
});

test("a killed build leaves the region, and the next command clears up after it", async () => {
  const before = [manifest(), folders()];
  const { child, printed, exited } = startBuild(saved("killed.osm.pbf", extract("Killed")));
  await printed(/routing/);
  child.kill("SIGKILL");
  await exited;
  expect(manifest()).toBe(before[0]);
  await build(saved("empty.osm.pbf", ""));
  expect([manifest(), folders()]).toEqual(before);
});

test("a running server keeps its region, and serves a downloaded one after a restart", async () => {
  const get = async (url: string) => (await fetch(url)).json();
  await copyEmptyDatabase(DATA_DIR);
  const first = await startTestServer({ DATA_DIR });
  expect(await build(hosted("/second-latest.osm.pbf"))).toEqual({
    status: 0,
    output: expect.stringContaining("restart"),
  });
  expect(await get(`${first.url}/search?q=erst`)).toMatchObject([{ name: "Erstdorf" }]);
  expect(folders()).toHaveLength(2);
  await first.stop();

  const second = await startTestServer({ DATA_DIR });
  expect(await get(`${second.url}/region`)).toMatchObject({ name: "second", madeUp: false, hasElevation: false });
  expect(await get(`${second.url}/search?q=zweit`)).toMatchObject([{ name: "Zweitdorf" }]);
  await expect.poll(folders, { timeout: 30_000 }).toHaveLength(1);
  await second.stop();
});

test("a replaced region is kept while another instance serves it, but not for one that was killed", async () => {
  const dataDir = join(root, "shared");
  const facts = {
    name: "a",
    madeUp: false,
    bounds: [0, 0, 1, 1],
    hasElevation: false,
    builtAt: new Date().toISOString(),
  };
  const add = () => replaceRegion(dataDir, facts, async () => {});
  const regions = [await add(), await add(), await add()];
  const [releaseStopped, releaseKilled] = await Promise.all(regions.slice(0, 2).map(holdRegion));
  onTestFinished(releaseKilled);
  const left = async () => {
    await sweepReplacedRegions(dataDir);
    return regions.map(({ folder }) => existsSync(folder));
  };
  expect(await left()).toEqual([true, true, true]);
  await releaseStopped();
  expect(await left()).toEqual([false, true, true]);
  vi.setSystemTime(Date.now() + 6 * 60_000);
  onTestFinished(() => vi.useRealTimers());
  expect(await left()).toEqual([false, false, true]);
});

test("a region of another format is refused, unless it is the valley, which can be made again", async () => {
  const dataDir = join(root, "other");
  const read = async (madeUp: boolean) => {
    const facts = { ...(await readRegion(DATA_DIR))!, madeUp, format: 0 };
    await replaceRegion(dataDir, facts, async () => {});
    return readRegion(dataDir);
  };
  await expect(read(false)).rejects.toThrow("another version");
  expect(await read(true)).toBeNull();
});
