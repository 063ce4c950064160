import type { Page } from "playwright-core";
import { PNG } from "pngjs";
import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { openApp } from "./support/open-app";

const START = { lat: 31.1, lon: -7.9 };
const ridge = gpxFile("ridge.gpx", { track: { name: "Ridge", points: [START, offset(START, 2000)] } });
const FAR = offset(START, 50_000, 80_000);
const valley = gpxFile("valley.gpx", { track: { name: "Valley", points: [FAR, offset(FAR, 0, 3000)] } });
const notes = { name: "notes.gpx", text: "Bring water.\nAnd a spare tube.\n" };

/** The pixels in the middle of the map that have a library trail's violet. */
async function trailPixels(page: Page) {
  const { data } = PNG.sync.read(await page.screenshot({ clip: { x: 40, y: 140, width: 220, height: 280 } }));
  return data.filter((red, i) => i % 4 === 0 && red > data[i + 1] + 30 && data[i + 2] > red + 15).length;
}

test("Acceptance check 1: Multi-file import", async () => {
  const { page, pickFiles, openTab, reloadAt } = await openApp({ path: "/library" });
  await pickFiles(ridge, valley);
  await page.getByText("1 track · 2 points").nth(1).waitFor();
  await page.getByRole("button", { name: "Import 2 files" }).click();

  await page.getByRole("radio", { name: "Tracks", checked: true }).waitFor();
  expect(await page.getByRole("button", { name: /^Ridge/ }).innerText()).toMatch(/2\.00\skm/);
  expect(await page.getByRole("button", { name: /^Valley/ }).innerText()).toMatch(/3\.00\skm/);

  for (const name of ["Ridge", "Valley"]) {
    const toggle = page.getByRole("switch", { name: `Show ${name} on the map` });
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
    await page.getByRole("button", { name: "Show on map" }).click();
    await page.getByRole("tab", { name: "Map", selected: true }).waitFor();
    await expect.poll(() => trailPixels(page), { timeout: 20_000 }).toBeGreaterThan(300);

    await openTab("Library");
    await toggle.click();
    await openTab("Map");
    await expect.poll(() => trailPixels(page), { timeout: 20_000 }).toBe(0);
    await openTab("Library");
    await toggle.click();
    await openTab("Map");
    await expect.poll(() => trailPixels(page), { timeout: 20_000 }).toBeGreaterThan(300);
    await openTab("Library");
  }

  await reloadAt("/library");
  for (const name of [/^Ridge/, /^Valley/]) await page.getByRole("button", { name }).waitFor();
});

test("Acceptance check 2: Invalid import", async () => {
  const { page, pickFiles } = await openApp({ path: "/library" });
  await pickFiles(notes);
  await page.getByText("No track data found").waitFor();
  expect(await page.getByRole("button", { name: /^Import \d/ }).count()).toBe(0);

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.reload();
  await page.getByRole("heading", { name: "Bring a track to ride" }).waitFor();
});

test("a bad file does not hold back the others, and narrow hazards are widened on request", async () => {
  const hazards = gpxFile("hazards.gpx", {
    waypoints: [
      { ...START, name: "Drop", type: "Danger", radiusM: 40 },
      { ...FAR, name: "Palms", type: "Camp", radiusM: 40 },
    ],
  });
  const { page, pickFiles } = await openApp({ path: "/library" });
  await pickFiles(notes, hazards);
  await page.getByText(/^1 hazard alerts too late/).waitFor();
  await page.getByRole("switch", { name: /^Widen to 160\sm/ }).click();
  await page.getByRole("button", { name: "Import 1 file" }).click();

  expect(await page.getByRole("button", { name: /^Drop/ }).innerText()).toMatch(/160\sm/);
  expect(await page.getByRole("button", { name: /^Palms/ }).innerText()).toMatch(/\b40\sm/);
});
