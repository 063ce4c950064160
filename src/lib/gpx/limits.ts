import { translator } from "@/i18n/translator";

import { GpxError } from "./gpx-error";

const MAX_MEGABYTES = 20;
export const MAX_BYTES = MAX_MEGABYTES * 2 ** 20;
const MAX_POINTS = 200_000;
export const MAX_DEPTH = 64;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BYTES) return;
  throw new GpxError(translator.t("importing.refused.tooLarge", { limit: MAX_MEGABYTES }));
}

export function checkPointCount(count: number): void {
  if (count > MAX_POINTS) throw new GpxError(translator.t("importing.refused.tooManyPoints", { limit: MAX_POINTS }));
}
