import { EMPTY_TRACE } from "@/constants/ride";
import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { ArmedWaypoints } from "@/lib/alerts/armed-waypoints";
import { courseWithPasses } from "@/lib/alerts/on-course";
import { runPaced } from "@/lib/async/steps";
import { buildCourse } from "@/lib/follow/course";
import type { RestoredRecording } from "@/lib/recording/log";
import { commandRide, type RideCommand } from "@/lib/ride/commands";
import type { RideEvent, RideState, RideStep, RideWorld } from "@/lib/ride/state";
import { stepRide, tickRide } from "@/lib/ride/step";
import { extendTrace } from "@/lib/ride/trace";
import { createQueue } from "@/lib/async/queue";
import { RecordingLog } from "@/services/ride/recording-log";
import { writeRideState } from "@/services/ride/ride-state-file";
import type { Disk } from "@/services/storage/disk";
import type { Fix, Polyline } from "@/types/geo";
import type { Waypoint } from "@/types/library";
import type { RecordedTrace } from "@/types/ride";

import type { RestoredRide } from "./restore-ride";

/** A ride and its storage, with no platform: the phone, the browser and `ride replay` all run this. */
export class RideSession {
  state: RideState;
  world: RideWorld;
  trace: RecordedTrace;
  storageFailing = false;
  private log: RecordingLog | null;
  private written: RideState | null;
  private waitingStore: Promise<void> | null = null;
  private readonly inTurn = createQueue();

  /** `onChange` hears of each change before anything is written, so that no alert waits on storage. */
  constructor(
    private readonly disk: Disk,
    restored: RestoredRide,
    public waypoints: readonly Waypoint[],
    private readonly onChange: (events: RideEvent[]) => void,
  ) {
    this.state = restored.state;
    this.written = restored.wasKilled ? null : restored.state;
    this.trace = restored.trace;
    this.log = restored.log;
    const { offTrackM } = DEFAULT_PREFERENCES;
    this.world = { armed: new ArmedWaypoints(waypoints), course: restored.course, offTrackM };
  }

  /** Steps at once, and resolves when the result is stored. With no fixes, it only lets time pass. */
  deliver(fixes: Fix[], now: number): Promise<void> {
    let { state } = this;
    const events: RideEvent[] = [];
    for (const fix of [...fixes].sort((a, b) => a.at - b.at)) {
      const step = stepRide(state, fix, this.world, now);
      state = step.state;
      events.push(...step.events);
    }
    const tick = tickRide(state, this.world, now);
    return tick.state === this.state ? this.store() : this.take({ ...tick, events: [...events, ...tick.events] });
  }

  command(command: RideCommand): Promise<void> {
    return this.take(commandRide(this.state, command));
  }

  setOffTrackM(offTrackM: number): void {
    this.world = { ...this.world, offTrackM };
  }

  setWaypoints(waypoints: readonly Waypoint[]): Promise<void> {
    const known = new Set(this.waypoints.map(({ id }) => id));
    this.waypoints = waypoints;
    this.world = { ...this.world, armed: new ArmedWaypoints(waypoints) };
    const madeByRider = waypoints.filter(({ id, sourceFile }) => !sourceFile && !known.has(id));
    return this.command({ type: "markWaypoints", waypoints: madeByRider });
  }

  /** `pause` is awaited while a long line is made ready, to let the screen draw. */
  async follow(trailId: string, line: Polyline, pause = async (): Promise<void> => {}): Promise<void> {
    // The ride starts first: once the rider has locked the phone, Android would refuse to start location.
    this.world = { ...this.world, course: null };
    const stored = this.command({ type: "follow", trailId });
    const { following } = this.state;
    const course = await runPaced(courseWithPasses(line, this.waypoints), pause);
    if (this.state.following === following) {
      this.world = { ...this.world, course };
      this.onChange([]);
    }
    await stored;
  }

  async reverse(): Promise<void> {
    const { course } = this.world;
    if (!course) return;
    this.world = { ...this.world, course: buildCourse(course.line, true) };
    await this.command({ type: "reverse", lengthM: course.lengthM });
  }

  unfollow(): Promise<void> {
    this.world = { ...this.world, course: null };
    return this.command({ type: "unfollow" });
  }

  async record(id: string, startedAt: number): Promise<void> {
    await this.inTurn(async () => {
      this.log ??= await RecordingLog.create(this.disk, { id, startedAt });
    });
    await this.command({ type: "record", id, startedAt });
  }

  readRecording(): Promise<RestoredRecording | null> {
    return this.inTurn(async () => (await this.log?.read()) ?? null);
  }

  /** Deletes the log, so the recording must have been saved or given up. */
  async endRecording(): Promise<void> {
    await this.inTurn(async () => {
      await this.log?.remove();
      this.log = null;
    });
    this.trace = EMPTY_TRACE;
    await this.command({ type: "endRecording" });
  }

  /** Resolves when the present state is on disk, or has failed to be. A failure is reported as an event. */
  store(): Promise<void> {
    // Only one waits: on a disk slower than the fixes, a write for each would hold up Record and Save ever longer.
    return (this.waitingStore ??= this.inTurn(async () => {
      this.waitingStore = null;
      const { state } = this;
      if (state === this.written) return;
      const results = await Promise.allSettled([this.log?.flush(), writeRideState(this.disk, state, this.log?.mark)]);
      const failing = results.some(({ status }) => status === "rejected");
      this.written = failing ? null : state;
      if (failing === this.storageFailing) return;
      this.storageFailing = failing;
      this.onChange(failing ? [{ type: "storageFailed" }] : []);
    }));
  }

  private take({ state, events }: RideStep): Promise<void> {
    this.state = state;
    for (const event of events) {
      if (event.type !== "logged") continue;
      this.log?.add(event.entries);
      this.trace = event.entries.reduce(extendTrace, this.trace);
    }
    this.onChange(events);
    return this.store();
  }
}
