import type { LatLon } from "@/types/geo";

import { plainText } from "./plain-text";
import { attributeOf, type XmlElement } from "./xml-batch-reader";

/** NaN unless it is a finite number, written with a decimal point or comma. */
export function readNumber(written: string | undefined): number {
  if (!written) return NaN;
  const value = Number(written);
  // Number() makes 0 of blank text.
  if (Number.isFinite(value) && value !== 0) return value;
  const tidied = plainText(written).replace(",", ".").replace("\u2212", "-");
  return tidied && Number.isFinite(Number(tidied)) ? Number(tidied) : NaN;
}

/** Null unless both coordinates are numbers within range. */
export function readPosition(point: XmlElement): LatLon | null {
  const lat = readNumber(attributeOf(point, "lat"));
  const lon = readNumber(attributeOf(point, "lon"));
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 ? { lat, lon } : null;
}
