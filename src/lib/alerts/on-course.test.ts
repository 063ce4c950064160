import { expect, test, vi } from "vitest";

import { runPaced } from "@/lib/async/steps";
import { buildCourse } from "@/lib/follow/course";
import { lineThrough, meander } from "@test/support/ride-simulator";

import { courseWithPasses } from "./on-course";

test("a course that is built between pauses is the one that is built at once", async () => {
  const line = lineThrough([meander(1, 25_000)]);
  const pause = vi.fn(async () => {});
  const paced = await runPaced(courseWithPasses(line, []), pause);
  const atOnce = buildCourse(line, false);
  expect(pause.mock.calls.length).toBeGreaterThan(8);
  for (const tree of ["inOrder", "byPlace"] as const) {
    expect(Buffer.from(paced[tree].boxes.buffer).equals(Buffer.from(atOnce[tree].boxes.buffer))).toBe(true);
  }
  expect(paced.lengthM).toBe(atOnce.lengthM);
});
