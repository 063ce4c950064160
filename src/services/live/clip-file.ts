import { Directory, File, Paths } from "expo-file-system";

import { newId } from "@/services/new-id";
import { writeToFile } from "@/services/storage/write-file";

export function readClipFile(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Holds one clip at a time, so it also clears away one that a kill left behind. Gives the URI to play. */
export function writeClipFile(audio: Uint8Array<ArrayBuffer>, mediaType: string): string {
  const folder = new Directory(Paths.cache, "group-clips");
  folder.create({ idempotent: true });
  for (const left of folder.list()) dropClipFile(left.uri);
  // iOS tells a file's format by its extension.
  const file = new File(folder, `${newId()}.${/^audio\/(webm|ogg|wav)$/.exec(mediaType)?.[1] ?? "m4a"}`);
  writeToFile(file, audio);
  return file.uri;
}

export function dropClipFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
