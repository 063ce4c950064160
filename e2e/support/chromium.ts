import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

/** The browser in CHROMIUM_PATH or on PATH, or else Playwright's own, which is downloaded once. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? "").split(delimiter);
  const installed = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) =>
    existsSync(path),
  );
  if (installed) return installed;

  if (!existsSync(chromium.executablePath())) {
    const install = ["node_modules/playwright-core/cli.js", "install", "chromium", "--no-shell"];
    execFileSync(process.execPath, install, { stdio: "inherit" });
  }
  return chromium.executablePath();
}
