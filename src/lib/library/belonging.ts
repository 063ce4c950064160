import type { Trail, Waypoint } from "@/types/library";

/** Those marked on it, and all that came in its file: a file does not say which of its tracks a hazard lies on. */
export function waypointsOf({ id, sourceFile }: Trail, waypoints: readonly Waypoint[]): Waypoint[] {
  return waypoints.filter((each) => (each.sourceFile ? each.sourceFile.id === sourceFile?.id : each.trackId === id));
}

/** Those that may be deleted with it. A file's waypoints stay while another of its trails needs them. */
export function waypointsOnlyOf(trail: Trail, trails: readonly Trail[], waypoints: readonly Waypoint[]): Waypoint[] {
  const shared = trails.some(({ id, sourceFile }) => id !== trail.id && sourceFile?.id === trail.sourceFile?.id);
  return waypointsOf(trail, waypoints).filter(({ sourceFile }) => !(sourceFile && shared));
}
