export const TAB_BAR = { height: 64, margin: 8 } as const;

/** Under anything that floats over the map or a list. */
export const FLOATING_SHADOW = { boxShadow: "0 4px 16px rgba(12, 10, 9, 0.18)" } as const;
