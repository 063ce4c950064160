import type { BaseMap } from "@/types/settings";

import { setNetwork } from "./fakes/device";
import { connectServer, holdsTile, newServer, server, storedBytes, trailThrough } from "./offline-support";
import { phone } from "./support/phone";

const [START, MIDDLE, END] = [0, 0.1, 0.2].map((step) => ({ lat: 31 + step, lon: -6 + step }));
const SIDE = { lat: 30.9, lon: -5.6 };

const storage = () => phone.device.mapStorage;

async function pass(seconds: number) {
  await phone.settle();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  await phone.settle();
}

async function launch() {
  connectServer();
  const tasks: typeof import("@/tasks/offline-downloads") = jest.requireActual("@/tasks/offline-downloads");
  const store: typeof import("@/store/offline-store") = jest.requireActual("@/store/offline-store");
  tasks.runDownloads();
  await pass(0);
  const list = () => store.useOfflineStore.getState().corridors;
  return {
    ...tasks,
    ...store,
    list,
    async order(points = [START, END], style: BaseMap = "topo") {
      const { needs } = await jest.requireActual("@/services/map-packs/map-supply").fetchSupply(style);
      const { planCorridor } = jest.requireActual("@/lib/corridor/corridor-plan");
      const { areas, estimateBytes } = await planCorridor(trailThrough("", points).line, 2, needs, async () => {});
      const facts = { trailId: "trail", name: "Piste", widthKm: 2, gap: null } as const;
      await tasks.orderCorridor({ ...facts, style, estimateBytes, dataBounds: needs.bounds }, areas);
    },
    async untilProgress(share: number) {
      for (let i = 0; i < 600 && list()[0].progress < share; i++) await pass(0.1);
      expect(list()[0].state).toBe("downloading");
    },
  };
}

async function restart() {
  phone.killApp();
  return launch();
}

async function withReadyCorridor() {
  const app = await launch();
  await app.order();
  await pass(30);
  expect(app.list()).toMatchObject([{ state: "ready", progress: 1 }]);
  return app;
}

async function inMidDownload() {
  const app = await launch();
  await app.order();
  await app.untilProgress(0.5);
  await pass(0.05);
  return app;
}

async function expectNothingFetchedFor(seconds: number) {
  await pass(0);
  const before = storage().fetched.length;
  await pass(seconds);
  expect(storage().fetched).toHaveLength(before);
}

const corridorFiles = () => [...phone.device.files.keys()].filter((uri) => uri.includes("/corridors/"));

beforeEach(() => {
  phone.reset();
  Object.assign(server, newServer());
});
afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

test("a corridor becomes ready, and its size is what is stored, each thing counted once", async () => {
  const app = await withReadyCorridor();
  expect(storage().packs.size).toBeGreaterThan(5);
  expect([START, MIDDLE, END].map((point) => holdsTile(point))).toEqual([true, true, true]);
  expect(holdsTile({ lat: START.lat, lon: END.lon })).toBe(false);
  expect(app.list()[0]).toMatchObject({ sizeBytes: storedBytes(), estimateBytes: storedBytes() });
  expect((await restart()).list()).toEqual(app.list());
});

test("a corridor of more bytes than 32 bits hold has its true size", async () => {
  server.tileBytes = 2_000_000;
  const app = await launch();
  await app.order([START, { lat: 31.5, lon: -5.5 }], "satellite");
  await pass(120);
  expect(storedBytes()).toBeGreaterThan(2 ** 31);
  expect(app.list()).toMatchObject([{ state: "ready", sizeBytes: storedBytes() }]);
});

test("killed in mid-download, it goes on at the next start, and fetches nothing twice", async () => {
  await inMidDownload();
  const app = await restart();
  expect(app.list()[0].progress).toBeGreaterThan(0.4);
  await pass(30);
  expect(app.list()).toMatchObject([{ state: "ready", sizeBytes: storedBytes() }]);
  expect(storage().packs.size).toBe(app.list()[0].areas.length);
  expect(new Set(storage().fetched).size).toBe(storage().fetched.length);
});

test("a server that drops in mid-download makes it fail and stop asking, until a retry", async () => {
  const app = await inMidDownload();
  server.up = false;
  await pass(40);
  expect(app.list()).toMatchObject([{ state: "failed", fault: "stalled" }]);
  await expectNothingFetchedFor(10);

  const again = await restart();
  expect(again.list()).toMatchObject([{ state: "failed" }]);
  server.up = true;
  await again.retryCorridor(again.list()[0].id);
  await pass(30);
  expect(again.list()).toMatchObject([{ state: "ready", fault: null }]);
});

test("with no connection it waits, however long, and then goes on", async () => {
  const app = await inMidDownload();
  setNetwork("NONE");
  await pass(600);
  expect(app.list()).toMatchObject([{ state: "queued" }]);
  setNetwork("WIFI");
  await pass(30);
  expect(app.list()).toMatchObject([{ state: "ready" }]);
});

