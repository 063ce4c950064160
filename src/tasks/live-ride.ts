import { translator } from "@/i18n/translator";
import { cuesFor } from "@/lib/ride/cues";
import { isRiding, type RideEvent } from "@/lib/ride/state";
import { RideViewer } from "@/lib/ride/view";
import { isOnScreen, onVisibilityChange } from "@/services/app-visibility";
import { announcer } from "@/services/audio/announcer";
import { notifier } from "@/services/notifier";
import { appDisk } from "@/services/storage/app-disk";
import { loadLine, loadWaypoints, useLibraryStore } from "@/store/library-store";
import { loadLiveChoices, useLiveStore } from "@/store/live-store";
import { useRideStore } from "@/store/ride-store";
import { loadSettings, useSettingsStore } from "@/store/settings-store";

import { Feed } from "./feed";
import { type RestoredRide, restoreRide } from "./restore-ride";
import { RideSession } from "./ride-session";

/** The real ride, joined to the phone's location, speaker and screen. */
class LiveRide {
  readonly session: RideSession;
  readonly feed: Feed;
  private readonly viewer = new RideViewer();

  constructor(restored: RestoredRide) {
    this.session = new RideSession(appDisk, restored, useLibraryStore.getState().waypoints, (events) => {
      this.announce(events);
      this.show();
      void this.feed.keepUp();
    });
    this.feed = new Feed(this.session);

    this.session.setOffTrackM(useSettingsStore.getState().offTrackM);
    useSettingsStore.subscribe(({ offTrackM, language }, before) => {
      this.session.setOffTrackM(offTrackM);
      // Android's ride notification keeps the words that it was started with.
      if (language !== before.language) void this.feed.refresh();
    });
    useLibraryStore.subscribe(({ waypoints }) => {
      if (waypoints !== this.session.waypoints) void this.session.setWaypoints(waypoints);
    });
    useLiveStore.subscribe(({ sharing }, before) => {
      if (sharing !== before.sharing) this.followSharing();
    });
    onVisibilityChange(() => this.followVisibility());

    // The screen has yet to load the trails, so a problem by now is with the waypoints.
    if (useLibraryStore.getState().problem && isRiding(restored.state))
      this.announce([{ type: "waypointsUnreadable" }]);
    if (restored.wasKilled) {
      if (!isOnScreen()) this.announce([{ type: "recordingInterrupted" }]);
      void this.session.store();
    }
    this.show();
  }

  dismissHazard(): void {
    this.viewer.dismissHazard(this.session.state, this.session.world);
    this.show();
  }

  private followVisibility(): void {
    const { state, world } = this.session;
    const { feed } = useRideStore.getState();
    const covered = isRiding(state) && feed !== "failed";
    // The rider stopped "Alerts only", or the platform refused it, and now the last fixes end.
    if (!isOnScreen() && !covered && feed !== "off" && state.motion.riding && world.armed.byId.size > 0) {
      this.announce([{ type: "alertsEnded" }]);
    }
    void this.feed.refresh();
  }

  private followSharing(): void {
    const { state, world } = this.session;
    const lockedForSharing = !isOnScreen() && !isRiding(state) && useRideStore.getState().feed === "background";
    // The rider lost the group with the phone locked, and the fixes end with it.
    if (lockedForSharing && world.armed.byId.size > 0) this.announce([{ type: "alertsEnded" }]);
    void this.feed.keepUp();
  }

  private announce(events: RideEvent[]): void {
    // Sharing keeps the fixes coming, and so the alerts.
    const goesOn = useLiveStore.getState().sharing && useRideStore.getState().feed === "background";
    const news = goesOn ? events.filter(({ type }) => type !== "alertsEnded") : events;
    const cues = cuesFor(news, { state: () => this.session.state, now: Date.now }, useSettingsStore.getState());
    if (cues.length > 0) announcer.announce(cues);
  }

  private show(): void {
    const { state, world, waypoints, trace, storageFailing } = this.session;
    const { recording, alertsOnly } = state;
    useRideStore.setState({
      live: this.viewer.viewOf(state, world, waypoints),
      recording: recording && {
        status: recording.status,
        startedAt: recording.startedAt,
        interruption: recording.interruption,
        figures: recording.recorder.figures,
      },
      trace,
      alertsOnly: alertsOnly === "declined" ? null : alertsOnly,
      armedCount: world.armed.byId.size,
      storageFailing,
    });
  }
}

async function load(): Promise<LiveRide> {
  const [restored, settingsRead] = await Promise.all([
    restoreRide(appDisk, loadLine),
    loadSettings().then(
      () => true,
      () => false,
    ),
    loadWaypoints(),
    // Without it the feed would stop a task that sharing needs, and Android can't start one again while locked.
    loadLiveChoices(),
  ]);
  if (!settingsRead) notifier.notify(translator.t("speech.problem.settings"));
  for (const part of new Set(restored.unreadable)) notifier.notify(translator.t(`speech.problem.${part}`));

  const ride = new LiveRide(restored);
  void ride.feed.refresh();
  return ride;
}

let loading: Promise<LiveRide> | undefined;

/** Loads all that a ride needs from storage, once, for whichever comes first: the screen or a headless fix. */
export function liveRide(): Promise<LiveRide> {
  return (loading ??= load());
}
