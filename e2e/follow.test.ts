import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { type App, openApp } from "./support/open-app";
import { button, openTrail, shownMetres, START, startRide } from "./support/ride";

const MESA = gpxFile("mesa.gpx", {
  track: { name: "Mesa", points: Array.from({ length: 31 }, (_, i) => offset(START, i * 100)) },
  waypoints: [{ ...offset(START, 900), name: "Dry creek", type: "washout" }],
});

async function followMesa(): Promise<App> {
  const app = await openApp({ position: START });
  await app.importFiles(MESA);
  await openTrail(app, "Mesa");
  await button(app, "Follow").click();
  await startRide(app, "Start following");
  await button(app, /Done/).waitFor();
  return app;
}

test("following shows done, left and the next waypoint, warns once when off track, and reverses", async () => {
  const app = await followMesa();
  const { page, gps } = app;
  const spokenTimes = async (phrase: string) => (await app.spoken()).filter((said) => said.startsWith(phrase)).length;

  await gps.driveTo(offset(START, 300));
  await expect.poll(() => shownMetres(app, "Done")).toBe(300);
  expect(await shownMetres(app, "Left")).toBe(2700);
  await page.getByRole("group", { name: /^Next: Dry creek, 600\sm$/ }).waitFor();

  await gps.driveTo(offset(START, 300, 200), 10);
  await page.getByText(/^Off track by 200\sm$/).waitFor();
  expect(await shownMetres(app, "Off track")).toBe(200);
  await gps.driveTo(offset(START, 300), 20);
  await gps.driveTo(offset(START, 400), 20);
  await page.getByText(/^Off track by/).waitFor({ state: "detached" });
  await expect.poll(() => spokenTimes("Back on track"), { timeout: 15_000 }).toBe(1);
  expect(await spokenTimes("Off track")).toBe(1);

  await button(app, /Done/).click();
  await button(app, "Reverse").click();
  await gps.driveTo(offset(START, 300));
  await expect.poll(() => shownMetres(app, "Left")).toBe(300);
  await button(app, "Stop following").click();
  await button(app, "Alerts only").waitFor();
});

test("a pan releases the camera until Recentre, and a long press offers a waypoint", async () => {
  const app = await followMesa();
  const { mouse } = app.page;
  await mouse.move(120, 200);
  await mouse.down();
  // A fix that comes as the finger lands must not take the map back.
  await app.gps.driveTo(offset(START, 25));
  await mouse.move(200, 280, { steps: 5 });
  await mouse.up();
  await app.gps.driveTo(offset(START, 50));
  await button(app, "Recentre").click();
  await button(app, "Turn the map course up").waitFor();

  await mouse.move(120, 200);
  await mouse.down();
  await button(app, "Add waypoint").waitFor();
  await mouse.up();
  await button(app, "Add waypoint").click();
  await app.page.waitForURL(/\/waypoint\?/);
  const place = new URL(app.page.url()).searchParams;
  // Above and left of a rider in the middle of the map, north up.
  expect(Number(place.get("lat"))).toBeGreaterThan(START.lat);
  expect(Number(place.get("lat"))).toBeLessThan(offset(START, 500).lat);
  expect(Number(place.get("lon"))).toBeLessThan(START.lon);
});

test("Follow explains why it needs location when that is denied", async () => {
  const app = await openApp();
  await app.importFiles(MESA);
  await openTrail(app, "Mesa");
  await button(app, "Follow").click();
  await app.page.getByText("Location is not allowed").waitFor();
  await app.page.getByText("Following needs your position").waitFor();
  expect(await button(app, /^Start/).count()).toBe(0);
});
