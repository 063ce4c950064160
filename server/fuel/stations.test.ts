import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { expect, onTestFinished, test } from "vitest";

import { fuelQuerySchema, MAX_FUEL_STATIONS } from "@/lib/api/fuel";
import { sketchOsm } from "@test/support/osm-sketch";

import { sendError } from "../api-error";
import { boxHolds } from "../region/box";
import { fuelRoutes } from "./routes";
import { findStations, writeStations } from "./stations";

test("stations are nodes and ways, merged within 60 m under the name, and never private", () => {
  const map = sketchOsm();
  map.node([0, 0], { amenity: "fuel" });
  map.way({ amenity: "fuel", brand: "Roof" }, [40, -10], [60, -10], [60, 10], [40, 10], [40, -10]);
  map.node([120, 0], { amenity: "fuel" });
  map.node([900, 0], { amenity: "fuel", name: "Depot", access: "private" });
  expect(findStations(map.data(), "test").map(({ id, name }) => [id, name])).toEqual([
    ["way/1", "Roof"],
    ["node/6", ""],
  ]);
});

test.each(["179,-17,-179,-16", "179,-17,181,-16", "-181,-17,-179,-16"])(
  "the box %s crosses the antimeridian",
  (bbox) => {
    const box = fuelQuerySchema.parse({ bbox }).bbox;
    expect([179.5, -179.5, 0, 178].map((lon) => boxHolds(box, { lat: -16.5, lon }))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  },
);

test.each(["", "1,2,3", "1,2,3,4,5", "1,,3,4", "a,2,3,4", "1,5,3,4", "1,2,3,91"])("the box %j is refused", (bbox) => {
  expect(fuelQuerySchema.safeParse({ bbox }).success).toBe(false);
});

test("a box with too many stations is refused, never cut short", async () => {
  const folder = mkdtempSync(join(tmpdir(), "off-road-gps-fuel-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const map = sketchOsm({ lat: 0, lon: 0 });
  for (let i = 0; i < MAX_FUEL_STATIONS; i++) map.node([i * 100, 0], { amenity: "fuel" });
  map.node([0, 200_000], { amenity: "fuel" });
  await writeStations(map.data(), "test", folder);
  const app = fastify().setValidatorCompiler(validatorCompiler).setErrorHandler(sendError);
  await app.register(fuelRoutes, { region: { folder } });

  expect((await app.inject("/fuel?bbox=-1,-1,9,1")).json()).toHaveLength(MAX_FUEL_STATIONS);
  const refusal = await app.inject("/fuel?bbox=-1,-1,9,2");
  expect([refusal.statusCode, refusal.json().error]).toEqual([422, "tooManyStations"]);
});
