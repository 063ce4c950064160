import type { Map as GlMap, MapMouseEvent, MapTouchEvent } from "maplibre-gl";
import { createContext } from "react";

import type { LatLon } from "@/types/geo";

const LONG_PRESS_MS = 550;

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
