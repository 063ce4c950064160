import type { Page } from "playwright-core";
import { PNG } from "pngjs";
import { expect, test } from "vitest";

import type { RouteReply } from "@/lib/api/route";
import type { LatLon } from "@/types/geo";

import { INKS } from "../server/styles/inks";
import { IMAGERY_COLOURS } from "../test/support/imagery";
import { addressOf, tileOf } from "../test/support/pack-resources";
import { gpxFile } from "./support/gpx-file";
import { offset } from "./support/gps";
import { type App, openApp } from "./support/open-app";
import { button, openTrail, START } from "./support/ride";

/** The start of the sample trail, in the server's generated valley. */
const VALLEY = { lat: 31.2, lon: -5.6 };
const MAP_DATA = /\/(tiles|fonts|styles)\/.*(\d|\.pbf|\.png|\.json)$|\/region$/;
/** Clear of the buttons. */
const OPEN_MAP = { x: 0, y: 110, width: 280, height: 300 };
const SLOWLY = { timeout: 30_000, interval: 500 };

const rgb = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const picture = async (page: Page) => PNG.sync.read(await page.screenshot({ clip: OPEN_MAP })).data;

async function shareUnlike(page: Page, wanted: Buffer) {
  const data = await picture(page);
  return data.filter((value, at) => at % 4 === 1 && Math.abs(value - wanted[at]) > 2).length / (data.length / 4);
}

/** What a phone that stored nothing shows there, when it loses its connection only after the map has loaded. */
async function pictureOnline(position: LatLon, light: "day" | "night") {
  const { page, importFiles } = await openApp({ path: "/library", position, night: light === "night" });
  // An empty Library would put a card on the map.
  await importFiles(gpxFile("far.gpx", { track: { name: "Far", points: [START, offset(START, 100)] } }));
  await page.goto(new URL("/", page.url()).href);
  await expect.poll(() => drawn(page, [rgb(INKS[light].dirt)]), SLOWLY).toBeGreaterThan(50);
  const untilStill = () =>
    expect
      .poll(async () => {
        const before = await picture(page);
        await page.waitForTimeout(2000);
        return shareUnlike(page, before);
      }, SLOWLY)
      .toBe(0);
  await untilStill();
  await page.context().setOffline(true);
  await untilStill();
  return picture(page).finally(() => page.close());
}

/** How many pixels of the map have one of these colours. */
async function drawn(page: Page, colours: number[][], tolerance = 12) {
  const data = await picture(page);
  let count = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (colours.some((colour) => colour.every((value, i) => Math.abs(data[at + i] - value) <= tolerance))) count++;
  }
  return count;
}

const bareShare = async (page: Page, ground: string) =>
  (await drawn(page, [rgb(ground)], 1)) / (OPEN_MAP.width * OPEN_MAP.height);

/** The page itself still comes from the server. All that the map had in memory is gone. Gives what it then missed. */
async function restartWithoutMaps({ page, gps }: App, position: LatLon) {
  const missed: string[] = [];
  await gps.moveTo(position);
  await page.context().route(MAP_DATA, (route) => {
    if (/tiles|fonts/.test(route.request().url())) missed.push(route.request().url());
    return route.abort();
  });
  await page.goto(new URL("/", page.url()).href);
  await page.getByText("Made-up valley, not a real place").waitFor();
  return missed;
}

async function download(app: App) {
  await app.page.getByText("Estimated size").waitFor();
  await button(app, "Download").click();
  await app.page.getByRole("dialog").waitFor({ state: "detached" });
}

const untilReady = ({ page }: App, count: number) =>
  expect.poll(() => page.getByText("Ready", { exact: true }).count(), { timeout: 90_000 }).toBe(count);

async function deleteMap(app: App, name: string) {
  await button(app, `Delete the map for ${name}`).click();
  await button(app, "Delete").click();
}

