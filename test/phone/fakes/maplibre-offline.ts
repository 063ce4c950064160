import { packResources } from "../../support/pack-resources";
import { device, isAndroid, nativeCalls } from "./device";
import type { StoredPack } from "./map-storage";

// The native module behind the library's own OfflineManager, as its Kotlin, Objective-C and C++ behave.

const TICK_MS = 100;
const PER_TICK = 64;

const native = nativeCalls();
const storage = device.mapStorage;
const listeners = { progress: new Set<(event: object) => void>(), error: new Set<(event: object) => void>() };
const downloads = new Map<string, { timer: ReturnType<typeof setInterval>; skipped: Set<string> }>();
/** iOS keeps the last status that it was told. Android works it out anew, and so forgets what was skipped. */
const finished = new Map<string, Set<string>>();

function required({ mapStyle, ...pack }: StoredPack) {
  const style = storage.resources.get(mapStyle)?.json;
  const { tiles, glyphs } = style ? packResources(style, pack) : { tiles: [], glyphs: [] };
  return { tiles: new Set(tiles), all: [mapStyle, ...glyphs, ...tiles] };
}

function statusOf(pack: StoredPack, skipped = downloads.get(pack.id)?.skipped ?? finished.get(pack.id)) {
  const { tiles, all } = required(pack);
  const held = [...pack.holds];
  const heldTiles = held.filter((url) => tiles.has(url));
  const size = (urls: string[]) => urls.reduce((sum, url) => sum + storage.resources.get(url)!.bytes, 0);
  const bytes = (urls: string[]) => (isAndroid ? size(urls) | 0 : size(urls));
  const requiredResourceCount = held.length === 0 ? 0 : all.length - (skipped?.size ?? 0);
  const complete = held.length > 0 && held.length >= requiredResourceCount;
  return {
    id: pack.id,
    state: downloads.has(pack.id) ? "active" : complete ? "complete" : "inactive",
    percentage: isAndroid || requiredResourceCount > 0 ? (100 * held.length) / requiredResourceCount : 0,
    completedResourceCount: held.length,
    completedResourceSize: bytes(held),
    completedTileCount: heldTiles.length,
    completedTileSize: bytes(heldTiles),
    requiredResourceCount,
  };
}

function stop(id: string) {
  clearInterval(downloads.get(id)?.timer);
  downloads.delete(id);
}

/** An error is reported and tried again for ever. A write to a full disk is dropped without a word. */
function work(pack: StoredPack, skipped: Set<string>) {
  const waiting = () => required(pack).all.filter((url) => !pack.holds.has(url) && !skipped.has(url));
  const { tiles } = required(pack);
  let requests = 0;
  for (const url of waiting()) {
    if (!storage.resources.has(url)) {
      if (device.network === "NONE" || requests++ === PER_TICK) return;
      storage.fetched.push(url);
      const reply = storage.host(url);
      const empty = reply?.status === 404 && tiles.has(url) && storage.missingTiles === "storedEmpty";
      if (!reply || (reply.status !== 200 && !empty)) {
        for (const listener of listeners.error) listener({ id: pack.id, message: "Request failed" });
        if (reply?.status !== 404) return;
        skipped.add(url);
        continue;
      }
      if (device.diskFull) return;
      storage.resources.set(url, empty ? { bytes: 0 } : reply);
    }
    pack.holds.add(url);
  }
  if (waiting().length > 0) return;
  stop(pack.id);
  if (!isAndroid) finished.set(pack.id, skipped);
  for (const listener of [...listeners.progress]) listener(statusOf(pack, skipped));
}

function start(id: string) {
  if (downloads.has(id) || finished.has(id)) return;
  const skipped = new Set<string>();
  downloads.set(id, { skipped, timer: setInterval(() => work(storage.packs.get(id)!, skipped), TICK_MS) });
}

const call =
  <Args extends unknown[], Result>(effect: (...args: Args) => Result) =>
  (...args: Args) =>
    native(() => {
      if (storage.database === "fails") throw new Error("The database failed");
      return effect(...args);
    });

const subscription = (kind: keyof typeof listeners) => (listener: (event: object) => void) => {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
};

export const nativeOfflineModule = {
  createPack: call((options: Omit<StoredPack, "id" | "holds">) => {
    if (device.diskFull) throw new Error("database or disk is full");
    const pack = { ...options, id: `pack-${++storage.packsMade}`, holds: new Set<string>() };
    storage.packs.set(pack.id, pack);
    start(pack.id);
    return pack;
  }),
  getPacks: call(() => [...storage.packs.values()]),
  getPackStatus: call((id: string) => statusOf(storage.packs.get(id)!)),
  setPackObserver: call((id: string) => isAndroid && start(id)),
  resumePackDownload: call(start),
  pausePackDownload: call(stop),
  deletePack: call((id: string) => {
    stop(id);
    storage.packs.delete(id);
  }),
  clearAmbientCache: call(() => {
    const held = new Set([...storage.packs.values()].flatMap(({ holds }) => [...holds]));
    for (const url of [...storage.resources.keys()]) if (!held.has(url)) storage.resources.delete(url);
  }),
  onProgress: subscription("progress"),
  onError: subscription("error"),
};
