import { gpxFileName } from "@/lib/gpx/file-name";
import { writeGpx } from "@/lib/gpx/write-gpx";
import { waypointsOf } from "@/lib/library/belonging";
import type { NewLine } from "@/lib/library/content";
import { ownHazardsOn } from "@/lib/library/hazards-on-line";
import { shareGpx } from "@/services/library/share-gpx";
import { createPacer } from "@/services/pacer";
import { loadLine, removeFromLibrary, useLibraryStore } from "@/store/library-store";
import { useRideStore } from "@/store/ride-store";
import type { Trail, Waypoint } from "@/types/library";

import { stopPreview } from "./preview-ride";
import { stopFollowing } from "./ride-control";

export async function exportAsGpx(title: string, waypoints: Waypoint[], lines: NewLine[] = []): Promise<void> {
  await shareGpx(gpxFileName(title), await writeGpx({ lines, waypoints }, createPacer()));
}

export async function exportTrail(trail: Trail): Promise<void> {
  const { id, kind, name, notes } = trail;
  const line = await loadLine(id);
  const { waypoints } = useLibraryStore.getState();
  const along = new Set([...waypointsOf(trail, waypoints), ...(await ownHazardsOn(line, waypoints, createPacer()))]);
  await exportAsGpx(name, [...along], [{ kind, name, notes, line }]);
}

/** Stops following or previewing it first, so that no stored ride names a trail that is gone. */
export async function deleteTrail(trailId: string, withWaypoints: Waypoint[]): Promise<void> {
  const { live, preview } = useRideStore.getState();
  if (preview?.view.followed?.trailId === trailId) stopPreview();
  if (live.followed?.trailId === trailId) await stopFollowing();
  await removeFromLibrary(trailId, withWaypoints);
}
