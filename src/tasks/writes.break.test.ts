import { beforeAll, describe, expect, it } from "vitest";

import { device } from "@test/phone/fakes/device";
import { breakAt, rememberStorage, restart, rideOn, startWithRelease1 } from "@test/support/breakable-app";
import { heldBy } from "@test/support/held-by-app";
import { DOCUMENTS, RELEASE_1 } from "@test/support/release-1-library";

import { waypointsOf } from "@/lib/library/belonging";

const GPX = `<gpx><wpt lat="1" lon="2"><name>Cliff</name></wpt>
  ${'<trk><trkseg><trkpt lat="1" lon="2"/><trkpt lat="1.1" lon="2"/></trkseg></trk>'.repeat(2)}</gpx>`;

const named = (app, name) => {
  const { trails, waypoints } = app.useLibraryStore.getState();
  return [...trails, ...waypoints].find((item) => item.name === name);
};

const CHANGES = {
  async "an import"(app) {
    await app.startImport([{ name: "new.gpx", sizeBytes: null, read: async () => Buffer.from(GPX) }]);
    if ((await app.confirmImport()).failed) throw new Error(app.useImportStore.getState().files[0].error);
  },
  "a save": (app) => app.saveRecording({ name: "Evening", notes: "Wet" }),
  "a discard": (app) => app.discardRecording(),
  "a rename": (app) => app.updateTrail(named(app, "Morning").id, { name: "Dawn" }),
  "deleting a trail with its waypoints"(app) {
    const trail = named(app, "Morning");
    return app.removeFromLibrary(trail.id, waypointsOf(trail, app.useLibraryStore.getState().waypoints));
  },
  "deleting a waypoint with its clip": (app) => app.removeFromLibrary(null, [named(app, "Note")]),
  "a new photo"(app) {
    device.files.set("file:///cache/photo", Buffer.from("other pixels"));
    const newPhoto = { uri: "file:///cache/photo", extension: "jpg" };
    return app.saveWaypointEdit({ waypoint: named(app, "Gate"), newPhoto });
  },
  "a new SOS contact": (app) => app.saveSosContact({ id: "third", name: "Sam", phone: "+12025550192" }),
};

/** With the content of each photo and clip that a waypoint names. */
async function survey(app) {
  const { waypoints } = app.useLibraryStore.getState();
  const names = waypoints.flatMap(({ photoFile, audioFile }) => photoFile ?? audioFile ?? []);
  return { ...(await heldBy(app)), media: names.map((name) => String(device.files.get(DOCUMENTS + name))).sort() };
}

const mediaFiles = () => [...device.files.keys()].filter((uri) => uri.startsWith(`${DOCUMENTS}media/`));

let reset;
let before;

/** The seed is the number of the write, and decides where it is torn. */
function fresh(seed = 0) {
  reset();
  device.tornShare = (0.5 + seed * 0.618) % 1;
  return restart();
}

beforeAll(async () => {
  before = await survey(await startWithRelease1());
  reset = rememberStorage();
});

describe.each(Object.keys(CHANGES))("%s", (name) => {
  const change = CHANGES[name];
  let after;

  beforeAll(async () => {
    await change(await fresh());
    after = await survey(await restart());
    expect(after).not.toEqual(before);
  });

  it("is whole or absent after a kill at each write", async () => {
    for (let write = 0; ; write++) {
      const app = await fresh(write);
      if (!(await breakAt(write, "kill", () => change(app)))) return expect(write).toBeGreaterThan(0);
      const next = await restart();
      expect([before, after], `write ${write}`).toContainEqual(await survey(next));
      expect([next.told, next.useLibraryStore.getState().problem], `write ${write}`).toEqual([[], null]);
    }
  });

  it("is done, or is absent and the rider told why, when the disk fills at each write", async () => {
    for (let write = 0; ; write++) {
      const app = await fresh(write);
      let done = false;
      const filled = await breakAt(write, "full disk", async () => void (done = await app.attempt(change(app))));
      if (!filled) return expect(write).toBeGreaterThan(0);
      if (!done) expect(app.told.at(-1), `write ${write}`).toContain("Free some space");
      const shown = await survey(app);
      expect(shown, `write ${write}`).toEqual(done ? after : before);
      expect(await survey(await restart()), `write ${write}`).toEqual(shown);
      expect(mediaFiles(), `write ${write}`).toHaveLength(shown.media.length);
    }
  });
});

describe("a recording", () => {
  const POINTS = RELEASE_1.expected.recording.line.lat;

  it("keeps each delivered point, once, after a kill at each write", async () => {
    for (let write = 0; ; write++) {
      const app = await fresh(write);
      const { process } = device;
      let delivered = 0;
      const killed = await breakAt(write, "kill", async () => {
        await app.resumeRecording();
        await rideOn(app, 2, () => void (device.process === process && delivered++));
        await app.pauseRecording();
      });
      if (!killed) return expect(write).toBeGreaterThan(10);
      const next = await restart();
      const { recording, trails, following } = await heldBy(next);
      expect(recording.line.lat.slice(0, POINTS.length)).toEqual(POINTS);
      expect([delivered, delivered + 1], `write ${write}`).toContain(recording.line.lat.length - POINTS.length);
      expect([trails, following.trailId, next.told]).toEqual([before.trails, before.following.trailId, []]);
      expect(next.useRideStore.getState().recording.status).toBe("paused");
    }
  });

  it.each(["kill", "full disk"] as const)("that meets a %s as it starts does not spoil the next", async (how) => {
    for (let write = 0; ; write++) {
      const app = await fresh(write);
      await app.discardRecording();
      if (!(await breakAt(write, how, () => app.attempt(app.startRecording())))) return expect(write).toBe(4);
      if (how === "full disk" && write < 2) expect(app.told.at(-1)).toContain("Free some space");
      device.diskFull = false;
      const next = await restart();
      await (next.useRideStore.getState().recording ? next.resumeRecording() : next.startRecording());
      await rideOn(next, 2);
      const last = await restart();
      expect([last.useRideStore.getState().recording.figures.points, next.told, last.told]).toEqual([2, [], []]);
      expect([...device.files.keys()].filter((uri) => uri.endsWith(".log"))).toHaveLength(1);
    }
  });
});

it("stores both of two layer changes made at once", async () => {
  const app = await fresh();
  await Promise.all([app.changeLayers({ style: "topo" }), app.changeLayers({ fuelShown: true })]);
  expect((await restart()).useLayersStore.getState()).toEqual({ style: "topo", fuelShown: true });
});
