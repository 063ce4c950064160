import { type File, FileMode } from "expo-file-system";

/**
 * Use this, not `File.write`. On a full disk that one crashes iOS when it appends, and on Android it
 * stores part of the bytes and reports success. A handle throws on both.
 */
export function writeToFile(file: File, content: Uint8Array | string, { append = false } = {}): void {
  if (!file.exists) file.create();
  const handle = file.open(append ? FileMode.Append : FileMode.Truncate);
  try {
    handle.writeBytes(typeof content === "string" ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}
