import { Marker } from "@maplibre/maplibre-react-native";
import type { ReactElement } from "react";

import { FOOT_OFFSET_DP, type MapMarkerProps } from "./map-marker-parts";

export function MapMarker({ lat, lon, children }: MapMarkerProps): ReactElement {
  return (
    <Marker lngLat={[lon, lat]} anchor="bottom" offset={FOOT_OFFSET_DP} pointerEvents="none">
      {children}
    </Marker>
  );
}
