import { beforeEach, describe, expect, it, vi } from "vitest";

const storage = await vi.hoisted(async () => {
  const { MemoryDisk, memoryKeyValues } = await import("@/services/storage/memory-disk");
  const rows = new Map();
  return { disk: new MemoryDisk(), rows, keyValues: memoryKeyValues(rows), dropMedia: vi.fn(async () => {}) };
});
vi.mock("@react-native-async-storage/async-storage", () => ({ default: storage.keyValues }));
vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("@/services/storage/app-disk", () => ({ appDisk: storage.disk }));
vi.mock("@/services/storage/media", () => ({ dropMedia: storage.dropMedia }));

let app;
const library = () => app.useLibraryStore.getState();
const importing = () => app.useImportStore.getState();

async function restart() {
  vi.resetModules();
  app = { ...(await import("./library-store")), ...(await import("./import-store")) };
  await app.loadLibrary();
}

const file = (name, text) => ({ name, sizeBytes: text.length, read: async () => Buffer.from(text) });
const EDGE = '<wpt lat="1" lon="2"><name>Cliff</name><extensions><Proximity>30</Proximity></extensions></wpt>';
const ride = (name, count = 2) =>
  file(name, `<gpx>${EDGE}<trk><trkseg>${'<trkpt lat="1" lon="2"/>'.repeat(count)}</trkseg></trk></gpx>`);
const fillDisk = () => vi.spyOn(storage.disk, "write").mockRejectedValueOnce(new Error("No space left"));

beforeEach(async () => {
  vi.restoreAllMocks();
  storage.disk.files.clear();
  storage.rows.clear();
  await restart();
});

describe("importing", () => {
  it("previews each file alone, and stores nothing until it is confirmed", async () => {
    const huge = { name: "huge.gpx", sizeBytes: 3e7, read: vi.fn() };
    const gone = { name: "gone.gpx", sizeBytes: null, read: () => Promise.reject(new Error("EACCES")) };
    await app.startImport([ride("a.gpx"), file("list.gpx", "Milk"), huge, gone]);
    expect(importing()).toMatchObject({
      phase: "review",
      files: [
        {
          fileName: "a.gpx",
          error: null,
          tracks: 1,
          routes: 0,
          points: 2,
          waypoints: 1,
          narrowHazards: 1,
          widen: false,
        },
        { error: "No track data found" },
        { error: "This file is over the limit of 20 MB" },
        { error: "This file could not be read" },
      ],
    });
    expect(huge.read).not.toHaveBeenCalled();
    expect(storage.disk.files.size).toBe(0);

    const [outcome, doubleTap] = await Promise.all([app.confirmImport(), app.confirmImport()]);
    expect(outcome).toMatchObject({ trails: [{ name: "a" }], waypointCount: 1, failed: 0 });
    expect(doubleTap.trails).toEqual([]);
    expect(importing()).toEqual({ phase: "idle", progress: 0, files: [] });
    await restart();
    expect(library().trails).toEqual(outcome.trails);
  });

  it("widens the hazards of only the files that ask for it", async () => {
    await app.startImport([ride("a.gpx"), ride("b.gpx")]);
    app.setWiden(importing().files[1].key, true);
    await app.confirmImport();
    expect(library().waypoints.map(({ alertRadiusM }) => alertRadiusM)).toEqual([30, 160]);
  });

  it("takes more files while reading and while saving", async () => {
    await Promise.all([app.startImport([ride("a.gpx")]), app.startImport([ride("b.gpx")])]);
    const [outcome] = await Promise.all([app.confirmImport(), app.startImport([ride("c.gpx")])]);
    expect(outcome.trails).toHaveLength(2);
    expect(importing()).toMatchObject({ phase: "review", files: [{ fileName: "c.gpx" }] });
  });

  it("leaves nothing of a cancelled import in the next one", async () => {
    const stop = app.useImportStore.subscribe(({ progress }) => {
      if (progress === 0) return;
      stop();
      app.cancelImport();
    });
    await app.startImport([ride("long.gpx", 9000), ride("b.gpx")]);
    expect(importing()).toEqual({ phase: "idle", progress: 0, files: [] });
    await app.startImport([ride("c.gpx")]);
    expect(importing()).toMatchObject({ phase: "review", files: [{ fileName: "c.gpx" }] });
  });

  it("is not held up by a cancelled file that never finishes reading", async () => {
    const read = vi.fn(() => new Promise(() => {}));
    void app.startImport([{ name: "cloud.gpx", sizeBytes: null, read }]);
    await vi.waitFor(() => expect(read).toHaveBeenCalled());
    app.cancelImport();
    await app.startImport([ride("a.gpx")]);
    expect(importing()).toMatchObject({ phase: "review", files: [{ fileName: "a.gpx" }] });
  });

  it("keeps a file whose save failed in review, to try again", async () => {
    await app.startImport([ride("a.gpx"), ride("b.gpx")]);
    fillDisk();
    expect(await app.confirmImport()).toMatchObject({ trails: [{ name: "b" }], failed: 1 });
    expect(importing()).toMatchObject({
      phase: "review",
      files: [{ fileName: "a.gpx", error: expect.stringContaining("saved") }],
    });
    await app.confirmImport();
    expect(library().trails.map(({ name }) => name)).toEqual(["a", "b"]);
  });
});

