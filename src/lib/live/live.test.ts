import { describe, expect, test } from "vitest";

import { dialled, dropped, dueStep, hurried, NEW_LINK, pinged, ponged } from "./link";
import { rosterAfter, rosterOf, seenAt } from "./roster";
import { positionDue } from "./sharing";

const NOON = Date.UTC(2026, 5, 1, 12);
const HOUR_MS = 3600_000;

describe("the link", () => {
  test("backs off to 30 s, also from a server that accepts and then closes", () => {
    let link = NEW_LINK;
    const waitsMs = Array.from({ length: 7 }, () => (link = dropped(ponged(dialled(link, 0), 0), 0, 1)).forMs);
    expect(waitsMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
    const lasted = ponged(pinged(ponged(dialled(link, 0), 0), 0), 0);
    expect(dropped(lasted, 0, 0).forMs).toBe(500);
  });

  test("is not held up by a clock that is set back", () => {
    expect(dueStep(dropped(NEW_LINK, NOON, 1), NOON - HOUR_MS)).toBe("dial");
  });

  test("when hurried, still gives an awaited answer its time", () => {
    const links = [dropped(NEW_LINK, 0, 1), dialled(NEW_LINK, 0), ponged(NEW_LINK, 0), pinged(NEW_LINK, 0)];
    expect(links.map((link) => dueStep(hurried(link), 1))).toEqual(["dial", null, "ping", null]);
  });
});

describe("a position", () => {
  const fixAt = (at: number) => ({ lat: 1, lon: 2, at, accuracyM: 5, speedMps: 0, headingDeg: null, altM: null });

  test.each([
    ["the phone's clock", NOON - HOUR_MS],
    ["the satellites", NOON],
  ])("stamped by %s is sent with its true age, though the phone is an hour slow", (_, now) => {
    const due = (ageMs: number) => positionDue(fixAt(now - ageMs), null, NOON - HOUR_MS, HOUR_MS);
    expect([due(30_000), due(30_001)]).toEqual([{ lat: 1, lon: 2, at: NOON - 30_000 }, null]);
  });

  test("is sent once on a socket", () => {
    expect(positionDue(fixAt(NOON), { fixAt: NOON, at: NOON }, NOON + 6000, 0)).toBeNull();
  });
});

describe("the roster", () => {
  const roster = rosterOf([{ userId: "a", displayName: "Ana", sharing: true, lastLat: 0, lastLon: 0, lastAt: NOON }]);

  test.each([
    [-1000, 0, false],
    [120_000, 120_000, false],
    [120_001, 120_001, true],
    [24 * HOUR_MS, 24 * HOUR_MS, true],
    [24 * HOUR_MS + 1, null, false],
  ])("%i ms on, a position's age is %s and stale is %s", (afterMs, lastSeenMs, stale) => {
    const position = lastSeenMs === null ? null : { lat: 0, lon: 0, at: NOON };
    expect(seenAt(roster.a, NOON + afterMs)).toMatchObject({ lastSeenMs, stale, position });
  });

  test("follows names and leavers, and keeps a position through a repeated join", () => {
    expect(rosterAfter(roster, { type: "member_joined", userId: "a", displayName: "Ana" })).toBe(roster);
    expect(rosterAfter(roster, { type: "member_renamed", userId: "a", displayName: "Zoë" }).a.displayName).toBe("Zoë");
    expect(rosterAfter(roster, { type: "member_left", userId: "a", removed: false })).toEqual({});
  });
});
