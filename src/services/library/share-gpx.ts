import { shareAsync } from "expo-sharing";

import { replaceCacheFile } from "@/services/storage/cache-file";

/** Opens the system's share sheet, which can also save to the phone's files. */
export async function shareGpx(fileName: string, bytes: Uint8Array): Promise<void> {
  // The other app may still be reading when the sheet closes, so a file stays until the next export.
  const uri = replaceCacheFile("export", fileName, bytes);
  await shareAsync(uri, { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx", dialogTitle: fileName });
}
