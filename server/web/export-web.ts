import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { hashFiles } from "../hash-files";
import { OperatorError } from "../operator-error";
import { inPackage } from "../package-root";

const SOURCES = [
  "src",
  "assets",
  "public",
  "index.ts",
  "app.config.ts",
  "babel.config.js",
  "metro.config.js",
  "tailwind.config.js",
  "tsconfig.json",
  "package.json",
  "pnpm-lock.yaml",
];
const STAMP = ".sources-hash";

/** The app served from here talks to its own origin, whatever address the shell names for a phone build. */
function hashAppSettings(): string {
  const settings = Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_(?!SERVER_URL$)/.test(name));
  return createHash("sha256").update(JSON.stringify(settings.sort())).digest("hex").slice(0, 8);
}

function runExport(folder: string): void {
  // Metro's cache in the temp folder keeps the EXPO_PUBLIC_ values of earlier builds, so these settings get their own.
  const temp = inPackage("node_modules", ".cache", `web-export-${hashAppSettings()}`);
  mkdirSync(temp, { recursive: true });
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [cli, "export", "--platform", "web", "--output-dir", folder], {
    cwd: inPackage(),
    env: {
      ...process.env,
      NODE_ENV: "production",
      TMPDIR: temp,
      TEMP: temp,
      EXPO_PUBLIC_SERVER_URL: undefined,
      EXPO_NO_DOTENV: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Exports the web app into dist/web, unless what is there was made from these very sources. Gives the folder. */
export function exportWebApp(): string {
  const folder = inPackage("dist", "web");
  const stamp = join(folder, STAMP);
  const hash = hashFiles(SOURCES.map((source) => inPackage(source))) + hashAppSettings();
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return folder;

  console.log("Building the web app, which takes a minute or two.");
  rmSync(stamp, { force: true });
  try {
    runExport(folder);
  } catch {
    throw new OperatorError("The web app failed to build: the cause is above.");
  }
  writeFileSync(stamp, hash);
  return folder;
}
