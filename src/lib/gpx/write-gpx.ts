import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import XmlBuilder from "fast-xml-builder";

import { joinBytes } from "@/lib/bytes/join-bytes";
import { segmentRanges } from "@/lib/geo/polyline";
import type { LibraryContent, NewLine, NewWaypoint } from "@/lib/library/content";
import type { Polyline } from "@/types/geo";
import type { WaypointCategory } from "@/types/library";

import { MAX_BYTES } from "./limits";
import { OWN_CREATOR, OWN_NAMESPACE, writeLiteral } from "./own-format";

/** Decimal places. Null keeps every digit. */
interface Precision {
  degrees: number | null;
  metres: number | null;
}

const EXACT: Precision = { degrees: null, metres: null };
/** About 10 cm, at which 200,000 points with altitudes and times fit the import's limit anywhere on Earth. */
const COMPACT: Precision = { degrees: 6, metres: 1 };
const ELEMENTS_PER_PIECE = 200;
/** One point in so many is written to foresee the size, which is then trusted to within the margin. */
const SAMPLE_STEP = 101;
const SAMPLE_MARGIN = 1.02;
/** Holds the place of an element's content. No label has it, as XML can't. */
const CONTENT_MARK = "\0";

const ROOT = {
  version: "1.1",
  creator: OWN_CREATOR,
  xmlns: "http://www.topografix.com/GPX/1/1",
  "xmlns:gpxx": "http://www.garmin.com/xmlschemas/GpxExtensions/v3",
  "xmlns:offroad": OWN_NAMESPACE,
  "xmlns:xsi": "http://www.w3.org/2001/XMLSchema-instance",
  "xsi:schemaLocation": "http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd",
};

const GARMIN_SYMBOLS: Partial<Record<WaypointCategory, string>> = {
  danger: "Skull and Crossbones",
  washout: "Danger Area",
  fuel: "Gas Station",
  camp: "Campground",
};

// It escapes nothing: text goes through `label`.
const OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: "",
  attributesGroupName: "$",
  // A point holds only numbers and a time, so the builder's checks of its content are spared, which halves its work.
  stopNodes: ["trkpt", "rtept"],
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
    $: { lat: decimal(rounded(lat[i], degrees)), lon: longitude(rounded(lon[i], degrees)) },
    ele: Number.isNaN(altM[i]) ? undefined : decimal(rounded(altM[i], metres)),
    time: Number.isNaN(timeMs[i]) ? undefined : new Date(timeMs[i]).toISOString().replace(".000", ""),
  };
}

function waypointElement(waypoint: NewWaypoint): object {
  return {
    $: { lat: decimal(waypoint.lat), lon: longitude(waypoint.lon) },
    name: label(waypoint.name),
    desc: label(waypoint.description),
    sym: GARMIN_SYMBOLS[waypoint.category],
    type: waypoint.category,
    extensions: {
      "gpxx:WaypointExtension": { "gpxx:Proximity": waypoint.alertRadiusM },
      "offroad:alert": { $: { on: waypoint.alertOn, speedLimitKmh: waypoint.speedLimitKmh } },
    },
  };
}

/** XML in short pieces, each made when it is asked for. */
type Pieces = Generator<string>;

function* repeated(tag: string, count: number, element: (i: number) => object): Pieces {
  for (let from = 0; from < count; from += ELEMENTS_PER_PIECE) {
    const length = Math.min(ELEMENTS_PER_PIECE, count - from);
    yield builder.build({ [tag]: Array.from({ length }, (_, i) => element(from + i)) });
  }
}

function* within(tag: string, fields: object, content: Pieces[]): Pieces {
  const [opening, closing] = builder.build({ [tag]: { ...fields, "#text": CONTENT_MARK } }).split(CONTENT_MARK);
  yield opening;
  for (const pieces of content) yield* pieces;
  yield closing;
}

function linePieces({ kind, name, notes, line }: NewLine, precision: Precision): Pieces {
  const labels = { name: label(name), desc: label(notes) };
  const points = (tag: string, start: number, end: number): Pieces =>
    repeated(tag, end - start, (i) => pointElement(line, start + i, precision));
  if (kind === "route") return within("rte", labels, [points("rtept", 0, line.lat.length)]);
  const segments = segmentRanges(line).map(([start, end]) => within("trkseg", {}, [points("trkpt", start, end)]));
  return within("trk", labels, segments);
}

function* filePieces({ lines, waypoints }: LibraryContent, precision: Precision): Pieces {
  // The schema's order is waypoints, routes, tracks.
  const ordered = ["route", "track"].flatMap((kind) => lines.filter((line) => line.kind === kind));
  yield builder.build({ "?xml": { $: { version: "1.0", encoding: "UTF-8" } } });
  yield* within("gpx", { $: ROOT }, [
    repeated("wpt", waypoints.length, (i) => waypointElement(waypoints[i])),
    ...ordered.map((line) => linePieces(line, precision)),
  ]);
}

async function encode(pieces: Pieces, pause: () => Promise<void>): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const piece of pieces) {
    parts.push(utf8fromStringLoose(piece));
    await pause();
  }
  return joinBytes(parts);
}

function foreseenBytes({ line }: NewLine): number {
  const length = Math.ceil(line.lat.length / SAMPLE_STEP);
  const sample = [...repeated("trkpt", length, (i) => pointElement(line, i * SAMPLE_STEP, EXACT))];
  return (sample.join("").length * line.lat.length) / length;
}

/** Strict GPX 1.1, with every digit unless that makes it too large to import. `pause` is awaited between pieces. */
export async function writeGpx(content: LibraryContent, pause = async (): Promise<void> => {}): Promise<Uint8Array> {
  const mayFit = content.lines.reduce((sum, line) => sum + foreseenBytes(line), 0) <= SAMPLE_MARGIN * MAX_BYTES;
  const exact = mayFit ? await encode(filePieces(content, EXACT), pause) : null;
  return exact && exact.length <= MAX_BYTES ? exact : encode(filePieces(content, COMPACT), pause);
}
