const day = {
  ground: "#f5f0ea",
  cover: {
    wood: "#c6d6ab",
    scrub: "#e3e5c4",
    grass: "#e6ebcd",
    field: "#f3ebd0",
    rock: "#e4dfda",
    sand: "#f4e6c6",
    ice: "#eaf3f6",
    built: "#e8dacd",
  },
  building: "#c9b9a9",
  shadow: "rgba(74, 58, 44, 0.55)",
  light: "rgba(255, 252, 244, 0.45)",
  contour: "#9a7850",
  contourText: "#725430",
  water: "#a9cfdc",
  waterLine: "#74aec4",
  waterText: "#255f78",
  pavement: "#ffffff",
  mainPavement: "#fffbe8",
  pavementEdge: "#756b61",
  /** Brick red and dashed: the app's own lines are solid gold, violet and blue. */
  dirt: "#9c2f1a",
  dirtBed: "#fff8ee",
  closed: "#6f6862",
  path: "#655a50",
  text: "#2b2117",
  softText: "#54483c",
  halo: "rgba(250, 246, 240, 0.9)",
};

export type Inks = typeof day;

const night: Inks = {
  ground: "#171412",
  cover: {
    wood: "#162117",
    scrub: "#1a1b13",
    grass: "#191c14",
    field: "#1e1a12",
    rock: "#1f1d1c",
    sand: "#221d14",
    ice: "#1d2427",
    built: "#27211d",
  },
  building: "#3a332d",
  shadow: "rgba(0, 0, 0, 0.8)",
  light: "rgba(150, 135, 118, 0.25)",
  contour: "#7d6a52",
  contourText: "#a8957a",
  water: "#16303c",
  waterLine: "#2c5669",
  waterText: "#7fb2c7",
  pavement: "#7a726b",
  mainPavement: "#9c948b",
  pavementEdge: "#0c0a09",
  dirt: "#dd6b5a",
  dirtBed: "#2b1511",
  closed: "#8a837d",
  path: "#8a8076",
  text: "#e7e0d8",
  softText: "#b8aea3",
  halo: "rgba(12, 10, 9, 0.9)",
};

/** Over a photograph, whose ground may be any colour. */
const satellite: Inks = {
  ...night,
  pavement: "#d6d3d1",
  mainPavement: "#ffffff",
  dirt: "#ff8d7a",
  closed: "#d6d3d1",
  path: "#f5f0ea",
  waterText: "#c4e6f5",
  text: "#ffffff",
  softText: "#f5f0ea",
};

export const INKS = { day, night, satellite };
