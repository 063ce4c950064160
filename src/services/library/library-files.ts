import { translator } from "@/i18n/translator";
import {
  type FinishedRecording,
  importedTrail,
  type LibraryContent,
  newestFirst,
  recordedTrack,
  routeWithPlan,
  waypointWithDefaults,
} from "@/lib/library/content";
import { LibraryError } from "@/lib/library/library-error";
import { sealLine, unsealLine } from "@/lib/library/line-file";
import { sealJson, unsealJson } from "@/lib/library/sealed-file";
import type { Disk, KeyValues } from "@/services/storage/disk";
import type { Polyline } from "@/types/geo";
import type { Route, Track, Trail, Waypoint } from "@/types/library";
import type { RoutePlan } from "@/types/plan";

import { LibraryFolder, pathOn } from "./library-folder";
import { createPacer } from "@/services/pacer";
import { createQueue } from "@/lib/async/queue";
import { TrailIndex } from "./trail-index";

export type TrailChange = Partial<Pick<Trail, "name" | "notes" | "visible">>;

export interface Imported {
  trails: Trail[];
  waypoints: Waypoint[];
}

/** An import's waypoints share a file. One that the rider made has its own. */
const waypointPath = ({ id, sourceFile }: Waypoint): string => pathOn("waypoints", sourceFile?.id ?? id);

/** The library on disk, as docs/stored-formats.md describes it. Calls run one at a time, in order. */
export class LibraryFiles {
  private readonly folder: LibraryFolder;
  private readonly index: TrailIndex;
  private readonly inTurn = createQueue();
  private lastCreatedAt = 0;

  /** `onFault` hears of each file that was set aside or left out. */
  constructor(
    private readonly disk: Disk,
    keyValues: KeyValues,
    private readonly newId: () => string,
    onFault: (error: LibraryError) => void = () => {},
  ) {
    this.folder = new LibraryFolder(disk, newId, onFault);
    this.index = new TrailIndex(disk, keyValues);
  }

  /** Newest first. A trail exists while its line file does. */
  loadTrails(): Promise<Trail[]> {
    return this.inTurn(async () => {
      await this.folder.discardUnfinished();
      const indexed = await this.index.read();
      const found = await this.folder.readEach(await this.folder.list("lines"), async ({ id, draftOnly }) => {
        if (draftOnly && !(await this.readLine(id))) return null;
        return indexed.get(id) ?? (await this.readTrail(id));
      });
      const trails = newestFirst(found);
      // The index only saves time, so the library opens even if it can't be written.
      await this.index.catchUp(trails, indexed).catch(() => {});
      return trails;
    });
  }

  loadWaypoints(): Promise<Waypoint[]> {
    return this.inTurn(async () => {
      await this.folder.discardUnfinished();
      const files = await this.folder.list("waypoints");
      return (await this.folder.readEach(files, ({ id }) => this.readWaypoints(pathOn("waypoints", id)))).flat();
    });
  }

  loadLine(id: string): Promise<Polyline> {
    return this.inTurn(async () => {
      const line = await this.readLine(id);
      if (!line) throw new LibraryError("missing");
      return line;
    });
  }

  /** The trails come back in the file's order. */
  addImport(content: LibraryContent, fileName: string): Promise<Imported> {
    return this.inTurn(async () => {
      const pause = createPacer();
      const sourceFile = { id: this.newId(), name: fileName };
      // Each trail gets a millisecond of its own, so that newest first keeps the file's order.
      this.lastCreatedAt = Math.max(Date.now(), this.lastCreatedAt + content.lines.length);
      const trails: Trail[] = [];
      for (const line of content.lines) {
        trails.push(importedTrail(line, this.newId(), this.lastCreatedAt - trails.length, sourceFile));
        await pause();
      }
      const trackId = (trails.find((trail) => trail.kind === "track") ?? trails[0])?.id ?? null;
      const waypoints = content.waypoints.map((fields) =>
        waypointWithDefaults({ ...fields, trackId, sourceFile }, this.newId()),
      );

      const paths = trails.flatMap(({ id }) => [pathOn("lines", id), pathOn("trails", id)]);
      await this.folder.addTogether([...paths, pathOn("waypoints", sourceFile.id)], async () => {
        for (const [i, trail] of trails.entries()) {
          await this.disk.write(pathOn("lines", trail.id), sealLine(content.lines[i].line));
          await this.disk.write(pathOn("trails", trail.id), sealJson(trail));
          await pause();
        }
        await pause();
        if (waypoints.length > 0) await this.disk.write(pathOn("waypoints", sourceFile.id), sealJson(waypoints));
      });
      return { trails, waypoints };
    });
  }

