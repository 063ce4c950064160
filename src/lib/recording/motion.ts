import { metresBetween } from "@/lib/geo/sphere";
import type { Fix } from "@/types/geo";

/** Tells travel from the drift of a phone that stands still. */
export interface Motion {
  /** The last point kept. */
  kept: Fix;
  /** The last fix seen. */
  seen: Fix;
  /** How far the phone's own speed says it has gone since `kept`, without stopping. */
  rolledM: number;
  /** Time since `kept` for which the phone gave no speed. It is judged when the next point is kept. */
  unsureSec: number;
  speedMps: number;
}

const MOVING_MPS = 1 / 3.6;
const STEP_M = 5;
/** Below this speed, position error would zigzag a line of 5 m steps and lengthen it, so the steps are longer. */
const CRAWL_MPS = 3;
const LONGEST_CRAWL_STEP_M = 20;
const WALKING_MPS = 1;
/** A fix's speed says nothing of a longer time before it. */
const DROPOUT_SEC = 10;
/** Drift, in multiples of the accuracy: how fast it grows at first, and where it levels off. */
const DRIFT_PER_ROOT_SEC = 1.2;
const WIDEST_DRIFT = 4;
/** Phones claim better than this, and drift all the same. */
const BEST_ACCURACY_M = 5;

/** A speed of 1 km/h or less is standing. */
export function movingSpeedMps(speedMps: number | null): number {
  return speedMps !== null && speedMps > MOVING_MPS ? speedMps : 0;
}

export function startMotion(fix: Fix, speedMps = fix.speedMps): Motion {
  return { kept: fix, seen: fix, rolledM: 0, unsureSec: 0, speedMps: movingSpeedMps(speedMps) };
}

/** The furthest that a standing phone's position may have wandered since `kept`. */
function driftM(kept: Fix, fix: Fix): number {
  const saysStill = fix.speedMps !== null && fix.speedMps <= MOVING_MPS;
  const growth = saysStill ? Infinity : DRIFT_PER_ROOT_SEC * Math.sqrt(Math.max(1, (fix.at - kept.at) / 1000));
  return Math.max(BEST_ACCURACY_M, kept.accuracyM, fix.accuracyM) * Math.min(WIDEST_DRIFT, growth);
}

/** How much of `seconds` it took to cover `metres`, given the pace at the end: the rest was spent standing. */
function secondsMoving(metres: number, seconds: number, paceMps: number): number {
  const meanMps = metres / seconds;
  const steady = meanMps > MOVING_MPS && paceMps < 2 * meanMps + CRAWL_MPS;
  return steady ? seconds : Math.min(seconds, metres / Math.max(paceMps, WALKING_MPS));
}

/** Whether `fix` is a new point of the track, and the moving time that it adds. */
export function stepMotion(motion: Motion, fix: Fix): { motion: Motion; keep: boolean; movingSec: number } {
  const { kept, seen } = motion;
  const stepSec = (fix.at - seen.at) / 1000;
  const reportedMps = stepSec > DROPOUT_SEC ? null : fix.speedMps;
  const rolling = reportedMps !== null && reportedMps > MOVING_MPS;
  const rolledM = motion.rolledM + (rolling ? reportedMps * stepSec : 0);
  const unsureSec = motion.unsureSec + (reportedMps === null ? stepSec : 0);
  // A lone reading just over 1 km/h is the noise of a standing phone.
  const rolledSec = rolling && (motion.speedMps > 0 || reportedMps > WALKING_MPS) ? stepSec : 0;

  const apartM = metresBetween(kept, fix);
  const wanderM = driftM(kept, fix);
  const sinceKeptSec = (fix.at - kept.at) / 1000;
  if (apartM >= wanderM) {
    const paceMps = fix.speedMps ?? metresBetween(seen, fix) / stepSec;
    const unsureM = Math.max(0, apartM - rolledM);
    const movingSec = unsureSec > 0 ? secondsMoving(unsureM, unsureSec, paceMps) : 0;
    const speedMps = fix.speedMps ?? (movingSec > 0 ? unsureM / movingSec : motion.speedMps);
    return {
      motion: startMotion(fix, speedMps),
      keep: true,
      movingSec: rolledSec + movingSec,
    };
  }

  // One wrong speed while standing is no travel: the fix before must have been moving too.
  if (rolling && motion.speedMps > 0) {
    const crawlStepM = Math.min(LONGEST_CRAWL_STEP_M, Math.max(STEP_M, 2 * fix.accuracyM));
    const stepM = reportedMps < CRAWL_MPS ? crawlStepM : STEP_M;
    if (rolledM >= stepM && apartM >= stepM / 2) return { motion: startMotion(fix), keep: true, movingSec: rolledSec };
  }

  // With no speed given, the last one stands until the next point is overdue.
  const overdue = motion.speedMps * sinceKeptSec > 2 * wanderM;
  const speedMps = fix.speedMps === null ? (overdue ? 0 : motion.speedMps) : movingSpeedMps(fix.speedMps);
  return {
    motion: { kept, seen: fix, rolledM: speedMps > 0 ? rolledM : 0, unsureSec, speedMps },
    keep: false,
    movingSec: rolledSec,
  };
}
