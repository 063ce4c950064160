import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";
import { WaveFile } from "wavefile";

const KINDS = ["danger", "speed-limit", "off-track", "info"];
const FRAME_MS = 10;
const HEADSET_WAKES_MS = 300;

function load(name: string) {
  const wave = new WaveFile(readFileSync(`assets/tones/${name}.wav`));
  const samples = Array.from(wave.getSamples(), (sample) => sample / 0x8000);
  const { sampleRate } = wave.fmt as { sampleRate: number };
  return { samples, sampleRate, ms: (samples.length / sampleRate) * 1000 };
}

const peakOf = (samples: number[]) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** Finds the beeps by loudness, and the pitch of each frame within them by counting zero crossings. */
function measure(name: string, skipMs = 0) {
  const { samples, sampleRate } = load(name);
  const frameLength = (sampleRate * FRAME_MS) / 1000;
  const beeps: number[][] = [[]];
  for (let start = (sampleRate * skipMs) / 1000; start < samples.length; start += frameLength) {
    const frame = samples.slice(start, start + frameLength);
    const crossings = frame.filter((sample, index) => index > 0 && sample < 0 !== frame[index - 1] < 0).length;
    if (peakOf(frame) > 0.1) beeps[beeps.length - 1].push((crossings * 500) / FRAME_MS);
    else beeps.push([]);
  }
  const found = beeps.filter((beep) => beep.length > 0);
  return {
    // A beep's first and last frames are partly silent.
    pitchesHz: found.flatMap((beep) => beep.slice(1, -1)),
    beepMs: Math.max(...found.map((beep) => beep.length * FRAME_MS)),
  };
}

const ratio = (a: number, b: number) => Math.max(a, b) / Math.min(a, b);

describe.each(KINDS.flatMap((kind) => [kind, `${kind}-lead-in`]))("%s", (name) => {
  test("is loud, does not clip, and starts and ends without a click", () => {
    const { samples } = load(name);
    expect(peakOf(samples)).toBeGreaterThan(0.85);
    expect(peakOf(samples)).toBeLessThan(0.95);
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });

  test("lies between about 1 and 3 kHz, above an engine", () => {
    const { pitchesHz } = measure(name);
    expect(Math.min(...pitchesHz)).toBeGreaterThanOrEqual(950);
    expect(Math.max(...pitchesHz)).toBeLessThanOrEqual(3000);
  });

  test("outlasts a waking headset and keeps nothing waiting long", () => {
    expect(load(name).ms).toBeGreaterThan(2 * HEADSET_WAKES_MS);
    expect(load(name).ms).toBeLessThan(name.endsWith("lead-in") ? 800 : 1600);
  });
});

const PAIRS = KINDS.flatMap((kind, index) => KINDS.slice(index + 1).map((other) => [kind, other]));

test.each(PAIRS)("%s and %s differ in both rhythm and pitch", (kind, other) => {
  for (const suffix of ["", "-lead-in"]) {
    const [a, b] = [measure(kind + suffix), measure(other + suffix)];
    expect(ratio(a.beepMs, b.beepMs)).toBeGreaterThan(1.4);
    expect(ratio(median(a.pitchesHz), median(b.pitchesHz))).toBeGreaterThan(1.15);
  }
});

test.each(KINDS)("the %s lead-in still holds a whole beep or note once a headset has lost its start", (kind) => {
  const [clipped, full] = [measure(`${kind}-lead-in`, HEADSET_WAKES_MS), measure(kind)];
  expect(clipped.beepMs).toBeGreaterThanOrEqual(Math.min(full.beepMs - FRAME_MS, 300));
  expect(ratio(Math.min(...clipped.pitchesHz), Math.min(...full.pitchesHz))).toBeLessThan(1.1);
  expect(ratio(Math.max(...clipped.pitchesHz), Math.max(...full.pitchesHz))).toBeLessThan(1.1);
});

test("the silence is silent, and long enough for a headset to catch up", () => {
  expect(peakOf(load("silence").samples)).toBe(0);
  expect(load("silence").ms).toBeGreaterThan(HEADSET_WAKES_MS);
});
