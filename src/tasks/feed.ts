import { translator } from "@/i18n/translator";
import { isRiding } from "@/lib/ride/state";
import { isOnScreen } from "@/services/app-visibility";
import { readLocationAccess } from "@/services/location/access";
import { locationSource } from "@/services/location/source";
import type { FeedMode, FeedNotice } from "@/services/location/types";
import { useLiveStore } from "@/store/live-store";
import { type RideSnapshot, useRideStore } from "@/store/ride-store";

import type { RideSession } from "./ride-session";

const TICK_MS = 1000;

/** Android's lasting notification, for each reason to run with the phone locked. */
const NOTICES = {
  ride: { title: "speech.notification.title", body: "speech.notification.body" },
  sharing: { title: "live.notification.title", body: "live.notification.body" },
  rideAndSharing: { title: "speech.notification.title", body: "live.notification.withRide" },
} as const;

type Need = keyof typeof NOTICES | "screen" | "off";

function feedFor(need: Need): { mode: FeedMode; notice: FeedNotice } {
  const unlocked = need === "screen" || need === "off";
  const { title, body } = NOTICES[unlocked ? "ride" : need];
  return { mode: unlocked ? need : "background", notice: { title: translator.t(title), body: translator.t(body) } };
}

/** Keeps location running for as long as something needs it, and no longer. */
export class Feed {
  mapWatched = false;
  private wanted: Need | null = null;
  private switching: Promise<void> = Promise.resolve();
  private ticker: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly session: RideSession) {}

  /** Cheap when nothing has changed, as it runs after every fix. */
  keepUp(): Promise<void> {
    return this.needed() === this.wanted ? this.switching : this.refresh();
  }

  /** Asks the platform again, which may now allow what it refused, or the reverse. */
  refresh(): Promise<void> {
    this.wanted = this.needed();
    this.switching = this.switching.then(() => this.switchTo(this.needed()));
    return this.switching;
  }

  private needed(): Need {
    const { sharing } = useLiveStore.getState();
    if (isRiding(this.session.state)) return sharing ? "rideAndSharing" : "ride";
    if (sharing) return "sharing";
    return isOnScreen() && (this.mapWatched || this.session.world.armed.byId.size > 0) ? "screen" : "off";
  }

  private async switchTo(need: Need): Promise<void> {
    const wasOff = this.ticker === undefined;
    const feed = await this.start(need);
    useRideStore.setState({ feed });

    if (feed === "off") {
      clearInterval(this.ticker);
      this.ticker = undefined;
      if (!wasOff) await this.session.command({ type: "listen" });
    } else if (wasOff) {
      // Only this can notice that fixes have stopped. Android freezes it when locked; nothing else depends on it.
      this.ticker = setInterval(() => void this.session.deliver([], Date.now()), TICK_MS);
    }
  }

  private async start(need: Need): Promise<RideSnapshot["feed"]> {
    const { mode, notice } = feedFor(need);
    try {
      const { level } = await readLocationAccess();
      const allowed = level === "always" || level === "whileUsing";
      await locationSource.run(allowed ? mode : "off", notice);
      if (allowed) return mode;
      return mode === "background" ? "failed" : "off";
    } catch {
      // Alerts on screen are better than none.
      if (mode === "background" && isOnScreen()) await locationSource.run("screen", notice).catch(() => undefined);
      return mode === "off" ? "off" : "failed";
    }
  }
}
