import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import { plainName } from "@/lib/gpx/plain-text";

const PREFIX = "base-";

/** Renames the style's sources and layers, as one called "trails" or "pins" would take the place of the app's own. */
export function underOverlays({ sources, layers, terrain, ...style }: StyleSpecification): StyleSpecification {
  return {
    ...style,
    ...(terrain && { terrain: { ...terrain, source: PREFIX + terrain.source } }),
    sources: Object.fromEntries(Object.entries(sources).map(([id, source]) => [PREFIX + id, source])),
    layers: layers.map((layer) => ({
      ...layer,
      id: PREFIX + layer.id,
      ...("source" in layer && { source: PREFIX + layer.source }),
    })),
  };
}

/** Lets the map ask for tiles anywhere. */
export function withoutBounds(style: StyleSpecification): StyleSpecification {
  const sources = Object.entries(style.sources).map(([id, source]) => [
    id,
    Object.fromEntries(Object.entries(source).filter(([key]) => key !== "bounds")),
  ]);
  return { ...style, sources: Object.fromEntries(sources) };
}

/** Each source's credit once, as plain text. */
export function creditsOf({ sources }: StyleSpecification): string {
  const credits = Object.values(sources).map((source) =>
    plainName(("attribution" in source && source.attribution) || ""),
  );
  return [...new Set(credits)].filter(Boolean).join(" · ");
}
