import { z } from "zod";

import { type LastingRide, lastingRideSchema, type RideState } from "@/lib/ride/state";
import type { Disk } from "@/services/storage/disk";
import { readWhole, writeWhole } from "@/services/storage/whole-file";

const FILE = "ride/state.json";
const FORMAT_VERSION = 1;

const fileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  ride: lastingRideSchema,
  /** Tells a recording that the rider paused from one that a kill did. */
  recordingStatus: z.enum(["recording", "paused", "stopped"]).nullable(),
  interrupted: z.boolean(),
});
export type StoredRide = z.infer<typeof fileSchema>;

/** Null when no ride was ever stored. Rejects when the file is damaged. */
export function readRideState(disk: Disk): Promise<StoredRide | null> {
  return readWhole(disk, FILE, (bytes) => fileSchema.parse(JSON.parse(new TextDecoder().decode(bytes))));
}

export function writeRideState(disk: Disk, state: RideState): Promise<void> {
  const { gate, proximity, approaches, delay, motion, following, alertsOnly, recording } = state;
  const ride: LastingRide = { gate, proximity, approaches, delay, motion, following, alertsOnly };
  const stored: StoredRide = {
    version: FORMAT_VERSION,
    ride,
    recordingStatus: recording?.status ?? null,
    interrupted: Boolean(recording?.interruption),
  };
  return writeWhole(disk, FILE, JSON.stringify(stored));
}
