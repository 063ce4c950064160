import { ArmedWaypoints } from "@/lib/alerts/armed-waypoints";
import { buildCourse } from "@/lib/follow/course";
import { previewFix } from "@/lib/follow/preview-fixes";
import { commandRide } from "@/lib/ride/commands";
import { cuesFor } from "@/lib/ride/cues";
import { NO_RIDE, type RideState, type RideWorld } from "@/lib/ride/state";
import { stepRide } from "@/lib/ride/step";
import { RideViewer } from "@/lib/ride/view";
import { isOnScreen } from "@/services/app-visibility";
import { announcer } from "@/services/audio/announcer";
import { loadLine, useLibraryStore } from "@/store/library-store";
import { type PreviewSpeed, useRideStore } from "@/store/ride-store";
import { useSettingsStore } from "@/store/settings-store";
import type { Polyline } from "@/types/geo";

/** A made-up ride through the real step, with a state of its own that is never stored. */
class PreviewRide {
  private state: RideState;
  private world: RideWorld;
  private waypoints = useLibraryStore.getState().waypoints;
  private readonly viewer = new RideViewer();
  private readonly startAt = Date.now();
  private second = 0;
  private speed: PreviewSpeed = 1;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(trailId: string, line: Polyline) {
    const { offTrackM } = useSettingsStore.getState();
    this.world = { armed: new ArmedWaypoints(this.waypoints), course: buildCourse(line, false), offTrackM };
    this.state = commandRide(NO_RIDE, { type: "follow", trailId }).state;
  }

  run(speed: PreviewSpeed): void {
    clearInterval(this.timer);
    this.speed = speed;
    this.timer = setInterval(() => this.advance(), 1000 / speed);
    this.show();
  }

  end(): void {
    clearInterval(this.timer);
    // Cues that are still waiting find nothing ahead, and are dropped.
    this.state = NO_RIDE;
    useRideStore.setState({ preview: null });
  }

  dismissHazard(): void {
    this.viewer.dismissHazard(this.state, this.world);
    this.show();
  }

  private advance(): void {
    const fix = this.world.course && previewFix(this.world.course, this.second++, this.startAt);
    // Out of sight it can't be marked as a preview, and its alerts would pass for real ones.
    if (!fix || !isOnScreen()) return stopPreview();

    const { waypoints } = useLibraryStore.getState();
    if (waypoints !== this.waypoints) this.world = { ...this.world, armed: new ArmedWaypoints(waypoints) };
    this.waypoints = waypoints;

    const { state, events } = stepRide(this.state, fix, this.world, fix.at);
    this.state = state;
    const ride = { state: () => this.state, now: () => this.state.gate.trusted?.at ?? 0 };
    const cues = cuesFor(events, ride, useSettingsStore.getState());
    if (cues.length > 0) announcer.announce(cues);
    announcer.tick(Date.now());
    this.show();
  }

  private show(): void {
    const view = this.viewer.viewOf(this.state, this.world, this.waypoints);
    useRideStore.setState({ preview: { view, speed: this.speed } });
  }
}

let running: PreviewRide | null = null;

export async function startPreview(trailId: string): Promise<void> {
  const line = await loadLine(trailId);
  stopPreview();
  running = new PreviewRide(trailId, line);
  running.run(1);
}

export function setPreviewSpeed(speed: PreviewSpeed): void {
  running?.run(speed);
}

export function stopPreview(): void {
  running?.end();
  running = null;
}

/** False when no preview is running. */
export function dismissPreviewHazard(): boolean {
  running?.dismissHazard();
  return running !== null;
}
