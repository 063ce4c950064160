import { IDLE_VIEW } from "@/constants/ride";
import type { Approach } from "@/lib/alerts/approach";
import { isUrgent } from "@/lib/alerts/naming";
import { CourseWaypoints } from "@/lib/alerts/on-course";
import type { Course } from "@/lib/follow/course";
import type { Waypoint } from "@/types/library";
import type { FollowedLine, RideView, WaypointAhead } from "@/types/ride";

import type { RideState, RideWorld } from "./state";

const entryKey = ({ id, firedAt }: Approach): string => `${id} ${firedAt}`;

/** Turns a ride into what the screen shows, keeping the large parts between fixes. */
export class RideViewer {
  private followed: FollowedLine | null = null;
  private onCourse: { course: Course; waypoints: readonly Waypoint[]; index: CourseWaypoints } | null = null;
  private dismissed = new Set<string>();

  viewOf(state: RideState, world: RideWorld, waypoints: readonly Waypoint[]): RideView {
    const { gate, signal, delay, following, progress } = state;
    return {
      fix: signal.located ? gate.trusted : null,
      signal: signal.quality,
      delayed: delay.lateAt !== null,
      followed: this.followedLine(state, world),
      progress,
      offTrack: following?.offTrack.alerted ?? false,
      ahead: world.course && progress ? this.waypointsOn(world.course, waypoints).ahead(progress) : IDLE_VIEW.ahead,
      hazard: signal.located ? (this.shownApproaches(state, world)[0] ?? null) : null,
    };
  }

  /** Hides the hazard card that is showing, until that waypoint's next entry. */
  dismissHazard(state: RideState, world: RideWorld): void {
    const shown = this.shownApproaches(state, world)[0]?.waypoint.id;
    const hidden = state.approaches.filter((it) => it.id === shown || this.dismissed.has(entryKey(it)));
    this.dismissed = new Set(hidden.map(entryKey));
  }

  private shownApproaches({ approaches }: RideState, { armed }: RideWorld): WaypointAhead[] {
    return approaches
      .flatMap((approach) => {
        const waypoint = armed.byId.get(approach.id);
        return waypoint && !this.dismissed.has(entryKey(approach)) ? { waypoint, distanceM: approach.distanceM } : [];
      })
      .sort((a, b) => Number(isUrgent(b.waypoint)) - Number(isUrgent(a.waypoint)) || a.distanceM - b.distanceM);
  }

  private followedLine({ following }: RideState, { course }: RideWorld): FollowedLine | null {
    if (!following || !course) return (this.followed = null);
    if (this.followed?.alongM !== course.alongM) {
      const { trailId, reversed } = following;
      this.followed = { trailId, reversed, line: course.line, alongM: course.alongM };
    }
    return this.followed;
  }

  private waypointsOn(course: Course, waypoints: readonly Waypoint[]): CourseWaypoints {
    if (this.onCourse?.course !== course || this.onCourse.waypoints !== waypoints) {
      this.onCourse = { course, waypoints, index: new CourseWaypoints(course, waypoints) };
    }
    return this.onCourse.index;
  }
}
