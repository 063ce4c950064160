import { translator } from "@/i18n/translator";
import { writeNumber, writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import type { Units } from "@/types/settings";

export const GIGABYTE = 1e9;

export function writeSize(bytes: number): string {
  if (bytes >= GIGABYTE) return translator.t("offline.gigabytes", { size: writeNumber(bytes / GIGABYTE, 1) });
  return translator.t("offline.megabytes", { size: writeNumber(bytes / 1e6, bytes < 1e7 ? 1 : 0) });
}

export function writeWidth(widthKm: number, units: Units): string {
  return writeQuantity({ ...travelLength(widthKm * 1000, units), decimals: units === "metric" ? 0 : 1 });
}
