import type { LatLon } from "@/types/geo";

export interface TestFile {
  name: string;
  text: string;
}

interface Content {
  track?: { name: string; points: LatLon[] };
  /** `type` is the GPX element that the category is read from. */
  waypoints?: (LatLon & { name: string; type: string; radiusM?: number })[];
}

export function gpxFile(name: string, { track, waypoints = [] }: Content): TestFile {
  const marks = waypoints.map(({ lat, lon, name, type, radiusM }) => {
    const radius = radiusM
      ? `<extensions><gpxx:WaypointExtension><gpxx:Proximity>${radiusM}</gpxx:Proximity></gpxx:WaypointExtension></extensions>`
      : "";
    return `<wpt lat="${lat}" lon="${lon}"><name>${name}</name><type>${type}</type>${radius}</wpt>`;
  });
  const points = track?.points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join("");
  const line = track ? `<trk><name>${track.name}</name><trkseg>${points}</trkseg></trk>` : "";
  const spaces = `xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"`;
  return {
    name,
    text: `<?xml version="1.0"?><gpx version="1.1" creator="test" ${spaces}>${marks.join("")}${line}</gpx>`,
  };
}
