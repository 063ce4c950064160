import type { AxiosResponse, AxiosStatic } from "axios";

import type { LatLon } from "@/types/geo";

import { addressOf, styleLike, tileOf } from "../support/pack-resources";
import { phone } from "./support/phone";

const ORIGIN = "https://maps.example";
const GLYPH_BYTES = 4000;

export const newServer = () => ({
  up: true,
  /** The address that styles give for tiles and fonts. */
  publicUrl: ORIGIN,
  bounds: [-7, 30, -4, 33],
  imagery: true,
  tileBytes: 50_000,
  lacks: (_url: string) => false,
  freeBytes: 50e9,
});
export const server = newServer();

function answer(url: string) {
  if (!server.up || phone.device.network === "NONE") return null;
  const path = url.replace(/^https:..[^/]+/, "").split("?")[0];
  const found = (bytes: number, json?: object) => ({ status: 200, bytes, json });
  if (server.lacks(url)) return { status: 404, bytes: 0 };
  if (path.startsWith("/tiles")) return found(server.tileBytes);
  if (path.startsWith("/fonts")) return found(GLYPH_BYTES);
  if (path === "/region") {
    const facts = { name: "Atlas", madeUp: false, hasElevation: true, builtAt: "2026-01-01T00:00:00Z" };
    return found(0, { ...facts, bounds: server.bounds, satellite: server.imagery });
  }
  const satellite = path.includes("satellite");
  if (satellite && !server.imagery) return { status: 404, bytes: 0, json: { error: "noImagery" } };
  const sizes = Object.fromEntries(Array.from({ length: 17 }, (_, z) => [z, server.tileBytes]));
  const tileBytes = { vector: sizes, terrain: sizes, satellite: sizes };
  const metadata = { "offroad:tileBytes": tileBytes, "offroad:fonts": 256 * GLYPH_BYTES };
  return found(0, { ...styleLike(satellite ? "satellite" : "topo", server.bounds, server.publicUrl), metadata });
}

/** Puts the server behind axios and MapLibre, for the process that is about to start. */
export function connectServer(address = ORIGIN) {
  process.env.EXPO_PUBLIC_SERVER_URL = address;
  phone.device.mapStorage.host = answer;
  Object.defineProperty(jest.requireActual("expo-file-system").Paths, "availableDiskSpace", {
    get: () => (phone.device.diskFull ? 0 : server.freeBytes),
  });
  const axios: AxiosStatic = jest.requireActual("axios");
  axios.defaults.adapter = async (config) => {
    const reply = answer(config.url!);
    const response = reply ? ({ status: reply.status, data: reply.json } as AxiosResponse) : undefined;
    if (response && config.validateStatus!(response.status)) return response;
    throw new axios.AxiosError("Failed", undefined, config, undefined, response);
  };
}

export const holdsTile = ({ lat, lon }: LatLon, source = "vector", z = 14) =>
  phone.device.mapStorage.resources.has(
    addressOf(`${server.publicUrl}/tiles/${source}/{z}/{x}/{y}`, tileOf(lat, lon, z)),
  );

export const storedBytes = () =>
  [...phone.device.mapStorage.resources.values()].reduce((sum, { bytes }) => sum + bytes, 0);

export function trailThrough(name: string, points: LatLon[]) {
  const builder = new (jest.requireActual("@/lib/geo/polyline-builder").PolylineBuilder)();
  for (const { lat, lon } of points) builder.add(lat, lon);
  return { id: name, name, notes: "", createdAt: 0, line: builder.build() };
}
