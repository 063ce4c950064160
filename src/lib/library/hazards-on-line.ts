import { isUrgent } from "@/lib/alerts/naming";
import { courseWithPasses, passesOf } from "@/lib/alerts/on-course";
import { runPaced } from "@/lib/async/steps";
import type { Polyline } from "@/types/geo";
import type { Waypoint } from "@/types/library";

/** The hazards that the rider has marked on a line. Not their other waypoints there, which may be private. */
export async function ownHazardsOn(
  line: Polyline,
  waypoints: readonly Waypoint[],
  pause: () => Promise<void>,
): Promise<Waypoint[]> {
  const hazards = waypoints.filter((each) => !each.sourceFile && (isUrgent(each) || each.category === "speedLimit"));
  if (hazards.length === 0) return [];
  const course = await runPaced(courseWithPasses(line, hazards), pause);
  return hazards.filter((hazard) => passesOf(hazard, course).length > 0);
}
