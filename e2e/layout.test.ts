import type { Locator } from "playwright-core";
import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { createGroup, joinGroup, openRider, startGroupServer } from "./support/group";
import { button, openTrail, START, startRide } from "./support/ride";

const LONG_NAME = "Loose rocks above the old bridge";

async function boxOf(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { ...box, right: box.x + box.width, bottom: box.y + box.height };
}

test("the map is the largest thing with everything showing, offline and in German", async () => {
  const app = await openRider(await startGroupServer(), "Lead", { position: START });
  const { page, gps } = app;
  await createGroup(app, "Dunes");
  await app.importFiles(
    gpxFile("mesa.gpx", {
      track: { name: "Mesa", points: [START, offset(START, 3000)] },
      waypoints: [
        { ...offset(START, 300), name: LONG_NAME, type: "danger" },
        { ...offset(START, 900), name: "Dry creek", type: "washout" },
      ],
    }),
  );
  await openTrail(app, "Mesa");
  await button(app, "Follow").click();
  await startRide(app, "Start following");

  // Five buttons share the foot row before a recording starts.
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(async () => (await boxOf(button(app, /^Turn the map/))).right).toBeLessThanOrEqual(320);
  expect((await boxOf(button(app, "Hold to talk"))).width).toBeGreaterThanOrEqual(56);
  await page.setViewportSize({ width: 360, height: 640 });

  await button(app, "Record").click();
  await button(app, "Pause").waitFor();
  await app.openTab("Settings");
  await page.getByText("Deutsch").click();
  await app.openTab("Karte");
  await page.context().setOffline(true);
  await page.getByRole("status", { name: /^Offline/ }).waitFor();
  const talk = button(app, "Zum Sprechen halten");
  const talkBefore = await boxOf(talk);
  await button(app, /Strecke/).click();
  await page.getByRole("group", { name: /^Fahrzeit/ }).waitFor();

  await gps.driveTo(offset(START, 150));
  const card = await boxOf(button(app, new RegExp(`^Warnung: .*${LONG_NAME}`)));
  await expect.poll(() => boxOf(talk)).toEqual(talkBefore);

  // Only the map above the row of buttons counts, against both panels and the credits together.
  const clear = await boxOf(page.getByTestId("clear-map"));
  const panelsDp = (await boxOf(page.getByRole("tablist"))).y - clear.bottom;
  expect(clear.y).toBeGreaterThanOrEqual(card.bottom);
  expect(talkBefore.y - card.bottom).toBeGreaterThan(Math.max(panelsDp, card.height));
});

test("a friend close by does not cover the rider's arrow, and the talk button stays in view", async () => {
  const server = await startGroupServer();
  const lead = await openRider(server, "Lead", { position: START });
  const sweep = await openRider(server, "Sweep", { position: offset(START, -300) });
  await joinGroup(sweep, await createGroup(lead, "Dunes"));
  await sweep.page.getByRole("switch", { name: "Share my position" }).click();
  await lead.page.getByText("Sweep").waitFor();
  const tabBar = await boxOf(lead.page.getByRole("tablist"));
  expect((await boxOf(button(lead, "Hold to talk"))).bottom).toBeLessThan(tabBar.y);

  await lead.openTab("Map");
  const marker = lead.page.getByRole("img", { name: "Sweep" });
  await expect.poll(() => marker.innerText(), { timeout: 20_000 }).toContain("Sweep");
  await sweep.gps.driveTo(offset(START, -50));
  await expect.poll(async () => (await boxOf(marker)).width, { timeout: 20_000 }).toBeLessThan(32);
});
