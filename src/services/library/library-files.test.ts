import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";

import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import { waypointWithDefaults } from "@/lib/library/content";
import { MemoryDisk, memoryKeyValues } from "@/services/storage/memory-disk";

import { LibraryFiles } from "./library-files";

function lineOf(count) {
  const builder = new PolylineBuilder();
  for (let i = 0; i < count; i++) {
    builder.add(31 + i / 1000, -5, i % 2 ? 900 + i : NaN, 1.7e12 + i, 5, 4);
    if (i === 1) builder.endSegment();
  }
  return builder.build();
}

const newLine = (name, kind = "track") => ({ kind, name, notes: "", line: lineOf(3) });
const content = (tag) => ({
  lines: [newLine(`${tag} route`, "route"), newLine(`${tag} track`)],
  waypoints: [1, 2].map((n) => ({ lat: n, lon: n, name: `${tag} ${n}` })),
});
const recording = (count) => ({
  id: "ride",
  name: `Ride of ${count}`,
  notes: "Dusty",
  createdAt: 5,
  line: lineOf(count),
});

/** Storage whose nth change fails halfway, as a phone's does. After a kill, so does every later one. */
class Phone {
  disk = new MemoryDisk();
  rows = new Map();
  faults = [];
  tripped = false;

  open({ failAt = Infinity, killed = false } = {}) {
    let changes = 0;
    const step = async (whole, halfway = () => {}) => {
      const n = changes++;
      if (n < failAt || (n > failAt && !killed)) return whole();
      this.tripped = true;
      if (n === failAt) await halfway();
      throw new Error("No space left");
    };
    const { disk } = this;
    const rows = memoryKeyValues(this.rows);
    const failing = {
      read: (name) => disk.read(name),
      list: (folder) => disk.list(folder),
      write: (name, bytes) =>
        step(
          () => disk.write(name, bytes),
          () => disk.write(name, bytes.subarray(0, bytes.length / 2)),
        ),
      remove: (name) => step(() => disk.remove(name)),
      move: async (from, to) => {
        await step(() => disk.remove(to));
        await step(() => disk.move(from, to));
      },
    };
    const keyValues = { ...rows, setItem: (key, value) => step(() => rows.setItem(key, value)) };
    return new LibraryFiles(failing, keyValues, randomUUID, ({ fault }) => this.faults.push(fault));
  }

  /** All that a fresh start finds, without the ids and times that differ from run to run. */
  async survey() {
    const library = this.open();
    const waypoints = (await library.loadWaypoints()).map(({ name, alertOn }) => `${name} ${alertOn}`);
    const trails = await library.loadTrails();
    for (const { id } of trails) await library.loadLine(id);
    return [...trails.map(({ name, visible }) => `${name} ${visible}`), ...waypoints].sort();
  }

  async alter(path, change) {
    const bytes = await this.disk.read(path);
    await this.disk.write(path, change(bytes) ?? bytes);
  }
}

async function stocked() {
  const phone = new Phone();
  const library = phone.open();
  const old = await library.addImport(content("Old"), "old.gpx");
  await library.addRecording(recording(4));
  await library.loadTrails();
  return { phone, library, old };
}

