import { newId } from "@/services/new-id";

import { appDisk } from "./app-disk";

/** Gives the new file's name. The extension comes from a picked file's name, so only its letters and digits are kept. */
export async function writeMedia(bytes: Uint8Array, extension: string): Promise<string> {
  const name = `media/${newId()}.${extension.replace(/[^a-z0-9]/gi, "")}`;
  try {
    await appDisk.write(name, bytes);
  } catch (error) {
    // The part that was written would take the last of the space, and nothing would ever delete it.
    await appDisk.remove(name);
    throw error;
  }
  return name;
}
