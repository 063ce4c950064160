import { chromium, type Page } from "playwright-core";
import { expect, inject, onTestFinished } from "vitest";

import type { TestFile } from "./gpx-file";
import { Gps, type Position } from "./gps";
import { installProbe } from "./page-probe";

const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

interface AppOptions {
  path?: string;
  /** Grants location and starts here. Without it, location is not granted. */
  position?: Position;
  night?: boolean;
}

export interface App {
  page: Page;
  gps: Gps;
  openTab(name: string): Promise<void>;
  /** Reloads once the address is this path: after going back, it trails the screen. */
  reloadAt(path: string): Promise<void>;
  /** Picks the files in the Library and stops at the preview. */
  pickFiles(...files: TestFile[]): Promise<void>;
  /** Picks the files and confirms. Ends in the Library. */
  importFiles(...files: TestFile[]): Promise<void>;
  /** Each since the page last loaded. */
  spoken(): Promise<string[]>;
  played(): Promise<string[]>;
}

/** A fresh install on a small phone, closed when the test ends. A page error or a call to another host fails the test. */
export async function openApp({ path = "/", position, night = false }: AppOptions = {}): Promise<App> {
  const appUrl = new URL(inject("appUrl"));
  const faults: string[] = [];
  const browser = await chromium.launch({
    executablePath: inject("chromiumPath"),
    args: ["--use-fake-device-for-media-stream"],
  });
  onTestFinished(async () => {
    await browser.close();
    expect(faults).toEqual([]);
  });

  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
    locale: "en-GB",
    colorScheme: night ? "dark" : "light",
    permissions: position ? ["geolocation"] : [],
  });
  await context.addInitScript(installProbe);
  await context.route(
    (url) => url.protocol.startsWith("http") && !LOOPBACK.includes(url.hostname),
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  // A dev server's live reload would restart the app in mid-test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  page.on("pageerror", (error) => faults.push(`Page error: ${error.stack ?? error.message}`));
  const gps = new Gps(page, await context.newCDPSession(page));
  if (position) await gps.moveTo(position);
  await page.goto(new URL(path, appUrl).href, { timeout: 150_000 });

  const app: App = {
    page,
    gps,
    openTab: (name) => page.getByRole("tab", { name }).click(),
    async reloadAt(path) {
      await page.waitForURL(({ pathname }) => pathname === path);
      await page.reload();
    },
    async pickFiles(...files) {
      await app.openTab("Library");
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        page.getByRole("button", { name: "Import GPX" }).click(),
      ]);
      await chooser.setFiles(
        files.map(({ name, text }) => ({ name, mimeType: "application/gpx+xml", buffer: Buffer.from(text) })),
      );
    },
    async importFiles(...files) {
      await app.pickFiles(...files);
      await page.getByRole("button", { name: /^Import \d+ files?$/ }).click();
      await page.getByRole("dialog").waitFor({ state: "detached" });
    },
    spoken: () => page.evaluate(() => window.probe.spoken),
    played: () => page.evaluate(() => window.probe.played),
  };
  return app;
}
