import simplify from "simplify-js";

import { segmentRanges } from "@/lib/geo/polyline";
import type { GeoBox, Polyline } from "@/types/geo";

const DIGITS = "0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ-";
/** A sketch's places run from 0 to this, across and down. */
export const SKETCH_SIDE = DIGITS.length - 1;
const MOST_SAMPLES = 400;
const MOST_SEGMENTS = 12;
const MOST_POINTS = 48;

interface Place {
  x: number;
  y: number;
}

function samplesOf(line: Polyline, [west, south, east, north]: GeoBox): Place[][] {
  const { lat, lon } = line;
  const squeeze = Math.cos(((south + north) / 2) * (Math.PI / 180));
  const scale = SKETCH_SIDE / (Math.max((east - west) * squeeze, north - south) || 1);
  const place = (point: number): Place => {
    const eastward = (lon[point] < west ? lon[point] + 360 : lon[point]) - (west + east) / 2;
    const northward = lat[point] - (south + north) / 2;
    return { x: SKETCH_SIDE / 2 + eastward * squeeze * scale, y: SKETCH_SIDE / 2 - northward * scale };
  };

  const stride = Math.ceil(lat.length / MOST_SAMPLES);
  const segments = segmentRanges(line);
  // A ride of many pauses is drawn as one stroke, which shows its shape better than a few of its pieces would.
  return (segments.length > MOST_SEGMENTS ? [[0, lat.length]] : segments).map(([start, end]) => {
    const places = [place(start)];
    for (let point = start + stride; point < end - 1; point += stride) places.push(place(point));
    return [...places, place(end - 1)];
  });
}

/** The line's shape, north up, in about 100 characters: two for each point, and a space between strokes. */
export function sketchOf(line: Polyline, bounds: GeoBox): string {
  let strokes = samplesOf(line, bounds);
  for (let tolerance = 0.5; strokes.flat().length > MOST_POINTS; tolerance *= 1.3) {
    strokes = strokes.map((places) => simplify(places, tolerance, true));
  }
  const digit = (at: number): string => DIGITS[Math.min(SKETCH_SIDE, Math.max(0, Math.round(at)))];
  return strokes.map((places) => places.map(({ x, y }) => digit(x) + digit(y)).join("")).join(" ");
}

/** A sketch as an SVG path. */
export function sketchPath(sketch: string): string {
  const place = ([x, y]: string): string => `${DIGITS.indexOf(x)} ${DIGITS.indexOf(y)}`;
  return sketch.replace(/\S+/g, (stroke) => `M${stroke.match(/../g)?.map(place).join("L")}`);
}
