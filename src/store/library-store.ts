import { create } from "zustand";

import { translator } from "@/i18n/translator";
import { type FinishedRecording, type LibraryContent, newestFirst, waypointWithDefaults } from "@/lib/library/content";
import { asLibraryError, type LibraryError } from "@/lib/library/library-error";
import { sampleContent } from "@/lib/sample/sample-content";
import { openAppLibrary } from "@/services/library/app-library";
import type { Imported, TrailChange } from "@/services/library/library-files";
import { createQueue } from "@/lib/async/queue";
import { newId } from "@/services/new-id";
import { notifier } from "@/services/notifier";
import { dropMedia } from "@/services/storage/media";
import type { LatLon, Polyline } from "@/types/geo";
import type { Route, Track, Trail, Waypoint } from "@/types/library";
import type { RoutePlan } from "@/types/plan";

interface LibraryState {
  /** Newest first. */
  trails: Trail[];
  waypoints: Waypoint[];
  /** Why part of the library is missing, in words fit to show. */
  problem: string | null;
  /** Whether loading again may mend it. */
  retryable: boolean;
}

type WaypointChange = Partial<Pick<Waypoint, "name" | "alertOn" | "alertRadiusM" | "audioFile" | "visible">>;

const CACHED_LINES = 4;

export const useLibraryStore = create<LibraryState>(() => ({
  trails: [],
  waypoints: [],
  problem: null,
  retryable: false,
}));
const { getState, setState } = useLibraryStore;

type Part = "trails" | "waypoints";

/** Faults that trying again won't mend stay on show. A failed read is shown only until a later one works. */
let lastingProblem: string | null = null;
let failedReads = 0;
let faults = 0;

function report(error: LibraryError): void {
  faults++;
  if (error.fault === "unreadable") failedReads++;
  else lastingProblem = error.message;
  // The rider may never open the Library, where the problem stays on show.
  if (error.message !== getState().problem) notifier.notify(error.message);
  setState({ problem: error.message });
}

const files = openAppLibrary(report);
// Each change starts from the state that the one before it left.
const inTurn = createQueue();
const loads = new Map<Part, "whole" | "failed">();
const recentLines = new Map<string, Promise<Polyline>>();

/** A part that could not be read in full is tried again on the next call. */
async function loadOnce(part: Part, read: () => Promise<Partial<LibraryState>>): Promise<void> {
  if (loads.get(part) === "whole") return;
  await inTurn(async () => {
    if (loads.get(part) === "whole") return;
    const [failedBefore, faultsBefore] = [failedReads, faults];
    await read().then(setState, (error: unknown) => report(asLibraryError(error)));
    if (part === "waypoints" && faults > faultsBefore) notifier.notify(translator.t("speech.problem.waypoints"));
    loads.set(part, failedReads === failedBefore ? "whole" : "failed");
    const retryable = [...loads.values()].includes("failed");
    setState(retryable ? { retryable } : { retryable, problem: lastingProblem });
  });
}

/** All that alerts need, for a start with no screen. Never rejects: see `problem`. */
export function loadWaypoints(): Promise<void> {
  return loadOnce("waypoints", async () => ({ waypoints: await files.loadWaypoints() }));
}

/** Never rejects: see `problem`. */
export async function loadLibrary(): Promise<void> {
  await loadWaypoints();
  await loadOnce("trails", async () => ({ trails: await files.loadTrails() }));
}

const trailsWithout = (id: string): Trail[] => getState().trails.filter((trail) => trail.id !== id);

async function readLine(trailId: string): Promise<Polyline> {
  try {
    return await files.loadLine(trailId);
  } catch (error) {
    recentLines.delete(trailId);
    if (asLibraryError(error).fault === "missing") setState({ trails: trailsWithout(trailId) });
    throw error;
  }
}

/** Gives the same object while it is among the last few asked for. */
export function loadLine(trailId: string): Promise<Polyline> {
  const line = recentLines.get(trailId) ?? readLine(trailId);
  recentLines.delete(trailId);
  recentLines.set(trailId, line);
  if (recentLines.size > CACHED_LINES) recentLines.delete([...recentLines.keys()][0]);
  return line;
}

export function addImport(content: LibraryContent, fileName: string): Promise<Imported> {
  return inTurn(async () => {
    const added = await files.addImport(content, fileName);
    setState(({ trails, waypoints }) => ({
      trails: newestFirst(trails.concat(added.trails)),
      waypoints: added.waypoints.length > 0 ? waypoints.concat(added.waypoints) : waypoints,
    }));
    return added;
  });
}

export async function addSample(): Promise<Trail> {
  const content = sampleContent();
  return (await addImport(content, content.lines[0].name)).trails[0];
}

function putTrail<Kind extends Trail>(write: () => Promise<Kind>): Promise<Kind> {
  return inTurn(async () => {
    const trail = await write();
    recentLines.delete(trail.id);
    setState({ trails: newestFirst([trail, ...trailsWithout(trail.id)]) });
    return trail;
  });
}

/** The same id again replaces the track, so a save that was killed can be repeated. */
export function addRecording(recording: FinishedRecording): Promise<Track> {
  return putTrail(() => files.addRecording(recording));
}

/** The same id again replaces the route. */
export function addRoute(route: FinishedRecording, plan: RoutePlan): Promise<Route> {
  return putTrail(() => files.addRoute(route, plan));
}

export function updateTrail(id: string, change: TrailChange): Promise<void> {
  return inTurn(async () => {
    const changed = await files.updateTrail(id, change);
    setState(({ trails }) => ({ trails: trails.map((trail) => (trail.id === id ? changed : trail)) }));
  });
}

/** Deletes a trail, waypoints, or both, with their files. */
export function removeFromLibrary(trailId: string | null, waypoints: Waypoint[]): Promise<void> {
  return inTurn(async () => {
    await files.remove(trailId, waypoints);
    const gone = new Set(waypoints.map(({ id }) => id));
    if (gone.size > 0) setState({ waypoints: getState().waypoints.filter(({ id }) => !gone.has(id)) });
    if (trailId === null) return;
    recentLines.delete(trailId);
    setState({ trails: trailsWithout(trailId) });
  });
}

/** Has an id and defaults, but is not stored until `saveWaypoint`. */
export function newWaypoint(fields: LatLon & Partial<Waypoint>): Waypoint {
  return waypointWithDefaults(fields, newId());
}

async function storeWaypoints(changed: Waypoint[]): Promise<void> {
  await files.saveWaypoints(changed);
  const byId = new Map([...getState().waypoints, ...changed].map((waypoint) => [waypoint.id, waypoint]));
  setState({ waypoints: [...byId.values()] });
}

/** Adds or replaces. */
export function saveWaypoint(waypoint: Waypoint): Promise<void> {
  return inTurn(async () => {
    const oldPhoto = getState().waypoints.find(({ id }) => id === waypoint.id)?.photoFile;
    await storeWaypoints([waypoint]);
    // The waypoint is saved by now, so a photo left behind is no reason to fail.
    if (oldPhoto && oldPhoto !== waypoint.photoFile) await dropMedia(oldPhoto).catch(() => {});
  });
}

export function updateWaypoints(ids: string[], change: WaypointChange): Promise<void> {
  return inTurn(() => {
    const wanted = new Set(ids);
    const chosen = getState().waypoints.filter(({ id }) => wanted.has(id));
    return storeWaypoints(chosen.map((waypoint) => ({ ...waypoint, ...change })));
  });
}
