import { expect, test } from "vitest";

import type { Cue } from "@/types/cue";

import { CueBacklog, MAX_WAITING_INFO } from "./cue-backlog";

function cue(distanceM: number, fields: Partial<Cue> = {}): Cue {
  return { tone: "info", urgent: false, distanceM: () => distanceM, isDue: () => true, speech: null, ...fields };
}
const hazard = (distanceM: number) => cue(distanceM, { tone: "danger", urgent: true });

function turns(cues: Cue[]) {
  const backlog = new CueBacklog();
  backlog.add(cues);
  const taken: Cue[] = [];
  for (let next = backlog.takeNext(); next; next = backlog.takeNext()) taken.push(next);
  return taken;
}

test("urgent cues go first, then the nearest", () => {
  const taken = turns([cue(50), hazard(900), cue(10), hazard(300)]);
  expect(taken.map((each) => each.distanceM())).toEqual([300, 900, 10, 50]);
});

test("cues with no place keep their order", () => {
  const [lost, back] = [cue(0), cue(0)];
  expect(turns([lost, back])).toEqual([lost, back]);
});

test("nearness is taken at each turn", () => {
  let distanceM = 300;
  const closing = cue(0, { distanceM: () => distanceM });
  const backlog = new CueBacklog();
  backlog.add([cue(100), cue(200), closing]);
  backlog.takeNext();
  distanceM = 150;
  expect(backlog.takeNext()).toBe(closing);
});

test("a crowd sheds only its farthest plain information", () => {
  const distances = Array.from({ length: 30 }, (_, index) => 30 - index);
  const taken = turns(distances.flatMap((m) => [cue(m), hazard(m), cue(m, { tone: "speedLimit" })]));
  const distancesOf = (tone: string) => taken.filter((each) => each.tone === tone).map((each) => each.distanceM());
  expect(distancesOf("danger")).toHaveLength(30);
  expect(distancesOf("speedLimit")).toHaveLength(30);
  expect(distancesOf("info")).toEqual(distances.reverse().slice(0, MAX_WAITING_INFO));
});
