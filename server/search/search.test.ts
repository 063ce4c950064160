import { expect, test } from "vitest";

import { sketchOsm } from "@test/support/osm-sketch";

import { createPlaceFinder } from "./place-finder";
import { findPlaces } from "./places";

const map = sketchOsm();
map.node([50, 0], { shop: "bakery", name: "Sant Pa" });
map.node([0, 0], { place: "town", name: "Sant Julià de Lòria" });
map.node([30_000, 0], { place: "village", name: "Großmühle", "name:fr": "Grand Moulin" });
map.node([0, 900], { natural: "peak", name: "Łysa Góra" });
map.way({ highway: "residential", name: "Church Street" }, [0, 0], [100, 0]);
map.way({ highway: "residential", name: "Church Street" }, [100, 0], [200, 0]);
map.way({ highway: "residential", name: "Church Street" }, [30_000, 0], [30_100, 0]);
for (let i = 0; i < 30; i++) map.node([i, 500], { tourism: "camp_site", name: `Camp ${i}` });
const find = createPlaceFinder(findPlaces(map.data()));

test.each([
  ["SANT JULIA", "Sant Julià de Lòria"],
  ["lòr jul", "Sant Julià de Lòria"],
  ["sant", "Sant Julià de Lòria"],
  ["sant pa", "Sant Pa"],
  ["grossmuhle", "Großmühle"],
  ["grossmueh", "Großmühle"],
  ["grand moulin", "Großmühle"],
  ["lysa gora", "Łysa Góra"],
])("%s finds %s first", (query, name) => {
  expect(find(query)[0].name).toBe(name);
});

test("a street in pieces is one result for each settlement, which a further word chooses", () => {
  expect(find("church").map(({ near }) => near)).toEqual(["Sant Julià de Lòria", "Großmühle"]);
  expect(find("church gross").map(({ near }) => near)).toEqual(["Großmühle"]);
});

test("results are capped, and signs alone find nothing", () => {
  expect(find("camp")).toHaveLength(20);
  expect(find("*%")).toEqual([]);
});
