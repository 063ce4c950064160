import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import { moveBy, offsetFrom, RADIANS_PER_DEGREE } from "@/lib/geo/sphere";
import type { LatLon, Polyline } from "@/types/geo";

const START: LatLon = { lat: 31.2, lon: -5.6 };
export const SAMPLE_STEP_M = 10;

/** Each stretch turns evenly by so many degrees, clockwise, from a start towards the east. */
const STRETCHES: [lengthM: number, turnDeg: number][] = [
  // Along the valley floor.
  [300, -15],
  [300, 30],
  [400, -35],
  [400, 30],
  [300, -55],
  [200, -45],
  [200, 75],
  // Four hairpins up its northern side.
  [400, 5],
  [70, -160],
  [450, 0],
  [70, 160],
  [450, 0],
  [70, -160],
  [450, 0],
  [70, 160],
  // Over the rim and across the plateau.
  [400, -45],
  [500, 40],
  [500, -35],
  [470, 30],
];

/** The made-up ground: a valley floor that tilts gently, and a slope up to a plateau in the north. */
export function sampleAltitudeM(point: LatLon): number {
  const [eastM, northM] = offsetFrom(START, point);
  const slope = 260 / (1 + Math.exp((800 - northM) / 220));
  const swell = 5 * Math.sin(eastM / 260) * Math.cos(northM / 340);
  return 1480 + 0.012 * eastM + slope + swell;
}

/** A made-up trail of 6 km, with a point every 10 m. */
export function sampleLine(): Polyline {
  const builder = new PolylineBuilder();
  const add = (point: LatLon): void => builder.add(point.lat, point.lon, sampleAltitudeM(point));
  let point = START;
  let headingDeg = 90;
  add(point);
  for (const [lengthM, turnDeg] of STRETCHES) {
    for (let doneM = 0; doneM < lengthM; doneM += SAMPLE_STEP_M) {
      headingDeg += (turnDeg * SAMPLE_STEP_M) / lengthM;
      const heading = headingDeg * RADIANS_PER_DEGREE;
      point = moveBy(point, SAMPLE_STEP_M * Math.sin(heading), SAMPLE_STEP_M * Math.cos(heading));
      add(point);
    }
  }
  return builder.build();
}
