// Run as a process of its own, so that its memory can be capped and a hang can be killed.
import { measureLine } from "@/lib/geo/polyline";
import { GpxError } from "@/lib/gpx/gpx-error";
import { readGpx } from "@/lib/gpx/read-gpx";

const point = (tag, i, inside = "") => `<${tag} lat="31.${100 + i}" lon="-4.0${10 + i}">${inside}</${tag}>`;
const logged = (i) => point("trkpt", i, `<ele>${900 + i}</ele><time>2026-05-09T08:00:${10 + i}Z</time>`);
const file = (body) => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:g="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
  xmlns:r="http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3">${body}</gpx>`;

const TRACK = `<trk><name>Pe&#241;a</name><trkseg>${[0, 1, 2].map(logged).join("\n")}</trkseg><trkseg>${logged(3)}</trkseg></trk>`;
const ROUTE = `<rte>${point("rtept", 0, `<extensions><g:RoutePointExtension>${point("g:rpt", 1)}</g:RoutePointExtension></extensions>`)}</rte>`;
const WAYPOINTS = [
  "<name>Edge@30</name><desc><![CDATA[<b>Deep</b>]]></desc><sym>Dropoff</sym>",
  "<extensions><g:WaypointExtension><g:Proximity>350</g:Proximity></g:WaypointExtension></extensions>",
  '<extensions><r:danger>3</r:danger><r:wps open="800"/><r:speed>50</r:speed></extensions>',
].map((inside, i) => point("wpt", i, inside));
const SAMPLES = [TRACK, ROUTE, WAYPOINTS.join(""), WAYPOINTS.join("<!-- x -->") + ROUTE + TRACK].map(file);

const SPLINTERS = [
  ...[
    "<",
    ">",
    "/>",
    "</",
    '"',
    "'",
    "&",
    "&#0;",
    "&#x110000;",
    "<![CDATA[",
    "]]>",
    "<!--",
    "-->",
    "<?",
    "\0",
    "\xff\xfe",
  ],
  ...["1e999", "-", "NaN", ".", ",", "<trk>", "</trkseg>", "<wpt>", "<__proto__>", "<constructor/>", ' lat="91"'],
  '<!DOCTYPE gpx [<!ENTITY a "&a;&a;">]>',
  "<a>".repeat(300),
];

let state = Number(process.argv[2]);
const below = (limit) => (state = (state * 48271) % 2147483647) % limit;

const MUTATIONS = [
  (text, at) => text.slice(0, at),
  (text, at) => text.slice(0, at) + text.slice(at + 1 + below(40)),
  (text, at) => text.slice(0, at) + SPLINTERS[below(SPLINTERS.length)] + text.slice(at),
  (text, at) => text.slice(0, at) + String.fromCharCode(below(256)) + text.slice(at + 1),
  (text, at) => text.slice(0, at) + text.slice(at, at + 1 + below(60)).repeat(1 + below(200)) + text.slice(at),
  (text, at) => text.slice(0, at) + SAMPLES[below(SAMPLES.length)].slice(below(400)) + text.slice(at),
];

function isSound({ lines, waypoints }) {
  const placed = (lat, lon) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const soundLine = ({ name, line }) => {
    const { distanceM, ascentM } = measureLine(line);
    const figures = Number.isFinite(distanceM + ascentM);
    return typeof name === "string" && figures && line.lat.every((lat, i) => placed(lat, line.lon[i]));
  };
  const soundWaypoint = ({ name = "", lat, lon, alertRadiusM = 200, speedLimitKmh }) =>
    typeof name === "string" &&
    placed(lat, lon) &&
    alertRadiusM >= 20 &&
    alertRadiusM <= 2000 &&
    Number.isFinite(speedLimitKmh ?? 0);
  return lines.every(soundLine) && waypoints.every(soundWaypoint);
}

async function run(count) {
  const tally = { read: 0, refused: 0, faults: [] };
  for (let i = 0; i < count; i++) {
    let text = SAMPLES[below(SAMPLES.length)];
    for (let n = 1 + below(4); n > 0; n--) text = MUTATIONS[below(MUTATIONS.length)](text, below(text.length + 1));
    try {
      if (!isSound(await readGpx(Buffer.from(text, "latin1"), "ride.gpx"))) throw new Error("Read as nonsense");
      tally.read++;
    } catch (error) {
      if (error instanceof GpxError) tally.refused++;
      else if (tally.faults.length < 3) tally.faults.push({ error: String(error), text: text.slice(0, 1500) });
    }
  }
  console.log(JSON.stringify(tally));
}

void run(Number(process.argv[3]));
