import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { openApp } from "./support/open-app";
import { button, START, startRecording } from "./support/ride";

test("Acceptance check 6: Voice waypoint", async () => {
  const app = await openApp({ position: START });
  const { page, gps } = app;
  await page.context().grantPermissions(["geolocation", "microphone"]);
  await startRecording(app);
  await gps.driveTo(offset(START, 50));
  await button(app, "Voice waypoint").click();
  await button(app, "Finish the voice waypoint").waitFor();
  await page.waitForTimeout(5000);
  await button(app, "Finish the voice waypoint").click();
  const toast = page.getByText("Voice waypoint saved");
  await toast.waitFor();
  expect((await toast.boundingBox())?.y).toBeGreaterThanOrEqual((await button(app, "SOS").boundingBox())!.y);

  await page.reload();
  await app.openTab("Library");
  await page.getByRole("radio", { name: "Waypoints" }).click();
  await button(app, /Voice note/).click();
  await button(app, "Play the voice note").click();
  await expect.poll(app.played).toContainEqual(expect.stringMatching(/^blob:/));
  const clip = (await app.played()).find((source) => source.startsWith("blob:"))!;
  const { seconds, audible } = await page.evaluate(async (url) => {
    const audio = await new AudioContext().decodeAudioData(await (await fetch(url)).arrayBuffer());
    return { seconds: audio.duration, audible: audio.getChannelData(0).some((sample) => Math.abs(sample) > 0.01) };
  }, clip);
  expect(seconds).toBeGreaterThan(4);
  expect(audible).toBe(true);
});
