import { setImmediate } from "node:timers/promises";
import { expect, it } from "vitest";

import { DAWN, hazardAt, TestRide } from "@test/support/test-ride";

import { MemoryDisk } from "@/services/storage/memory-disk";

const figures = (ride) => ride.session.state.recording.recorder.figures;

async function recording(disk = new MemoryDisk(), waypoints = []) {
  const ride = await TestRide.start(waypoints, [0, 0], disk);
  await ride.session.record("ride", DAWN);
  return ride;
}

it("brings a killed recording back paused and whole, and says so once", async () => {
  const ride = await recording();
  await ride.driveTo([0, 500]);
  const { distanceM } = figures(ride);
  await ride.launch();
  expect(ride.restored.wasKilled).toBe(true);
  await ride.driveTo([0, 900]);
  await ride.launch();
  expect(ride.restored.wasKilled).toBe(false);
  expect(ride.session.state.recording).toMatchObject({ status: "paused", interruption: "killed" });
  expect(figures(ride).points).toBe(50);
  expect(figures(ride).distanceM).toBeCloseTo(distanceM, 1);
});

it("does not call a recording that the rider paused interrupted", async () => {
  const ride = await recording();
  await ride.driveTo([0, 100]);
  await ride.session.command({ type: "pause" });
  await ride.launch();
  expect(ride.session.state.recording).toMatchObject({ status: "paused", interruption: null });
});

it("reports a full disk once, still alerts, and writes every point when there is room again", async () => {
  const disk = new MemoryDisk();
  const ride = await recording(disk, [hazardAt("Ditch", 0, 400)]);
  await ride.driveTo([0, 100]);
  disk.append = async (name, text) => {
    await MemoryDisk.prototype.append.call(disk, name, text.slice(0, text.length / 2));
    throw new Error("ENOSPC");
  };
  await ride.driveTo([0, 300]);
  expect([ride.of("storageFailed").length, ride.session.storageFailing, ride.alerts]).toEqual([1, true, ["Ditch"]]);
  expect((await ride.session.readRecording()).line.lat).toHaveLength(30);

  delete disk.append;
  await ride.driveTo([0, 400]);
  expect(ride.session.storageFailing).toBe(false);
  await ride.launch();
  expect(figures(ride)).toMatchObject({ points: 40, segments: 1 });
});

it("raises an alert while an earlier write is still stuck", async () => {
  const ride = await recording(new MemoryDisk(), [hazardAt("Ditch", 0, 400)]);
  ride.disk.write = () => new Promise(() => {});
  for (const fix of ride.legTo([0, 250])) void ride.session.deliver([fix], fix.at);
  expect(ride.alerts).toEqual(["Ditch"]);
});

it("starts a recording at once on a disk that is slower than the fixes", async () => {
  const ride = await TestRide.start([]);
  const writes = [];
  ride.disk.write = (...file) =>
    new Promise((resolve) => writes.push(() => resolve(MemoryDisk.prototype.write.apply(ride.disk, file))));
  async function twoFixesAndOneWrite() {
    for (let i = 0; i < 2; i++) void ride.report(0, 0);
    await setImmediate();
    writes.shift()();
  }
  for (let i = 0; i < 20; i++) await twoFixesAndOneWrite();
  void ride.session.record("ride", DAWN);
  for (let i = 0; i < 4; i++) await twoFixesAndOneWrite();
  expect(ride.session.state.recording?.status).toBe("recording");
});

it("keeps the recording when the ride's state file is damaged", async () => {
  const ride = await recording();
  await ride.driveTo([0, 200]);
  await ride.disk.write("ride/state.json", '{"version":1,"ri');
  await ride.launch();
  expect([ride.restored.unreadable, figures(ride).points]).toEqual([["state"], 20]);
});

it("carries on alerting when the followed track can no longer be read", async () => {
  const ride = await TestRide.start([hazardAt("Ditch", 0, 0)]);
  await ride.follow([
    [0, -600],
    [0, 600],
  ]);
  ride.lines.clear();
  await ride.launch();
  expect(ride.restored.unreadable).toEqual(["trail"]);
  expect(ride.session.state).toMatchObject({ following: null, alertsOnly: "app" });
});

it("leaves nothing to restore after a recording has ended", async () => {
  const ride = await recording();
  await ride.driveTo([0, 200]);
  await ride.session.endRecording();
  await ride.launch();
  expect([ride.session.state.recording, await ride.disk.list("recordings")]).toEqual([null, []]);
});

it.each([
  ["its header is damaged", (text) => text.replace("recordingLog", "\0\0"), [], 20],
  ["its header is misspelt", (text) => text.replace("recordingLog", "recordingLag"), [], 20],
  ["it is from a newer release", (text) => text.replace('"recordingLog":2', '"recordingLog":3'), ["log"], undefined],
  ["it is all noise", (text) => "#".repeat(text.length), ["log"], undefined],
  ["it is cut in its header", (text) => text.slice(0, 9), ["log"], undefined],
])("keeps a log when %s, and restores what it can", async (_, spoil, unreadable, points) => {
  const ride = await recording();
  await ride.driveTo([0, 200]);
  const spoilt = spoil(new TextDecoder().decode(await ride.disk.read("recordings/ride.log")));
  await ride.disk.write("recordings/ride.log", spoilt);
  await ride.launch();
  expect([ride.restored.unreadable, ride.session.state.recording?.recorder.figures.points]).toEqual([
    unreadable,
    points,
  ]);
  expect([...ride.disk.files.keys()].filter((name) => name.endsWith("/ride.log"))).toHaveLength(1);
});
