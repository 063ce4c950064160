import { Directory, File, Paths } from "expo-file-system";

import { writeToFile } from "./write-file";

/** Writes the one file that a folder of the cache holds, removing any earlier one. Gives its URI. */
export function replaceCacheFile(folderName: string, fileName: string, bytes: Uint8Array): string {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  for (const old of folder.list()) old.delete();
  const file = new File(folder, fileName);
  writeToFile(file, bytes);
  return file.uri;
}
