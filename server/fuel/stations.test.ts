import { expect, test } from "vitest";

import { fuelQuerySchema } from "@/lib/api/fuel";
import { sketchOsm } from "@test/support/osm-sketch";

import { boxHolds } from "../region/box";
import { findStations } from "./stations";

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
