import type { Steps } from "@/lib/async/steps";
import { type Course, courseSteps, passesNear } from "@/lib/follow/course";
import type { Polyline } from "@/types/geo";
import type { Waypoint } from "@/types/library";
import type { FollowProgress, WaypointAhead } from "@/types/ride";

/** The narrowest that finds the line tells which of several switchbacks a waypoint is on. */
const REACHES_M = [6, 12, 25, 50];
const SHOWN_AHEAD = 3;
const WAYPOINTS_PER_STEP = 200;

const known = new WeakMap<Course, WeakMap<Waypoint, number[]>>();

/** The distances along the course at which it passes the waypoint, ascending. */
export function passesOf(waypoint: Waypoint, course: Course): number[] {
  const ofCourse = known.get(course) ?? new WeakMap<Waypoint, number[]>();
  known.set(course, ofCourse);
  let passes = ofCourse.get(waypoint);
  if (passes) return passes;

  passes = [];
  for (const reachM of REACHES_M) {
    passes = passesNear(course, waypoint, reachM);
    if (passes.length > 0) break;
  }
  ofCourse.set(waypoint, passes);
  return passes;
}

/** Builds a course and finds the waypoints on it, which the first fix would otherwise do in one block. */
export function* courseWithPasses(line: Polyline, waypoints: readonly Waypoint[]): Steps<Course> {
  const course = yield* courseSteps(line, false);
  for (const [i, waypoint] of waypoints.entries()) {
    if (i % WAYPOINTS_PER_STEP === 0) yield;
    passesOf(waypoint, course);
  }
  return course;
}

interface Milestone {
  waypoint: Waypoint;
  alongM: number;
}

function nextMilestones(sorted: Milestone[], { doneM, backwards }: FollowProgress, count: number): Milestone[] {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle].alongM < doneM) low = middle + 1;
    else high = middle;
  }
  return backwards ? sorted.slice(Math.max(0, low - count), low).reverse() : sorted.slice(low, low + count);
}

/** The waypoints that lie on a course, in its order. */
export class CourseWaypoints {
  private readonly all: Milestone[];
  private readonly armed: Milestone[];

  constructor(course: Course, waypoints: readonly Waypoint[]) {
    this.all = waypoints
      .filter(({ alertOn, visible }) => alertOn || visible)
      .flatMap((waypoint) => passesOf(waypoint, course).map((alongM) => ({ waypoint, alongM })))
      .sort((a, b) => a.alongM - b.alongM);
    this.armed = this.all.filter(({ waypoint }) => waypoint.alertOn);
  }

  /** The very next waypoint, then the next few that will alert. */
  ahead(progress: FollowProgress): WaypointAhead[] {
    const next = [...nextMilestones(this.all, progress, 1), ...nextMilestones(this.armed, progress, SHOWN_AHEAD)];
    // On laps the same waypoint comes again.
    return next
      .filter(({ waypoint }, i) => next.findIndex((other) => other.waypoint === waypoint) === i)
      .map(({ waypoint, alongM }) => ({ waypoint, distanceM: Math.abs(alongM - progress.doneM) }));
  }
}
