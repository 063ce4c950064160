import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { basename } from "node:path";

import { z } from "zod";

import { readGpx } from "@/lib/gpx/read-gpx";
import { fixSchema } from "@/lib/ride/fix-schema";
import type { RideEvent } from "@/lib/ride/state";
import { LibraryFiles } from "@/services/library/library-files";
import { MemoryDisk, memoryKeyValues } from "@/services/storage/memory-disk";
import { restoreRide } from "@/tasks/restore-ride";
import { RideSession } from "@/tasks/ride-session";
import type { Fix } from "@/types/geo";

const commandSchema = z.object({ do: z.enum(["pause", "resume", "restart"]) });

async function readInput(file: string): Promise<(Fix | z.infer<typeof commandSchema>)[]> {
  const lines = new TextDecoder().decode(await readFile(file)).split("\n");
  return lines.flatMap((line, i) => {
    if (line.trim() === "") return [];
    try {
      const value: object = JSON.parse(line);
      return "do" in value ? commandSchema.parse(value) : fixSchema.parse(value);
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
      throw new Error(`${file}, line ${i + 1}: not a fix or a command. ${cause}`);
    }
  });
}

const print = (line: object): void => console.log(JSON.stringify(line));

function printEvent(event: RideEvent): void {
  if (event.type === "progressed") {
    const { doneM, leftM, offTrackM } = event.progress;
    print({ type: "progress", at: event.at, doneM, leftM, offTrackM });
  }
  if (event.type === "entered") print({ type: "waypoint", at: event.at, name: event.waypoint.name });
  if (event.type === "leftTrack") print({ type: "offTrack", at: event.at });
  if (event.type === "returnedToTrack") print({ type: "backOnTrack", at: event.at });
  if (event.type === "signalChanged") print({ type: "signal", quality: event.quality });
}

/** Imports the course, follows its first track and records, on storage that starts empty. */
export async function replay(courseFile: string, fixesFile: string): Promise<void> {
  const input = await readInput(fixesFile);
  const [disk, keyValues] = [new MemoryDisk(), memoryKeyValues()];
  const openLibrary = (): LibraryFiles => new LibraryFiles(disk, keyValues, randomUUID);
  const launch = async (): Promise<RideSession> => {
    const library = openLibrary();
    const restored = await restoreRide(disk, (id) => library.loadLine(id));
    return new RideSession(disk, restored, await library.loadWaypoints(), (events) => events.forEach(printEvent));
  };

  const library = openLibrary();
  const name = basename(courseFile);
  const { trails } = await library.addImport(await readGpx(await readFile(courseFile), name), name);
  const trail = trails.find(({ kind }) => kind === "track") ?? trails.at(0);

  let session = await launch();
  let now = 0;
  if (trail) await session.follow(trail.id, await library.loadLine(trail.id));
  await session.record(randomUUID(), input.find((line) => "at" in line)?.at ?? now);

  for (const line of input) {
    if ("at" in line) await session.deliver([line], (now = Math.max(now, line.at)));
    else if (line.do === "restart") session = await launch();
    else await session.command({ type: line.do });
  }
  await session.command({ type: "stop" });
  print({ type: "recording", ...session.state.recording?.recorder.figures });
}
