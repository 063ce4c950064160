import { appDisk } from "./app-disk";
import { newMediaName } from "./media-name";

const objectUrls = new Map<string, string>();

export async function keepMedia(sourceUri: string, extension: string): Promise<string> {
  const name = newMediaName(extension);
  const response = await fetch(sourceUri);
  await appDisk.write(name, new Uint8Array(await response.arrayBuffer()));
  return name;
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
