import { translator } from "@/i18n/translator";

/** Why a file was refused, in words fit to show. */
export class GpxError extends Error {
  override readonly name = "GpxError";
}

/** What to tell the rider about any failure to get a file's content. */
export function refusalText(error: unknown): string {
  return error instanceof GpxError ? error.message : translator.t("importing.refused.unreadable");
}
