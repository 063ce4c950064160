import type { SourceFile, Waypoint } from "@/types/library";

export interface FileWaypoints {
  /** Null for those that the rider made. */
  file: SourceFile | null;
  waypoints: Waypoint[];
}

/** The rider's own come first, then the files from last to first, so that one just imported is at the top. */
export function waypointsByFile(waypoints: readonly Waypoint[]): FileWaypoints[] {
  const groups = new Map<string | undefined, FileWaypoints>([[undefined, { file: null, waypoints: [] }]]);
  for (const waypoint of waypoints) {
    const file = waypoint.sourceFile;
    const group = groups.get(file?.id);
    if (group) group.waypoints.push(waypoint);
    else groups.set(file?.id, { file, waypoints: [waypoint] });
  }
  const [own, ...files] = groups.values();
  return [own, ...files.reverse()].filter((group) => group.waypoints.length > 0);
}
