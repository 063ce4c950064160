import { beginApproach, stepApproaches } from "@/lib/alerts/approach";
import { NO_DELAY, onFixClock, stepDelay } from "@/lib/alerts/delay";
import { NOTHING_FIRED, stepProximity } from "@/lib/alerts/proximity";
import { hearFix, NO_SIGNAL_YET, noticeSilence, tellSignal } from "@/lib/alerts/signal";
import { stepFollow } from "@/lib/follow/follower";
import { stepOffTrack } from "@/lib/follow/off-track";
import { stepRecorder } from "@/lib/recording/recorder";
import type { Fix } from "@/types/geo";

import { isNewFix, OPEN_GATE, passGate } from "./gate";
import { NO_MOTION, restedMs, stepMotion } from "./motion";
import { isRiding, type RideEvent, type RideState, type RideStep, type RideWorld } from "./state";

/** A rest this long ends the day's ride, and what fired in it may fire again. */
const NIGHT_MS = 6 * 3600_000;
const ALERTS_ONLY_REST_MS = 30 * 60_000;
const CLOCK_SET_BACK_MS = 60_000;

// Each part writes to `next`, the step's own copy of the state, and adds to its events.

function follow(next: RideState, fix: Fix, { course, offTrackM }: RideWorld, events: RideEvent[]): void {
  if (!next.following || !course) return;
  const { state: follower, progress } = stepFollow(next.following.follower, fix, course);
  next.following = { ...next.following, follower };
  if (!progress) return;

  const { state: offTrack, event } = stepOffTrack(next.following.offTrack, fix, progress.offTrackM, offTrackM);
  next.following.offTrack = offTrack;
  next.progress = progress;
  events.push({ type: "progressed", at: fix.at, progress });
  if (event) events.push({ type: event === "left" ? "leftTrack" : "returnedToTrack", at: fix.at });
}

function watchMotion(next: RideState, fix: Fix): void {
  const motion = stepMotion(next.motion, fix, next.gate.paceMps);
  const setsOff = motion.spot === fix;
  const silentMs = fix.at - (next.proximity.recent[0]?.at ?? fix.at);
  // Parked overnight with fixes still coming, the new day starts on setting off and not in the small hours.
  if (silentMs > NIGHT_MS || (setsOff && restedMs(next.motion, fix.at) > NIGHT_MS)) {
    next.proximity = NOTHING_FIRED;
    next.approaches = [];
    next.motion = stepMotion(NO_MOTION, fix, 0);
  } else {
    next.motion = motion;
  }
}

function alert(next: RideState, fix: Fix, { armed, course, offTrackM }: RideWorld, events: RideEvent[]): void {
  const { progress } = next;
  const onTrack = course && progress && progress.offTrackM <= offTrackM ? { course, progress } : null;
  const { state: proximity, entered } = stepProximity(next.proximity, fix, armed);
  next.proximity = proximity;
  next.approaches = [
    ...stepApproaches(next.approaches, fix, armed, onTrack).filter(({ id }) => !entered.some((it) => it.id === id)),
    ...entered.map((waypoint) => beginApproach(waypoint, fix, onTrack)),
  ];
  for (const waypoint of entered) events.push({ type: "entered", at: fix.at, waypoint });
}

function record(next: RideState, fix: Fix, events: RideEvent[]): void {
  if (next.recording?.status !== "recording") return;
  const { recorder, entries } = stepRecorder(next.recording.recorder, fix);
  next.recording = { ...next.recording, recorder };
  if (entries.length > 0) events.push({ type: "logged", entries });
}

function watchDelivery(next: RideState, fix: Fix, { armed }: RideWorld, now: number, events: RideEvent[]): void {
  const { delay, tell } = stepDelay(next.delay, fix.at, now);
  next.delay = delay;
  next.signal = hearFix(next.signal, fix, armed, now);
  if (tell) events.push({ type: "fixesDelayed" });
}

/** Android can start locked tracking only while the app is on screen, so it is started as soon as the rider moves. */
function coverWithAlerts(next: RideState, { armed }: RideWorld): void {
  if (isRiding(next) || next.alertsOnly === "declined" || !next.motion.riding || armed.byId.size === 0) return;
  next.alertsOnly = "app";
}

/** Without this, every fix after the phone's clock is set back would look out of order. */
function allowForClockChange(next: RideState, now: number): void {
  if (!next.gate.trusted || next.gate.trusted.at - onFixClock(next.delay, now) < CLOCK_SET_BACK_MS) return;
  next.gate = OPEN_GATE;
  next.delay = NO_DELAY;
  next.motion = NO_MOTION;
  next.signal = NO_SIGNAL_YET;
  next.approaches = [];
  next.proximity = { ...next.proximity, recent: [] };
}

/** The one path of a fix. Time comes from the fix; `now` only tells how late it is. */
export function stepRide(state: RideState, heard: Fix, world: RideWorld, now: number): RideStep {
  const next = { ...state };
  const events: RideEvent[] = [];
  allowForClockChange(next, now);
  if (!isNewFix(next.gate, heard)) return { state, events };

  const { gate, fixes } = passGate(next.gate, heard);
  next.gate = gate;
  for (const fix of fixes) {
    watchMotion(next, fix);
    follow(next, fix, world, events);
    alert(next, fix, world, events);
    record(next, fix, events);
    watchDelivery(next, fix, world, now, events);
  }
  if (fixes.length > 0) coverWithAlerts(next, world);
  return { state: next, events };
}

/** What the passing of time alone changes. Run after each delivery, empty ones too, and when a timer gets the chance. */
export function tickRide(state: RideState, { armed }: RideWorld, now: number): RideStep {
  const next = { ...state, signal: noticeSilence(state.signal, now) };
  const events: RideEvent[] = [];

  const rested = restedMs(next.motion, onFixClock(next.delay, now)) >= ALERTS_ONLY_REST_MS;
  if (next.alertsOnly === "app" && (rested || armed.byId.size === 0)) {
    next.alertsOnly = null;
    events.push({ type: "alertsEnded" });
  }
  if (next.alertsOnly === "declined" && rested) next.alertsOnly = null;

  // A rider who has stopped "Alerts only" still hears hazards for as long as the screen or sharing keeps fixes coming.
  const alertedAnyway = next.alertsOnly === "declined" && next.motion.riding && armed.byId.size > 0;
  // Someone planning indoors sees the signal on the map, and need not hear of it.
  if (isRiding(next) || alertedAnyway) {
    const { signal, news } = tellSignal(next.signal, now);
    next.signal = signal;
    if (news) events.push({ type: "signalChanged", quality: news });
  }
  return { state: next.signal === state.signal && next.alertsOnly === state.alertsOnly ? state : next, events };
}
