import type { GeoJSONSource, MapMouseEvent } from "maplibre-gl";
import { use, useEffect } from "react";

import { StyledMap } from "./browser-map";
import { type MapSourceProps, TAP_REACH_DP } from "./map-parts";

export function MapSource({ id, data, layers, onPress }: MapSourceProps): null {
  const styled = use(StyledMap);

  // While a new style loads, the map refuses changes. Both effects run again once it has loaded.
  useEffect(() => {
    if (!styled?.map.getLayersOrder().length) return;
    const source = styled.map.getSource<GeoJSONSource>(id);
    if (source) void source.setData(JSON.parse(data));
    else styled.map.addSource(id, { type: "geojson", data: JSON.parse(data) });
  }, [styled, id, data]);

  useEffect(() => {
    if (!styled?.map.getSource(id)) return;
    const { map } = styled;
    layers.forEach((layer, i) => {
      if (layer.source !== id) return;
      if (!map.getLayer(layer.id)) {
        map.addLayer(layer, layers.slice(i + 1).find((above) => map.getLayer(above.id))?.id);
      }
      map.setFilter(layer.id, layer.filter);
      for (const [name, value] of Object.entries(layer.paint ?? {}))
        map.setPaintProperty(layer.id, name as never, value as never);
    });
  }, [styled, id, layers]);

  useEffect(() => {
    if (!styled || !onPress) return;
    const { map } = styled;
    const tapped = ({ point: { x, y } }: MapMouseEvent): void => {
      const near = map.queryRenderedFeatures([
        [x - TAP_REACH_DP, y - TAP_REACH_DP],
        [x + TAP_REACH_DP, y + TAP_REACH_DP],
      ]);
      const feature = near.find(({ source }) => source === id);
      if (feature) onPress(feature.properties.id);
    };
    return map.on("click", tapped).unsubscribe;
  }, [styled, id, onPress]);

  return null;
}
