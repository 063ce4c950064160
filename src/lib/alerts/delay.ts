import { z } from "zod";

const LATE_MS = 8000;
/** Delivery counts as prompt again after this long with no late fix. */
const RECOVERED_MS = 60_000;
const REMIND_MS = 10 * 60_000;
/** Late fixes come in bursts. A lag that holds this steady for this long is the phone's clock, set forward. */
const STEADY = { withinMs: 2000, forMs: 30_000 };

export const delaySchema = z.object({
  /** The least that a fix has lagged the phone's clock. That much is the clock being off, not the fix being late. */
  clockErrorMs: z.number().nullable(),
  steady: z.object({ lagMs: z.number(), since: z.number() }).nullable(),
  lateAt: z.number().nullable(),
  toldAt: z.number().nullable(),
});
export type Delay = z.infer<typeof delaySchema>;

export const NO_DELAY: Delay = { clockErrorMs: null, steady: null, lateAt: null, toldAt: null };

/** `tell` is true when the rider should hear that alerts are delayed. */
export function stepDelay(delay: Delay, fixAt: number, now: number): { delay: Delay; tell: boolean } {
  const lagMs = now - fixAt;
  const holds = delay.steady && Math.abs(lagMs - delay.steady.lagMs) <= STEADY.withinMs;
  const steady = (holds && delay.steady) || { lagMs, since: fixAt };
  const clockErrorMs = fixAt - steady.since >= STEADY.forMs ? lagMs : Math.min(delay.clockErrorMs ?? lagMs, lagMs);
  if (lagMs - clockErrorMs <= LATE_MS) {
    const lateAt = delay.lateAt !== null && now - delay.lateAt < RECOVERED_MS ? delay.lateAt : null;
    return { delay: { ...delay, clockErrorMs, steady, lateAt }, tell: false };
  }
  const tell = delay.toldAt === null || now - delay.toldAt >= REMIND_MS;
  return { delay: { clockErrorMs, steady, lateAt: now, toldAt: tell ? now : delay.toldAt }, tell };
}

/** The phone's time on the clock that stamps the fixes. */
export function onFixClock({ clockErrorMs }: Delay, now: number): number {
  return now - (clockErrorMs ?? 0);
}
