import { z } from "zod";

import { createQueue } from "@/lib/async/queue";
import { appDisk } from "@/services/storage/app-disk";
import { storedValue } from "@/services/storage/stored-value";

const sharerSchema = z.object({ userId: z.string(), groupId: z.string() });
/** Who chose to share, and with which group. */
export type Sharer = z.infer<typeof sharerSchema>;

/** A file without which the choice is void. A full disk refuses to store "off", but can delete this. */
const SWITCH_FILE = "live/sharing-on";

const stored = storedValue("sharing", sharerSchema);
const inTurn = createQueue();

/** Null is off. Rejects when the next start would not find it so. */
export function saveSharer(sharer: Sharer | null): Promise<void> {
  return inTurn(async () => {
    if (!sharer) return appDisk.remove(SWITCH_FILE);
    await stored.save(sharer);
    await appDisk.write(SWITCH_FILE, "on");
  });
}

/** Never rejects. What can't be read is off, and as the switch will show that, it stays off. */
export function loadSharer(): Promise<Sharer | null> {
  return inTurn(async () => (await appDisk.read(SWITCH_FILE)) && stored.load()).catch(() => {
    saveSharer(null).catch(() => {});
    return null;
  });
}