describe("a stored library", () => {
  it("comes back as it was stored, newest first and in each file's order", async () => {
    const { phone, library, old } = await stocked();
    const added = await library.addImport(content("New"), "new.gpx");
    const reopened = phone.open();
    expect((await reopened.loadTrails()).slice(0, 4)).toEqual([...added.trails, ...old.trails]);
    expect(await reopened.loadWaypoints()).toEqual([...old.waypoints, ...added.waypoints]);
    expect(await reopened.loadLine("ride")).toEqual(lineOf(4));
    expect(added.waypoints[0]).toMatchObject({ trackId: added.trails[1].id, sourceFile: { name: "new.gpx" } });
  });

  it.each([undefined, "{broken", '{"version":1,"trails":[7]}'])(
    "is rebuilt, edits and all, from an index of %j",
    async (row) => {
      const { phone, library } = await stocked();
      await library.updateTrail("ride", { name: "Señal 🏜", notes: "Wet", visible: false });
      const trails = await library.loadTrails();
      phone.rows.set("trail-index", row);
      expect(await phone.open().loadTrails()).toEqual(trails);
      expect(trails.at(-1)).toMatchObject({ name: "Señal 🏜", notes: "Wet", visible: false });
    },
  );

  it("starts with 1,000 tracks and reads no geometry, with or without its index", async () => {
    const phone = new Phone();
    await phone.open().addImport({ lines: Array(1000).fill(newLine("Day")), waypoints: [] }, "all.gpx");
    const read = vi.spyOn(phone.disk, "read");
    expect(await phone.open().loadTrails()).toHaveLength(1000);
    expect(read.mock.calls.filter(([path]) => path.includes("lines"))).toEqual([]);
    read.mockClear();
    expect(await phone.open().loadTrails()).toHaveLength(1000);
    expect(read.mock.calls).toEqual([["library/index"]]);
  });

  it("with 10,000 trails touches only its own files for a change, and few more at the next start", async () => {
    const phone = new Phone();
    const library = phone.open();
    const { trails } = await library.addImport({ lines: Array(10_000).fill(newLine("Day")), waypoints: [] }, "all.gpx");
    await library.loadTrails();
    const spies = ["read", "write", "list"].map((method) => vi.spyOn(phone.disk, method));
    const touched = () => spies.flatMap((spy) => spy.mock.calls.splice(0).map(([path]) => path));

    await library.updateTrail(trails[7].id, { name: "Renamed" });
    await library.addImport(content("New"), "new.gpx");
    expect(touched()).toHaveLength(8);
    expect([...phone.rows.values()].join("").length).toBeLessThan(100);
    expect((await phone.open().loadTrails())[9].name).toBe("Renamed");
    expect(touched()).toHaveLength(6);
    await library.remove(trails[8].id, []);
    expect(touched()).toEqual([expect.stringContaining("unfinished")]);
  });

  it("trusts no entry of its index after the first release has run again", async () => {
    const { phone, library } = await stocked();
    await library.updateTrail("ride", { name: "Renamed" });
    phone.rows.set("trail-index", '{"version":1,"trails":[]}');
    expect((await phone.open().loadTrails()).at(-1).name).toBe("Renamed");
  });

  it("rewrites only the file of the waypoint that changed", async () => {
    const { phone, library, old } = await stocked();
    await library.addImport(content("New"), "new.gpx");
    const write = vi.spyOn(phone.disk, "write");
    await library.saveWaypoints([{ ...old.waypoints[0], alertOn: false }]);
    expect(write.mock.calls.map(([path]) => path)).toEqual([expect.stringContaining(old.waypoints[0].sourceFile.id)]);
  });

  it("loses neither of two edits made at once", async () => {
    const { phone, library, old } = await stocked();
    await Promise.all(old.waypoints.map((waypoint) => library.saveWaypoints([{ ...waypoint, alertOn: false }])));
    expect(await phone.survey()).toEqual(expect.arrayContaining(["Old 1 false", "Old 2 false"]));
  });
});

const CHANGES = {
  "an import": (library) => library.addImport(content("New"), "new.gpx"),
  "a new recording": (library) => library.addRecording({ ...recording(6), id: "second" }),
  "a recording saved again": (library) => library.addRecording(recording(6)),
  "hiding a trail": (library) => library.updateTrail("ride", { visible: false }),
  "a new waypoint": (library) => library.saveWaypoints([waypointWithDefaults({ lat: 1, lon: 1, name: "Own" }, "own")]),
  "editing waypoints": (library, old) =>
    library.saveWaypoints(old.waypoints.map((kept) => ({ ...kept, alertOn: false }))),
};

describe.each([
  ["a kill", true],
  ["a failure", false],
])("%s at each write", (_, killed) => {
  it.each(Object.keys(CHANGES))("leaves %s whole or absent", async (name) => {
    const clean = await stocked();
    const before = await clean.phone.survey();
    await CHANGES[name](clean.library, clean.old);
    const after = await clean.phone.survey();
    expect(after).not.toEqual(before);

    for (let failAt = 0; ; failAt++) {
      const { phone, old } = await stocked();
      const filesBefore = [...phone.disk.files.keys()];
      const failed = await CHANGES[name](phone.open({ failAt, killed }), old).then(
        () => false,
        () => true,
      );
      expect(failed).toBe(phone.tripped);
      if (!failed) return expect(failAt).toBeGreaterThan(1);
      // The start that clears up may be killed too.
      await phone
        .open({ failAt: failAt % 3, killed })
        .loadTrails()
        .catch(() => {});
      phone.faults = [];
      expect(name === "an import" ? [before] : [before, after]).toContainEqual(await phone.survey());
      expect(phone.faults).toEqual([]);
      if (name === "an import") expect([...phone.disk.files.keys()]).toEqual(filesBefore);
      await CHANGES[name](phone.open(), old);
      expect(await phone.survey()).toEqual(after);
    }
  });
});

