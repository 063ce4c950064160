import { describe, expect, it } from "vitest";

import { measureLine } from "@/lib/geo/polyline";
import type { Fix } from "@/types/geo";

import { fixesOf, meander, type Moment, rideAlong, seededNoise, standAt } from "../../../test/support/ride-simulator";
import { encodeEntries, type LogEntry, logHeader, readLog } from "./log";
import { breakRecorder, NEW_RECORDER, stepRecorder } from "./recorder";

const HEADER = logHeader({ id: "ride", startedAt: 7 });
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 5) }, (_, i) => i + 1);

function record(inputs: (Fix | "pause")[], from = NEW_RECORDER) {
  let recorder = from;
  const entries: LogEntry[] = [];
  for (const input of inputs) {
    const step = input === "pause" ? breakRecorder(recorder) : stepRecorder(recorder, input);
    recorder = step.recorder;
    entries.push(...step.entries);
  }
  return { recorder, entries, ...recorder.figures };
}

const east = (fromM: number, toM: number, speedMps = 10) =>
  rideAlong(
    [
      [fromM, 0],
      [toM, 0],
    ],
    speedMps,
  );
const stop = (atM: number, seconds: number) => standAt({ place: [atM, 0], doneM: null }, seconds);
const hilly = (moments: Moment[]) => moments.map((moment, i) => ({ ...moment, altM: 500 + 20 * Math.sin(i / 15) }));
const expectNear = (value: number, truth: number, share: number) =>
  expect(Math.abs(value / truth - 1), `${value} for ${truth}`).toBeLessThan(share);

describe("stepRecorder", () => {
  it("keeps a pause's gap and time out", () => {
    const fixes = fixesOf(east(0, 2501), { errorM: 0 });
    expect(record([...fixes.slice(0, 101), "pause", "pause", ...fixes.slice(150)])).toMatchObject({
      distanceM: expect.closeTo(2000, 0),
      segments: 2,
      points: 202,
      elapsedSec: 200,
      movingSec: 200,
      speedMps: 10,
      maxSpeedMps: 10,
    });
  });

  it("drops fixes worse than 30 m, and keeps the clock running", () => {
    const fixes = fixesOf(east(0, 1001), { errorM: 0 }).map((fix, i) =>
      i % 2 ? { ...fix, lat: 0, accuracyM: 30.1 } : { ...fix, accuracyM: 30 },
    );
    expect(record(fixes)).toMatchObject({
      points: 51,
      distanceM: expect.closeTo(1000, 0),
      elapsedSec: 100,
      movingSec: 100,
    });
  });

  it.each([
    ["with speeds", {}],
    ["with no speeds", { bare: true }],
    ["with no speeds and 8 m of error", { bare: true, errorM: 8 }],
    ["with no speeds and sparse fixes", { bare: true, everySec: 5 }],
    ["with noisy speeds", { errorM: 6 }],
  ])("adds nothing over half an hour of standing, %s", (_, receiver) => {
    for (const seed of SEEDS) {
      const { points, distanceM, movingSec, elapsedSec } = record(fixesOf(stop(0, 1801), { ...receiver, seed }));
      expect({ points, distanceM, elapsedSec }).toEqual({ points: 1, distanceM: 0, elapsedSec: 1800 });
      expect(movingSec).toBeLessThan(30);
    }
  });

  it.each([
    [0.6, false],
    [0.6, true],
    [1.3, false],
    [1.3, true],
    [4, false],
    [4, true],
    [25, true],
  ])("counts a ride at %f m/s in full (no speeds: %s)", (speedMps, bare) => {
    for (const seed of SEEDS) {
      const { distanceM, movingSec } = record([
        ...fixesOf(rideAlong(meander(seed, 201), speedMps), { seed, bare }),
        "pause",
      ]);
      expectNear(distanceM, 2000, 0.08);
      expectNear(movingSec, 2000 / speedMps, 0.08);
    }
  });

  it("leaves stops out of moving time when the phone gives no speed while standing", () => {
    const moments = [
      ...east(0, 1000),
      ...stop(1000, 40),
      ...east(1000, 2000),
      ...stop(2000, 600),
      ...east(2000, 3000),
      ...stop(3000, 9),
    ];
    const figures = record(fixesOf(moments).map((fix) => (fix.truth.speedMps > 0 ? fix : { ...fix, speedMps: null })));
    expectNear(figures.movingSec, 300, 0.02);
    expectNear(figures.distanceM, 3000, 0.02);
    expect(figures.speedMps).toBe(0);
  });

  it("counts a tunnel as ridden, and a dropout while parked as standing", () => {
    const fixes = fixesOf([...east(0, 2000), ...stop(2000, 600), ...east(2000, 3000)]);
    expectNear(record(fixes.filter((_, i) => i < 50 || (i > 150 && i < 210) || i > 805)).movingSec, 300, 0.03);
  });

  it("does not take one bad speed for the maximum, or for travel", () => {
    const spike = (fixes: Fix[]) => fixes.map((fix, i) => (i === 30 ? { ...fix, speedMps: 90 } : fix));
    expect(record(spike(fixesOf(east(0, 1000)))).maxSpeedMps).toBeLessThan(10.5);
    expect(record(spike(fixesOf(stop(0, 60))))).toMatchObject({ points: 1, maxSpeedMps: 0 });
  });

  it("counts a slow climb and no jitter", () => {
    const noise = seededNoise(1);
    const withAltitude = (altAt: (i: number) => number) =>
      record(fixesOf(east(0, 5000).map((moment, i) => ({ ...moment, altM: altAt(i) }))));
    expect(withAltitude((i) => 0.2 * i)).toMatchObject({ ascentM: expect.closeTo(99.8), altM: expect.closeTo(99.8) });
    expect(withAltitude(() => 1.4 * Math.sign(noise())).ascentM).toBe(0);
  });

  it("ends a segment where the rider was at the pause", () => {
    expect(record([...fixesOf(east(0, 10.5, 1), { errorM: 0 }), "pause"]).distanceM).toBeCloseTo(10, 1);
  });
});

