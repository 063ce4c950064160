export const ALERT_RADIUS_M = { min: 20, max: 2000, default: 200 } as const;

/** An alert that has fired re-arms beyond this multiple of its radius. */
export const REARM_FACTOR = 1.5;
