import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { openApp } from "./support/open-app";

const START = { lat: 31.1, lon: -7.9 };
const piste = gpxFile("piste.gpx", {
  track: { name: "Piste", points: [START, offset(START, 3000)] },
  waypoints: [
    { ...offset(START, 1000), name: "Dry creek", type: "Washout" },
    { ...offset(START, 2000), name: "Drop", type: "Danger", radiusM: 300 },
  ],
});
const camps = gpxFile("camps.gpx", { waypoints: [{ ...START, name: "Palms", type: "Camp" }] });

test("a waypoint is edited, heard and kept", async () => {
  const { page, importFiles, reloadAt, spoken } = await openApp({ path: "/library" });
  const field = (name: string) => page.getByRole("textbox", { name });
  await importFiles(camps);
  await page.getByRole("button", { name: /^Palms/ }).click();
  await page.getByText(/^9\ss at 80\skm\/h$/).waitFor();

  await page.getByRole("radio", { name: "Speed limit" }).click();
  await field("Name").fill("Village");
  await field("Limit").fill("30");
  await field("Description").fill("Children <b>play</b> here");
  await field("Alert radius").fill("5");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByText(/^Enter a distance from 20\sm to 2,000\sm/).waitFor();
  await field("Alert radius").fill("399,6");
  await page.getByText(/^18\ss at 80\skm\/h$/).waitFor();

  await page.getByRole("button", { name: "Play alert" }).click();
  await expect.poll(spoken, { timeout: 20_000 }).toEqual(["Speed limit. Village. 30 kilometres per hour."]);

  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Gallery" }).click(),
  ]);
  await chooser.setFiles("assets/images/favicon.png");
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await page.getByRole("button", { name: "Save" }).click();
  expect(await page.getByRole("button", { name: /^Village/ }).innerText()).toMatch(/30\skm\/h[^]*400\sm/);

  await reloadAt("/library");
  await page.getByRole("radio", { name: "Waypoints" }).click();
  await page.getByRole("button", { name: /^Village/ }).click();
  expect(await field("Description").inputValue()).toBe("Children <b>play</b> here");
  const photo = page.getByRole("img", { name: "Photo" });
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth), { timeout: 20_000 })
    .toBe(96);
});

test("leaving the editor with changes asks first", async () => {
  const { page, openTab } = await openApp({ path: "/waypoint?lat=31.1&lon=-7.9" });
  const name = page.getByRole("textbox", { name: "Name" });
  await name.fill("Gate");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  expect(await name.inputValue()).toBe("Gate");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await openTab("Library");
  await page.getByRole("heading", { name: "Bring a track to ride" }).waitFor();
});

test("alerts are changed for all of one file's waypoints, and no others", async () => {
  const { page, importFiles } = await openApp({ path: "/library" });
  const row = (name: string) => page.getByRole("button", { name: new RegExp(`^${name}`) });
  await importFiles(piste, camps);

  await row("Piste").click();
  await row("Waypoint alerts").click();
  await page.getByText("They have different radii now.").waitFor();
  await page.getByRole("textbox", { name: "Alert radius" }).fill("450");
  await page.getByRole("button", { name: "Set radius for all" }).click();
  await page.getByText("Radius set for 2 waypoints").click();
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("radio", { name: "Waypoints" }).click();
  expect(await row("Palms").innerText()).toMatch(/200\sm/);
  await page.getByRole("button", { name: "Alerts for camps.gpx" }).click();
  await page.getByRole("radio", { name: "All off" }).click();
  await page.getByText("0 of 1 on").waitFor();

  await page.reload();
  await page.getByRole("radio", { name: "Waypoints" }).click();
  expect(await row("Dry creek").innerText()).toMatch(/450\sm/);
  expect(await row("Drop").innerText()).toMatch(/450\sm/);
  expect(await row("Palms").innerText()).toMatch(/Alert off/);
});
