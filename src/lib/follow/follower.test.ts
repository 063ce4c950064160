import { describe, expect, it } from "vitest";

import {
  asLogged,
  circuit,
  fixesOf,
  lineThrough,
  meander,
  type Metres,
  type Moment,
  type Receiver,
  retrace,
  rideAlong,
  standAt,
  thereAndBack,
} from "../../../test/support/ride-simulator";
import { buildCourse, type Course } from "./course";
import { followStateSchema, reverseFollow, START_FOLLOWING, stepFollow } from "./follower";

/** The state goes through JSON at every fix, as it does when the app is killed. */
function follow(course: Course, moments: Moment[], receiver: Receiver = {}, from = START_FOLLOWING) {
  let state = from;
  const steps = fixesOf(moments, receiver).map((fix) => {
    const step = stepFollow(state, fix, course);
    state = followStateSchema.parse(JSON.parse(JSON.stringify(step.state)));
    return { ...step.progress!, trueM: fix.truth.doneM };
  });
  const scored = steps.filter(({ trueM }) => trueM !== null);
  const right = scored.filter(({ doneM, trueM }) => Math.abs(doneM - trueM!) <= 30);
  return { state, steps, last: steps.at(-1)!, shareRight: right.length / scored.length };
}

const courseOf = (...segments: Metres[][]) => buildCourse(lineThrough(segments), false);
const whole = (path: Metres[], speedMps = 12) => ({ segments: [path], moments: rideAlong(path, speedMps) });
const withStops = (moments: Moment[], seconds: number[]) =>
  moments.flatMap((moment, second) => (seconds.includes(second) ? standAt(moment, 400) : moment));
const trail = meander(1, 301);
const lap = circuit(1);
const LAP_M = courseOf(lap).lengthM;
const eight = circuit(1, 400).map((_, i): Metres => [
  700 * Math.sin((i * Math.PI) / 200),
  200 * Math.sin((i * Math.PI) / 100),
]);
const hairpins = Array.from({ length: 20 }, (_, i): Metres => [(i + 1) & 2 ? 200 : 0, 15 * (i >> 1)]);
const box: Metres[] = [
  [0, 0],
  [3000, 0],
  [3000, 400],
  [0, 400],
];
const carPark: Metres[] = [
  [0, 0],
  [5, -60],
  [0, 0],
];
const stretches = [trail.slice(0, 101), [trail[150]], trail.slice(200)];
const knotted = [...trail.slice(0, 100), ...asLogged(Array(400).fill(trail[100]), 1), ...trail.slice(101)];

const RIDES: Record<string, { segments: Metres[][]; moments: Moment[] }> = {
  "a winding trail": whole(trail),
  "a winding trail at walking pace": whole(trail.slice(0, 80), 1.2),
  "an out-and-back": whole(thereAndBack(trail)),
  "an out-and-back at 130 km/h": whole(thereAndBack(meander(2, 900)), 36),
  "an out-and-back ridden twice": whole(thereAndBack(thereAndBack(trail))),
  "twenty logged laps": whole(asLogged(circuit(20, 100), 3, 2), 15),
  "a first lap ridden on the line of the second": {
    segments: [[...lap, ...circuit(1, 200, 310)]],
    moments: rideAlong(lap, 12).map((moment) => ({
      ...moment,
      place: [moment.place[0] * 1.033, moment.place[1] * 1.033],
    })),
  },
  "a figure of eight, twice": whole([...eight, ...eight]),
  "switchbacks 15 m apart": whole(hairpins, 5),
  "points kilometres apart": whole(box, 20),
  "each point written three times": whole(trail.flatMap((place) => [place, place, place])),
  "a trail joined halfway": { segments: [trail], moments: rideAlong(trail.slice(150), 12, 1500) },
  "a knot left by a standing logger": {
    segments: [knotted],
    moments: [
      ...rideAlong(trail.slice(0, 98), 12),
      ...rideAlong(trail.slice(97, 105), 12, null),
      ...rideAlong(trail.slice(104), 12, courseOf(knotted).lengthM - 1960),
    ],
  },
  "a turn-round": {
    segments: [trail],
    moments: [...rideAlong(trail, 12).slice(0, 200), ...retrace(rideAlong(trail, 12).slice(0, 200))],
  },
  "switchbacks ridden back down": {
    segments: [hairpins],
    moments: [...rideAlong(hairpins, 5), ...retrace(rideAlong(hairpins, 5))],
  },
  "a short cut": {
    segments: [box],
    moments: [
      ...rideAlong(
        [
          [0, 0],
          [1000, 0],
        ],
        10,
      ),
      ...rideAlong(
        [
          [1000, 0],
          [1000, 400],
        ],
        10,
        null,
      ),
      ...rideAlong(
        [
          [1000, 400],
          [0, 400],
        ],
        10,
        5400,
      ),
    ],
  },
  "a short cut across the second of three laps": {
    segments: [circuit(3)],
    moments: [
      ...rideAlong(circuit(3).slice(0, 251), 12),
      ...rideAlong([lap[50], lap[150]], 12, null),
      ...rideAlong(circuit(3).slice(350), 12, 1.75 * LAP_M),
    ],
  },
  "gaps and a one-point segment": {
    segments: stretches,
    moments: [
      ...rideAlong(stretches[0], 10),
      ...rideAlong(trail.slice(100, 201), 10, null),
      ...rideAlong(stretches[2], 10, 1000),
    ],
  },
  "stops on the way out": {
    segments: [thereAndBack(trail)],
    moments: withStops(rideAlong(thereAndBack(trail), 12), [60, 150, 235]),
  },
  "stops on each lap": { segments: [circuit(3)], moments: withStops(rideAlong(circuit(3), 12), [50, 200, 380]) },
  "a stop on the way back": {
    segments: [thereAndBack(trail)],
    moments: withStops(rideAlong(thereAndBack(trail), 12), [300]),
  },
  "laps, with a wander round the car park first and an overshoot last": {
    segments: [circuit(2)],
    moments: [
      ...rideAlong(carPark, 2).map((moment) => ({ ...moment, doneM: 0 })),
      ...rideAlong(circuit(2), 12),
      ...rideAlong(
        [
          [0, 0],
          [0, 55],
        ],
        2,
      ).map((moment) => ({ ...moment, doneM: 2 * LAP_M })),
    ],
  },
};

