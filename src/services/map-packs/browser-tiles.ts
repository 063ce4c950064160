import { createStore, get, promisifyRequest, set } from "idb-keyval";

/** Tiles and glyphs by address, and each pack's record under `[corridorId, index]`. */
export const withMaps = createStore("off-road-gps-maps", "resources");

/** A style's addresses may hold spaces, which a request may or may not have escaped. */
export const keyOfUrl = (url: string): string => new URL(url).href;

function pipe(bytes: ArrayBuffer, through: GenericTransformStream): Promise<ArrayBuffer> {
  return new Response(new Blob([bytes]).stream().pipeThrough(through)).arrayBuffer();
}

/** Compressed, as on the phone. Gives the size as stored. */
export async function keepResource(url: string, bytes: ArrayBuffer): Promise<number> {
  const packed = await pipe(bytes, new CompressionStream("gzip"));
  await set(keyOfUrl(url), packed, withMaps);
  return packed.byteLength;
}

export async function storedSize(url: string): Promise<number | undefined> {
  return (await get<ArrayBuffer>(keyOfUrl(url), withMaps))?.byteLength;
}

export async function isStored(url: string): Promise<boolean> {
  return (await withMaps("readonly", (maps) => promisifyRequest(maps.count(keyOfUrl(url))))) > 0;
}

export async function readResource(url: string): Promise<ArrayBuffer> {
  const packed = await get<ArrayBuffer>(keyOfUrl(url), withMaps);
  return packed ? pipe(packed, new DecompressionStream("gzip")) : new ArrayBuffer(0);
}
