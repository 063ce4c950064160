import { z } from "zod";

import { metresBetween } from "@/lib/geo/sphere";

import { type Approach, type Course, placeAt } from "./course";
import { legAgreement } from "./legs";

/** One account of where the rider is. Its cost sums all that is unlikely about it, so the lowest is believed. */
export const guessSchema = z.object({ alongM: z.number(), backwards: z.boolean(), cost: z.number() });
export type Guess = z.infer<typeof guessSchema>;

/** What is known of the rider's travel since the last guesses were made. */
export interface Travel {
  /** The straight distance, which is the least that was ridden. */
  leastM: number;
  /** What the speed and the time allow. */
  mostM: number;
  headingDeg: number | null;
  accuracyM: number;
}

const MOST_GUESSES = 6;
const TURN_ROUND_COST = 5;
/** Small, so that only a long ride backwards gives way to a leg that runs the rider's way over the same ground. */
const BACKWARDS_COST_PER_M = 0.15;
/** A guess that runs the same way as the best and is this far behind it is another lap, however well its line fits. */
const LOST_CAUSE_COST = 10;
/** Paid at each step by all but the best, so that noise never adds up to a change of mind. */
const CHALLENGER_COST = 0.6;
const WRONG_WAY_COST = 2;
/** A rider who skips part of a course is likelier to skip ahead than back. */
const SKIP_BACK_FACTOR = 3;
/** Breaks a tie between laps in favour of the smallest move. */
const COST_PER_M_MOVED = 1e-5;
/** The course was drawn or recorded with an error of its own. */
const COURSE_ERROR_M = 5;
const TRAVEL_ERROR_SHARE = 0.2;
const FULL_EVIDENCE_M = 15;

/** Grows ever more slowly, so that even a jump of kilometres is believed once the fixes insist. */
function surprise(errorM: number, usualM: number): number {
  return 2 * Math.log(1 + (errorM / usualM) ** 2);
}

function moveCost(from: Guess, alongM: number, backwards: boolean, { leastM, mostM, accuracyM }: Travel): number {
  const movedM = backwards ? from.alongM - alongM : alongM - from.alongM;
  const shortM = leastM - (movedM < 0 ? SKIP_BACK_FACTOR * movedM : movedM);
  const overM = movedM - mostM;
  const usualM = COURSE_ERROR_M + accuracyM / 2 + TRAVEL_ERROR_SHARE * (overM > 0 ? mostM : leastM);
  return (
    surprise(Math.max(0, shortM, overM), usualM) +
    COST_PER_M_MOVED * Math.abs(movedM) +
    (backwards === from.backwards ? 0 : TURN_ROUND_COST)
  );
}

/** The cost of the likeliest way to have got here. A first guess favours the followed direction and the start. */
function arrivalCost(before: Guess[], alongM: number, backwards: boolean, travel: Travel): number {
  if (before.length === 0) return 0.2 * Math.log(1 + alongM) + (backwards ? TURN_ROUND_COST / 2 : 0);
  let least = Infinity;
  for (const from of before) {
    if (from.cost >= least) break;
    least = Math.min(least, from.cost + moveCost(from, alongM, backwards, travel));
  }
  return least;
}

/** Whether another leg lies on the same ground as the guessed one, and not merely beside it as a switchback does. */
function sharesGround(guess: Guess, approaches: Approach[], course: Course): boolean {
  const [own, ...others] = [...approaches]
    .sort((a, b) => Math.abs(a.alongM - guess.alongM) - Math.abs(b.alongM - guess.alongM))
    .map(({ alongM }) => placeAt(course, alongM));
  return others.some((other) => metresBetween(own, other) < 2 * COURSE_ERROR_M);
}

/** The few likeliest guesses among `approaches`, best first, by nearness, direction and continuity with `before`. */
export function nextGuesses(before: Guess[], approaches: Approach[], travel: Travel, course: Course): Guess[] {
  const { leastM, headingDeg, accuracyM } = travel;
  // GPS error drifts slowly, so fixes close together repeat one another and count for less.
  const weight = Math.min(1, Math.max(0.3, leastM / FULL_EVIDENCE_M));
  const hasChoice = !before[0]?.backwards || sharesGround(before[0], approaches, course);
  const backwardsCost = hasChoice ? BACKWARDS_COST_PER_M * Math.min(leastM, 2 * FULL_EVIDENCE_M) : 0;
  const guesses: Guess[] = [];
  for (const { alongM, awayM, leg } of approaches) {
    const nearness = weight * surprise(awayM, COURSE_ERROR_M + accuracyM);
    const agreement = headingDeg === null ? 0 : WRONG_WAY_COST * legAgreement(course.legs, leg, headingDeg);
    guesses.push(
      { alongM, backwards: false, cost: arrivalCost(before, alongM, false, travel) + nearness - agreement },
      {
        alongM,
        backwards: true,
        cost: arrivalCost(before, alongM, true, travel) + nearness + agreement + backwardsCost,
      },
    );
  }
  const [best] = guesses.sort((a, b) => a.cost - b.cost);
  const kept = guesses
    .filter(({ backwards, cost }) => backwards !== best.backwards || cost - best.cost < LOST_CAUSE_COST)
    .slice(0, MOST_GUESSES);
  return kept.map(({ alongM, backwards, cost }, rank) => ({
    alongM,
    backwards,
    cost: cost - best.cost + (rank > 0 ? weight * CHALLENGER_COST : 0),
  }));
}
