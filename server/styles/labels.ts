import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import type { Inks } from "./inks";
import { byZoom, isKind, VECTOR } from "./parts";

/** The only one, as an offline pack stores every range of each font that a style names. */
export const FONT = "Noto Sans Regular";

type Layout = NonNullable<SymbolLayerSpecification["layout"]>;

const NAME: ExpressionSpecification = ["get", "name"];
const HEIGHT: ExpressionSpecification = ["concat", ["to-string", ["get", "heightM"]], " m"];
const ALONG_LINE: Layout = { "symbol-placement": "line", "text-max-angle": 35, "symbol-spacing": 320 };

function label(id: string, sourceLayer: string, colour: string, inks: Inks, layout: Layout): SymbolLayerSpecification {
  return {
    id: `${id}-label`,
    type: "symbol",
    source: VECTOR,
    "source-layer": sourceLayer,
    layout: { "text-font": [FONT], "text-field": NAME, "text-size": 12, "text-max-width": 8, ...layout },
    paint: { "text-color": colour, "text-halo-color": inks.halo, "text-halo-width": 1.5 },
  };
}

export function contourLabels(inks: Inks): LayerSpecification {
  const layout = { ...ALONG_LINE, "text-field": HEIGHT, "text-size": 10.5, "text-padding": 12 };
  return {
    ...label("contour", "contour", inks.contourText, inks, layout),
    minzoom: 12,
    filter: ["==", ["get", "index"], true],
  };
}

/** Where labels collide, the later layer wins. */
export function nameLabels(inks: Inks): LayerSpecification[] {
  const placeSize = (town: number, village: number, hamlet: number): ExpressionSpecification => [
    "case",
    isKind("city", "town"),
    town,
    isKind("village"),
    village,
    hamlet,
  ];
  const beside: Layout = { ...ALONG_LINE, "text-offset": [0, -0.9] };
  return [
    {
      ...label("waterway", "waterway", inks.waterText, inks, { ...beside, "text-letter-spacing": 0.08 }),
      minzoom: 12,
      filter: ["any", isKind("river"), [">=", ["zoom"], 14]],
    },
    {
      ...label("road", "road", inks.softText, inks, beside),
      minzoom: 11,
      filter: ["any", isKind("major", "middle"), [">=", ["zoom"], ["case", isKind("dirt"), 13, 15]]],
    },
    {
      id: "peak",
      type: "circle",
      source: VECTOR,
      "source-layer": "peak",
      minzoom: 12,
      paint: { "circle-radius": byZoom(12, 2, 14, 3), "circle-color": inks.softText },
    },
    {
      ...label("peak", "peak", inks.softText, inks, {
        "text-field": ["case", ["has", "heightM"], ["concat", NAME, "\n", HEIGHT], NAME],
        "text-size": byZoom(11, 11, 15, 13),
        "text-anchor": "top",
        "text-offset": [0, 0.5],
        "text-padding": byZoom(11, 22, 14, 4),
        "symbol-sort-key": ["-", 0, ["coalesce", ["get", "heightM"], 0]],
      }),
      minzoom: 11,
    },
    label("place", "place", inks.text, inks, {
      "text-size": byZoom(7, placeSize(12, 11, 10), 11, placeSize(16, 13, 11), 15, placeSize(21, 17, 13)),
      "text-padding": 6,
      "symbol-sort-key": ["get", "rank"],
    }),
  ];
}
