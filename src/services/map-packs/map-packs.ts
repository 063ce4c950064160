import { OfflineManager, type OfflinePack, type OfflinePackStatus } from "@maplibre/maplibre-react-native";
import { Paths } from "expo-file-system";

import { tileUrl, tileZooms, weighArea } from "@/lib/corridor/map-needs";
import { rangeOver } from "@/lib/corridor/tile-grid";
import { tileExists } from "@/services/backend/map-style.service";

import { type MapPacks, type PackContent, PackError, type PackJob, type PackTag } from "./types";

const POLL_MS = 1000;
/** Counted in polls, not by the clock, so that time spent suspended is no stall. */
const IDLE_POLLS_WITH_ERRORS = 30;
/** MapLibre counts tiles in batches of 64, and a batch can take minutes on a weak signal. */
const IDLE_POLLS = 180;
/** MapLibre reports no failed write: it only stops counting. */
const FULL_DISK_BYTES = 10_000_000;

const diskIsFull = (): boolean => Paths.availableDiskSpace < FULL_DISK_BYTES;
const tagOf = (pack: OfflinePack): Partial<PackTag> => pack.metadata;

async function packsOf(corridorId: string): Promise<OfflinePack[]> {
  return (await OfflineManager.getPacks()).filter((pack) => tagOf(pack).order?.id === corridorId);
}

function contentOf(status: OfflinePackStatus): PackContent {
  const { completedTileCount, completedTileSize, completedResourceSize } = status;
  return {
    tileCount: completedTileCount,
    tileBytes: completedTileSize,
    sharedBytes: completedResourceSize - completedTileSize,
  };
}

const isComplete = (status: OfflinePackStatus): boolean =>
  status.state === "complete" && status.requiredResourceCount > 0;

async function download({ tag, styleUrl, signal, onProgress }: PackJob): Promise<OfflinePackStatus> {
  let pack = (await packsOf(tag.order.id)).find((each) => tagOf(each).index === tag.index);
  const before = await pack?.status();
  if (before && isComplete(before)) return before;
  if (signal.aborted) throw new Error("Paused");

  // Events wake the loop too, as Android runs no timers behind other apps.
  let wake = (): void => {};
  // A pack that skipped something says "complete" only once, in an event. Asked later, Android says "inactive".
  let completed: OfflinePackStatus | undefined;
  let [errors, idlePolls, mostDone] = [0, 0, 0];
  const onStatus = (_: OfflinePack, status: OfflinePackStatus): void => {
    if (isComplete(status)) completed = status;
    wake();
  };
  const onError = (): void => void errors++;
  const onAbort = (): void => wake();

  if (pack) await OfflineManager.addListener(pack.id, onStatus, onError);
  pack ??= await OfflineManager.createPack(
    { mapStyle: styleUrl, ...tag.area, metadata: { ...tag } },
    onStatus,
    onError,
  );
  signal.addEventListener("abort", onAbort);
  try {
    for (;;) {
      const status = await pack.status();
      if (completed) return completed;
      if (isComplete(status)) return status;
      if (signal.aborted) throw new Error("Paused");
      if (status.completedResourceCount > mostDone) {
        [errors, idlePolls, mostDone] = [0, 0, status.completedResourceCount];
        onProgress(contentOf(status));
      }
      if (idlePolls > 1 && diskIsFull()) throw new PackError("diskFull");
      if (idlePolls >= (errors > 0 ? IDLE_POLLS_WITH_ERRORS : IDLE_POLLS)) throw new PackError("stalled");
      // iOS does not resume a pack for a new listener.
      if (status.state === "inactive") await pack.resume();
      if (completed || signal.aborted) continue;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(() => {
          idlePolls++;
          resolve();
        }, POLL_MS);
        wake = () => {
          clearTimeout(timer);
          resolve();
        };
      });
    }
  } catch (error) {
    // Left active, it would go on asking the server, on cellular too.
    await pack.pause();
    throw error;
  } finally {
    signal.removeEventListener("abort", onAbort);
    OfflineManager.removeListener(pack.id);
  }
}

/** MapLibre can store a tile's 404 as an empty tile, which no count shows. So the corners are asked for. */
async function imageryReachesCorners({ tag: { area }, needs, signal }: PackJob): Promise<boolean> {
  const corners = needs.sources.flatMap((source) => {
    const z = tileZooms(source, area).pop();
    if (source.kind !== "raster" || z === undefined) return [];
    const [left, top, right, bottom] = rangeOver(area.bounds, z);
    return [left, right].flatMap((x) => [top, bottom].map((y) => tileUrl(source, { z, x, y })));
  });
  return (await Promise.all([...new Set(corners)].map((url) => tileExists(url, signal)))).every(Boolean);
}

/** MapLibre's offline packs. Its database keeps a tile for as long as any pack uses it. */
export const mapPacks: MapPacks = {
  tags: async () => (await OfflineManager.getPacks()).map(tagOf),

  async fill(job) {
    const status = await download(job).catch((error: unknown) => {
      throw diskIsFull() ? new PackError("diskFull") : error;
    });
    const content = contentOf(status);
    const counted = content.tileCount >= weighArea(job.tag.area, job.needs.sources).tiles;
    return { ...content, whole: counted && (await imageryReachesCorners(job)) };
  },

  async remove(corridorId) {
    for (const { id } of await packsOf(corridorId)) await OfflineManager.deletePack(id);
    // A deleted pack's tiles stay on as cache.
    await OfflineManager.clearAmbientCache();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
