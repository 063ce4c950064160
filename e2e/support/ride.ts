import type { Locator } from "playwright-core";

import type { App } from "./open-app";

export const START = { lat: 38.5, lon: -109.6 };

export const button = ({ page }: App, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });

/** A figure on a ride panel, in metres. */
export async function shownMetres({ page }: App, label: string): Promise<number> {
  const text = await page.getByRole("group", { name: new RegExp(`^${label}: `) }).getAttribute("aria-label");
  const [, value, unit] = /: ([\d.]+) (m|km)$/.exec(text ?? "") ?? [];
  return Number(value) * (unit === "km" ? 1000 : 1);
}

export async function openTrail(app: App, name: string): Promise<void> {
  await app.openTab("Library");
  await button(app, new RegExp(`^${name}`)).click();
}

/** Starts from the ride check, and waits until the ride has its first position. */
export async function startRide(app: App, startLabel: string): Promise<void> {
  await button(app, startLabel).click();
  await button(app, "Add a waypoint here").waitFor();
}

export async function startRecording(app: App): Promise<void> {
  await button(app, "Record").click();
  await startRide(app, "Start recording");
  await button(app, "Pause").waitFor();
}
