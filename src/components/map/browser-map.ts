import type { AddProtocolAction, Map as GlMap, MapMouseEvent, MapTouchEvent, RequestParameters } from "maplibre-gl";
import { createContext } from "react";

import { isStored, readResource } from "@/services/map-packs/browser-tiles";
import type { LatLon } from "@/types/geo";

const LONG_PRESS_MS = 550;

export const STORED_PROTOCOL = "stored";
const STORED_PREFIX = `${STORED_PROTOCOL}://`;

/** What a corridor holds is read from there, even online: a weak signal would only keep the rider waiting. */
export async function preferStored(url: string): Promise<RequestParameters> {
  return { url: (await isStored(url).catch(() => false)) ? STORED_PREFIX + url : url };
}

export const loadStored: AddProtocolAction = async ({ url, type }) => {
  const bytes = await readResource(url.slice(STORED_PREFIX.length));
  return { data: type === "json" ? await new Response(bytes).json() : bytes };
};

/** The browser's map, once a style has loaded. */
export const StyledMap = createContext<{ map: GlMap } | null>(null);

/** maplibre-gl has no long press of its own. */
export function watchLongPress(map: GlMap, onLongPress: (place: LatLon) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);
  const begin = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    timer = setTimeout(() => onLongPress({ lat: lngLat.lat, lon: lngLat.lng }), LONG_PRESS_MS);
  };
  map.on("mousedown", begin);
  map.on("touchstart", (event) => (event.points.length === 1 ? begin(event) : cancel()));
  for (const ending of ["mouseup", "mouseout", "touchend", "touchcancel", "dragstart", "remove"] as const) {
    map.on(ending, cancel);
  }
}
