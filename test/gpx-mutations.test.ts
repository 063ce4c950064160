import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { expect, it } from "vitest";

it("reads or refuses 10,000 seeded mutations of GPX files, in 128 MB and with no hang", async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--max-old-space-size=128", "--import", "tsx", "test/support/mutate-gpx.ts", "2027", "10000"],
    { timeout: 110_000 },
  );
  const { read, refused, faults } = JSON.parse(stdout);
  expect(faults).toEqual([]);
  expect(read + refused).toBe(10_000);
  expect(Math.min(read, refused)).toBeGreaterThan(1000);
});
