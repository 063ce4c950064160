import { createElement, type ReactNode, type Ref, useImperativeHandle } from "react";

/** A host element named after the part, so that a test can find it and read or fire its props. */
function part(name: string, methods: string[] = []) {
  const handle = Object.fromEntries(methods.map((method) => [method, jest.fn()]));
  return function MapPart({ ref, ...props }: { ref?: Ref<object>; children?: ReactNode }) {
    useImperativeHandle(ref, () => handle, []);
    return createElement(name, { testID: name, ...props });
  };
}

export const Map = part("maplibre-map");
export const Camera = part("maplibre-camera", ["jumpTo", "easeTo", "flyTo", "fitBounds", "zoomTo", "setStop"]);
export const GeoJSONSource = part("maplibre-source");
export const Layer = part("maplibre-layer");
export const Images = part("maplibre-images");
export const Marker = part("maplibre-marker");

// The library's own JavaScript runs, over a fake of its native module.
jest.mock(
  "../../../node_modules/@maplibre/maplibre-react-native/lib/commonjs/modules/offline/NativeOfflineModule",
  () => ({
    __esModule: true,
    default: jest.requireActual("./maplibre-offline").nativeOfflineModule,
  }),
);
export const { OfflineManager } = jest.requireActual(
  "../../../node_modules/@maplibre/maplibre-react-native/lib/commonjs/modules/offline/OfflineManager",
);
