import type { AxiosResponse, AxiosStatic } from "axios";

import { openApp } from "./support/open-app";
import { phone } from "./support/phone";
import { drive, north } from "./support/ride";

const load = (...names: string[]) => Object.assign({}, ...names.map((name) => jest.requireActual(name)));

beforeEach(() => phone.reset());
afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

test("a recording says why its positions stopped, and exports with the waypoint marked during it", async () => {
  const { screen, press, run, type } = await openApp();
  const app = load("@/tasks/ride-control", "@/tasks/library-actions");
  await run(app.startRecording);
  await run(() => drive(0, 100));
  await press("Add a waypoint here");
  await type("Name", "Locked gate");
  await press("Save");

  for (const [loss, words] of [
    [{ servicesOn: false }, "Location services are off"],
    [{ precise: false }, "Location is only approximate"],
    [{ permission: "denied" }, "Location has stopped"],
  ] as const) {
    await run(phone.lock);
    Object.assign(phone.device, loss);
    await run(phone.unlock);
    await run(() => phone.pass(20_000).then(() => jest.advanceTimersByTimeAsync(1000)));
    expect(screen.getByText(words)).toBeTruthy();

    await run(phone.lock);
    phone.grantLocation();
    await run(phone.unlock);
    await run(() => phone.deliver(Array(5).fill(north(100))));
    expect(screen.queryByText("No alerts and no recording until it is back")).toBeNull();
  }

  await run(async () => app.exportTrail(await app.saveRecording({ name: "Out", notes: "" })));
  expect(phone.device.sharedOut[0].text).toContain("<name>Locked gate</name>");
});

test("a server that drops in mid-call for a search, a route or fuel is named, and a retry carries on", async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = "https://maps.example";
  const [here, there] = [north(0), north(200_000)];
  const replies = {
    "/search": [{ id: "1", name: "Far well", kind: "water", near: null, ...there }],
    "/route": { geometry: [here, there], distanceM: 200_000, durationSec: 15_000, dirtPct: 87 },
    "/fuel": [{ id: "2", name: "Oasis", source: "test", ...north(90_000) }],
  };
  let waiting = [];
  const axios: AxiosStatic = jest.requireActual("axios");
  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const answer = (data) => resolve({ status: 200, data } as AxiosResponse);
      const whole = JSON.stringify(replies[config.url!] ?? null);
      waiting.push({
        answer: () => answer(whole),
        cutShort: () => answer(whole.slice(0, -9)),
        drop: () => reject(new axios.AxiosError("Network Error", "ERR_NETWORK", config)),
      });
    });
  const { screen, press, run, type } = await openApp();
  const app = load("@/store/vehicle-store", "@/store/library-store");
  async function server(outcome: "answer" | "cutShort" | "drop") {
    await run(() => jest.advanceTimersByTimeAsync(400));
    const calls = waiting;
    waiting = [];
    await run(() => calls.forEach((call) => call[outcome]()));
    await run();
  }
  await run(() => app.saveVehicle({ rangeKm: 300, fuelPct: 50, reservePct: 15 }));

  await press(/^Search/);
  await type(/place/i, "well");
  await server("drop");
  expect(screen.getByText(/^The server can't be reached/)).toBeTruthy();
  expect(screen.getByDisplayValue("well")).toBeTruthy();
  await press("Try again");
  await server("answer");
  await press(/^Far well/);
  await run(() => phone.deliver([here, here]));

  await server("cutShort");
  expect(screen.getAllByText("The server's answer could not be read.")).not.toEqual([]);
  await press("Try again");
  await server("answer");

  await server("drop");
  expect(screen.getByText(/^Couldn't look up fuel/)).toBeTruthy();
  await press("Save");
  expect(app.useLibraryStore.getState().trails).toMatchObject([{ plan: { fuelOutcome: "unchecked" } }]);
  await press("Try again");
  await server("answer");
  expect(screen.getByText("Refuel at Oasis")).toBeTruthy();
});
