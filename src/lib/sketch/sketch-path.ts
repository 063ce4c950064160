import { segmentRanges } from "@/lib/geo/polyline";
import type { GeoBox, Polyline } from "@/types/geo";

const MOST_POINTS = 160;

/** The line's shape as an SVG path, north up and centred in a square of 100. */
export function sketchPath(line: Polyline, [west, south, east, north]: GeoBox): string {
  const { lat, lon } = line;
  const squeeze = Math.cos(((south + north) / 2) * (Math.PI / 180));
  const scale = 100 / (Math.max((east - west) * squeeze, north - south) || 1);
  const place = (point: number): string => {
    const eastward = (lon[point] < west ? lon[point] + 360 : lon[point]) - (west + east) / 2;
    const northward = lat[point] - (south + north) / 2;
    return `${(50 + eastward * squeeze * scale).toFixed(1)} ${(50 - northward * scale).toFixed(1)}`;
  };

  const stride = Math.ceil(lat.length / MOST_POINTS);
  const segments = segmentRanges(line);
  const segmentStride = Math.ceil(segments.length / MOST_POINTS);
  let path = "";
  for (const [start, end] of segments.filter((_, index) => index % segmentStride === 0)) {
    path += `M${place(start)}`;
    for (let point = start + stride; point < end - 1; point += stride) path += `L${place(point)}`;
    path += `L${place(end - 1)}`;
  }
  return path;
}
