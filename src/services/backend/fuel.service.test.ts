import { AxiosError, type AxiosResponse } from "axios";
import { expect, test, vi } from "vitest";

import { type FuelStation, fuelQuerySchema } from "@/lib/api/fuel";
import { moveBy, wrapDegrees } from "@/lib/geo/sphere";
import { HOME, lineThrough, type Metres } from "@test/support/ride-simulator";

import { fetchStationsAlong } from "./fuel.service";
import { http } from "./http";

vi.mock("./address", () => ({ SERVER_URL: "http://localhost" }));

const DIAGONAL = Array.from({ length: 501 }, (_, km): Metres => [km * 707, km * 707]);
const { signal } = new AbortController();

/** Answers as the server does, with a cap of its own. */
function serve(stations: FuelStation[], cap: number, failingCall = Infinity) {
  let calls = 0;
  http.defaults.adapter = async (config) => {
    if (++calls === failingCall) throw new AxiosError("Network Error");
    const [west, south, east, north] = fuelQuerySchema.parse(config.params).bbox;
    const data = stations.filter(
      ({ lat, lon }) =>
        lat >= south && lat <= north && Math.abs(wrapDegrees(lon - (west + east) / 2)) <= (east - west) / 2,
    );
    if (data.length <= cap) return { status: 200, data } as AxiosResponse;
    throw new AxiosError("", "", config, null, { status: 422, data: { error: "tooManyStations" } } as AxiosResponse);
  };
}

test.each([
  ["in Morocco", HOME],
  ["in the far north", { lat: 68, lon: 20 }],
  ["over the antimeridian", { lat: -17, lon: 179 }],
])("no station within 5 km of a 500 km route %s is missed, though boxes are refused", async (_, origin) => {
  const line = lineThrough([DIAGONAL], origin);
  const stations = Array.from({ length: 4 * 501 }, (_, n) => {
    const [point, angle] = [{ lat: line.lat[n >> 2], lon: line.lon[n >> 2] }, (n * Math.PI) / 2];
    return { id: String(n), name: "", source: "", ...moveBy(point, 5000 * Math.cos(angle), 5000 * Math.sin(angle)) };
  });
  serve(stations, 150);
  expect(await fetchStationsAlong(line, signal)).toHaveLength(stations.length);
});

test("one box that fails fails the whole look-up", async () => {
  serve([], 1, 3);
  await expect(fetchStationsAlong(lineThrough([DIAGONAL]), signal)).rejects.toMatchObject({ code: "unreachable" });
});
