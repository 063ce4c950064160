import type { Disk } from "./disk";

export const DRAFT_SUFFIX = ".new";

/** Replaces a file so that a kill at any moment leaves `readWhole` the old content or the new, never a part. */
export async function writeWhole(disk: Disk, name: string, content: Uint8Array | string): Promise<void> {
  await disk.write(name + DRAFT_SUFFIX, content);
  await disk.move(name + DRAFT_SUFFIX, name);
}

/**
 * Reads what `writeWhole` wrote, or null when it never finished one.
 * `decode` must throw on content that is cut short. That error is passed on for a damaged file.
 */
export async function readWhole<Value>(
  disk: Disk,
  name: string,
  decode: (bytes: Uint8Array) => Value,
): Promise<Value | null> {
  const bytes = await disk.read(name);
  if (bytes) return decode(bytes);

  // A move deletes first, so the draft can be the only copy. If it is torn, it was the first write, and never counted.
  const draft = await disk.read(name + DRAFT_SUFFIX);
  if (!draft) return null;
  let value: Value;
  try {
    value = decode(draft);
  } catch {
    return null;
  }
  await disk.move(name + DRAFT_SUFFIX, name);
  return value;
}