const RECEIVERS: Record<string, Receiver> = {
  "a good receiver": {},
  "no speed or heading": { bare: true },
  "a fix every 4 s": { everySec: 4 },
  "5 m of error": { errorM: 5 },
  "the antimeridian": { origin: { lat: -17, lon: 179.999 } },
  "80° north": { origin: { lat: 80, lon: 20 } },
};

describe.each(Object.entries(RECEIVERS))("distance done with %s", (_, receiver) => {
  it.each(Object.entries(RIDES))("is right on %s", (__, { segments, moments }) => {
    const course = buildCourse(lineThrough(segments, receiver.origin), false);
    for (let seed = 1; seed <= Number(process.env.SEEDS ?? 3); seed++) {
      expect(follow(course, moments, { ...receiver, seed }).shareRight, `seed ${seed}`).toBeGreaterThanOrEqual(0.97);
    }
  });
});

describe("stepFollow", () => {
  const outAndBack = courseOf(thereAndBack(trail));

  it("puts a rider who waits just short of a loop's start at 0", () => {
    const { steps } = follow(courseOf(lap), standAt({ place: [5, -60], doneM: 0 }, 60));
    expect(new Set(steps.map(({ doneM }) => doneM))).toEqual(new Set([0]));
  });

  it("takes the homeward leg for a rider who joins an out-and-back heading home", () => {
    expect(follow(outAndBack, rideAlong(thereAndBack(trail).slice(400), 12, 4000)).shareRight).toBeGreaterThan(0.99);
  });

  it("finds the homeward leg after a dropout across the far end", () => {
    const fixes = fixesOf(rideAlong(thereAndBack(trail), 10)).filter((_, second) => second < 250 || second > 360);
    let state = START_FOLLOWING;
    for (const fix of fixes) {
      const step = stepFollow(state, fix, outAndBack);
      state = step.state;
      expect(Math.abs(step.progress!.doneM - fix.truth.doneM!)).toBeLessThan(30);
    }
  });

  it.each([
    ["leg", thereAndBack(trail)],
    ["lap", circuit(5)],
  ])("keeps its %s when the app is closed for an hour", (_, path) => {
    const course = courseOf(path);
    const moments = rideAlong(path, 12);
    const { state } = follow(course, moments.slice(0, 100));
    const [fix] = fixesOf(standAt(moments[98], 1));
    const { progress } = stepFollow(state, { ...fix, at: fix.at + 3_600_000 }, course);
    expect(Math.abs(progress!.doneM - fix.truth.doneM!)).toBeLessThan(10);
  });

  it("keeps the outward leg over a short way back, and takes the homeward leg when the rider gives up", () => {
    const out = rideAlong(trail.slice(0, 101), 10);
    const { steps, last } = follow(outAndBack, [...out, ...retrace(out).slice(0, 60)]);
    expect(steps[108].backwards).toBe(true);
    expect(Math.abs(steps[108].doneM - 910)).toBeLessThan(15);
    expect(last.backwards).toBe(false);
    expect(Math.abs(last.leftM - 400)).toBeLessThan(15);
  });

  it("does not take a fix that is too poor", () => {
    const [fix] = fixesOf(rideAlong(trail, 10));
    expect(stepFollow(START_FOLLOWING, { ...fix, accuracyM: 300 }, outAndBack)).toEqual({
      state: START_FOLLOWING,
      progress: null,
    });
  });

  it("follows a course of one point", () => {
    const { last } = follow(
      courseOf([[0, 0]]),
      rideAlong(
        [
          [0, 0],
          [0, 101],
        ],
        10,
      ),
      { errorM: 0 },
    );
    expect(last).toMatchObject({ doneM: 0, leftM: 0, offTrackM: expect.closeTo(100, 1) });
  });
});

describe("reverseFollow", () => {
  it("keeps the rider on the same leg of an out-and-back", () => {
    const line = lineThrough([thereAndBack(trail)]);
    const out = rideAlong(trail.slice(0, 101), 10);
    const { state } = follow(buildCourse(line, false), out);
    const home = retrace(out).map((moment) => ({ ...moment, doneM: 6000 - moment.doneM! }));
    expect(follow(buildCourse(line, true), home, {}, reverseFollow(state, 6000)).shareRight).toBe(1);
  });

  it("starts a loop the other way when reversed at its trailhead", () => {
    const { state } = follow(courseOf(lap), standAt({ place: [0, 0], doneM: 0 }, 20));
    const ride = rideAlong([...lap].reverse(), 10);
    expect(follow(buildCourse(lineThrough([lap]), true), ride, {}, reverseFollow(state, LAP_M)).shareRight).toBe(1);
  });
});
