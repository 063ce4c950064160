import type { WaypointEdit } from "@/lib/waypoint/waypoint-form";
import { dropMedia, keepMedia } from "@/services/storage/media";

import { saveWaypoint } from "./library-store";

/** A new photo is copied only now, so an abandoned edit or a failed save leaves no file behind. */
export async function saveWaypointEdit({ waypoint, newPhoto }: WaypointEdit): Promise<void> {
  if (!newPhoto) return saveWaypoint(waypoint);
  const photoFile = await keepMedia(newPhoto.uri, newPhoto.extension);
  try {
    await saveWaypoint({ ...waypoint, photoFile });
  } catch (error) {
    await dropMedia(photoFile);
    throw error;
  }
}
