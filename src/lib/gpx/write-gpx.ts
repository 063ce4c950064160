import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import XmlBuilder from "fast-xml-builder";

import { segmentRanges } from "@/lib/geo/polyline";
import type { LibraryContent, NewLine, NewWaypoint } from "@/lib/library/content";
import type { Polyline } from "@/types/geo";
import type { WaypointCategory } from "@/types/library";

import { MAX_BYTES } from "./limits";
import { OWN_CREATOR, OWN_NAMESPACE, writeLiteral } from "./own-format";

type Pause = () => Promise<void>;

/** Decimal places. Null keeps every digit. */
interface Precision {
  degrees: number | null;
  metres: number | null;
}

const EXACT: Precision = { degrees: null, metres: null };
/** About 10 cm, at which 200,000 points with altitudes and times fit the import's limit anywhere on Earth. */
const COMPACT: Precision = { degrees: 6, metres: 1 };
const ELEMENTS_PER_PAUSE = 200;

const ROOT = {
  $version: "1.1",
  $creator: OWN_CREATOR,
  $xmlns: "http://www.topografix.com/GPX/1/1",
  "$xmlns:gpxx": "http://www.garmin.com/xmlschemas/GpxExtensions/v3",
  "$xmlns:offroad": OWN_NAMESPACE,
  "$xmlns:xsi": "http://www.w3.org/2001/XMLSchema-instance",
  "$xsi:schemaLocation": "http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd",
};

const GARMIN_SYMBOLS: Partial<Record<WaypointCategory, string>> = {
  danger: "Skull and Crossbones",
  washout: "Danger Area",
  fuel: "Gas Station",
  camp: "Campground",
};

// It escapes nothing, so that "#text" can carry XML that was built a batch at a time. Text goes through `label`.
const OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: "$",
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
  processEntities: false,
  // Missing from its types. It spares building a path for each element.
  jPath: false,
};
const builder = new XmlBuilder(OPTIONS);

const label = (text: string): string | undefined => writeLiteral(text) || undefined;

const rounded = (value: number, places: number | null): number =>
  places === null ? value : Math.round(value * 10 ** places) / 10 ** places;

/** The schema's decimals have no exponent, which JavaScript gives to the smallest numbers. */
function decimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
}

/** The schema's longitudes stop short of 180. */
const longitude = (lon: number): string => decimal(lon === 180 ? -180 : lon);

function pointElement({ lat, lon, altM, timeMs }: Polyline, i: number, { degrees, metres }: Precision): object {
  return {
    $lat: decimal(rounded(lat[i], degrees)),
    $lon: longitude(rounded(lon[i], degrees)),
    ele: Number.isNaN(altM[i]) ? undefined : decimal(rounded(altM[i], metres)),
    time: Number.isNaN(timeMs[i]) ? undefined : new Date(timeMs[i]).toISOString().replace(".000", ""),
  };
}

function waypointElement(waypoint: NewWaypoint): object {
  return {
    $lat: decimal(waypoint.lat),
    $lon: longitude(waypoint.lon),
    name: label(waypoint.name),
    desc: label(waypoint.description),
    sym: GARMIN_SYMBOLS[waypoint.category],
    type: waypoint.category,
    extensions: {
      "gpxx:WaypointExtension": { "gpxx:Proximity": waypoint.alertRadiusM },
      "offroad:alert": { $on: waypoint.alertOn, $speedLimitKmh: waypoint.speedLimitKmh ?? undefined },
    },
  };
}

async function inBatches(tag: string, count: number, element: (i: number) => object, pause: Pause): Promise<string> {
  const batches: string[] = [];
  for (let from = 0; from < count; from += ELEMENTS_PER_PAUSE) {
    const length = Math.min(ELEMENTS_PER_PAUSE, count - from);
    batches.push(builder.build({ [tag]: Array.from({ length }, (_, i) => element(from + i)) }));
    await pause();
  }
  return batches.join("");
}

async function writeLine({ kind, name, notes, line }: NewLine, precision: Precision, pause: Pause): Promise<string> {
  const labels = { name: label(name), desc: label(notes) };
  const points = (tag: string, start: number, end: number): Promise<string> =>
    inBatches(tag, end - start, (i) => pointElement(line, start + i, precision), pause);
  if (kind === "route")
    return builder.build({ rte: { ...labels, "#text": await points("rtept", 0, line.lat.length) } });

  const segments: string[] = [];
  for (const [start, end] of segmentRanges(line)) {
    segments.push(builder.build({ trkseg: await points("trkpt", start, end) }));
  }
  return builder.build({ trk: { ...labels, "#text": segments.join("") } });
}

async function writeAt({ lines, waypoints }: LibraryContent, precision: Precision, pause: Pause): Promise<Uint8Array> {
  const parts = [await inBatches("wpt", waypoints.length, (i) => waypointElement(waypoints[i]), pause)];
  // The schema's order is waypoints, routes, tracks.
  for (const kind of ["route", "track"]) {
    for (const line of lines) if (line.kind === kind) parts.push(await writeLine(line, precision, pause));
  }
  const xml = builder.build({
    "?xml": { $version: "1.0", $encoding: "UTF-8" },
    gpx: { ...ROOT, "#text": parts.join("") },
  });
  await pause();
  return utf8fromStringLoose(xml);
}

/** Strict GPX 1.1, with every digit unless that makes it too large to import. `pause` is awaited between batches. */
export async function writeGpx(content: LibraryContent, pause: Pause = async () => {}): Promise<Uint8Array> {
  const exact = await writeAt(content, EXACT, pause);
  return exact.length <= MAX_BYTES ? exact : writeAt(content, COMPACT, pause);
}
