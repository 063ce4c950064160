import { execFileSync, execSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  lstatSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { copyEmptyDatabase } from "@test/support/database-template";
import { call, formGroup, openSocket } from "@test/support/group-client";
import { sketchOsm, toPbf } from "@test/support/osm-sketch";
import { spawnNode } from "@test/support/test-server";

import manifest from "../../package.json";
import { hashFiles } from "../../server/hash-files";
import { inPackage } from "../../server/package-root";
import { loadValhalla } from "../../server/routing/valhalla";
import { bundleBin } from "./bundle-bin";

const root = mkdtempSync(join(tmpdir(), "off-road-gps-package-"));
const [source, installed, home] = ["source", "package", "home"].map((name) => join(root, name));
const BIN = join(installed, manifest.bin["off-road-gps"]);
/** Where the export puts fonts, and a name that packers like to leave out. */
const FONT = "assets/node_modules/fonts/roboto.ttf";

function write(file: string, content: string | Uint8Array) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

/** Stands in for the registry. */
function install(name: string) {
  mkdirSync(dirname(join(root, "node_modules", name)), { recursive: true });
  symlinkSync(inPackage("node_modules", name), join(root, "node_modules", name), "junction");
}

async function run(...args: string[]) {
  const { exited, lines } = spawnNode([BIN, ...args], home, { DATA_DIR: "other" });
  return { status: await exited, output: lines.join("\n") };
}

async function serve() {
  const { child, lines, exited, printed } = spawnNode([BIN], home, { PORT: "0" });
  onTestFinished(() => child.kill() && exited);
  const [, url] = await printed(/ready at (\S+)/);
  const server = { url, lines };
  const get = async (path: string) => (await call(server, null, `GET ${path}`)).body;
  const [from, to] = await get("/fuel?bbox=-180,-90,180,90");
  const route = await call(server, null, "POST /route", { from, to, profile: "maxOffroad" });
  return { ...server, get, route };
}

// Packs the real bin by the real `files`, with a two-file web app, since the export takes minutes.
beforeAll(async () => {
  write(join(source, "package.json"), JSON.stringify({ ...manifest, scripts: {} }));
  for (const path of [".gitignore", "server"]) cpSync(inPackage(path), join(source, path), { recursive: true });
  write(join(source, "dist/web/index.html"), "<p>app</p>");
  write(join(source, "dist/web", FONT), "font");
  await bundleBin(source);
  const [{ filename }] = JSON.parse(execSync("npm pack --json", { cwd: source, encoding: "utf8" }));
  execFileSync("tar", ["-xzf", join(source, filename), "-C", root]);
  Object.keys(manifest.dependencies).forEach(install);
  await copyEmptyDatabase(join(home, "data"));
}, 120_000);
afterAll(() => rmSync(root, { recursive: true }));

test("the package depends on what its bin names, and on nothing else", () => {
  const bundle = readFileSync(BIN, "utf8");
  expect(Object.keys(manifest.dependencies).filter((name) => !RegExp(`"${name}["/]`).test(bundle))).toEqual([]);
});

test("the bin gives its version and its help, and refuses what it does not know", async () => {
  expect(await Promise.all([run("--version"), run("--help"), run("regoin")])).toEqual([
    { status: 0, output: manifest.version },
    { status: 0, output: expect.stringContaining("off-road-gps region FILE_OR_URL") },
    { status: 1, output: expect.stringContaining('no command or option "regoin"') },
  ]);
});

test("the bin builds a region into DATA_DIR", async () => {
  const map = sketchOsm();
  map.way({ highway: "track" }, [0, 0], [1000, 500]);
  write(join(home, "moor.osm.pbf"), toPbf(map.data()));
  expect(await run("region", "moor.osm.pbf")).toEqual({ status: 0, output: expect.stringContaining("Built moor") });
  expect(existsSync(join(home, "other", "region.json"))).toBe(true);
});

test("without Valhalla it serves all but routes, says why, and writes nothing in the package", async () => {
  const before = hashFiles([installed]);
  const server = await serve();
  expect(server.route).toMatchObject({ status: 503, body: { error: "routingUnavailable" } });
  expect(server.lines).toContainEqual(expect.stringContaining("Valhalla is missing"));

  expect([String(await server.get("/")), String(await server.get(`/${FONT}`))]).toEqual(["<p>app</p>", "font"]);
  const { glyphs, layers } = await server.get("/styles/topo.json");
  const [font] = layers.find(({ layout }) => layout?.["text-font"]).layout["text-font"];
  const letters = await fetch(glyphs.replace("{fontstack}", font).replace("{range}", "0-255"));
  expect((await letters.arrayBuffer()).byteLength).toBeGreaterThan(10_000);
  const [{ name }] = await server.get("/fuel?bbox=-180,-90,180,90");
  expect(await server.get(`/search?q=${encodeURIComponent(name)}`)).toContainEqual(expect.objectContaining({ name }));

  const { riders } = await formGroup(server, 2);
  const [owners, friends] = await Promise.all(riders.map((rider) => openSocket(server, rider)));
  owners.move(10);
  await friends.hears({ lat: 10 });
  expect(hashFiles([installed])).toBe(before);
});

test.skipIf(!loadValhalla())("once Valhalla is installed, the same data folder gets routes", async () => {
  Object.keys(manifest.optionalDependencies).forEach(install);
  const { route } = await serve();
  expect(route.body.dirtPct).toBeGreaterThan(0);
});

const prepare = (env: object) =>
  execFileSync(process.execPath, [inPackage("scripts/prepare.mjs")], {
    cwd: source,
    env: { PATH: process.env.PATH, INIT_CWD: join(source, "server"), npm_command: "install", ...env },
    stdio: "pipe",
  });

test("packing and installing from elsewhere build, and an install inside a checkout does not", () => {
  expect(prepare({})).toHaveLength(0);
  // This copy has no scripts folder, so a build fails at its first step.
  for (const env of [{ npm_command: "pack" }, { INIT_CWD: home }]) expect(() => prepare(env)).toThrow("setup.mjs");
});

test.skipIf(process.platform === "win32")("only npm's link to its temporary clone is made a folder again", () => {
  const place = join(root, "prefix/lib/node_modules", manifest.name);
  const env = { npm_config_global_prefix: join(root, "prefix"), npm_package_name: manifest.name };
  const staysLinked = (target: string, more: object) => {
    mkdirSync(dirname(place), { recursive: true });
    rmSync(place, { force: true });
    symlinkSync(target, place);
    prepare({ ...env, ...more });
    return lstatSync(place).isSymbolicLink();
  };
  const cloning = { _PACOTE_NO_PREPARE_: "git+file:///clone" };
  expect([staysLinked(source, {}), staysLinked(home, cloning), staysLinked(source, cloning)]).toEqual([
    true,
    true,
    false,
  ]);
});

test("Expo links the phone's native modules, though they are devDependencies", () => {
  const linked = (command: string) =>
    JSON.parse(execSync(`npx expo-modules-autolinking ${command} --platform android --json`, { encoding: "utf8" }));
  expect(linked("resolve").modules.map(({ packageName }) => packageName)).toContain("expo-task-manager");
  expect(Object.keys(linked("react-native-config").dependencies)).toContain("@maplibre/maplibre-react-native");
});
