import { setNetwork } from "./fakes/device";
import { connectServer, holdsTile, newServer, server, storedBytes, trailThrough } from "./offline-support";
import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

type App = Awaited<ReturnType<typeof openApp>>;

const [START, END] = [0, 0.1].map((step) => ({ lat: 31 + step, lon: -6 + step }));

const library = (): typeof import("@/store/library-store") => jest.requireActual("@/store/library-store");
const pass = (app: App, seconds: number) => app.run(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const pressLast = (app: App, label: string) =>
  app.run(() =>
    jest.requireActual("expo-router/testing-library").fireEvent.press(app.screen.getAllByLabelText(label).pop()),
  );

async function openSheet() {
  connectServer();
  await library().addRecording(trailThrough("Piste", [START, END]));
  const app = await openApp("/offline?trailId=Piste");
  await pass(app, 1);
  return app;
}

async function download(app: App) {
  await app.press("Download");
  await pass(app, 20);
}

beforeEach(() => {
  phone.reset();
  Object.assign(server, newServer());
});
afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

test("the estimate comes first, cellular holds it, and the corridor outlives its trail and its region", async () => {
  setNetwork("CELLULAR");
  const app = await openSheet();
  expect(app.screen.getByText("Estimated size")).toBeTruthy();
  await download(app);
  expect(app.screen.getByText("Paused: waiting for Wi-Fi")).toBeTruthy();
  expect(storedBytes()).toBe(0);

  await app.run(() => library().removeFromLibrary("Piste", []));
  await app.press("Use mobile data");
  await pass(app, 20);
  expect(app.screen.getByText("Ready")).toBeTruthy();
  expect(app.screen.getByText(`${(storedBytes() / 1e6).toFixed(1)} MB`)).toBeTruthy();

  phone.killApp();
  server.bounds = [1, 42, 2, 43];
  connectServer();
  const again = await openApp();
  await pass(again, 1);
  const { sources } = again.screen.getByTestId("maplibre-map").props.mapStyle;
  expect(sources["base-vector"].tiles).toHaveLength(1);
  expect(sources["base-vector"].bounds).toBeUndefined();
});

const NEW_ADDRESS = "https://new.example";

async function reopen(address?: string) {
  phone.killApp();
  connectServer(address);
  const app = await openApp("/offline");
  await pass(app, 1);
  return app;
}

function expectReaddressed({ screen }: App) {
  expect(screen.queryByText("Ready")).toBeNull();
  expect(screen.getByText(/^The map has a new address/)).toBeTruthy();
}

test("tiles at a new address end Ready, offline too, until the address comes back or a retry replaces them", async () => {
  await download(await openSheet());
  const [oldAddress, size] = [server.publicUrl, storedBytes()];
  server.publicUrl = NEW_ADDRESS;
  expectReaddressed(await reopen());
  server.up = false;
  expectReaddressed(await reopen());

  Object.assign(server, { up: true, publicUrl: oldAddress });
  expect((await reopen()).screen.getByText("Ready")).toBeTruthy();

  server.publicUrl = NEW_ADDRESS;
  const app = await reopen();
  await app.press("Try again");
  await pass(app, 20);
  expect(app.screen.getByText("Ready")).toBeTruthy();
  expect([holdsTile(START), holdsTile(END), storedBytes()]).toEqual([true, true, size]);
});

test("a corridor is Ready with no server to ask, but not in a build for another server", async () => {
  await download(await openSheet());
  server.up = false;
  expect((await reopen()).screen.getByText("Ready")).toBeTruthy();
  expectReaddressed(await reopen(NEW_ADDRESS));
});

test("a corridor ordered after the address has changed under the open app is Ready", async () => {
  const app = await openSheet();
  server.publicUrl = NEW_ADDRESS;
  await download(app);
  expect(app.screen.getByText("Ready")).toBeTruthy();
  expect(holdsTile(END)).toBe(true);
});

test("over 1 GB it asks first, and Delete asks too", async () => {
  server.tileBytes = 30e6;
  const app = await openSheet();
  await download(app);
  expect(app.screen.getByText(/^Download about \d\.\d\sGB\?$/)).toBeTruthy();
  await app.press("Cancel");
  await pass(app, 20);
  expect(storedBytes()).toBe(0);

  await app.press("Download");
  await pressLast(app, "Download");
  await pass(app, 20);
  expect(holdsTile(END)).toBe(true);
  await app.press("Delete the map for Piste");
  await app.press("Delete");
  expect(storedBytes()).toBe(0);
  expect(app.screen.queryByText("Ready")).toBeNull();
});

test("it says what stands in the way: no imagery, no room, no server in reach", async () => {
  Object.assign(server, { imagery: false, freeBytes: 1e6 });
  const app = await openSheet();
  await app.press("Download");
  expect(app.screen.getByText(/only 1\.0\sMB is free/)).toBeTruthy();
  await app.press("Satellite");
  expect(app.screen.getByText(/^No satellite imagery/)).toBeTruthy();
  server.up = false;
  await app.press("Topo");
  expect(app.screen.getByText(/^The server can't be reached/)).toBeTruthy();
  await download(app);
  expect(storedBytes()).toBe(0);
});

test("a corridor outside the data can't be downloaded", async () => {
  server.bounds = [1, 42, 2, 43];
  const app = await openSheet();
  expect(app.screen.getByText(/^All of this lies outside/)).toBeTruthy();
  await download(app);
  expect(phone.device.mapStorage.packs.size).toBe(0);
});

test("a corridor partly outside the data says so before and after, and is never ready", async () => {
  server.bounds = [-7, 30, -4, 31.05];
  const app = await openSheet();
  expect(app.screen.getByText(/^Part of this corridor lies outside/)).toBeTruthy();
  await download(app);
  expect(app.screen.getByText("Partly stored")).toBeTruthy();
  expect(app.screen.getByText(/^Part of this corridor lies outside/)).toBeTruthy();
  expect([holdsTile(START), holdsTile(END)]).toEqual([true, false]);
});

test("with no server there is nothing to download", async () => {
  await library().addRecording(trailThrough("Piste", [START, END]));
  const app = await openApp("/offline?trailId=Piste");
  expect(app.screen.getByText("No map to download")).toBeTruthy();
  expect(app.screen.queryByLabelText("Download")).toBeNull();
});
