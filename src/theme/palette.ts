// The one source of colour. tailwind.config.js turns each name into a class: `onGold` is `text-on-gold`.

/** The same by day and by night. Gold is a fill, never text on a light ground: that is `accent`. */
export const FIXED_COLORS = {
  gold: "#e1a566",
  goldDeep: "#b87d3c",
  goldPale: "#ecc98a",
  onGold: "#1a1208",
  chip: "rgba(28, 25, 23, 0.82)",
  onDark: "#ffffff",
  onDarkMuted: "#d6d3d1",
  scrim: "rgba(12, 10, 9, 0.6)",
} as const;

export const DAY_COLORS = {
  background: "#ffffff",
  surface: "#f5f0ea",
  selected: "#ede4d8",
  hairline: "#e2d8cb",
  outline: "#8f8173",
  text: "#1a1208",
  muted: "#6b5e52",
  accent: "#85531a",
  danger: "#b3261e",
};

export type ThemedColors = typeof DAY_COLORS;

export const NIGHT_COLORS: ThemedColors = {
  background: "#0c0a09",
  surface: "#1c1917",
  selected: "#292524",
  hairline: "#35302d",
  outline: "#78716c",
  text: "#ffffff",
  muted: "#a8a29e",
  accent: "#e1a566",
  danger: "#ff8a80",
};

export type Palette = ThemedColors & typeof FIXED_COLORS;

export const DAY_PALETTE: Palette = { ...FIXED_COLORS, ...DAY_COLORS };
export const NIGHT_PALETTE: Palette = { ...FIXED_COLORS, ...NIGHT_COLORS };

export const GOLD_RAMP = [FIXED_COLORS.goldDeep, FIXED_COLORS.gold, FIXED_COLORS.goldPale] as const;

/** Red, green and blue of a six-digit hex colour, each 0 to 255. */
export function channelsOf(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}
