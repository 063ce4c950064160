import "maplibre-gl/dist/maplibre-gl.css";

import { Asset } from "expo-asset";
import { addProtocol, Map as GlMap, setWorkerUrl } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import type { CameraMove } from "@/lib/map/camera";

import { loadStored, preferStored, STORED_PROTOCOL, StyledMap, watchLongPress } from "./browser-map";
import { MAP_IMAGES, type MapCamera, type MapCanvasProps, MAX_ZOOM, WHOLE_WORLD } from "./map-parts";

setWorkerUrl("/maplibre/maplibre-gl-worker.mjs");
addProtocol(STORED_PROTOCOL, loadStored);

const FILL = { position: "absolute", inset: 0, isolation: "isolate" } as const;

function moveCamera(map: GlMap, { durationMs, ...view }: CameraMove): void {
  map.resize();
  if ("bounds" in view) {
    // fitBounds adds its padding to the map's own, which the last move left set.
    map.jumpTo({ padding: view.padding });
    map.fitBounds(view.bounds, { bearing: view.bearing, duration: durationMs });
  } else {
    map.easeTo({ ...view, duration: durationMs, easing: (share) => share });
  }
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { baseStyle, label, cameraRef, onGesture, onSettle, onLongPress, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const glMap = useRef<GlMap>(null);
  // A new style drops every source, so each one that loads is a new value and the sources add themselves again.
  const [styled, setStyled] = useState<{ map: GlMap } | null>(null);
  // Moving the camera ends any gesture, so the camera waits while a finger is down.
  const held = useRef(false);
  const heldMove = useRef<CameraMove>(null);
  const gestured = useEffectEvent(() => {
    heldMove.current = null;
    onGesture();
  });
  const settled = useEffectEvent(onSettle);
  const longPressed = useEffectEvent(onLongPress);

  useEffect(() => {
    const map = new GlMap({
      container: container.current!,
      ...WHOLE_WORLD,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      transformRequest: preferStored,
    });
    glMap.current = map;
    map.touchZoomRotate.disableRotation();
    const images = Promise.all(
      Object.entries(MAP_IMAGES).map(async ([name, asset]) => ({
        name,
        ...(await map.loadImage(Asset.fromModule(asset).uri)),
      })),
    );
    map.on("style.load", async () => {
      const loaded = await images;
      if (glMap.current !== map) return;
      for (const { name, data } of loaded) if (!map.hasImage(name)) map.addImage(name, data);
      setStyled({ map });
    });
    // Tiles out of reach are normal off the road. Any other error is a fault, and is logged as it would have been.
    map.on("error", ({ error }) => "status" in error || console.error(error));
    map.on("movestart", ({ originalEvent }) => originalEvent && gestured());
    map.on("dragstart", () => gestured());
    map.on("wheel", () => gestured());
    map.on("moveend", () => settled({ lat: map.getCenter().lat, lon: map.getCenter().wrap().lng }, map.getZoom()));
    watchLongPress(map, (place) => longPressed(place));
    return () => {
      glMap.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => {
    glMap.current?.setStyle(baseStyle, { diff: false });
  }, [baseStyle]);

  const map = styled?.map;
  useImperativeHandle<MapCamera | null, MapCamera | null>(
    cameraRef,
    () => (map ? { move: (move) => (held.current ? void (heldMove.current = move) : moveCamera(map, move)) } : null),
    [map],
  );

  const letGo = (): void => {
    held.current = false;
    // After the map has seen the same event, so that the move does not cut a tap short.
    requestAnimationFrame(() => {
      if (glMap.current && heldMove.current) moveCamera(glMap.current, heldMove.current);
      heldMove.current = null;
    });
  };

  return (
    <div
      ref={container}
      style={FILL}
      role="group"
      aria-label={label}
      onPointerDown={() => (held.current = true)}
      onPointerUp={letGo}
      onPointerLeave={letGo}
    >
      <StyledMap value={styled}>{children}</StyledMap>
    </div>
  );
}
