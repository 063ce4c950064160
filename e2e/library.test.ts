import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { openApp } from "./support/open-app";

const START = { lat: 31.1, lon: -7.9 };
const WAYPOINT = '<wpt lat="31" lon="-7"/>';
const ridge = gpxFile("ridge.gpx", {
  track: { name: "Ridge", points: [START, offset(START, 2000)] },
  waypoints: [
    { ...START, name: "Drop", type: "Danger", radiusM: 350 },
    { ...offset(START, 900), name: "Palms", type: "Camp" },
  ],
});

test("a track opens on the map, downloads, is deleted with its waypoints, and comes back from the download", async () => {
  const { page, importFiles, openTab } = await openApp({ path: "/library" });
  const press = (name: string | RegExp) => page.getByRole("button", { name, exact: true }).last().click();
  await importFiles(ridge);
  await press(/^Ridge/);
  await press("Show on map");
  await page.getByText(/^Distance: 2\.00\skm/).waitFor();

  await openTab("Library");
  await press(/^Ridge/);
  const [download] = await Promise.all([page.waitForEvent("download"), press("Export or share")]);
  expect(download.suggestedFilename()).toBe("Ridge.gpx");
  await press("Delete");
  await page.getByRole("switch", { name: "Delete its 2 waypoints too" }).click();
  await press("Delete track");
  await page.getByRole("heading", { name: "Bring a track to ride" }).waitFor();

  await importFiles({ name: "back.gpx", text: await readFile(await download.path(), "utf8") });
  await page.getByRole("radio", { name: "Waypoints" }).click();
  await press("Actions for Palms");
  await press("Delete");
  await press("Delete waypoint");
  await page.getByText("1 waypoint", { exact: true }).waitFor();
  expect(await page.getByRole("button", { name: /^Drop/ }).innerText()).toMatch(/350\sm/);
});

test("the list of 1,000 tracks draws their shapes and reads no line file", async () => {
  const { page, importFiles } = await openApp({ path: "/library" });
  const day = '<trk><name>Day</name><trkseg><trkpt lat="31" lon="-7"/><trkpt lat="31.1" lon="-7"/></trkseg></trk>';
  await importFiles({ name: "all.gpx", text: `<gpx>${WAYPOINT}${day.repeat(1000)}</gpx>` });

  const read: string[] = [];
  await page.exposeFunction("fileRead", (name: string) => read.push(name));
  await page.addInitScript(`{
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (range) {
      if (this.name === "files") fileRead(range.lower[0]);
      return getAll.call(this, range);
    };
  }`);
  await page.reload();
  const rows = page.getByRole("button", { name: /^Day/ });
  expect(await rows.first().locator("path").getAttribute("d")).toBe("M31 62L31 0");
  expect(await rows.count()).toBeLessThan(50);
  expect(read).toContainEqual(expect.stringContaining("library/waypoints/"));
  expect(read.filter((name) => name.startsWith("library/lines/"))).toEqual([]);
});
