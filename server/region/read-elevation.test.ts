import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { zipSync } from "fflate";
import { afterAll, expect, it } from "vitest";

import { readElevation } from "./read-elevation";

const folder = mkdtempSync(join(tmpdir(), "off-road-gps-heights-"));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name: string, bytes: Uint8Array) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

function hgt(side: number, heightM: (column: number, row: number) => number) {
  const heights = new Int16Array(side * side).map((_, i) => heightM(i % side, Math.floor(i / side)));
  return Buffer.from(heights.buffer).swap16();
}

const slope = hgt(1201, (column, row) => column + 2 * row);

it("reads plain and zipped files of both resolutions, and knows nothing between them", async () => {
  const fine = zipSync({ "data/s04w071.hgt": hgt(3601, (column) => column - 400) }, { level: 1 });
  const elevation = await readElevation([save("S05W072.hgt", slope), save("download.zip", fine)]);
  expect(elevation.bounds).toEqual([-72, -5, -70, -3]);
  expect(elevation.spacingM).toBeCloseTo(31, 0);
  expect(elevation.heightM(-4.25, -71.5)).toBeCloseTo(1200);
  expect(elevation.heightM(-3.5, -70.9)).toBeCloseTo(-40);
  expect(elevation.heightM(-3.5, -71.5)).toBeNaN();
});

it("fills voids from the ground around them", async () => {
  const holed = hgt(1201, (column, row) => (Math.hypot(column - 600, row - 600) < 12 ? -32768 : column + row));
  const elevation = await readElevation([save("N42E001.hgt", holed)]);
  for (let lon = 1.48; lon < 1.52; lon += 0.0005) {
    expect(Math.abs(elevation.heightM(42.5, lon) - (600 + (lon - 1) * 1200))).toBeLessThan(10);
  }
});

it.each([
  ["N01E001.hgt", slope.subarray(2), /N01E001.hgt .* cut short/],
  ["heights.hgt", slope, /named by its south-west corner/],
  ["N02E001.hgt", hgt(1201, () => -32768), /holds no heights/],
  ["N03E001.hgt.zip", Buffer.from("<html>Sign in</html>"), /not a zip file/],
  ["N04E001.hgt.zip", zipSync({ "readme.txt": slope.subarray(0, 9) }), /holds no .hgt file/],
  ["N05E001.hgt.zip", zipSync({ "N05E001.hgt": slope.subarray(0, 9) }), /cut short/],
])("says what is wrong with %s", async (name, bytes, message) => {
  await expect(readElevation([save(name, bytes)])).rejects.toThrow(message);
});
