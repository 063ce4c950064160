import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { Inks } from "./inks";
import { byZoom, isKind, lineLayer, VECTOR } from "./parts";

const IS_CLOSED: ExpressionSpecification = ["has", "closed"];
const IS_TUNNEL: ExpressionSpecification = ["has", "tunnel"];
const IS_PAVED = isKind("major", "middle", "minor", "service");

function pavedWidth(edge: number): ExpressionSpecification {
  const byKind = (major: number, middle: number, minor: number, service: number): ExpressionSpecification => [
    "+",
    edge,
    ["match", ["get", "kind"], "major", major, "middle", middle, "minor", minor, service],
  ];
  return byZoom(
    6,
    byKind(0.5, 0, 0, 0),
    11,
    byKind(2.2, 1.4, 0.4, 0),
    14,
    byKind(5, 4, 2.4, 1.2),
    18,
    byKind(16, 13, 9, 5),
  );
}

export function roadLayers(inks: Inks): LayerSpecification[] {
  const paved: ExpressionSpecification = ["all", IS_PAVED, ["!", IS_CLOSED], ["!", IS_TUNNEL]];
  const dirt: ExpressionSpecification = ["all", isKind("dirt"), ["!", IS_CLOSED]];
  return [
    lineLayer("path", "road", isKind("path"), {
      "line-color": inks.path,
      "line-opacity": byZoom(12, 0.5, 15, 0.9),
      "line-width": byZoom(12, 0.7, 18, 2),
      "line-dasharray": [2, 2],
    }),
    lineLayer("tunnel", "road", ["all", IS_PAVED, IS_TUNNEL], {
      "line-color": inks.closed,
      "line-opacity": 0.35,
      "line-width": pavedWidth(0),
      "line-dasharray": [1.5, 1],
    }),
    lineLayer("closed", "road", IS_CLOSED, {
      "line-color": inks.closed,
      "line-width": byZoom(11, 0.5, 14, 1.2, 18, 2.5),
    }),
    // Bars across the line, so that colour is not the only sign that it is closed.
    {
      ...lineLayer("closed-bars", "road", IS_CLOSED, {
        "line-color": inks.closed,
        "line-width": byZoom(13, 4.5, 18, 10),
        "line-dasharray": [0.25, 1.75],
      }),
      minzoom: 13,
    },
    lineLayer("dirt-bed", "road", dirt, {
      "line-color": inks.dirtBed,
      "line-opacity": byZoom(9, 0.3, 13, 0.9),
      "line-width": byZoom(9, 1.2, 14, 5, 18, 11),
    }),
    {
      ...lineLayer("dirt-far", "road", dirt, { "line-color": inks.dirt, "line-width": byZoom(9, 0.6, 12, 1.3) }),
      maxzoom: 12,
    },
    {
      ...lineLayer("dirt", "road", dirt, {
        "line-color": inks.dirt,
        "line-width": byZoom(12, 1.6, 14, 2.4, 18, 5),
        "line-dasharray": [3, 1.1],
      }),
      minzoom: 12,
    },
    lineLayer("paved-edge", "road", paved, { "line-color": inks.pavementEdge, "line-width": pavedWidth(1.4) }),
    lineLayer("paved", "road", paved, {
      "line-color": ["case", isKind("major"), inks.mainPavement, inks.pavement],
      "line-width": pavedWidth(0),
    }),
    {
      id: "gate",
      type: "circle",
      source: VECTOR,
      "source-layer": "gate",
      paint: {
        "circle-radius": 3.5,
        "circle-color": inks.dirtBed,
        "circle-stroke-color": inks.text,
        "circle-stroke-width": 2,
      },
    },
  ];
}
