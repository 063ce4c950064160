const HYSTERESIS_M = 3;

export interface Climb {
  ascentM: number;
  /** The last counted top while rising, else the lowest point since. Null before the first altitude. */
  pivotM: number | null;
  rising: boolean;
}

export const NO_CLIMB: Climb = { ascentM: 0, pivotM: null, rising: false };

/** A rise counts once it passes 3 m, and then in full until a fall of more than 3 m ends it. So a slow climb counts. */
export function climbTo(climb: Climb, altM: number): Climb {
  const { ascentM, pivotM, rising } = climb;
  if (pivotM === null) return { ascentM, pivotM: altM, rising: false };
  const riseM = altM - pivotM;
  if (riseM > (rising ? 0 : HYSTERESIS_M)) return { ascentM: ascentM + riseM, pivotM: altM, rising: true };
  if (-riseM > (rising ? HYSTERESIS_M : 0)) return { ascentM, pivotM: altM, rising: false };
  return climb;
}

/** Height gained between two segments was not ridden. */
export function breakClimb({ ascentM }: Climb): Climb {
  return { ...NO_CLIMB, ascentM };
}
