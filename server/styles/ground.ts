import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { Inks } from "./inks";
import { byZoom, isKind, lineLayer, VECTOR } from "./parts";

/** Bottom to top, where they overlap. */
const COVER_ORDER = ["rock", "sand", "scrub", "grass", "field", "wood", "ice", "built"] as const;

function fill(id: string, sourceLayer: string, colour: string): LayerSpecification & { type: "fill" } {
  return { id, type: "fill", source: VECTOR, "source-layer": sourceLayer, paint: { "fill-color": colour } };
}

function relief(inks: Inks): LayerSpecification[] {
  const isIndex: ExpressionSpecification = ["==", ["get", "index"], true];
  return [
    {
      id: "hillshade",
      type: "hillshade",
      source: "terrain",
      paint: {
        "hillshade-illumination-anchor": "map",
        "hillshade-illumination-direction": 315,
        "hillshade-exaggeration": byZoom(9, 0.6, 13, 0.45, 16, 0.25),
        "hillshade-shadow-color": inks.shadow,
        "hillshade-highlight-color": inks.light,
        "hillshade-accent-color": "rgba(0, 0, 0, 0.08)",
      },
    },
    lineLayer("contour", "contour", ["!", isIndex], {
      "line-color": inks.contour,
      "line-opacity": byZoom(11, 0.22, 15, 0.42),
      "line-width": byZoom(11, 0.5, 16, 0.9),
    }),
    lineLayer("contour-index", "contour", isIndex, {
      "line-color": inks.contour,
      "line-opacity": byZoom(11, 0.4, 15, 0.65),
      "line-width": byZoom(11, 0.8, 16, 1.5),
    }),
  ];
}

export function groundLayers(inks: Inks, hasRelief: boolean): LayerSpecification[] {
  return [
    ...COVER_ORDER.map((kind) => ({ ...fill(`land-${kind}`, "land", inks.cover[kind]), filter: isKind(kind) })),
    ...(hasRelief ? relief(inks) : []),
    lineLayer("stream", "waterway", isKind("stream"), {
      "line-color": inks.waterLine,
      "line-width": byZoom(11, 0.5, 14, 1.2, 18, 3),
    }),
    lineLayer("river", "waterway", isKind("river"), {
      "line-color": inks.waterLine,
      "line-width": byZoom(8, 0.7, 14, 3.5, 18, 10),
    }),
    fill("water", "water", inks.water),
    fill("building", "building", inks.building),
  ];
}
