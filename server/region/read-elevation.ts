import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { unzipSync } from "fflate";

import { METRES_PER_DEGREE, wrapDegrees } from "@/lib/geo/sphere";

import { OperatorError } from "../operator-error";
import { boxAround } from "./box";
import { fillGaps, heightBetween } from "./height-grid";
import type { Elevation } from "./osm-data";

/** Samples along a side, at three and at one arc second. */
const SIDES = [1201, 3601];
const VOID = -32768;

/** One degree of the earth, named by its south-west corner. */
interface Square {
  lat: number;
  lon: number;
  side: number;
  heightsM: Int16Array;
}

function sideOf(name: string, bytes: number): number {
  const side = SIDES.find((samples) => 2 * samples ** 2 === bytes);
  if (!side) throw new OperatorError(`${name} is not an SRTM file of 1201 or 3601 samples a side, or it is cut short.`);
  return side;
}

function readSquare(name: string, bytes: Uint8Array): Square {
  const [, northSouth, degreesLat, eastWest, degreesLon] = /^([NS])(\d\d)([EW])(\d{3})/i.exec(basename(name)) ?? [];
  const lat = Number(degreesLat) * (/s/i.test(northSouth) ? -1 : 1);
  const lon = Number(degreesLon) * (/w/i.test(eastWest) ? -1 : 1);
  if (!(lat < 90 && lat >= -90 && lon < 180 && lon >= -180)) {
    throw new OperatorError(`${name} must be named by its south-west corner, such as N42E001.hgt.`);
  }
  const side = sideOf(name, bytes.length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const heightsM = new Float32Array(side * side).map((_, i) => {
    const heightM = view.getInt16(2 * i);
    return heightM === VOID ? NaN : heightM;
  });
  if (heightsM.every(Number.isNaN)) throw new OperatorError(`${name} holds no heights.`);
  fillGaps(heightsM, side);
  return { lat, lon, side, heightsM: new Int16Array(heightsM) };
}

function unzipHeights(file: string, zip: Uint8Array): [name: string, bytes: Uint8Array][] {
  try {
    return Object.entries(
      unzipSync(zip, {
        filter: ({ name, originalSize }) => /^[^.].*\.hgt$/i.test(basename(name)) && sideOf(name, originalSize) > 0,
      }),
    );
  } catch (error) {
    throw error instanceof OperatorError ? error : new OperatorError(`${file} is not a zip file, or it is damaged.`);
  }
}

async function readSquares(file: string): Promise<Square[]> {
  if (!/\.zip$/i.test(file)) {
    sideOf(file, (await stat(file)).size);
    return [readSquare(file, await readFile(file))];
  }
  const entries = unzipHeights(file, await readFile(file));
  if (entries.length === 0) throw new OperatorError(`${file} holds no .hgt file.`);
  return entries.map(([name, bytes]) => readSquare(name, bytes));
}

/** Reads SRTM `.hgt` files, plain or zipped. */
export async function readElevation(files: string[]): Promise<Elevation> {
  const squares: Square[] = [];
  for (const file of files) squares.push(...(await readSquares(file)));
  const bounds = boxAround(squares.flatMap(({ lat, lon }) => [0, 1].map((up) => ({ lat: lat + up, lon: lon + up }))));
  if (!bounds) throw new OperatorError("No elevation file was named.");
  const byCorner = new Map(squares.map((square) => [square.lat * 360 + square.lon, square]));
  return {
    bounds,
    spacingM: METRES_PER_DEGREE / (Math.max(...squares.map(({ side }) => side)) - 1),
    heightM(lat, unwrappedLon) {
      const lon = wrapDegrees(unwrappedLon);
      const square = byCorner.get(Math.floor(lat) * 360 + Math.floor(lon));
      if (!square) return NaN;
      const { heightsM, side } = square;
      return heightBetween(heightsM, side, (lon - square.lon) * (side - 1), (square.lat + 1 - lat) * (side - 1));
    },
  };
}
