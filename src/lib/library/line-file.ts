import type { Polyline } from "@/types/geo";

import { seal, unseal } from "./sealed-file";

interface ColumnType<Column> {
  new (buffer: ArrayBufferLike, offset: number, length: number): Column;
}

export function sealLine({ lat, lon, altM, timeMs, speedMps, accuracyM, segmentStarts }: Polyline): Uint8Array {
  const counts = Uint32Array.of(lat.length, segmentStarts.length);
  return seal([counts, lat, lon, altM, timeMs, speedMps, accuracyM, segmentStarts]);
}

/** The columns are views over the file's own bytes: nothing is parsed or copied. */
export function unsealLine(file: Uint8Array): Polyline {
  const body = unseal(file);
  let offset = body.byteOffset;
  function next<Column extends ArrayBufferView>(Type: ColumnType<Column>, length: number): Column {
    const column = new Type(body.buffer, offset, length);
    offset += column.byteLength;
    return column;
  }
  const [points, segments] = next<Uint32Array>(Uint32Array, 2);
  return {
    lat: next<Float64Array>(Float64Array, points),
    lon: next<Float64Array>(Float64Array, points),
    altM: next<Float64Array>(Float64Array, points),
    timeMs: next<Float64Array>(Float64Array, points),
    speedMps: next<Float32Array>(Float32Array, points),
    accuracyM: next<Float32Array>(Float32Array, points),
    segmentStarts: next<Uint32Array>(Uint32Array, segments),
  };
}
