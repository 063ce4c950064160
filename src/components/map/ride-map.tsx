import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useBaseStyle } from "@/hooks/queries/use-base-style";
import { useInView } from "@/hooks/use-in-view";
import { useMapReach } from "@/hooks/use-map-reach";
import { useNight } from "@/hooks/use-palette";
import { underOverlays, withoutBounds } from "@/lib/map/base-style";
import { plainBaseStyle } from "@/lib/map/layers";
import { dropPin, moveFocus, noteZoom, releaseCamera } from "@/store/map-store";
import { MAP_COLOURS } from "@/theme/map-colours";

import { CameraOperator } from "./camera-operator";
import { MapCanvas } from "./map-canvas";
import { MapOverlays } from "./map-overlays";
import type { MapCamera } from "./map-parts";

export function RideMap(): ReactElement {
  const { t } = useTranslation();
  const colours = MAP_COLOURS[useNight() ? "night" : "day"];
  const { style } = useBaseStyle();
  const bounded = useMapReach(style) !== null;
  const drawnStyle = useMemo(() => style && underOverlays(bounded ? style : withoutBounds(style)), [style, bounded]);
  const baseStyle = useMemo(() => drawnStyle ?? plainBaseStyle(colours), [drawnStyle, colours]);
  const inView = useInView();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [handZoom, setHandZoom] = useState(0);
  const movedByHand = useRef(false);

  return (
    <>
      <MapCanvas
        baseStyle={baseStyle}
        label={t("ride.map.label")}
        cameraRef={setCamera}
        onGesture={() => {
          movedByHand.current = true;
          releaseCamera();
        }}
        onSettle={(centre, zoom) => {
          moveFocus(centre);
          noteZoom(zoom);
          if (movedByHand.current) setHandZoom(zoom);
          movedByHand.current = false;
        }}
        onLongPress={dropPin}
      >
        <MapOverlays colours={colours} />
      </MapCanvas>
      {camera && inView && <CameraOperator camera={camera} handZoom={handZoom} />}
    </>
  );
}
