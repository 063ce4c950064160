import type { AxiosResponse, AxiosStatic } from "axios";

import { setNetwork } from "./fakes/device";
import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

type App = Awaited<ReturnType<typeof openApp>>;

const HERE = { lat: 31, lon: -5 };
/** 200 km north. */
const THERE = { lat: 32.8, lon: -5 };
const ROUTE = { geometry: [HERE, THERE], distanceM: 200_151, durationSec: 15_000, dirtPct: 87 };
const STATION = { id: "1", name: "Oasis", source: "test", lat: 31.8, lon: -5 };
const topo = (colour: string) => ({
  version: 8,
  sources: { pins: { type: "vector", tiles: ["https://maps.example/{z}/{x}/{y}"], attribution: "<a>&copy; Us</a>" } },
  layers: [{ id: "trails", type: "line", source: "pins", "source-layer": "ways", paint: { "line-color": colour } }],
});

/** By path. A string is the code of a refusal, and a path that is missing can't be reached. */
let replies: Record<string, object | string>;
let calls: string[];

function launch(): Promise<App> {
  const axios: AxiosStatic = jest.requireActual("axios");
  axios.defaults.adapter = async (config) => {
    const path = config.url!.replace("https://maps.example", "");
    calls.push(path);
    const data = replies[path];
    if (typeof data === "object") return { status: 200, data } as AxiosResponse;
    const refusal = data ? ({ status: 422, data: { error: data } } as AxiosResponse) : undefined;
    throw new axios.AxiosError("Failed", undefined, config, undefined, refusal);
  };
  return openApp();
}

const map = (app: App) => app.screen.getByTestId("maplibre-map").props;
const baseLayer = (app: App) => map(app).mapStyle.layers[0].id;
const drawn = (app: App, id: string): string =>
  app.screen.getAllByTestId("maplibre-source").find(({ props }) => props.id === id)?.props.data;

async function longPress(app: App, { lat, lon } = THERE) {
  await app.run(() => map(app).onLongPress({ nativeEvent: { lngLat: [lon, lat] } }));
  await app.run();
}

async function planFromHere() {
  const app = await launch();
  await app.run(() => phone.deliver([HERE, HERE]));
  await longPress(app);
  return app;
}

async function setVehicle(app: App) {
  await app.press("Set your vehicle to see fuel stops");
  await app.type("Range on a full tank", "300");
  await app.type("Fuel now", "50");
  await app.press("Save");
  await app.run();
}

beforeEach(() => {
  phone.reset();
  process.env.EXPO_PUBLIC_SERVER_URL = "https://maps.example";
  calls = [];
  replies = { "/styles/topo.json": topo("#000"), "/styles/topo-night.json": topo("#fff"), "/route": ROUTE };
});
afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  delete process.env.EXPO_PUBLIC_TOPO_STYLE_URL;
});

describe("the base map", () => {
  test("with no server address it is plain, and nothing is called", async () => {
    delete process.env.EXPO_PUBLIC_SERVER_URL;
    const app = await planFromHere();
    expect(baseLayer(app)).toBe("ground");
    expect(app.screen.getByText(/^Routing needs a server/)).toBeTruthy();
    expect(calls).toEqual([]);
  });

  test("out of reach it is plain with no error, and it arrives with the connection", async () => {
    const served = replies;
    replies = {};
    const app = await launch();
    await app.run(() => phone.deliver([HERE, HERE]));
    expect(baseLayer(app)).toBe("ground");
    expect(drawn(app, "rider")).toContain("Point");
    expect(app.screen.queryByText(/can't be reached/)).toBeNull();

    await app.run(() => setNetwork("NONE"));
    replies = served;
    await app.run(() => setNetwork("WIFI"));
    expect(baseLayer(app)).toBe("base-trails");
    expect(app.screen.getByText("© Us")).toBeTruthy();
  });

  test("the last good style is there after a restart, though the server now answers nonsense", async () => {
    (await launch()).screen.unmount();
    phone.killApp();
    replies = { "/styles/topo.json": { signIn: true } };
    expect(map(await launch()).mapStyle.layers).toMatchObject([{ id: "base-trails", source: "base-pins" }]);
  });

  test("a provider's style takes the server's place", async () => {
    process.env.EXPO_PUBLIC_TOPO_STYLE_URL = "https://provider.example/outdoor.json";
    replies["https://provider.example/outdoor.json"] = topo("#123456");
    expect(map(await launch()).mapStyle.layers[0].paint).toEqual({ "line-color": "#123456" });
  });

  test("satellite says so and keeps topo until there is imagery", async () => {
    replies["/styles/satellite.json"] = "noImagery";
    const app = await launch();
    for (const label of ["Layers", "Satellite"]) await app.press(label);
    expect(app.screen.getByText(/^No satellite imagery/)).toBeTruthy();
    expect(baseLayer(app)).toBe("base-trails");

    replies["/styles/satellite.json"] = { version: 8, sources: {}, layers: [{ id: "photo", type: "background" }] };
    await app.press("Satellite");
    expect(baseLayer(app)).toBe("base-photo");
  });
});

describe("the Route sheet", () => {
  test("a failed fuel look-up is a failure, and after a retry the stop stays on the map while navigating", async () => {
    const app = await planFromHere();
    expect(app.screen.getByLabelText("Time: 4 h 10 min")).toBeTruthy();
    await setVehicle(app);
    expect(app.screen.getByText(/^Couldn't look up fuel/)).toBeTruthy();
    expect(app.screen.queryByText("No fuel stop needed")).toBeNull();

    replies["/fuel"] = [STATION];
    await app.press("Try again");
    expect(app.screen.getByText("Refuel at Oasis")).toBeTruthy();
    for (const label of ["Save", "Navigate", "Start following"]) await app.press(label);
    expect(phone.feeds).toEqual(["task"]);
    expect(drawn(app, "fuel-stops")).toContain("[-5,31.8]");
    expect(jest.requireActual("@/store/library-store").useLibraryStore.getState().trails).toMatchObject([
      { kind: "route", plan: { profile: "maxOffroad", start: HERE, end: THERE, fuelStops: [STATION] } },
    ]);
  });

  test("a refusal is a toast that leaves the route and its profile", async () => {
    const app = await planFromHere();
    const line = drawn(app, "planned");
    replies["/route"] = "noWayThrough";
    await app.press("Fastest");
    expect(app.screen.getByText("There is no open way between these places.")).toBeTruthy();
    expect(app.screen.getByLabelText("Max Off-Road")).toBeChecked();
    expect(line).toContain("LineString");
    expect(drawn(app, "planned")).toBe(line);
  });

  test("offline it says so, and it plans once the connection is back", async () => {
    phone.device.network = "NONE";
    const app = await planFromHere();
    expect(app.screen.getByText("Routing needs a connection")).toBeTruthy();
    expect(calls).not.toContain("/route");
    await app.run(() => setNetwork("CELLULAR"));
    await app.run();
    expect(app.screen.getByLabelText("Dirt: 87%")).toBeTruthy();
  });

  test("a rider outside the map's data makes a pin the start", async () => {
    replies["/route"] = "startOutsideData";
    const app = await planFromHere();
    expect(app.screen.getByText(/^You are outside the map's data/)).toBeTruthy();
    replies["/route"] = ROUTE;
    await app.press("Start here");
    await longPress(app, HERE);
    await app.press("Save");
    const [{ plan }] = jest.requireActual("@/store/library-store").useLibraryStore.getState().trails;
    expect(plan).toMatchObject({ start: THERE, end: HERE, fuelOutcome: "unchecked" });
  });
});
