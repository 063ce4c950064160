import type { MapNeeds } from "@/lib/corridor/map-needs";
import type { CorridorOrder, PackArea, PackFault } from "@/types/offline";

/** Stored with each pack, so that a corridor whose own file is lost can be put together again. */
export interface PackTag {
  version: 1;
  order: CorridorOrder;
  area: PackArea;
  index: number;
  count: number;
}

export interface PackJob {
  tag: PackTag;
  styleUrl: string;
  needs: MapNeeds;
  /** Pauses the pack, and rejects the job. What has arrived is kept. */
  signal: AbortSignal;
  onProgress(filled: PackContent): void;
}

export interface PackContent {
  tileCount: number;
  tileBytes: number;
  /** Glyphs and sprites, which every pack counts and which are stored once. */
  sharedBytes: number;
}

export interface MapPacks {
  /** The tag of each pack, finished or not, unchecked. */
  tags(): Promise<unknown[]>;
  /** Starts the pack or goes on with it. Quick for one that is finished. `whole` is false when tiles were not there. */
  fill(job: PackJob): Promise<PackContent & { whole: boolean }>;
  /** Frees all that no other corridor uses. */
  remove(corridorId: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export class PackError extends Error {
  constructor(readonly fault: PackFault) {
    super(fault);
  }
}
