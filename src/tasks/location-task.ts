import { announcer } from "@/services/audio/announcer";
import { locationSource } from "@/services/location/source";

import { liveRide } from "./live-ride";

// Android counts this task's time against a quota, so it waits for the write of the fix and never for a sound.
locationSource.onDelivery(async (fixes) => {
  const { session } = await liveRide();
  const stored = session.deliver(fixes, Date.now());
  announcer.tick(Date.now());
  await stored;
});
