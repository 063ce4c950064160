import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { expo } from "./expo-cli";

// Hermes's compiler has no build for Linux on Arm.
const NO_BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

test.each(["android", "ios"])(
  "the %s bundle exports, with the location task and every tone, and without the browser's code",
  async (platform) => {
    const folder = mkdtempSync(join(tmpdir(), "off-road-gps-bundle-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    await expo("export", "--platform", platform, "--output-dir", folder, "--source-maps", ...NO_BYTECODE);

    const read = (name: string) => JSON.parse(readFileSync(join(folder, name), "utf8"));
    const { bundle, assets } = read("metadata.json").fileMetadata[platform];
    const sources: string[] = read(`${bundle}.map`).sources.map((source: string) => source.replaceAll("\\", "/"));

    expect(sources).toContainEqual("/src/tasks/location-task.ts");
    expect(sources.filter((source) => /^\/src\/.*\.web\.tsx?$|\/(maplibre-gl|idb-keyval)\//.test(source))).toEqual([]);
    expect(assets.filter(({ ext }: { ext: string }) => ext === "wav")).toHaveLength(readdirSync("assets/tones").length);
  },
  600_000,
);
