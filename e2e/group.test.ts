import { expect, test } from "vitest";

import {
  askForCode,
  button,
  createGroup,
  field,
  joinGroup,
  newPhoneNumber,
  openRider,
  pressAndConfirm,
  shownCode,
  startGroupServer,
} from "./support/group";
import { type App, openApp } from "./support/open-app";

const members = ({ page }: App) => page.getByRole("listitem").allInnerTexts();
const sees = ({ page }: App, text: string) => page.getByText(text).first().waitFor();
const soon = { timeout: 10_000 };

test("Acceptance check 9: Group sign-in", async () => {
  const server = await startGroupServer();
  const app = await openApp({ path: new URL("/", server.groupUrl).href });
  await button(app, "Group").click();
  await sees(app, "Sign in to ride together");

  const smsCode = await askForCode(app, server, newPhoneNumber());
  await field(app, "SMS code").fill(smsCode === "000000" ? "111111" : "000000");
  await sees(app, "That code is wrong");
  await field(app, "SMS code").fill(`${smsCode.slice(0, 3)} ${smsCode.slice(3)}`);
  await button(app, "Not now").click();

  const code = await createGroup(app, "Sunday ride");
  expect(code).toMatch(/^[A-Z\d]{6}$/);

  await app.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.page.evaluate(() => Object.defineProperty(navigator, "share", { value: undefined }));
  await button(app, "Share code").click();
  await sees(app, "Code copied");
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(code);

  await app.reloadAt("/group");
  expect(await shownCode(app)).toBe(code);
});

test("a second rider joins, is removed, needs the new code, and is told when the group closes", async () => {
  const server = await startGroupServer();
  const ana = await openRider(server, "Ana");
  const ben = await openRider(server, "Ben");
  const code = await createGroup(ana, "Dunes");
  await joinGroup(ben, ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());

  await expect
    .poll(() => members(ana), soon)
    .toEqual([expect.stringMatching(/Ana\s+You\s+Owner/), expect.stringMatching(/Ben\s+Not sharing/)]);
  await expect
    .poll(() => members(ben), soon)
    .toEqual([expect.stringMatching(/Ana\s+Owner/), expect.stringMatching(/Ben\s+You/)]);
  expect(await button(ben, /^(Remove|Close group)/).count()).toBe(0);

  await pressAndConfirm(ana, "Remove Ben", "Remove");
  await sees(ben, "The owner removed you from “Dunes”.");
  await expect.poll(() => members(ana), soon).toHaveLength(1);
  await field(ben, "Join code").fill(code);
  await button(ben, "Join").click();
  await sees(ben, "No group has that code");

  await expect.poll(() => shownCode(ana), soon).not.toBe(code);
  await joinGroup(ben, await shownCode(ana));
  await expect.poll(() => members(ben), soon).toHaveLength(2);
  await pressAndConfirm(ana, "Close group");
  await sees(ben, "The owner closed “Dunes”.");
  await button(ana, "Create group").waitFor();
  expect(await ana.page.getByText("Dunes").count()).toBe(0);
});

test("a new phone recovers the name and the group, and a sign-out with no signal reaches the server later", async () => {
  const server = await startGroupServer();
  const old = await openRider(server, "Ana");
  const code = await createGroup(old, "Dunes");

  const fresh = await openApp({ path: server.groupUrl });
  const smsCode = await askForCode(fresh, server, old.phone);
  const profile = fresh.page.waitForRequest(/\/me$/);
  await field(fresh, "SMS code").fill(smsCode);
  expect(await shownCode(fresh)).toBe(code);
  await expect.poll(() => members(fresh), soon).toEqual([expect.stringMatching(/Ana\s+You\s+Owner/)]);

  const request = await profile;
  const headers = { authorization: request.headers().authorization };
  const tokenStatus = async () => (await fetch(request.url(), { headers })).status;
  await button(fresh, "Menu").click();
  await button(fresh, "Account").click();
  await fresh.page.context().setOffline(true);
  await pressAndConfirm(fresh, "Sign out");
  await field(fresh, "Phone number").waitFor();
  expect(await tokenStatus()).toBe(200);
  await fresh.page.context().setOffline(false);
  await expect.poll(tokenStatus, soon).toBe(401);

  await old.reloadAt("/group");
  expect(await shownCode(old)).toBe(code);
});

test("a new phone signs out a lost one, and stays in the group", async () => {
  const server = await startGroupServer();
  const lost = await openRider(server, "Ana");
  const code = await createGroup(lost, "Dunes");

  const fresh = await openApp({ path: server.groupUrl });
  await field(fresh, "SMS code").fill(await askForCode(fresh, server, lost.phone));
  await shownCode(fresh);
  await button(fresh, "Menu").click();
  await button(fresh, "Account").click();
  await pressAndConfirm(fresh, "Sign out other devices");
  await fresh.page.getByText("Other devices are signed out").waitFor();

  await button(lost, "Sign in").waitFor();
  await fresh.page.goto(server.groupUrl);
  expect(await shownCode(fresh)).toBe(code);
});
