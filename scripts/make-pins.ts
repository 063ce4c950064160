// Draws assets/pins. Run with `npx tsx scripts/make-pins.ts`.
import { readFileSync } from "node:fs";
import { chromium } from "playwright-core";

import { findChromium } from "../e2e/support/chromium";
import { CATEGORY_LOOK } from "../src/constants/categories";
import { IMAGE_SCALE } from "../src/lib/map/layers";
import { MAP_COLOURS } from "../src/theme/map-colours";
import { FIXED_COLORS } from "../src/theme/palette";

const IONICONS = "node_modules/@react-native-vector-icons/ionicons";
const CODE_POINTS: Record<string, number> = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, "utf8"));
const { gold, onGold } = FIXED_COLORS;
const { rider, ridden } = MAP_COLOURS.day;

interface Picture {
  width: number;
  height: number;
  svg: string;
  scale?: number;
}

/** A white edge inside a dark one, which stands out on any ground. */
function outlined(path: string, fill: string): string {
  return `<g stroke-linejoin="round">
    <path d="${path}" stroke="${onGold}" stroke-opacity="0.55" stroke-width="4.5" fill="none"/>
    <path d="${path}" stroke="#fff" stroke-width="2.5" fill="${fill}"/></g>`;
}

function teardrop(fill: string, inside: string): Picture {
  const path = "M20 47.5 C15 39 3 32 3 20 a17 17 0 0 1 34 0 C37 32 25 39 20 47.5 Z";
  return { width: 40, height: 50, svg: outlined(path, fill) + inside };
}

function glyph(name: string): string {
  return `<text x="20" y="20" font-family="Ionicons" font-size="21" fill="#fff" text-anchor="middle"
    dominant-baseline="central">&#${CODE_POINTS[name]};</text>`;
}

const CHEQUERS = Array.from({ length: 16 }, (_, i) => [i % 4, i >> 2])
  .filter(([x, y]) => (x + y) % 2 === 0)
  .map(([x, y]) => `<rect x="${11 + x * 4.5}" y="${11 + y * 4.5}" width="4.5" height="4.5" fill="#fff"/>`)
  .join("");
const DOT = "M4 14 a10 10 0 0 1 20 0 a10 10 0 0 1 -20 0";

const PICTURES: Record<string, Picture> = {
  ...Object.fromEntries(
    Object.entries(CATEGORY_LOOK).map(([category, { icon, color }]) => [
      category.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`),
      teardrop(color, glyph(icon)),
    ]),
  ),
  finish: teardrop(onGold, CHEQUERS),
  dropped: teardrop(gold, `<circle cx="20" cy="20" r="6.5" fill="${onGold}"/>`),
  start: teardrop(onGold, glyph("play")),
  // Symbols along a line point east.
  arrow: { width: 10, height: 10, svg: `<path d="M1 1.5 L9 5 L1 8.5 L3 5 Z" fill="${onGold}" fill-opacity="0.85"/>` },
  "rider-moving": { width: 44, height: 44, svg: outlined("M22 3 L37 38 L22 30 L7 38 Z", rider) },
  "rider-still": { width: 28, height: 28, svg: outlined(DOT, rider) },
  "rider-lost": {
    width: 28,
    height: 28,
    svg: `${outlined(DOT, ridden)}<path d="M10 10 l8 8 m0 -8 l-8 8" stroke="#fff" stroke-width="2.5"/>`,
  },
  // A pattern is drawn at its own size.
  grid: {
    width: 64,
    height: 64,
    scale: 1,
    svg: `<path d="M0 0.5 H64 M0.5 1 V64" stroke="${ridden}" stroke-opacity="0.2"/>`,
  },
};

async function main(): Promise<void> {
  const font = readFileSync(`${IONICONS}/fonts/Ionicons.ttf`, "base64");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, { width, height, svg, scale = IMAGE_SCALE }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: width * scale, height: height * scale });
    await page.setContent(`
      <style>@font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${font}); }</style>
      <svg viewBox="0 0 ${width} ${height}" style="position: fixed; inset: 0">${svg}</svg>`);
    await page.evaluate("document.fonts.ready");
    await page.screenshot({ path: `assets/pins/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
