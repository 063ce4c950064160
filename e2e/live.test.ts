import { expect, test } from "vitest";

import { offset } from "./support/gps";
import { button, createGroup, joinGroup, openRider, startGroupServer } from "./support/group";
import type { App } from "./support/open-app";
import { START } from "./support/ride";

const WITHIN_10_S = { timeout: 10_000 };
const SOON = { timeout: 20_000 };

async function twoRiders() {
  const server = await startGroupServer();
  const ana = await openRider(server, "Ana", { position: offset(START, 0, 60) });
  const ben = await openRider(server, "Ben", { position: START });
  await joinGroup(ben, await createGroup(ana, "Dunes"));
  await ana.page.getByText("Ben").waitFor();
  return { ana, ben };
}

const sharingSwitch = ({ page }: App) => page.getByRole("switch", { name: "Share my position" });
const clipsPlayed = async (app: App) => (await app.played()).filter((source) => source.startsWith("blob:"));

test("Acceptance check 10: Live position", async () => {
  const { ana, ben } = await twoRiders();
  const marker = ben.page.getByRole("img", { name: /^Ana/ });
  const markerY = async () => (await marker.boundingBox())!.y;
  await ben.openTab("Map");
  await button(ben, "Add a waypoint here").waitFor();
  expect(await sharingSwitch(ana).isChecked()).toBe(false);
  expect(await marker.count()).toBe(0);

  await sharingSwitch(ana).click();
  await marker.waitFor(SOON);
  // Ben's camera has come to rest by now, so only Ana can move her marker.
  await ben.page.waitForTimeout(2000);
  const startY = await markerY();
  await ben.page.waitForTimeout(1000);
  expect(await markerY()).toBe(startY);
  await ana.gps.driveTo(offset(START, 100, 60));
  await expect.poll(markerY, WITHIN_10_S).toBeLessThan(startY - 20);

  await ana.page.context().setOffline(true);
  await sharingSwitch(ana).click();
  await ana.page.context().setOffline(false);
  await marker.waitFor({ state: "detached", ...SOON });
});

test("a parked browser goes on sending its position, after a reload too", async () => {
  const ana = await openRider(await startGroupServer(), "Ana", { position: START });
  await createGroup(ana, "Dunes");
  await sharingSwitch(ana).click();
  await expect.poll(() => sharingSwitch(ana).isChecked()).toBe(true);

  const sentAt: number[] = [];
  ana.page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      const { type, at } = JSON.parse(String(payload));
      if (type === "pos") sentAt.push(at);
    }),
  );
  await ana.reloadAt("/group");
  await expect.poll(() => sentAt.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(3);
  expect(sentAt[2] - sentAt[0]).toBeGreaterThan(8000);
});

test("a clip recorded in one browser plays in the other, and not in its own", async () => {
  const { ana, ben } = await twoRiders();
  await ana.page.context().grantPermissions(["geolocation", "microphone"]);
  await ben.openTab("Library");
  const download = ben.page.waitForResponse(
    (response) => /\/clips\/./.test(response.url()) && response.request().method() === "GET",
  );

  await button(ana, "Hold to talk").hover();
  await ana.page.mouse.down();
  await ana.page.getByText("Let go to send").last().waitFor();
  await ana.page.waitForTimeout(3000);
  await ana.page.mouse.up();

  const clip = await download;
  expect(clip.headers()["content-type"]).toBe("audio/mp4");
  await expect.poll(() => clipsPlayed(ben), SOON).toHaveLength(1);
  const { seconds, audible } = await ben.page.evaluate(
    async (bytes) => {
      const audio = await new AudioContext().decodeAudioData(new Uint8Array(bytes).buffer);
      return { seconds: audio.duration, audible: audio.getChannelData(0).some((sample) => Math.abs(sample) > 0.01) };
    },
    [...(await clip.body())],
  );
  expect(seconds).toBeGreaterThan(2);
  expect(audible).toBe(true);
  // The closing silence follows a clip that has ended, and a clip that failed would have said so by then.
  await expect.poll(ben.played, SOON).toContain("silence");
  expect(await ben.page.getByText(/^Couldn't play/).count()).toBe(0);
  expect(await clipsPlayed(ana)).toEqual([]);

  // A screen reader clicks without a touch: once to start, and once to send.
  await button(ana, "Hold to talk").dispatchEvent("click");
  await ana.page.getByText("Let go to send").last().waitFor();
  await ana.page.waitForTimeout(1500);
  await button(ana, "Send the message").dispatchEvent("click");
  await expect.poll(() => clipsPlayed(ben), SOON).toHaveLength(2);
});
