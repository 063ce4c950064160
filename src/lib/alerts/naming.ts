import { translator } from "@/i18n/translator";
import type { Waypoint } from "@/types/library";

export function categoryName({ category }: Pick<Waypoint, "category">): string {
  return translator.t(`waypoints.category.${category}`);
}

export function waypointTitle(waypoint: Waypoint): string {
  return waypoint.name || categoryName(waypoint);
}

export function isUrgent({ category }: Waypoint): boolean {
  return category === "danger" || category === "washout";
}
