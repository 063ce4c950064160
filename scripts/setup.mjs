// Installs the locked dependencies when they are missing or out of date. Plain JavaScript, as it runs before any install.
// Every command starts here, often several at once, so a checkout that is set up is only read.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { cpSync, existsSync, readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { runInTurn } from "./run-in-turn.mjs";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const STAMP = "node_modules/.installed-lockfile";
// The browser's map runs its worker from a file of its own, which Metro does not bundle.
const MAP_WORKER = "public/maplibre/maplibre-gl-worker.mjs";
const lockfileHash = createHash("sha256").update(readFileSync("pnpm-lock.yaml")).digest("hex");

const isInstalled = () => existsSync(STAMP) && readFileSync(STAMP, "utf8") === lockfileHash;
const isSetUp = () => isInstalled() && existsSync(MAP_WORKER);

function install() {
  const { packageManager } = JSON.parse(readFileSync("package.json", "utf8"));
  // The installer's output goes to stderr, because `ride` prints JSON on stdout.
  execSync(`npx --yes ${packageManager} install --frozen-lockfile --prod=false --config.confirmModulesPurge=false`, {
    stdio: ["ignore", 2, 2],
  });
}

function setUp() {
  // The command that had the turn before may have done it all.
  if (isSetUp()) return;
  if (!isInstalled()) install();
  cpSync("node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs", MAP_WORKER);
  writeFileSync(STAMP, lockfileHash);
}

if (!isSetUp()) await runInTurn(".setup-lock", setUp);
