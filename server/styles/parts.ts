import type { ExpressionSpecification, LineLayerSpecification } from "@maplibre/maplibre-gl-style-spec";

export const VECTOR = "vector";

export function byZoom(...stops: (number | ExpressionSpecification)[]): ExpressionSpecification {
  return ["interpolate", ["exponential", 1.3], ["zoom"], ...stops] as ExpressionSpecification;
}

export function isKind(...kinds: string[]): ExpressionSpecification {
  return ["match", ["get", "kind"], kinds, true, false];
}

export function lineLayer(
  id: string,
  sourceLayer: string,
  filter: ExpressionSpecification,
  paint: NonNullable<LineLayerSpecification["paint"]>,
): LineLayerSpecification {
  const layout = { "line-join": "round", "line-cap": paint["line-dasharray"] ? "butt" : "round" } as const;
  return { id, type: "line", source: VECTOR, "source-layer": sourceLayer, filter, layout, paint };
}
