import { File } from "expo-file-system";

import { newId } from "@/services/new-id";
import { replaceCacheFile } from "@/services/storage/cache-file";

export function readClipFile(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Holds one clip at a time, so it also clears away one that a kill left behind. Gives the URI to play. */
export function writeClipFile(audio: Uint8Array<ArrayBuffer>, mediaType: string): string {
  // iOS tells a file's format by its extension.
  const extension = /^audio\/(webm|ogg|wav)$/.exec(mediaType)?.[1] ?? "m4a";
  return replaceCacheFile("group-clips", `${newId()}.${extension}`, audio);
}

export function dropClipFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