describe("deleting a trail with its waypoints", () => {
  async function withPhoto() {
    const { phone, library, old } = await stocked();
    const waypoints = old.waypoints.map((kept) => ({ ...kept, photoFile: "media/photo.jpg" }));
    await phone.disk.write("media/photo.jpg", "JPEG");
    await library.saveWaypoints(waypoints);
    const remove = (options) => phone.open(options).remove(old.trails[1].id, waypoints);
    const state = async () => [...(await phone.survey()), phone.disk.files.size];
    return { phone, remove, state };
  }
  const AFTER = ["Old route true", "Ride of 4 true", 5];

  it("is whole or absent, photo included, after a kill at each write", async () => {
    for (let failAt = 0; ; failAt++) {
      const { phone, remove, state } = await withPhoto();
      const before = await state();
      await remove({ failAt, killed: true }).catch(() => {});
      expect(await state()).toEqual(failAt === 0 ? before : AFTER);
      expect(phone.faults).toEqual([]);
      if (!phone.tripped) return expect(failAt).toBeGreaterThan(4);
    }
  });

  it("works on a full disk", async () => {
    const { remove, state } = await withPhoto();
    await remove({ failAt: 0 });
    expect(await state()).toEqual(AFTER);
  });
});

it("changes no file when the disk fills during an edit of several", async () => {
  const { phone, library, old } = await stocked();
  const added = await library.addImport(content("New"), "new.gpx");
  const before = await phone.survey();
  const silenced = [...old.waypoints, ...added.waypoints].map((kept) => ({ ...kept, alertOn: false }));
  await expect(phone.open({ failAt: 1 }).saveWaypoints(silenced)).rejects.toThrow("No space");
  expect(await phone.survey()).toEqual(before);
});

describe("a file that can't be used", () => {
  const flip = (bytes) => void (bytes[40] ^= 1);

  it.each([
    ["a flipped bit", flip],
    ["a lost end", (bytes) => bytes.subarray(0, -4)],
    ["zeros", (bytes) => bytes.fill(0)],
    ["no content", () => new Uint8Array()],
  ])("is set aside for %s, is reported, and loses only itself", async (_, damage) => {
    const { phone, old } = await stocked();
    await phone.alter("library/lines/ride", damage);
    const damaged = await phone.disk.read("library/lines/ride");
    await expect(phone.open().loadLine("ride")).rejects.toThrow("no longer in your library");
    expect(phone.faults).toEqual(["damaged"]);
    const [aside] = await phone.disk.list("library/damaged");
    expect(await phone.disk.read(`library/damaged/${aside}`)).toEqual(damaged);
    expect(await phone.open().loadTrails()).toEqual(old.trails);
  });

  it("costs one import's waypoints and no others", async () => {
    const { phone, library, old } = await stocked();
    const added = await library.addImport(content("New"), "new.gpx");
    await phone.alter(`library/waypoints/${old.waypoints[0].sourceFile.id}`, flip);
    expect(await phone.open().loadWaypoints()).toEqual(added.waypoints);
    expect(phone.faults).toEqual(["damaged"]);
  });

  it("costs a ride only its labels when it is the summary, and the index is lost too", async () => {
    const { phone } = await stocked();
    await phone.disk.remove("library/index");
    await phone.alter("library/trails/ride", flip);
    expect(await phone.open().loadTrails()).toContainEqual(
      expect.objectContaining({ id: "ride", name: "Recovered track", pointCount: 4 }),
    );
  });

  it("is left alone when a newer version wrote it", async () => {
    const { phone, library, old } = await stocked();
    await phone.alter(`library/waypoints/${old.waypoints[0].sourceFile.id}`, (bytes) => void bytes[4]++);
    const files = structuredClone(phone.disk.files);
    expect(await library.loadWaypoints()).toEqual([]);
    await expect(library.saveWaypoints(old.waypoints)).rejects.toThrow("newer version");
    expect(phone.faults).toEqual(["newer"]);
    expect(phone.disk.files).toEqual(files);
  });

  it("is never written over after a failed read", async () => {
    const { phone, library, old } = await stocked();
    const before = await phone.survey();
    phone.rows.clear();
    const read = vi.spyOn(phone.disk, "read").mockRejectedValue(new Error("Locked"));
    expect([await library.loadTrails(), await library.loadWaypoints()]).toEqual([[], []]);
    await expect(library.saveWaypoints([old.waypoints[0]])).rejects.toThrow("could not be read");
    read.mockRestore();
    expect(phone.faults).toContain("unreadable");
    expect(await phone.survey()).toEqual(before);
  });
});
