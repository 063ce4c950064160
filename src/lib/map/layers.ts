import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import type { MapColours } from "@/theme/map-colours";

export type SourceId =
  | "trails"
  | "rings"
  | "followed"
  | "followed-rest"
  | "trace"
  | "trace-tail"
  | "way-back"
  | "planned"
  | "stations"
  | "fuel-stops"
  | "pins"
  | "alerting"
  | "dropped-pin"
  | "rider";

export type OverlayLayer = (LineLayerSpecification | FillLayerSpecification | SymbolLayerSpecification) & {
  source: SourceId;
};

/** Pin images have this many pixels to the dp. */
export const IMAGE_SCALE = 3;

/** Arrows mark only the next few pieces, or an out-and-back would point both ways. */
const ARROWED_PIECES = 2;

const IS_POINT: ExpressionSpecification = ["==", ["geometry-type"], "Point"];
const IS_AREA: ExpressionSpecification = ["==", ["geometry-type"], "Polygon"];
const IS_URGENT: ExpressionSpecification = ["==", ["get", "urgent"], true];
const PIECE: ExpressionSpecification = ["get", "piece"];

const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

function byZoom(far: number, near: number): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], 9, far, 15, near];
}

function line(id: string, source: SourceId, colour: string, width: number): OverlayLayer & { type: "line" } {
  return {
    id,
    source,
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": colour, "line-width": byZoom(width * 0.55, width) },
  };
}

function pins(
  id: string,
  source: SourceId,
  filter: ExpressionSpecification,
  size: number,
  crowdZoom = 0,
): OverlayLayer {
  return {
    id,
    source,
    type: "symbol",
    filter,
    layout: {
      "icon-image": ["get", "image"],
      "icon-anchor": "bottom",
      "icon-size": byZoom((size * 0.7) / IMAGE_SCALE, size / IMAGE_SCALE),
      "icon-allow-overlap": crowdZoom === 0 ? true : ["step", ["zoom"], false, crowdZoom, true],
    },
  };
}

/** Draws with no network, tiles or glyphs. The grid shows movement where there is nothing else. */
export function plainBaseStyle({ ground }: MapColours): StyleSpecification {
  return {
    version: 8,
    sources: { world: { type: "geojson", data: { type: "Polygon", coordinates: [WORLD_RING] } } },
    layers: [
      { id: "ground", type: "background", paint: { "background-color": ground } },
      // A phone's map loads an image when a tile asks for it, which a background's pattern never does.
      { id: "ground-grid", type: "fill", source: "world", paint: { "fill-pattern": "grid", "fill-antialias": false } },
    ],
  };
}

/** The app's own layers, bottom to top, over any base style. `ridersPiece` is the followed line's piece they are on. */
export function overlayLayers(colours: MapColours, ridersPiece: number | null): OverlayLayer[] {
  const ringColour: ExpressionSpecification = ["case", IS_URGENT, colours.urgentRing, colours.plainRing];
  const isAhead: ExpressionSpecification = [">", PIECE, ridersPiece ?? -1];
  const isArrowed: ExpressionSpecification =
    ridersPiece === null ? isAhead : ["all", [">=", PIECE, ridersPiece], ["<=", PIECE, ridersPiece + ARROWED_PIECES]];
  return [
    {
      id: "alerting-area",
      source: "alerting",
      type: "fill",
      filter: IS_AREA,
      paint: { "fill-color": ringColour, "fill-opacity": 0.16 },
    },
    {
      id: "accuracy",
      source: "rider",
      type: "fill",
      filter: IS_AREA,
      paint: { "fill-color": colours.rider, "fill-opacity": 0.18 },
    },
    {
      id: "rings",
      source: "rings",
      type: "line",
      minzoom: 10,
      paint: { "line-color": ringColour, "line-width": ["case", IS_URGENT, 2.5, 1.25], "line-dasharray": [3, 2] },
    },
    line("trails-halo", "trails", colours.ground, 7),
    line("trails", "trails", colours.trail, 4),
    line("ridden", "followed", colours.ridden, 5),
    line("trace", "trace", colours.rider, 3),
    line("trace-tail", "trace-tail", colours.rider, 3),
    { ...line("ahead-casing", "followed", colours.casing, 14), filter: isAhead },
    line("rest-casing", "followed-rest", colours.casing, 14),
    { ...line("ahead", "followed", colours.ahead, 9), filter: isAhead },
    line("rest", "followed-rest", colours.ahead, 9),
    {
      id: "arrows",
      source: "followed",
      type: "symbol",
      minzoom: 11,
      filter: isArrowed,
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 36,
        "icon-image": "arrow",
        "icon-size": byZoom(0.55 / IMAGE_SCALE, 1 / IMAGE_SCALE),
        "icon-allow-overlap": true,
        "icon-ignore-placement": true,
      },
    },
    {
      id: "way-back",
      source: "way-back",
      type: "line",
      paint: { "line-color": colours.urgentRing, "line-width": 4, "line-dasharray": [1, 1] },
    },
    line("planned-casing", "planned", colours.casing, 11),
    line("planned", "planned", colours.ahead, 6.5),
    pins("stations", "stations", IS_POINT, 0.65, 13),
    pins("fuel-stops", "fuel-stops", IS_POINT, 1.1),
    pins("finish", "followed", IS_POINT, 0.9),
    pins("plain-pins", "pins", ["!", IS_URGENT], 0.9, 13),
    pins("urgent-pins", "pins", IS_URGENT, 1, 11),
    pins("alerting-pin", "alerting", IS_POINT, 1.25),
    pins("dropped-pin", "dropped-pin", IS_POINT, 1.1),
    {
      id: "rider",
      source: "rider",
      type: "symbol",
      filter: IS_POINT,
      layout: {
        "icon-image": ["get", "image"],
        "icon-size": 1 / IMAGE_SCALE,
        "icon-rotate": ["get", "headingDeg"],
        "icon-rotation-alignment": "map",
        "icon-allow-overlap": true,
        "icon-ignore-placement": true,
      },
    },
  ];
}