describe("the log", () => {
  const fixes = fixesOf(hilly([...east(0, 800), ...stop(800, 30), ...east(800, 900, 1.2), ...east(900, 1500)]));
  const inputs = [...fixes.slice(0, 140), "pause" as const, ...fixes.slice(160)];
  const live = record(inputs);
  const text = HEADER + encodeEntries(live.entries);

  it("restores the live figures after any fix, and they are those of the line", () => {
    for (let count = 1; count <= inputs.length; count++) {
      const { recorder, entries, distanceM, ascentM, points, segments } = record(inputs.slice(0, count));
      const restored = readLog(HEADER + encodeEntries(entries))!;
      expect(restored).toMatchObject({ id: "ride", startedAt: 7 });
      expect(restored.recorder.figures).toEqual({ ...recorder.figures, speedMps: 0 });
      expect(measureLine(restored.line)).toMatchObject({
        distanceM,
        ascentM,
        pointCount: points,
        segmentCount: segments,
      });
    }
  });

  it("loses and doubles nothing when a write is torn anywhere and repeated", () => {
    const [before, batch, after] = [[0, 138], [138, 144], [144]].map((range) =>
      encodeEntries(live.entries.slice(...range)),
    );
    for (let cut = 0; cut <= batch.length; cut++) {
      expect(readLog(HEADER + before + batch.slice(0, cut) + batch + after)).toEqual(readLog(text));
    }
  });

  it("takes no wrong point from a line with any one bit flipped", () => {
    const [first, line, last] = live.entries.slice(0, 3).map((entry) => encodeEntries([entry]));
    const rightLines = [readLog(HEADER + first + line + last), readLog(HEADER + first + last)];
    for (let at = 1; at < line.length; at++) {
      for (let bit = 0; bit < 8; bit++) {
        const flipped = line.slice(0, at) + String.fromCharCode(line.charCodeAt(at) ^ (1 << bit)) + line.slice(at + 1);
        expect(rightLines).toContainEqual(readLog(HEADER + first + flipped + last));
      }
    }
  });

  it("carries on in a new segment after a kill in mid-write", () => {
    const torn = HEADER + encodeEntries(record(fixes.slice(0, 50)).entries).slice(0, -9);
    const { recorder } = readLog(torn)!;
    expect(recorder.figures.points).toBe(49);
    const resumed = record([...fixes.slice(60, 80), "pause"], recorder);
    expect(resumed).toMatchObject({ segments: 2, points: 69 });
    expect(readLog(torn + encodeEntries(resumed.entries))!.recorder).toEqual(resumed.recorder);
  });

  it("keeps segments apart when their break is lost", () => {
    expect(readLog(HEADER + encodeEntries(live.entries.filter(({ type }) => type !== "break")))).toEqual({
      ...readLog(text),
      entryCount: live.entries.length - 1,
    });
  });

  it("restores a recording that has no point yet", () => expect(readLog(HEADER)!.recorder).toEqual(NEW_RECORDER));

  it.each(["", HEADER.slice(0, -3), "\0\0\0", text.replace('"recordingLog":2', '"recordingLog":3')])(
    "finds nothing without its header (%#)",
    (bad) => {
      expect(readLog(bad)).toBeNull();
    },
  );
});
