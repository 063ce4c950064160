import { GeoJSONSource, Layer, type LayerProps } from "@maplibre/maplibre-react-native";
import { type ReactElement, useMemo } from "react";

import { type MapSourceProps, TAP_REACH_DP } from "./map-parts";

const HITBOX = { top: TAP_REACH_DP, right: TAP_REACH_DP, bottom: TAP_REACH_DP, left: TAP_REACH_DP };

/** Every source must stay mounted, empty if need be, as each layer waits for the one below it. */
export function MapSource({ id, data, layers, onPress }: MapSourceProps): ReactElement {
  // After a change of style Android puts sources back in no set order, so each layer names its place.
  const ownLayers = useMemo(
    () =>
      layers.flatMap((layer, i) =>
        layer.source === id ? <Layer key={layer.id} {...(layer as LayerProps)} afterId={layers[i - 1]?.id} /> : [],
      ),
    [id, layers],
  );
  return (
    <GeoJSONSource
      id={id}
      data={data}
      hitbox={HITBOX}
      onPress={onPress && (({ nativeEvent }) => onPress(nativeEvent.features[0].properties?.id))}
    >
      {ownLayers}
    </GeoJSONSource>
  );
}
