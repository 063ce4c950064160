import { promisifyRequest, set } from "idb-keyval";

import { tileUrlsOf } from "@/lib/corridor/map-needs";

import { keepResource, keyOfUrl, storedSize, withMaps } from "./browser-tiles";
import { type MapPacks, PackError, type PackTag } from "./types";

interface PackRecord {
  tag: PackTag;
  keys: string[];
}

const AT_ONCE = 6;
const TIMEOUT_MS = 30_000;
const RETRY_WAITS_MS = [1000, 2000, 4000, 8000];

/** Arrays sort after every string. */
const packRecords = (maps: IDBObjectStore): Promise<PackRecord[]> =>
  promisifyRequest(maps.getAll(IDBKeyRange.lowerBound([])));

/** Null for what is not there. */
async function fetchResource(url: string, signal: AbortSignal, tries = 0): Promise<ArrayBuffer | null> {
  try {
    const limit = AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]);
    const response = await fetch(url, { signal: limit, cache: "no-store" });
    if (response.status === 404) return null;
    // A page is a network's sign-in screen, not a tile.
    if (!response.ok || response.headers.get("content-type")?.includes("html")) throw new PackError("stalled");
    return await response.arrayBuffer();
  } catch {
    signal.throwIfAborted();
    if (tries === RETRY_WAITS_MS.length) throw new PackError("stalled");
    await new Promise((resolve) => {
      const waited = AbortSignal.any([signal, AbortSignal.timeout(RETRY_WAITS_MS[tries])]);
      waited.addEventListener("abort", resolve);
    });
    return fetchResource(url, signal, tries + 1);
  }
}

/** Stores each that is not stored yet. Settles only once nothing is being written. */
async function storeEach(urls: string[], signal: AbortSignal, onStored: (bytes: number) => void): Promise<void> {
  const waiting = [...urls];
  const failure = new AbortController();
  const stop = AbortSignal.any([signal, failure.signal]);
  const work = async (): Promise<void> => {
    for (let url = waiting.pop(); url && !stop.aborted; url = waiting.pop()) {
      const size = await storedSize(url);
      const fetched = size === undefined ? await fetchResource(url, stop) : null;
      if (fetched) onStored(await keepResource(url, fetched));
      else if (size !== undefined) onStored(size);
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, () => work().catch((error: unknown) => failure.abort(error))));
  stop.throwIfAborted();
}

/** The phone's packs, in IndexedDB. The map reads them through `browser-tiles`. */
export const mapPacks: MapPacks = {
  tags: async () => (await withMaps("readonly", packRecords)).map(({ tag }) => tag),

  async fill({ tag, needs, signal, onProgress }) {
    const tileUrls = tileUrlsOf(tag.area, needs.sources);
    const sharedUrls = tag.index === 0 ? needs.sharedUrls : [];
    const content = { tileCount: 0, tileBytes: 0, sharedBytes: 0 };
    // Asks the browser not to evict the maps when it is short of room.
    if (tag.index === 0) void navigator.storage?.persist();
    try {
      // The claim comes first, so that deleting another corridor leaves what this one has counted.
      const record: PackRecord = { tag, keys: [...sharedUrls, ...tileUrls].map(keyOfUrl) };
      await set([tag.order.id, tag.index], record, withMaps);
      await storeEach(sharedUrls, signal, (bytes) => {
        content.sharedBytes += bytes;
        onProgress(content);
      });
      await storeEach(tileUrls, signal, (bytes) => {
        content.tileCount++;
        content.tileBytes += bytes;
        onProgress(content);
      });
    } catch (error) {
      throw error instanceof DOMException && error.name === "QuotaExceededError" ? new PackError("diskFull") : error;
    }
    return { ...content, whole: content.tileCount === tileUrls.length };
  },

  remove: (corridorId) =>
    withMaps("readwrite", async (maps) => {
      const records = await packRecords(maps);
      const others = new Set(records.flatMap(({ tag, keys }) => (tag.order.id === corridorId ? [] : keys)));
      for (const { tag, keys } of records.filter(({ tag }) => tag.order.id === corridorId)) {
        for (const key of keys) if (!others.has(key)) maps.delete(key);
        maps.delete([corridorId, tag.index]);
      }
      await promisifyRequest(maps.transaction);
    }),

  async freeBytes() {
    // A page that is not secure is not told.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
