import { appDisk } from "./app-disk";
import { writeMedia } from "./media-file";

const objectUrls = new Map<string, string>();

export async function keepMedia(sourceUri: string, extension: string): Promise<string> {
  const response = await fetch(sourceUri);
  return writeMedia(new Uint8Array(await response.arrayBuffer()), extension);
}

export async function mediaUri(name: string): Promise<string> {
  const known = objectUrls.get(name);
  if (known) return known;
  const bytes = await appDisk.read(name);
  if (!bytes) throw new Error(`No such file: ${name}`);
  const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  objectUrls.set(name, url);
  return url;
}

export async function dropMedia(name: string): Promise<void> {
  await appDisk.remove(name);
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}
