import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { writeToFile } from "@/services/storage/write-file";

/** Opens the system's share sheet, which can also save to the phone's files. */
export async function shareGpx(fileName: string, bytes: Uint8Array): Promise<void> {
  const folder = new Directory(Paths.cache, "export");
  folder.create({ idempotent: true });
  // The other app may still be reading when the sheet closes, so a file stays until the next export.
  for (const old of folder.list()) old.delete();
  const file = new File(folder, fileName);
  writeToFile(file, bytes);
  await shareAsync(file.uri, { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx", dialogTitle: fileName });
}
