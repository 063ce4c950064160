import { Camera, type CameraRef, Images, Map, type MapProps } from "@maplibre/maplibre-react-native";
import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { MAP_IMAGES, type MapCamera, type MapCanvasProps, MAX_ZOOM, WHOLE_WORLD } from "./map-parts";

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { baseStyle, label, cameraRef, onGesture, onSettle, onLongPress, children } = props;
  const camera = useRef<CameraRef>(null);
  // The native camera is mounted after the map's first layout, and throws if it is moved before.
  const [loaded, setLoaded] = useState(false);

  useImperativeHandle<MapCamera | null, MapCamera | null>(
    cameraRef,
    () =>
      loaded
        ? {
            move: ({ durationMs, ...view }) =>
              void camera.current?.setStop({
                ...view,
                duration: durationMs,
                easing: durationMs > 0 ? "linear" : undefined,
              }),
          }
        : null,
    [loaded],
  );

  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={baseStyle as MapProps["mapStyle"]}
      accessibilityLabel={label}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onRegionWillChange={({ nativeEvent: { userInteraction, animated } }) => {
        // Android counts the app's own animations as the user's, and marks no gesture as animated.
        if (userInteraction && !(Platform.OS === "android" && animated)) onGesture();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => onSettle({ lon: center[0], lat: center[1] }, zoom)}
      onLongPress={({ nativeEvent: { lngLat } }) => onLongPress({ lon: lngLat[0], lat: lngLat[1] })}
    >
      <Camera ref={camera} initialViewState={WHOLE_WORLD} maxZoom={MAX_ZOOM} />
      <Images images={MAP_IMAGES} />
      {children}
    </Map>
  );
}