  /** The same id again replaces the track. */
  addRecording(recording: FinishedRecording): Promise<Track> {
    return this.putTrail(recordedTrack(recording), recording.line);
  }

  /** The same id again replaces the route. */
  addRoute(route: FinishedRecording, plan: RoutePlan): Promise<Route> {
    return this.putTrail(routeWithPlan(route, plan), route.line);
  }

  updateTrail(id: string, change: TrailChange): Promise<Trail> {
    return this.inTurn(async () => {
      const stored = await this.readTrail(id);
      if (!stored) throw new LibraryError("missing");
      const trail = { ...stored, ...change };
      await this.index.forget(id);
      await this.folder.replace([[pathOn("trails", id), sealJson(trail)]]);
      return trail;
    });
  }

  /** Adds or replaces each. Every file is read first, so one that can't be read is never written over. */
  saveWaypoints(waypoints: Waypoint[]): Promise<void> {
    return this.inTurn(async () => {
      const files = new Map<string, Map<string, Waypoint>>();
      for (const waypoint of waypoints) {
        const path = waypointPath(waypoint);
        const held = files.get(path) ?? new Map((await this.readWaypoints(path))?.map((kept) => [kept.id, kept]));
        files.set(path, held.set(waypoint.id, waypoint));
      }
      await this.folder.replace([...files].map(([path, held]) => [path, sealJson([...held.values()])]));
    });
  }

  /** Deletes a trail, waypoints, or both, with their photos and clips. */
  remove(trailId: string | null, waypoints: Waypoint[]): Promise<void> {
    return this.inTurn(async () => {
      const gone = new Set(waypoints.map(({ id }) => id));
      const paths = trailId === null ? [] : [pathOn("lines", trailId), pathOn("trails", trailId)];
      const edits: [string, Uint8Array][] = [];
      for (const path of new Set(waypoints.map(waypointPath))) {
        const kept = (await this.readWaypoints(path))?.filter(({ id }) => !gone.has(id)) ?? [];
        if (kept.length > 0) edits.push([path, sealJson(kept)]);
        else paths.push(path);
      }
      const media = waypoints.flatMap(({ photoFile, audioFile }) => [photoFile ?? [], audioFile ?? []].flat());
      await this.folder.replace(edits);
      await this.folder.removeTogether([...paths, ...media]);
    });
  }

  private putTrail<Kind extends Trail>(trail: Kind, line: Polyline): Promise<Kind> {
    return this.inTurn(async () => {
      await this.index.forget(trail.id);
      await this.folder.replace([
        [pathOn("trails", trail.id), sealJson(trail)],
        [pathOn("lines", trail.id), sealLine(line)],
      ]);
      return trail;
    });
  }

  private readLine(id: string): Promise<Polyline | null> {
    return this.folder.read(pathOn("lines", id), unsealLine);
  }

  private readWaypoints(path: string): Promise<Waypoint[] | null> {
    return this.folder.read(path, unsealJson<Waypoint[]>);
  }

  /** A lost summary comes from the index, or else from the points, so that it costs a ride only its name and notes. */
  private async readTrail(id: string): Promise<Trail | null> {
    const trail = await this.folder.read(pathOn("trails", id), unsealJson<Trail>);
    if (trail) return trail;
    const line = await this.readLine(id);
    const known = this.index.lastKnown(id);
    if (known && known.pointCount === line?.lat.length) return known;
    const name = translator.t("importing.recoveredTrack");
    return line && recordedTrack({ id, name, notes: "", createdAt: line.timeMs[0] || Date.now(), line });
  }
}
