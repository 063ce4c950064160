import { expect, test } from "vitest";

import { EMPTY_TRACE } from "@/constants/ride";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import type { LogEntry } from "@/lib/recording/log";

import { extendTrace, traceOf } from "./trace";

test.each([
  ["east", [179.999, -179.999, -179.998], [179.999, 180.001, 180.002]],
  ["west", [-179.999, 179.999, 179.998], [-179.999, -180.001, -180.002]],
])("a ride %s over the antimeridian is not drawn round the globe, live or restored", (_, ridden, drawn) => {
  const points = new PolylineBuilder();
  for (const lon of ridden) points.add(-16.8, lon);
  const live = ridden.map((lon) => ({ type: "point", lat: -16.8, lon }) as LogEntry).reduce(extendTrace, EMPTY_TRACE);
  expect(live.tail).toEqual(drawn.map((lon) => [lon, -16.8]));
  expect(traceOf(points.build()).sealed).toEqual([live.tail]);
});
