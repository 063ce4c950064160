import { Marker } from "maplibre-gl";
import { type ReactElement, use, useEffect, useRef } from "react";

import { StyledMap } from "@/components/map/browser-map";

import { FOOT_OFFSET_DP, type MapMarkerProps } from "./map-marker-parts";

export function MapMarker({ lat, lon, children }: MapMarkerProps): ReactElement {
  const map = use(StyledMap)?.map;
  const element = useRef<HTMLDivElement>(null);
  const marker = useRef<Marker>(null);

  useEffect(() => {
    if (!map) return;
    marker.current ??= new Marker({ element: element.current!, anchor: "bottom", offset: FOOT_OFFSET_DP });
    const placed = marker.current.setLngLat([lon, lat]).addTo(map);
    return () => void placed.remove();
  }, [map, lat, lon]);

  // The map moves the inner element into its own container, so React gets an outer one to add and remove.
  return (
    <div hidden>
      <div ref={element} style={{ pointerEvents: "none" }}>
        {children}
      </div>
    </div>
  );
}