const storedCount = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open("off-road-gps-maps");
        opening.onsuccess = () => {
          const counting = opening.result.transaction("resources").objectStore("resources").count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test("Acceptance check 8: Offline maps", async () => {
  const app = await openApp({ position: VALLEY });
  const { page } = app;
  const viewed: string[] = [];
  page.context().on("request", (request) => viewed.push(request.url()));
  await button(app, "Search for a place").click();
  await page.getByRole("textbox", { name: "Place name" }).fill("draarazar");
  const routing = page.waitForResponse((reply) => reply.url().endsWith("/route") && reply.status() === 200);
  await button(app, /^Draarazar, Town or village/).click();
  const { geometry }: RouteReply = await (await routing).json();
  const unseen = ({ lat, lon }: LatLon) =>
    !viewed.some((url) => url.includes(addressOf("/vector/{z}/{x}/{y}.", tileOf(lat, lon, 14))));

  await button(app, "Download corridor").click();
  expect(await page.getByRole("radio", { name: /^2\skm$/ }).isChecked()).toBe(true);
  const midway = geometry.filter(unseen);
  const spot = offset(midway[Math.floor(midway.length / 2)], 150);
  expect(unseen(spot)).toBe(true);
  await download(app);
  await button(app, /^Route to Draarazar/).click();
  await page.getByRole("radio", { name: "Satellite" }).click();
  await download(app);
  await untilReady(app, 2);

  const missed = await restartWithoutMaps(app, spot);
  await page.context().setOffline(true);
  for (const light of ["day", "night"] as const) {
    const online = await pictureOnline(spot, light);
    await page.emulateMedia({ colorScheme: light === "day" ? "light" : "dark" });
    await expect.poll(() => drawn(page, [rgb(INKS[light].dirt)]), SLOWLY).toBeGreaterThan(50);
    // Only the route's own line may differ.
    await expect.poll(() => shareUnlike(page, online), SLOWLY).toBeLessThan(0.08);
  }
  await button(app, "Layers").click();
  await page.getByRole("radio", { name: "Satellite" }).click();
  await button(app, "Close").click();
  await expect.poll(() => drawn(page, IMAGERY_COLOURS), SLOWLY).toBeGreaterThan(0.7 * OPEN_MAP.width * OPEN_MAP.height);
  expect(await drawn(page, [rgb(INKS.satellite.dirt)])).toBeGreaterThan(50);
  expect(missed).toEqual([]);
}, 300_000);

test("a download goes on after a reload, and Delete frees all but what another corridor uses", async () => {
  const app = await openApp({ path: "/library", position: VALLEY });
  const { page } = app;
  const track = (name: string, eastM: number) =>
    gpxFile(`${name}.gpx`, { track: { name, points: [offset(VALLEY, 500), offset(VALLEY, 500, eastM)] } });
  await app.importFiles(track("East", 5000), track("West", -2000));

  await page.route(/\/vector\/14\//, () => {});
  await openTrail(app, "East");
  await button(app, "Download corridor").click();
  await download(app);
  await page.getByText(/^[5-9]\d%$/).waitFor();
  await page.context().setOffline(true);
  await page.getByText("Paused: no connection").waitFor();
  await page.context().setOffline(false);
  await page.unrouteAll();
  await page.goto(new URL("/offline", page.url()).href);
  await untilReady(app, 1);

  await button(app, /^West, /).click();
  await download(app);
  await untilReady(app, 2);
  const both = await storedCount(page);
  await deleteMap(app, "East");
  await expect.poll(() => storedCount(page), SLOWLY).toBeLessThan(both);
  const missed = await restartWithoutMaps(app, VALLEY);
  await expect.poll(() => drawn(page, [rgb(INKS.day.dirt)]), SLOWLY).toBeGreaterThan(50);
  expect(missed).toEqual([]);

  await page.goto(new URL("/offline", page.url()).href);
  await deleteMap(app, "West");
  await expect.poll(() => storedCount(page), SLOWLY).toBe(0);
  const missedNow = await restartWithoutMaps(app, VALLEY);
  await expect.poll(() => missedNow.length, SLOWLY).toBeGreaterThan(0);
  expect(await bareShare(page, INKS.day.ground)).toBeGreaterThan(0.8);
}, 300_000);

test("a corridor whose tiles get a new address says so, and Try again replaces it", async () => {
  const app = await openApp({ path: "/library", position: VALLEY });
  const { page } = app;
  await app.importFiles(gpxFile("East.gpx", { track: { name: "East", points: [VALLEY, offset(VALLEY, 0, 1000)] } }));
  await openTrail(app, "East");
  await button(app, "Download corridor").click();
  await download(app);
  await untilReady(app, 1);
  const stored = await storedCount(page);

  await page.route(/\/styles\//, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(/\{y\}\.\w+/g, "$&?moved") });
  });
  await page.goto(new URL("/offline", page.url()).href);
  await page.getByText(/^The map has a new address/).waitFor();
  const refetched = page.waitForRequest(/\/vector\/14\/.*\?moved$/);
  await button(app, "Try again").click();
  await refetched;
  await untilReady(app, 1);
  expect(await storedCount(page)).toBe(stored);
});
