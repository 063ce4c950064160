import { describe, expect, it } from "vitest";

import { offTrackStateSchema, ON_TRACK, stepOffTrack } from "./off-track";

type Reading = [second: number, offTrackM: number, accuracyM?: number];

const during = (from: number, to: number, offTrackM: number, accuracyM = 5): Reading[] =>
  Array.from({ length: to - from + 1 }, (_, i) => [from + i, offTrackM, accuracyM]);

function eventsOf(...readings: Reading[][]) {
  let state = ON_TRACK;
  return readings.flat().flatMap(([second, offTrackM, accuracyM = 5]) => {
    const fix = { lat: 0, lon: 0, at: 1000 * second, accuracyM, speedMps: null, headingDeg: null, altM: null };
    const step = stepOffTrack(state, fix, offTrackM, 50);
    state = offTrackStateSchema.parse(JSON.parse(JSON.stringify(step.state)));
    return step.event ? [`${step.event} at ${second}`] : [];
  });
}

describe("stepOffTrack", () => {
  it("fires once after 10 s, says when the rider is back, and can fire again", () => {
    expect(eventsOf(during(0, 99, 51), during(100, 109, 5), during(110, 130, 80))).toEqual([
      "left at 10",
      "returned at 102",
      "left at 120",
    ]);
  });

  it("starts again when the rider touches the threshold", () => {
    expect(eventsOf(during(0, 9, 60), during(10, 10, 50), during(11, 20, 60))).toEqual([]);
  });

  it("does not count a dropout", () => {
    expect(eventsOf(during(0, 5, 60), during(120, 121, 60), during(122, 130, 10))).toEqual([]);
  });

  it("fires on sparse fixes", () => {
    expect(eventsOf(during(0, 20, 70).filter(([second]) => second % 4 === 0))).toEqual(["left at 12"]);
  });

  it("takes nothing from a fix too poor to tell, either way", () => {
    expect(eventsOf(during(0, 60, 90, 60))).toEqual([]);
    expect(eventsOf(during(0, 10, 90), during(11, 60, 10, 60))).toEqual(["left at 10"]);
  });

  it("believes a poor fix that is further off than its error", () => {
    expect(eventsOf(during(0, 20, 400, 60))).toEqual(["left at 10"]);
  });

  it("does not chatter along the edge", () => {
    const weaving = during(0, 600, 0).map(([second]): Reading => [second, 50 + 10 * Math.sin(second / 8)]);
    expect(eventsOf(weaving)).toEqual(["left at 11"]);
  });
});
