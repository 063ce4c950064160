import { translator } from "@/i18n/translator";
import { BackendError } from "@/services/backend/backend-error";
import { queuedCorridor } from "@/services/map-packs/corridor-files";
import { PackError } from "@/services/map-packs/types";
import { onConnectionChange } from "@/services/network";
import { newId } from "@/services/new-id";
import { notifier } from "@/services/notifier";
import {
  addCorridor,
  downloadHold,
  dropCorridor,
  loadCorridors,
  saveCorridor,
  showCorridor,
  useOfflineStore,
} from "@/store/offline-store";
import type { Corridor, CorridorOrder, PackArea, PackFault } from "@/types/offline";

import { fillCorridor } from "./offline-fill";

interface Running {
  stop: AbortController;
  ended?: Promise<void>;
}

let running: Running | null = null;
let deletions = 0;

function faultOf(error: unknown): PackFault {
  if (error instanceof PackError) return error.fault;
  if (error instanceof BackendError) return error.code === "noImagery" ? "moved" : "stalled";
  return "broken";
}

async function run(corridor: Corridor, signal: AbortSignal): Promise<void> {
  const { id, name } = corridor;
  showCorridor(id, { state: "downloading" });
  try {
    await fillCorridor(corridor, signal);
  } catch (error) {
    if (signal.aborted) return;
    const fault = faultOf(error);
    showCorridor(id, { state: "failed", fault });
    notifier.notify(translator.t("offline.failedNotice", { name }), translator.t(`offline.faults.${fault}`));
    // Unsaved, it is tried again at the next start.
    await saveCorridor(id).catch(() => {});
  }
}

/** Runs the oldest queued corridor, one at a time, and stops the one that may no longer run. */
function steer(): void {
  const state = useOfflineStore.getState();
  const held = downloadHold(state) !== null || deletions > 0;
  if (running) {
    if (held) running.stop.abort();
    return;
  }
  const next = state.corridors.filter((corridor) => corridor.state === "queued").pop();
  if (held || !next) return;
  const current: Running = { stop: new AbortController() };
  running = current;
  current.ended = run(next, current.stop.signal).then(() => {
    const paused = useOfflineStore
      .getState()
      .corridors.some(({ id, state }) => id === next.id && state === "downloading");
    if (paused) showCorridor(next.id, { state: "queued" });
    running = null;
    steer();
  });
}

/** Goes on with unfinished corridors, and starts new ones, whenever the connection allows. Returns the call to stop. */
export function runDownloads(): () => void {
  const stopSteering = useOfflineStore.subscribe(steer);
  const stopListening = onConnectionChange((connection) => useOfflineStore.setState({ connection }));
  if (useOfflineStore.getState().list === "loading") void loadCorridors();
  return () => {
    stopListening();
    useOfflineStore.setState({ connection: null });
    stopSteering();
  };
}

export function orderCorridor(order: Omit<CorridorOrder, "id" | "createdAt">, areas: PackArea[]): Promise<void> {
  return addCorridor(queuedCorridor({ ...order, id: newId(), createdAt: Date.now() }, areas));
}

export function retryCorridor(id: string): Promise<void> {
  return saveCorridor(id, { state: "queued", fault: null });
}

/** Every download pauses meanwhile: MapLibre counts a shared tile some time before it claims it. */
export async function deleteCorridor(corridor: Corridor): Promise<void> {
  deletions++;
  try {
    await dropCorridor(corridor, running?.ended);
  } finally {
    deletions--;
    steer();
  }
}
