import { describe, expect, test } from "vitest";

import { CATEGORY_LOOK } from "@/constants/categories";

import { channelsOf, DAY_COLORS, FIXED_COLORS, GOLD_RAMP, NIGHT_COLORS } from "./palette";

/** As WCAG 2 defines it. */
function contrast(...pair: [string, string]) {
  const [darker, lighter] = pair
    .map((hex) => channelsOf(hex).map((value) => value / 255))
    .map((rgb) => rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ["day", DAY_COLORS],
  ["night", NIGHT_COLORS],
])("by %s", (_, colors) => {
  test.each(["text", "muted", "accent", "danger"] as const)("%s reads on every ground", (ink) => {
    for (const ground of [colors.background, colors.surface, colors.selected]) {
      expect(contrast(colors[ink], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test("a field's outline shows on a card", () => {
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test("text reads along the whole gold gradient, and on every category's colour", () => {
  for (const gold of GOLD_RAMP) expect(contrast(FIXED_COLORS.onGold, gold)).toBeGreaterThanOrEqual(4.5);
  for (const { color } of Object.values(CATEGORY_LOOK)) {
    expect(contrast(FIXED_COLORS.onDark, color)).toBeGreaterThanOrEqual(4.5);
  }
});
