// Installs the locked dependencies when they are missing or out of date. Plain JavaScript, as it runs before any install.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { cpSync, existsSync, readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const STAMP = "node_modules/.installed-lockfile";
const lockfileHash = createHash("sha256").update(readFileSync("pnpm-lock.yaml")).digest("hex");

if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== lockfileHash) {
  const { packageManager } = JSON.parse(readFileSync("package.json", "utf8"));
  // The installer's output goes to stderr, because `ride` prints JSON on stdout.
  execSync(`npx --yes ${packageManager} install --frozen-lockfile --prod=false --config.confirmModulesPurge=false`, {
    stdio: ["ignore", 2, 2],
  });
  writeFileSync(STAMP, lockfileHash);
}

// The browser's map runs its worker from a file of its own, which Metro does not bundle.
cpSync("node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs", "public/maplibre/maplibre-gl-worker.mjs");
