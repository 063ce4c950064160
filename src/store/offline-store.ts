import { z } from "zod";
import { create } from "zustand";

import { createQueue } from "@/lib/async/queue";
import { eraseCorridor, readCorridors, writeCorridor } from "@/services/map-packs/corridor-files";
import type { Connection } from "@/services/network";
import { storedValue } from "@/services/storage/stored-value";
import type { Corridor } from "@/types/offline";

interface OfflineState {
  /** Newest first. */
  corridors: Corridor[];
  list: "loading" | "loaded" | "failed";
  allowCellular: boolean;
  /** Null until the phone has said, so that no download starts on a guess. */
  connection: Connection | null;
}

const storedChoices = storedValue("offline", z.object({ allowCellular: z.boolean() }));
const inTurn = createQueue();

export const useOfflineStore = create<OfflineState>(() => ({
  corridors: [],
  list: "loading",
  allowCellular: false,
  connection: null,
}));
const { getState, setState } = useOfflineStore;

/** Why downloads wait, if they do. */
export function downloadHold({ connection, allowCellular }: OfflineState): "offline" | "cellular" | null {
  if (!connection?.online) return "offline";
  return connection.cellular && !allowCellular ? "cellular" : null;
}

/** Never rejects: see `list`. */
export function loadCorridors(): Promise<void> {
  return inTurn(async () => {
    setState((await storedChoices.load().catch(() => null)) ?? {});
    await readCorridors().then(
      (corridors) => setState({ corridors, list: "loaded" }),
      () => setState({ list: "failed" }),
    );
  });
}

/** Rejects, changing nothing, when the choice can't be stored. */
export async function allowCellularDownloads(allowCellular: boolean): Promise<void> {
  await storedChoices.save({ allowCellular });
  setState({ allowCellular });
}

export function addCorridor(corridor: Corridor): Promise<void> {
  return inTurn(async () => {
    await writeCorridor(corridor);
    setState(({ corridors }) => ({ corridors: [corridor, ...corridors] }));
  });
}

/** On screen only. */
export function showCorridor(id: string, change: Partial<Corridor>): void {
  setState(({ corridors }) => ({
    corridors: corridors.map((each) => (each.id === id ? { ...each, ...change } : each)),
  }));
}

/** Shows the change once it is stored. */
export function saveCorridor(id: string, change: Partial<Corridor> = {}): Promise<void> {
  return inTurn(async () => {
    const corridor = getState().corridors.find((each) => each.id === id);
    if (!corridor) return;
    await writeCorridor({ ...corridor, ...change });
    showCorridor(id, change);
  });
}

/** `stopped` settles once nothing is being downloaded. A corridor that can't be erased stays, as failed. */
export async function dropCorridor(corridor: Corridor, stopped?: Promise<void>): Promise<void> {
  setState(({ corridors }) => ({ corridors: corridors.filter(({ id }) => id !== corridor.id) }));
  await stopped;
  try {
    await inTurn(() => eraseCorridor(corridor.id));
  } catch (error) {
    setState(({ corridors }) => ({ corridors: [{ ...corridor, state: "failed", fault: "broken" }, ...corridors] }));
    throw error;
  }
}
