import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { gpxFile } from "./support/gpx-file";
import { openApp } from "./support/open-app";
import { button, openTrail, shownMetres, START, startRecording } from "./support/ride";

const SPEED_MPS = 40;

test("Acceptance check 3: Pause keeps gap out", async () => {
  const app = await openApp({ position: START });
  const { page, gps } = app;
  await startRecording(app);
  await gps.moveTo(START);
  await gps.driveTo(offset(START, 1000), SPEED_MPS);
  await button(app, "Pause").click();
  await button(app, "Resume").waitFor();
  await gps.driveTo(offset(START, 1500), SPEED_MPS);
  await button(app, "Resume").click();
  await button(app, "Pause").waitFor();
  await gps.moveTo(offset(START, 1500));
  await gps.driveTo(offset(START, 2500), SPEED_MPS);
  await button(app, "Stop recording").click();

  await page.getByRole("textbox", { name: "Name" }).fill("Two halves");
  await button(app, "Save").click();
  await button(app, "Record").waitFor();

  await openTrail(app, "Two halves");
  const facts = (await page.getByRole("dialog").innerText()).replace(/\s+/g, " ");
  expect(Number(/([\d.]+) km/.exec(facts)?.[1])).toBeCloseTo(2, 1);
  expect(facts).toMatch(/Segments 2\b/);
});

test("a recording comes back paused and whole after a reload, and is discarded only when confirmed", async () => {
  const app = await openApp({ position: START });
  const { page, gps } = app;
  await startRecording(app);
  await gps.moveTo(START);
  await gps.driveTo(offset(START, 400), SPEED_MPS);
  await expect.poll(() => shownMetres(app, "Distance")).toBe(400);
  await page.waitForTimeout(500);

  await page.reload();
  await page.getByText("The app was closed.").waitFor();
  await gps.driveTo(offset(START, 600), SPEED_MPS);
  expect(await shownMetres(app, "Distance")).toBe(400);

  await button(app, "Resume").click();
  await page.getByText("The app was closed.").waitFor({ state: "detached" });
  await gps.moveTo(offset(START, 600));
  await gps.driveTo(offset(START, 800), SPEED_MPS);
  await expect.poll(() => shownMetres(app, "Distance")).toBe(600);

  await button(app, "Stop recording").click();
  await button(app, "Discard").click();
  await button(app, "Cancel").click();
  await button(app, "Back").click();
  await page.getByText("Stopped, not saved").waitFor();
  await button(app, "Save recording").click();
  await button(app, "Discard").click();
  await button(app, "Discard recording").click();
  await page.getByText("Nothing to follow yet").waitFor();
});

test("a preview sounds its alerts and leaves the real recording and the real alerts untouched", async () => {
  const app = await openApp({ position: START });
  const { page, gps } = app;
  await app.importFiles(
    gpxFile("mesa.gpx", {
      track: { name: "Mesa", points: [START, offset(START, 20_000)] },
      waypoints: [{ ...offset(START, 600), name: "Cliff", type: "danger" }],
    }),
  );
  const alerts = async () => (await app.spoken()).filter((phrase) => phrase.includes("Cliff"));
  await app.openTab("Map");
  await startRecording(app);
  await gps.moveTo(START);
  await gps.driveTo(offset(START, 200), SPEED_MPS);

  await openTrail(app, "Mesa");
  await button(app, "Preview ride").click();
  await page.getByText("Preview: not a real ride").waitFor();
  expect(await button(app, /^(Pause|Stop recording|Stop following)$/).count()).toBe(0);
  await page.getByRole("radio", { name: "16×" }).click();
  await expect.poll(alerts, { timeout: 60_000 }).toHaveLength(1);
  await button(app, "Stop preview").click();

  await button(app, "Pause").waitFor();
  expect(await shownMetres(app, "Distance")).toBe(200);
  await gps.driveTo(offset(START, 440), SPEED_MPS);
  await expect.poll(alerts, { timeout: 15_000 }).toHaveLength(2);
});

test("Record explains itself before the browser asks, and says how to undo a refusal", async () => {
  const app = await openApp();
  const { page, gps } = app;
  await page.context().clearPermissions();
  await button(app, "Record").click();
  await page.getByText("Allow your location").waitFor();
  await page.getByText("Recording needs your position").waitFor();

  // Granting an empty list refuses all the rest.
  await page.context().grantPermissions([]);
  await button(app, "Allow location").click();
  await page.getByText("Location is not allowed").waitFor();
  await page.getByText("Allow location in this site's settings").waitFor();
  expect(await button(app, /^Start/).count()).toBe(0);

  await page.context().grantPermissions(["geolocation"]);
  await gps.moveTo(START);
  await button(app, "Check again").click();
  await button(app, "Start recording").click();
  await button(app, "Pause").waitFor();
});
