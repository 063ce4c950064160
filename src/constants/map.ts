/** The width on screen of one tile, at the map's own zoom. */
export const TILE_DP = 512;
