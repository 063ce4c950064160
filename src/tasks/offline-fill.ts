import { boxHolds } from "@/lib/corridor/boxes";
import { drawsFrom, type MapNeeds, templatesOf, weighArea } from "@/lib/corridor/map-needs";
import { tagFor } from "@/services/map-packs/corridor-files";
import { mapPacks } from "@/services/map-packs/map-packs";
import { fetchSupply, type MapSupply, stylesAreKept } from "@/services/map-packs/map-supply";
import { type PackContent, PackError } from "@/services/map-packs/types";
import { saveCorridor, showCorridor } from "@/store/offline-store";
import type { Corridor } from "@/types/offline";

/** Progress is drawn, and stored, in steps of these sizes. */
const SHOWN_STEP = 0.01;
const STORED_STEP = 0.05;
const NEARLY_DONE = 0.99;

/** The server may have been given another region since the corridor was planned. */
async function supplyFor({ style, areas }: Corridor, signal: AbortSignal): Promise<MapSupply> {
  const supply = await new Promise<MapSupply>((resolve, reject) => {
    signal.addEventListener("abort", reject);
    fetchSupply(style).then(resolve, reject);
  });
  if (!areas.every((area) => !area || boxHolds(supply.needs.bounds, area.bounds))) throw new PackError("moved");
  return supply;
}

const diskFull = (): never => {
  throw new PackError("diskFull");
};

/** Notes where the tiles come from. Packs of an earlier address count as finished but never draw, so they go first. */
async function addressedTo(needs: MapNeeds, corridor: Corridor): Promise<Corridor> {
  const { id, tileTemplates } = corridor;
  if (tileTemplates && drawsFrom(needs, tileTemplates)) return corridor;
  if (tileTemplates) await mapPacks.remove(id);
  const fresh = { tileTemplates: templatesOf(needs), progress: 0, sizeBytes: 0 };
  await saveCorridor(id, fresh).catch(diskFull);
  return { ...corridor, ...fresh };
}

/** Fills each pack in turn. It always starts from the first, so that "ready" rests on what is stored now. */
export async function fillCorridor(queued: Corridor, signal: AbortSignal): Promise<void> {
  const { url, ownServer, needs } = await supplyFor(queued, signal);
  const corridor = await addressedTo(needs, queued);
  // MapLibre plans a pack from any copy of the style that it holds, however old. A new address has none.
  const styleUrl = ownServer ? `${url}?corridor=${corridor.id}` : url;
  const weights = corridor.areas.map((area) => (area ? weighArea(area, needs.sources) : { tiles: 0, bytes: 0 }));
  const wholeWeight = weights.reduce((sum, { bytes }) => sum + bytes, needs.sharedBytes);
  let [doneWeight, tileBytes, sharedBytes] = [0, 0, 0];
  let [shown, stored, gap] = [corridor.progress, corridor.progress, corridor.gap];

  for (const [index, area] of corridor.areas.entries()) {
    if (signal.aborted) return;
    if (!area) continue;
    const { tiles, bytes } = weights[index];
    const onProgress = (content: PackContent): void => {
      sharedBytes = Math.max(sharedBytes, content.sharedBytes);
      const weight = doneWeight + (bytes * content.tileCount) / (tiles || 1) + Math.min(sharedBytes, needs.sharedBytes);
      const progress = Math.min(NEARLY_DONE, weight / wholeWeight);
      if (!(progress >= shown + SHOWN_STEP)) return;
      shown = progress;
      showCorridor(corridor.id, { progress, sizeBytes: tileBytes + content.tileBytes + sharedBytes });
    };
    const filled = await mapPacks.fill({ tag: tagFor(corridor, area, index), styleUrl, needs, signal, onProgress });
    onProgress(filled);
    doneWeight += bytes;
    tileBytes += filled.tileBytes;
    if (!filled.whole) gap = "holes";
    if (shown < stored + STORED_STEP) continue;
    stored = shown;
    await saveCorridor(corridor.id).catch(diskFull);
  }

  if (signal.aborted) return;
  await supplyFor(corridor, signal);
  if (!(await stylesAreKept(corridor.style))) diskFull();
  const finished = { gap, progress: 1, sizeBytes: tileBytes + sharedBytes };
  await saveCorridor(corridor.id, { ...finished, state: gap ? "partial" : "ready" }).catch(diskFull);
}
