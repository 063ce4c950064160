import { expect, test } from "vitest";

import { DEFAULT_PREFERENCES } from "@/constants/settings";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { type App, openApp } from "./support/open-app";
import { button, START, startRide } from "./support/ride";

const CLIFF = offset(START, 450);
const SOON = { timeout: 15_000 };
const shortOfCliff = (metres: number) => offset(CLIFF, -metres);

async function importCliff(app: App): Promise<void> {
  await app.importFiles(
    gpxFile("cliff.gpx", { waypoints: [{ ...CLIFF, name: "Cliff", type: "danger", radiusM: 200 }] }),
  );
  await app.openTab("Map");
}

async function startAlerts(app: App): Promise<void> {
  await importCliff(app);
  await button(app, "Alerts only").click();
  await startRide(app, "Start alerts");
}

test("Acceptance check 5: Waypoint alert", async () => {
  const app = await openApp({ position: START });
  const { gps } = app;
  await startAlerts(app);

  await gps.driveTo(shortOfCliff(210));
  expect(await app.played()).toEqual([]);
  await gps.driveTo(shortOfCliff(190));
  await expect.poll(app.spoken, SOON).toEqual([expect.stringMatching(/^Danger\. Cliff\. (190|200) metres\.$/)]);
  await gps.driveTo(shortOfCliff(100));
  await button(app, /^Alert: Danger, Cliff, 100\sm$/).waitFor();

  // Out of the radius but short of 1.5 times it, and in again: still the same entry.
  await gps.driveTo(shortOfCliff(280));
  await gps.driveTo(shortOfCliff(150));
  await gps.driveTo(shortOfCliff(400));
  expect(await app.spoken()).toHaveLength(1);

  await gps.driveTo(shortOfCliff(190));
  await expect.poll(app.spoken, SOON).toEqual(Array(2).fill(expect.stringMatching(/^Danger\. Cliff\./)));
  await button(app, /^Alert: /).click();
  await button(app, /^Alert: /).waitFor({ state: "detached" });
});

test("in sound mode a hazard plays its tone once and says nothing", async () => {
  const app = await openApp({ position: START });
  const settings = JSON.stringify({ version: 1, value: { ...DEFAULT_PREFERENCES, alertMode: "sound" } });
  await app.page.evaluate((text) => localStorage.setItem("settings", text), settings);
  await app.page.reload();
  await startAlerts(app);

  await app.gps.driveTo(shortOfCliff(20));
  // A moment of silence ends each run of sounds.
  await expect.poll(app.played, SOON).toEqual(["danger", "silence"]);
  expect(await app.spoken()).toEqual([]);
});

test("moving with armed waypoints and no ride starts Alerts only, visibly, and one tap stops it", async () => {
  const app = await openApp({ position: offset(START, -1000) });
  await importCliff(app);
  await button(app, /^Alerts on screen only, 1 armed$/).waitFor();
  await app.gps.driveTo(START);
  await app.page.getByText("Started for you").waitFor();
  await button(app, "Stop alerts only").click();
  await button(app, "Alerts only").waitFor();
});

test("a tap on a pin opens its waypoint", async () => {
  const app = await openApp({ position: CLIFF });
  await importCliff(app);
  await button(app, "Add a waypoint here").waitFor();
  // The camera holds the rider, and so this pin's tip, in the middle of the clear part of the map.
  await expect
    .poll(async () => {
      if (!app.page.url().includes("/waypoint")) await app.page.mouse.click(180, 270);
      return app.page.url();
    }, SOON)
    .toContain("/waypoint?id=");
  expect(await app.page.getByRole("textbox", { name: "Name" }).inputValue()).toBe("Cliff");
});
