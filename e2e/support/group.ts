import { randomInt } from "node:crypto";
import { readFileSync } from "node:fs";

import { expect, inject, onTestFinished, vi } from "vitest";

import { exportWebApp } from "../../server/web/export-web";
import { startTestServer } from "../../test/support/test-server";
import { type App, openApp } from "./open-app";

export interface GroupServer {
  /** The address of the app's Group tab, to give `openApp` as its `path`. */
  groupUrl: string;
  /** Every SMS code that the number has been sent, oldest first. */
  codesFor(phone: string): string[];
}

export interface Rider extends App {
  phone: string;
}

/**
 * The app on a real server of the test's own, so that no other test uses up its sign-in limits. With APP_URL it is the
 * running app, and SERVER_LOG names the file that its server prints to.
 */
export async function startGroupServer(): Promise<GroupServer> {
  const server = process.env.APP_URL ? null : await startTestServer({ WEB_DIR: exportWebApp() });
  onTestFinished(async () => void (await server?.stop()));
  const printed = () => {
    if (server) return server.lines;
    if (!process.env.SERVER_LOG) throw new Error("With APP_URL, set SERVER_LOG to the file that holds the SMS codes.");
    return readFileSync(process.env.SERVER_LOG, "utf8").split("\n");
  };
  return {
    groupUrl: new URL("/group", server?.url ?? inject("appUrl")).href,
    codesFor: (phone) => printed().flatMap((line) => line.split(`SMS to ${phone}: `)[1]?.slice(0, 6) ?? []),
  };
}

export const newPhoneNumber = () => `+447400${randomInt(100_000, 1_000_000)}`;

export const button = ({ page }: App, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const field = ({ page }: App, name: string) => page.getByRole("textbox", { name, exact: true });

/** Presses a button, and then the one in the question that it asks. */
export async function pressAndConfirm(app: App, name: string, answer = name) {
  await button(app, name).click();
  await app.page.getByRole("dialog").getByRole("button", { name: answer, exact: true }).click();
}

/** From the Group tab's prompt to the code field. Gives the code that was sent. */
export async function askForCode(app: App, server: GroupServer, phone: string): Promise<string> {
  const sentBefore = server.codesFor(phone).length;
  await button(app, "Sign in").click();
  await field(app, "Phone number").fill(phone);
  await button(app, "Send code").click();
  await field(app, "SMS code").waitFor();
  await vi.waitFor(() => expect(server.codesFor(phone)).toHaveLength(sentBefore + 1), 10_000);
  return server.codesFor(phone)[sentBefore];
}

/** A new browser with a new account of that name, on the Group tab and in no group. */
export async function openRider(
  server: GroupServer,
  name: string,
  options: Omit<NonNullable<Parameters<typeof openApp>[0]>, "path"> = {},
): Promise<Rider> {
  const app = await openApp({ ...options, path: server.groupUrl });
  const phone = newPhoneNumber();
  await field(app, "SMS code").fill(await askForCode(app, server, phone));
  await field(app, "Display name").fill(name);
  await button(app, "Save").click();
  await button(app, "Create group").waitFor();
  return { ...app, phone };
}

export const shownCode = ({ page }: App) => page.getByTestId("join-code").innerText();

/** Gives the join code. */
export async function createGroup(app: App, name: string): Promise<string> {
  await field(app, "Group name").fill(name);
  await button(app, "Create group").click();
  return shownCode(app);
}

export async function joinGroup(app: App, code: string) {
  await field(app, "Join code").fill(code);
  await button(app, "Join").click();
  await shownCode(app);
}
