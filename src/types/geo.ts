export interface LatLon {
  lat: number;
  lon: number;
}

/** `east` passes 180 when the area crosses the antimeridian. */
export type GeoBox = [west: number, south: number, east: number, north: number];

/** One position from the phone. Values that the phone does not know are null. */
export interface Fix extends LatLon {
  /** Epoch milliseconds. */
  at: number;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  altM: number | null;
}

/** A track's or route's points, one column per value, so that 200,000 of them are seven objects. NaN is unknown. */
export interface Polyline {
  lat: Float64Array;
  lon: Float64Array;
  altM: Float64Array;
  timeMs: Float64Array;
  speedMps: Float32Array;
  accuracyM: Float32Array;
  /** The index of each segment's first point, starting with 0. No segment is empty. */
  segmentStarts: Uint32Array;
}
