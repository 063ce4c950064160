import { z } from "zod";

import { type LastingRide, lastingRideSchema, type RideState } from "@/lib/ride/state";
import type { Disk } from "@/services/storage/disk";
import { readWhole, writeWhole } from "@/services/storage/whole-file";

import type { LogMark } from "./recording-log";

const FOLDER = "ride";
const FILE = `${FOLDER}/state.json`;
const FORMAT_VERSION = 1;

const fileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  ride: lastingRideSchema,
  /** Tells a recording that the rider paused from one that a kill did. */
  recordingStatus: z.enum(["recording", "paused", "stopped"]).nullable(),
  interrupted: z.boolean(),
  logged: z.object({ id: z.string(), serial: z.number() }).optional(),
});
export type StoredRide = z.infer<typeof fileSchema>;

/** Null when no ride was ever stored. Rejects when it can't be read, and sets it aside, or the next fix would replace it. */
export async function readRideState(disk: Disk): Promise<StoredRide | null> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    return await readWhole(disk, FILE, (bytes) => fileSchema.parse(JSON.parse(decoder.decode(bytes))));
  } catch (error) {
    const kept = (await disk.list(FOLDER)).filter((name) => name.startsWith("unreadable"));
    await disk.move(FILE, `${FOLDER}/unreadable-${kept.length + 1}.json`);
    throw error;
  }
}

export function writeRideState(disk: Disk, state: RideState, logged?: LogMark): Promise<void> {
  const { gate, proximity, approaches, delay, motion, following, alertsOnly, recording } = state;
  const ride: LastingRide = { gate, proximity, approaches, delay, motion, following, alertsOnly };
  const stored: StoredRide = {
    version: FORMAT_VERSION,
    ride,
    recordingStatus: recording?.status ?? null,
    interrupted: Boolean(recording?.interruption),
    logged,
  };
  return writeWhole(disk, FILE, JSON.stringify(stored));
}
