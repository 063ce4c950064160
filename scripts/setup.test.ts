import { execFile, spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { inPackage } from "../server/package-root";

const WORKER = "public/maplibre/maplibre-gl-worker.mjs";
// Stands in for npx: it is slow enough for commands to overlap, and its worker tells which lockfile it installed.
const INSTALLER = `#!/bin/sh
echo install >> installs
[ -e offline ] && exit 1
sleep 1
mkdir -p node_modules/maplibre-gl/dist
cp pnpm-lock.yaml node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs
`;

let clone = "";
const inClone = (path: string) => join(clone, path);
const read = (path: string) => readFileSync(inClone(path), "utf8");
const countInstalls = () => read("installs").trim().split("\n").length;
const setUp = () =>
  promisify(execFile)(process.execPath, [inClone("scripts/setup.mjs")], {
    env: { PATH: inClone("bin") + delimiter + process.env.PATH },
  });

beforeEach(() => {
  clone = mkdtempSync(join(tmpdir(), "setup-"));
  for (const file of ["package.json", "scripts/setup.mjs", "scripts/run-in-turn.mjs"]) {
    cpSync(inPackage(file), inClone(file));
  }
  writeFileSync(inClone("pnpm-lock.yaml"), "first");
  mkdirSync(inClone("bin"));
  writeFileSync(inClone("bin/npx"), INSTALLER, { mode: 0o755 });
});

afterEach(() => rmSync(clone, { recursive: true }));

describe.skipIf(process.platform === "win32")("set-up", () => {
  test("commands started together on a fresh clone install once, and print nothing on stdout", async () => {
    const runs = await Promise.all(Array.from({ length: 4 }, setUp));
    expect(runs.map(({ stdout }) => stdout).join("")).toBe("");
    expect([countInstalls(), read(WORKER)]).toEqual([1, "first"]);
  });

  test("a checkout that is set up is not written to", async () => {
    const changedAt = () =>
      [".", WORKER, "node_modules/.installed-lockfile"].map((path) => statSync(inClone(path)).ctimeMs);
    await setUp();
    const before = changedAt();
    await setUp();
    expect(changedAt()).toEqual(before);
  });

  test("a lost map worker comes back with no install, and a new lockfile brings a new one", async () => {
    await setUp();
    rmSync(inClone(WORKER));
    await setUp();
    expect([countInstalls(), read(WORKER)]).toEqual([1, "first"]);

    writeFileSync(inClone("pnpm-lock.yaml"), "second");
    await setUp();
    expect([countInstalls(), read(WORKER)]).toEqual([2, "second"]);
  });

  test("a failed install gives up its turn, and the next command tries again", async () => {
    writeFileSync(inClone("offline"), "");
    await expect(setUp()).rejects.toThrow("install --frozen-lockfile");
    expect(existsSync(inClone(".setup-lock"))).toBe(false);

    rmSync(inClone("offline"));
    await setUp();
    expect(read(WORKER)).toBe("first");
  });

  test("a command that was killed while installing holds nobody up", async () => {
    writeFileSync(inClone(".setup-lock"), String(spawnSync(process.execPath, ["--version"]).pid));
    await setUp();
    expect(read(WORKER)).toBe("first");
  });
});
