import { type MapNeeds, needsOf, templatesOf } from "@/lib/corridor/map-needs";
import { SERVER_URL } from "@/services/backend/address";
import { BackendError } from "@/services/backend/backend-error";
import { keptMapStyle, loadMapStyle, styleUrl } from "@/services/backend/map-style.service";
import { fetchRegion } from "@/services/backend/region.service";
import type { BaseMap } from "@/types/settings";

import { PackError } from "./types";

/** Where a style's corridors come from, as things are now. */
export interface MapSupply {
  url: string;
  ownServer: boolean;
  needs: MapNeeds;
  /** False when the night style draws tiles that the day's does not. */
  servesNight: boolean;
}

export async function fetchSupply(style: BaseMap): Promise<MapSupply> {
  const url = styleUrl(style, false);
  if (!url) throw new BackendError(style === "satellite" ? "noImagery" : "noServer");
  const ownServer = url.startsWith(`${SERVER_URL}/styles/`);
  const [day, night, region] = await Promise.all([
    loadMapStyle(style, false),
    styleUrl(style, true) === url ? null : loadMapStyle(style, true),
    ownServer ? fetchRegion() : null,
  ]);
  const needs = day && needsOf(day);
  if (!needs) throw new PackError("unstorable");
  const templates = templatesOf(needs);
  const servesNight = !night || !!needsOf(night)?.sources.every(({ template }) => templates.includes(template));
  // A style's bounds can't cross the antimeridian, and a region's can.
  return { url, ownServer, needs: { ...needs, bounds: region?.bounds ?? needs.bounds }, servesNight };
}

/** Tiles draw only with their style, and loading a style does not fail when it can't be kept. */
export async function stylesAreKept(style: BaseMap): Promise<boolean> {
  return (await Promise.all([keptMapStyle(style, false), keptMapStyle(style, true)])).every(Boolean);
}
