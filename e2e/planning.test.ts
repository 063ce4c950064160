import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { openApp } from "./support/open-app";

/** The start of the sample trail, in the server's generated valley. */
const VALLEY = { lat: 31.2, lon: -5.6 };
const ANY_ORIGIN = { "access-control-allow-origin": "*" };

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

async function longPress(page: Page, x: number, y: number) {
  await page.getByText("Made-up valley, not a real place").waitFor();
  // Held until it takes: a busy page can get both ends of a timed press at once.
  await page.mouse.move(x, y);
  await page.mouse.down();
  await button(page, "Remove the pin").waitFor();
  await page.mouse.up();
}

async function dirtPct(page: Page) {
  return parseInt((await page.getByRole("group", { name: /^Dirt:/ }).getAttribute("aria-label"))!.slice(5));
}

test("Acceptance check 7: Fuel warning", async () => {
  const { page } = await openApp({ position: VALLEY });
  const geometry = Array.from({ length: 201 }, (_, km) => offset(VALLEY, km * 1000));
  const station = (name: string, km: number, offM: number) => ({
    id: name,
    name,
    source: "test",
    ...offset(VALLEY, km * 1000, offM),
  });
  const beyond = [station("Too far off", 60, 5500), station("Long detour", 103, 3000), station("Too late", 110, 0)];
  let stations = [station("Early", 30, 20), station("Oasis", 95, 150), ...beyond];
  await page.route(/\/route$/, (route) =>
    route.fulfill({ headers: ANY_ORIGIN, json: { geometry, distanceM: 200_000, durationSec: 18_000, dirtPct: 90 } }),
  );
  await page.route(/\/fuel\?/, (route) => route.fulfill({ headers: ANY_ORIGIN, json: stations }));

  await button(page, "Menu").click();
  await button(page, "Vehicle").click();
  await page.getByRole("textbox", { name: "Range on a full tank" }).fill("300");
  await page.getByRole("textbox", { name: "Fuel now" }).fill("50");
  await page.getByRole("textbox", { name: "Reserve" }).fill("15");
  await page.getByText(/^105\skm$/).waitFor();
  await button(page, "Save").click();

  await longPress(page, 120, 200);
  await page.getByRole("group", { name: /^Distance: 200\skm/ }).waitFor();
  await page.getByText(/^After 95\.0\skm, on the route$/).waitFor();
  expect(await page.getByText(/^Refuel at/).allInnerTexts()).toEqual(["Refuel at Oasis"]);

  stations = beyond;
  await page.getByRole("radio", { name: "Balanced" }).click();
  await page.getByText("No fuel within range").waitFor();
  expect(await page.getByText(/^Refuel at/).count()).toBe(0);
});

test("a place is found, routed to by each profile, saved and followed", async () => {
  const { page, openTab, reloadAt } = await openApp({ position: VALLEY });
  await button(page, "Search for a place").click();
  await page.getByRole("textbox", { name: "Place name" }).fill("draarazar");
  await button(page, /^Draarazar, Town or village/).click();
  const mostDirt = await dirtPct(page);
  await page.getByRole("radio", { name: "Fastest" }).click();
  await expect.poll(() => dirtPct(page), { timeout: 20_000 }).toBeLessThan(mostDirt);
  await button(page, "Save").click();
  await button(page, "Saved").waitFor();

  // The first start reads the route's own file, and the second the index.
  for (const path of ["/", "/library"]) {
    await reloadAt(path);
    await openTab("Library");
  }
  await page.getByRole("radio", { name: /^Routes/ }).click();
  await button(page, /^Route to Draarazar/).click();
  await page.getByText("Fuel was not checked for this route.").waitFor();
  expect(await dirtPct(page)).toBeLessThan(mostDirt);
  await button(page, "Follow").click();
  await button(page, /^Start/).click();
  await page.getByRole("group", { name: /^Left:/ }).waitFor();
});

test("with no position the map opens on the valley, and a route is planned between two pins", async () => {
  const { page } = await openApp();
  await longPress(page, 120, 250);
  await page.getByText(/^Your position is not known/).waitFor();
  await button(page, "Start here").click();
  await longPress(page, 220, 190);
  expect(await dirtPct(page)).toBeGreaterThan(0);

  await page.context().setOffline(true);
  await page.getByText("Routing needs a connection").waitFor();
  await button(page, "Add waypoint").click();
  await page.getByRole("textbox", { name: "Alert radius" }).waitFor();
});
