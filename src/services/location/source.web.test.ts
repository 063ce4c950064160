import { afterEach, beforeEach, expect, test, vi } from "vitest";

import type { Fix } from "@/types/geo";

import { locationSource } from "./source.web";

vi.mock("react-native", () => ({ Platform: { OS: "web" } }));

const NOTICE = { title: "", body: "" };
const geolocation = { watchPosition: vi.fn(), clearWatch: vi.fn() };
let fixes: Fix[];

function report(latitude: number) {
  const coords = {
    latitude,
    longitude: 7,
    accuracy: 5,
    speed: 10,
    heading: NaN,
    altitude: 800,
    altitudeAccuracy: null,
  };
  geolocation.watchPosition.mock.lastCall?.[0]({ coords, timestamp: 0 });
}

beforeEach(async () => {
  vi.useFakeTimers();
  vi.stubGlobal("navigator", { geolocation });
  geolocation.watchPosition.mockReset().mockReturnValue(1);
  fixes = [];
  locationSource.onDelivery(async (delivered) => void fixes.push(...delivered));
  await locationSource.run("screen", NOTICE);
});

afterEach(() => locationSource.run("off", NOTICE));

test("one watcher serves both modes", async () => {
  await locationSource.run("background", NOTICE);
  expect(geolocation.watchPosition).toHaveBeenCalledOnce();
});

test("a position that holds is repeated each second as standing still, until the feed is off", async () => {
  report(46);
  vi.advanceTimersByTime(3500);
  await locationSource.run("off", NOTICE);
  vi.advanceTimersByTime(5000);
  expect(fixes.map(({ lat, speedMps }) => [lat, speedMps])).toEqual([
    [46, 10],
    [46, 0],
    [46, 0],
    [46, 0],
  ]);
  expect(fixes[3].at - fixes[2].at).toBe(1000);
});

test("reports that come a little late are not padded", () => {
  for (const latitude of [1, 2, 3]) {
    report(latitude);
    vi.advanceTimersByTime(1200);
  }
  expect(fixes).toMatchObject([1, 2, 3].map((lat) => ({ lat, headingDeg: null, altM: 800 })));
});

test("nothing is made up once the browser has lost the position", () => {
  report(46);
  geolocation.watchPosition.mock.lastCall?.[1]({ code: 2, PERMISSION_DENIED: 1 });
  vi.advanceTimersByTime(30_000);
  report(47);
  expect(fixes.map(({ lat }) => lat)).toEqual([46, 47]);
});
