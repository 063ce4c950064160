import { featureFilter, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { describe, expect, test } from "vitest";

import { MAP_COLOURS } from "@/theme/map-colours";

import { overlayLayers, plainBaseStyle } from "./layers";

describe.each(Object.entries(MAP_COLOURS))("by %s", (_, colours) => {
  test.each([null, 3])("the whole style is valid with the rider on piece %s", (piece) => {
    const base = plainBaseStyle(colours);
    const layers = overlayLayers(colours, piece);
    const own = Object.fromEntries(layers.map(({ source }) => [source, { type: "geojson" as const, data: "" }]));
    const sources = { ...base.sources, ...own };
    expect(validateStyleMin({ ...base, sources, layers: [...base.layers, ...layers] })).toEqual([]);
  });

  test("it needs no tiles, glyphs or sprite sheet", () => {
    const base = plainBaseStyle(colours);
    expect(JSON.stringify([base, overlayLayers(colours, 0)])).not.toMatch(/tiles|glyphs|sprite|text-field|http/);
  });

  test("no background has a pattern, as a phone's map never asks for that image", () => {
    expect(JSON.stringify(plainBaseStyle(colours))).not.toContain("background-pattern");
  });
});

test("gold covers the pieces after the rider's, and arrows only the next few", () => {
  const drawn = (id: string, ridersPiece: number | null) => {
    const { filter } = featureFilter(
      overlayLayers(MAP_COLOURS.day, ridersPiece).find((layer) => layer.id === id)?.filter,
      "filter",
    );
    return [0, 1, 2, 3, 4, 5].filter((piece) => filter({ zoom: 14 }, { type: 2, properties: { piece } }));
  };
  expect(drawn("ahead", 2)).toEqual([3, 4, 5]);
  expect(drawn("arrows", 2)).toEqual([2, 3, 4]);
  expect(drawn("ahead", null)).toEqual([0, 1, 2, 3, 4, 5]);
});
