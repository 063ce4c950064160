import { attempt } from "@/hooks/attempt";
import { translator } from "@/i18n/translator";
import { confirm } from "@/store/dialog-store";
import { removeFromLibrary } from "@/store/library-store";
import type { Waypoint } from "@/types/library";

export async function confirmDeleteWaypoints(title: string, waypoints: Waypoint[]): Promise<void> {
  const sure = await confirm({
    title,
    body: translator.t("library.delete.withMedia"),
    action: translator.t("library.delete.waypoints", { count: waypoints.length }),
    destructive: true,
  });
  if (sure) await attempt(removeFromLibrary(null, waypoints), translator.t("library.delete.failed"));
}
