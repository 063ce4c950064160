import { File, Paths } from "expo-file-system";

import { appDisk } from "./app-disk";
import { writeMedia } from "./media-file";

/** Copies a photo or clip out of a cache that the system may clear. Gives its name within the app's folder. */
export async function keepMedia(sourceUri: string, extension: string): Promise<string> {
  // Not File.copy, which on Android makes an empty file from some providers.
  return writeMedia(await new File(sourceUri).bytes(), extension);
}

export async function mediaUri(name: string): Promise<string> {
  return new File(Paths.document, name).uri;
}

export function dropMedia(name: string): Promise<void> {
  return appDisk.remove(name);
}
