// Draws assets/images. Run with `npx tsx scripts/make-icons.ts`.
import { chromium } from "playwright-core";

import { findChromium } from "../e2e/support/chromium";
import { FIXED_COLORS, NIGHT_COLORS } from "../src/theme/palette";

const { gold, goldDeep, goldPale, onGold } = FIXED_COLORS;

/** A trail winding up to a pin that sends out its alert, in a box 100 wide around the origin. */
const MARK = `
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-25 44 H14 a9.5 9.5 0 0 0 0 -19 H-9 a6.5 6.5 0 0 1 0 -13 H0" stroke="url(#gold)" stroke-width="6.5"/>
    <g stroke="${gold}" stroke-width="4">
      <path d="M-25.5 -39 a29 29 0 0 0 0 26 M25.5 -39 a29 29 0 0 1 0 26"/>
      <path d="M-35 -43.5 a40 40 0 0 0 0 35 M35 -43.5 a40 40 0 0 1 0 35" opacity="0.45"/>
    </g>
  </g>
  <path d="M0 4 C-6 -5 -18 -14 -18 -27 a18 18 0 0 1 36 0 C18 -14 6 -5 0 4 Z" fill="url(#gold)"/>
  <path d="M0 -37 L7.5 -19 L0 -23 L-7.5 -19 Z" fill="${onGold}" stroke="${onGold}" stroke-width="1.5" stroke-linejoin="round"/>`;

/** Contour lines of a hill whose top is off the lower left corner. */
const CONTOURS = Array.from({ length: 9 }, (_, ring) => {
  const points = Array.from({ length: 180 }, (_, step) => {
    const angle = (step / 180) * 2 * Math.PI;
    const radius = (18 + ring * 14) * (1 + 0.07 * Math.sin(5 * angle + ring / 3) + 0.04 * Math.sin(9 * angle));
    return `${radius * Math.cos(angle) - 48},${radius * Math.sin(angle) + 46}`;
  });
  return `<polygon points="${points.join(" ")}" fill="none" stroke="${gold}" stroke-opacity="0.13" stroke-width="0.5"/>`;
}).join("");

const ground = (corner: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${NIGHT_COLORS.surface}"/>`;

// Android masks the adaptive icon and the splash to a circle of about six tenths of their width.
const IMAGES = [
  { name: "icon", pixels: 1024, scale: 0.74, behind: ground(0) + CONTOURS },
  { name: "adaptive-icon", pixels: 1024, scale: 0.52, behind: CONTOURS },
  { name: "splash-icon", pixels: 1024, scale: 0.72, behind: "" },
  { name: "favicon", pixels: 96, scale: 0.9, behind: ground(22) },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, pixels, scale, behind } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`
      <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
        <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="0" y1="45" x2="0" y2="-45">
          <stop stop-color="${goldDeep}"/><stop offset="0.5" stop-color="${gold}"/><stop offset="1" stop-color="${goldPale}"/>
        </linearGradient>
        ${behind}<g transform="scale(${scale})">${MARK}</g>
      </svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
