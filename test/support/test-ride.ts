import { moveBy } from "@/lib/geo/sphere";
import { waypointWithDefaults } from "@/lib/library/content";
import { cuesFor } from "@/lib/ride/cues";
import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { MemoryDisk } from "@/services/storage/memory-disk";
import { restoreRide } from "@/tasks/restore-ride";
import { RideSession } from "@/tasks/ride-session";

import { lineThrough } from "./ride-simulator";

const ORIGIN = { lat: 31.2, lon: -5.6 };
export const DAWN = Date.UTC(2026, 4, 9, 6);

export const spot = (eastM, northM) => moveBy(ORIGIN, eastM, northM);

export function hazardAt(name, eastM, northM, fields = {}) {
  const sourceFile = { id: "file", name: "hazards.gpx" };
  return waypointWithDefaults({ ...spot(eastM, northM), name, category: "danger", sourceFile, ...fields }, name);
}

/** A ride session on a memory disk, driven in metres east and north of ORIGIN, one fix a second. */
export class TestRide {
  disk = new MemoryDisk();
  lines = new Map();
  events = [];
  cues = [];
  preferences = DEFAULT_PREFERENCES;
  now = DAWN;
  position = [0, 0];
  session;
  restored;

  static async start(waypoints, position = [0, -600], disk = new MemoryDisk()) {
    const ride = Object.assign(new TestRide(), { position, disk });
    await ride.launch(waypoints);
    return ride;
  }

  /** Starts from what is on the disk, as after a kill. */
  async launch(waypoints = this.session.waypoints) {
    this.restored = await restoreRide(this.disk, async (id) => this.lines.get(id) ?? Promise.reject(new Error("gone")));
    this.session = new RideSession(this.disk, this.restored, waypoints, (events) => {
      this.events.push(...events);
      this.cues.push(...cuesFor(events, { state: () => this.session.state, now: () => this.now }, this.preferences));
    });
  }

  follow(points, id = "trail") {
    this.lines.set(id, lineThrough([points], ORIGIN));
    return this.session.follow(id, this.lines.get(id));
  }

  fixAt(eastM, northM, fields = {}) {
    const fix = { at: this.now, ...spot(eastM, northM), accuracyM: 4, speedMps: null, headingDeg: null, altM: null };
    return { ...fix, ...fields };
  }

  report(eastM, northM, fields = {}) {
    this.now += 1000;
    return this.session.deliver([this.fixAt(eastM, northM, fields)], this.now);
  }

  /** The fixes of a straight leg, with the clock moved on but nothing delivered. */
  legTo([eastM, northM], speedMps = 10, fields = {}) {
    const [fromEast, fromNorth] = this.position;
    const seconds = Math.ceil(Math.hypot(eastM - fromEast, northM - fromNorth) / speedMps);
    this.position = [eastM, northM];
    return Array.from({ length: seconds }, (_, i) => {
      const share = (i + 1) / seconds;
      this.now += 1000;
      const at = [fromEast + share * (eastM - fromEast), fromNorth + share * (northM - fromNorth)];
      return this.fixAt(...at, { speedMps, ...fields });
    });
  }

  async driveTo(to, speedMps = 10, fields = {}) {
    for (const fix of this.legTo(to, speedMps, fields)) await this.session.deliver([fix], (this.now = fix.at));
  }

  async stand(seconds, fields = {}) {
    for (let i = 0; i < seconds; i++) await this.report(...this.position, { speedMps: 0, ...fields });
  }

  /** Time passes with no fix, and a timer gets to run each second. */
  async silence(seconds) {
    for (let i = 0; i < seconds; i++) await this.session.deliver([], (this.now += 1000));
  }

  of(type) {
    return this.events.filter((event) => event.type === type);
  }

  get alerts() {
    return this.of("entered").map(({ waypoint }) => waypoint.name);
  }
}
