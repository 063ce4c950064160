import { fuelReplySchema, type FuelStation } from "@/lib/api/fuel";
import { boxesAlong, halveBox } from "@/lib/fuel/boxes";
import type { GeoBox, Polyline } from "@/types/geo";

import { failedWith, readReply } from "./backend-error";
import { http } from "./http";

const MOST_HALVINGS = 6;

export async function fetchStations(box: GeoBox, signal: AbortSignal): Promise<FuelStation[]> {
  return readReply(fuelReplySchema, await http.get("/fuel", { params: { bbox: box.join() }, signal }));
}

/** The server refuses a box that holds too many, and then each half is asked for. */
async function fetchEach(boxes: GeoBox[], signal: AbortSignal, halvings = 0): Promise<FuelStation[]> {
  let stations: FuelStation[] = [];
  for (const box of boxes) {
    const found = await fetchStations(box, signal).catch((error: unknown) => {
      if (!failedWith(error, "tooManyStations") || halvings === MOST_HALVINGS) throw error;
      return fetchEach(halveBox(box), signal, halvings + 1);
    });
    stations = stations.concat(found);
  }
  return stations;
}

/** Every station near the line, each once, and some further off. Rejects if any part of the look-up fails. */
export async function fetchStationsAlong(line: Polyline, signal: AbortSignal): Promise<FuelStation[]> {
  const stations = await fetchEach(boxesAlong(line), signal);
  return [...new Map(stations.map((station) => [station.id, station])).values()];
}
