import { translator } from "@/i18n/translator";
import { writeDate } from "@/services/local-date";
import type { Trail } from "@/types/library";

/** "Recorded 4 May 2026". */
export function trailOrigin(trail: Trail): string {
  const date = writeDate(trail.createdAt);
  if (trail.kind === "route" && trail.plan) return translator.t("planning.route.planned", { date });
  return translator.t(`library.trail.${trail.kind === "track" ? trail.source : "imported"}`, { date });
}
