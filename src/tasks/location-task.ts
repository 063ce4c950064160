import { isRiding } from "@/lib/ride/state";
import { announcer } from "@/services/audio/announcer";
import { locationSource } from "@/services/location/source";
import { useLiveStore } from "@/store/live-store";

import { followGroup, tellGroup } from "./group-link";
import { liveRide } from "./live-ride";
import { sayIfLocationStopped } from "./location-stopped";

// Android counts this task's time against a quota, so it waits for the write of the fix and never for a sound or the network.
locationSource.onDelivery(async (fixes) => {
  const { session } = await liveRide();
  const stored = session.deliver(fixes, Date.now());
  announcer.tick(Date.now());
  void tellGroup();
  if (isRiding(session.state) || useLiveStore.getState().sharing) await sayIfLocationStopped(fixes.length);
  await stored;
});

void followGroup();