describe("the library", () => {
  it("keeps untouched items, and stores both of two changes made at once", async () => {
    const { id } = await app.addSample();
    const [first, second] = library().waypoints;
    await Promise.all([
      app.updateWaypoints([first.id], { alertOn: false }),
      app.updateWaypoints([first.id], { alertRadiusM: 50 }),
      app.updateTrail(id, { visible: false }),
    ]);
    expect(library().waypoints[1]).toBe(second);
    await restart();
    expect(library().waypoints[0]).toEqual({ ...first, alertOn: false, alertRadiusM: 50 });
    expect(library().trails[0].visible).toBe(false);
  });

  it("drops a replaced photo only once the waypoint is saved", async () => {
    const waypoint = app.newWaypoint({ lat: 1, lon: 2, photoFile: "media/old.jpg" });
    await app.saveWaypoint(waypoint);
    fillDisk();
    await expect(app.saveWaypoint({ ...waypoint, photoFile: null })).rejects.toThrow("No space");
    expect(library().waypoints).toEqual([waypoint]);
    expect(storage.dropMedia).not.toHaveBeenCalled();
    await app.saveWaypoint({ ...waypoint, photoFile: null });
    expect(storage.dropMedia).toHaveBeenCalledExactlyOnceWith("media/old.jpg");
  });

  it("caches a line until its recording is saved again", async () => {
    const line = await app.loadLine((await app.addSample()).id);
    const recording = { id: "ride", name: "Ride", notes: "", createdAt: 1, line };
    await app.addRecording(recording);
    const cached = await app.loadLine("ride");
    expect(await app.loadLine("ride")).toBe(cached);
    await app.addRecording(recording);
    expect(await app.loadLine("ride")).not.toBe(cached);
    expect(library().trails).toHaveLength(2);
  });

  it("reports a failed read, and recovers on the next load", async () => {
    await app.addSample();
    const list = vi.spyOn(storage.disk, "list").mockRejectedValue(new Error("Locked"));
    await restart();
    expect(library()).toEqual({
      trails: [],
      waypoints: [],
      problem: expect.stringContaining("could not be read"),
      retryable: true,
    });
    list.mockRestore();
    await app.loadLibrary();
    expect(library()).toMatchObject({ trails: { length: 1 }, waypoints: { length: 6 }, problem: null });
  });

  it("removes a trail whose points turn out to be damaged, and says so", async () => {
    const { id } = await app.addSample();
    await storage.disk.write(`library/lines/${id}`, "damaged");
    await expect(app.loadLine(id)).rejects.toThrow();
    expect(library()).toMatchObject({ trails: [], problem: expect.stringContaining("damaged"), retryable: false });
  });
});