test("behind a VPN, which may hide cellular, it fetches nothing", async () => {
  await inMidDownload();
  phone.device.vpn = true;
  setNetwork("CELLULAR");
  await expectNothingFetchedFor(10);
});

test("on cellular it fetches nothing, even after a restart, until that is allowed, which is remembered", async () => {
  await inMidDownload();
  setNetwork("CELLULAR");
  await expectNothingFetchedFor(10);
  const app = await restart();
  await expectNothingFetchedFor(10);
  await app.allowCellularDownloads(true);
  const again = await restart();
  await pass(30);
  expect(again.list()).toMatchObject([{ state: "ready" }]);
});

test.each(["storedEmpty", "skipped"] as const)("imagery that ends, with 404s %s, is never ready", async (missing) => {
  storage().missingTiles = missing;
  server.lacks = (url) => Number(/satellite\/16\/(\d+)/.exec(url)?.[1]) > 31_700;
  const app = await launch();
  await app.order([START, END], "satellite");
  await pass(120);
  expect(app.list()).toMatchObject([{ state: "partial", gap: "holes" }]);
  expect(holdsTile(START, "satellite", 16)).toBe(true);
});

test("glyph ranges that a provider lacks are no holes", async () => {
  server.lacks = (url) => url.includes("/65280-");
  await withReadyCorridor();
});

test("a server that changes its region in mid-download leaves it failed", async () => {
  const app = await inMidDownload();
  server.bounds = [1, 42, 2, 43];
  server.lacks = (url) => url.includes("/tiles/");
  await pass(30);
  expect(app.list()).toMatchObject([{ state: "failed", fault: "moved" }]);
});

test("tiles that get a new address in mid-download are all fetched from it, also when the file is lost", async () => {
  await inMidDownload();
  for (const uri of corridorFiles()) phone.device.files.delete(uri);
  server.publicUrl = "https://new.example";
  const app = await restart();
  await pass(30);
  expect(holdsTile(START)).toBe(true);
  expect([...storage().resources.keys()].filter((url) => url.includes("maps.example/tiles"))).toEqual([]);
  expect(app.list()).toMatchObject([{ sizeBytes: storedBytes() }]);
});

test("a full disk is named, and Delete still works", async () => {
  const app = await inMidDownload();
  phone.device.diskFull = true;
  await pass(10);
  expect(app.list()).toMatchObject([{ state: "failed", fault: "diskFull" }]);
  await app.deleteCorridor(app.list()[0]);
  expect(storedBytes()).toBe(0);
});

test("it is not ready without a kept night style", async () => {
  const app = await launch();
  const { files } = phone.device;
  const write = files.set.bind(files);
  files.set = (uri, bytes) => write(uri, uri.includes("topo-night") ? new Uint8Array() : bytes);
  await app.order();
  await pass(30);
  expect(app.list()).toMatchObject([{ state: "failed", fault: "diskFull" }]);
});

test("Delete frees a corridor's own tiles, and leaves those of one that overlaps it", async () => {
  const app = await withReadyCorridor();
  const [first] = app.list();
  await app.order([MIDDLE, SIDE]);
  await app.untilProgress(0.2);
  await app.deleteCorridor(first);
  await pass(30);
  expect([START, MIDDLE, SIDE].map((point) => holdsTile(point))).toEqual([false, true, true]);
  expect(app.list()).toMatchObject([{ state: "ready", sizeBytes: storedBytes() }]);
});

test("Delete in mid-download leaves nothing, and starts the next in the queue", async () => {
  const app = await inMidDownload();
  await app.order([SIDE]);
  await app.deleteCorridor(app.list()[1]);
  await pass(30);
  expect((await restart()).list()).toMatchObject([{ state: "ready", sizeBytes: storedBytes() }]);
});

test("a Delete that fails keeps the corridor in the list, and not as ready", async () => {
  const app = await withReadyCorridor();
  storage().database = "fails";
  await expect(app.deleteCorridor(app.list()[0])).rejects.toThrow();
  expect(app.list()).toMatchObject([{ state: "failed" }]);
});

test("a corridor whose file is damaged is put together from its packs", async () => {
  const before = (await withReadyCorridor()).list();
  for (const uri of corridorFiles()) phone.device.files.set(uri, Buffer.from("not a corridor"));
  const app = await restart();
  await expectNothingFetchedFor(30);
  expect(app.list()).toEqual(before);
});

test("one that lost its file before it was finished is kept, with its holes named", async () => {
  await inMidDownload();
  for (const uri of corridorFiles()) phone.device.files.delete(uri);
  const app = await restart();
  await pass(30);
  expect(app.list()).toMatchObject([{ name: "Piste", state: "partial", gap: "holes" }]);
});

test("after a restore that brings the list and no packs, it is downloaded again", async () => {
  await withReadyCorridor();
  storage().packs.clear();
  storage().resources.clear();
  phone.device.network = "NONE";
  const app = await restart();
  expect(app.list()).toMatchObject([{ state: "queued", progress: 0 }]);
  setNetwork("WIFI");
  await pass(30);
  expect(holdsTile(MIDDLE)).toBe(true);
});
