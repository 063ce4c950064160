import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import type { LibraryContent, NewLine, NewWaypoint } from "@/lib/library/content";
import { WAYPOINT_CATEGORIES } from "@/types/library";

import { gpxFileName } from "./file-name";
import { readGpx } from "./read-gpx";
import { writeGpx } from "./write-gpx";

type Point = [lat: number, lon: number, altM?: number, timeMs?: number];

function trail(segments: Point[][], fields: Partial<NewLine> = {}): NewLine {
  const builder = new PolylineBuilder();
  for (const points of segments) {
    for (const point of points) builder.add(...point);
    builder.endSegment();
  }
  return { kind: "track", name: "Ridge", notes: "", line: builder.build(), ...fields };
}

const waypoint = (fields: Partial<NewWaypoint>): NewWaypoint => ({
  lat: 31.5,
  lon: -7.25,
  name: "",
  category: "other",
  description: "",
  alertRadiusM: 200,
  alertOn: true,
  speedLimitKmh: null,
  ...fields,
});
const named = (text: string): LibraryContent => ({
  lines: [trail([[[1, 2]]], { name: text, notes: text })],
  waypoints: [waypoint({ name: text, description: text })],
});

const xmlOf = async (content: LibraryContent) => Buffer.from(await writeGpx(content)).toString();
const parsed = (xml: string) => new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, "text/xml");
const imported = (xml: string) => readGpx(Buffer.from(xml), "out.gpx");

async function expectRoundTrip(content: LibraryContent) {
  expect(await imported(await xmlOf(content))).toEqual({ ...content, warnings: [] });
}

describe("export then import", () => {
  test("keeps segments, times and altitudes to the last digit, and what is unknown unknown", async () => {
    const first: Point[] = [
      [31.123456789012345, -7.9, 1203.4567, 1.7e12],
      [-0.0000002, 1e-7, -12.5, 1.7e12 + 1234],
    ];
    const lines = [trail([first], { kind: "route", notes: "Dry\n\nonly" }), trail([first, [[0, 0, 0]], [[5, 6]]])];
    await expectRoundTrip({ lines, waypoints: [] });
  });

  test.each(WAYPOINT_CATEGORIES)("keeps a %s waypoint's category and alert, whatever its name suggests", (category) => {
    const waypoints = ["", "Washout", "Fuel", "Village @30"].flatMap((name) => [
      waypoint({ name, category, alertOn: false, alertRadiusM: 20 }),
      waypoint({ name, category, alertRadiusM: 152.4, speedLimitKmh: category === "speedLimit" ? 40.2336 : null }),
    ]);
    return expectRoundTrip({ lines: [], waypoints });
  });

  test.each([
    "<b>Bold</b>",
    "]]> <![CDATA[x]]>",
    "&amp; &lt; &#241; &nbsp; &",
    `"Big" o'clock`,
    "Señal 🏜️ 道",
    "</name></wpt><wpt lat='1' lon='1'>",
    "<!-- gone -->",
    "007",
    "true",
    "$& $1",
    "Two  spaces\tand\r\nlines",
  ])("keeps %j as text, for this app and for another parser", async (text) => {
    await expectRoundTrip(named(text));
    const names = parsed(await xmlOf(named(text))).getElementsByTagName("name");
    expect([...names].map((name) => name.textContent)).toEqual([text, text]);
  });

  test("keeps any printable text", () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
    return fc.assert(fc.asyncProperty(text, (inner) => expectRoundTrip(named(`a${inner}z`))));
  });

  test("leaves out the characters that XML can't hold", async () => {
    expect(await xmlOf(named("A\u0000\u0008\u001b\ud83c\uffffB"))).toBe(await xmlOf(named("AB")));
  });

  test("reads the same after an editor changes the line ends or adds CDATA", async () => {
    const content = named("a<b>\nc");
    const edited = (await xmlOf(content)).replaceAll("\n", "\r\n").replace("&lt;b&gt;", "<![CDATA[<b>]]>");
    expect(await imported(edited)).toMatchObject(content);
  });

  test("rounds a recording of 200,000 points just enough to fit the import's limit", { timeout: 120_000 }, async () => {
    const at = (i: number): Point => [-33.1 - i / 3e6, -170.1 - i / 7e6, 4000 + i / 777, 1.7e12 + i * 1000 + 123];
    const track = trail([Array.from({ length: 200_000 }, (_, i) => at(i))]);
    const { line } = (await imported(await xmlOf({ lines: [track], waypoints: [] }))).lines[0];
    expect(line.timeMs.every((timeMs, i) => timeMs === at(i)[3])).toBe(true);
    expect(line.lat.filter((lat, i) => Math.abs(lat - at(i)[0]) < 6e-7)).toHaveLength(200_000);
    expect(line.altM.filter((altM, i) => Math.abs(altM - at(i)[2]!) < 0.06)).toHaveLength(200_000);
  });
});

test("the file keeps to the schema's order and number forms, with the radius as Garmin's Proximity", async () => {
  const lines = [trail([[[1e-7, 180, 5, 1.7e12]]], { notes: "Dry" }), trail([[[1, 2]]], { kind: "route" })];
  const waypoints = [waypoint({ name: "Drop", description: "Deep", category: "danger", alertRadiusM: 350 })];
  const xml = await xmlOf({ lines, waypoints });
  expect([...parsed(xml).getElementsByTagName("*")].map(({ tagName }) => tagName).join(" ")).toBe(
    "gpx wpt name desc sym type extensions gpxx:WaypointExtension gpxx:Proximity offroad:alert " +
      "rte name rtept trk name desc trkseg trkpt ele time",
  );
  expect(xml).toMatch(/<trkpt lat="0\.00000010*" lon="-180"><ele>5<\/ele><time>2023-11-14T22:13:20Z</);
  expect(xml).toContain("<gpxx:Proximity>350<");
});

test.each([
  ["Señal 🏜 & o'clock", "Señal 🏜 & o'clock.gpx"],
  ["../../etc/passwd", "etc passwd.gpx"],
  ['A\\B: "C"?\n<D> 50% #1\u0000\u202e', "A B C D 50 1.gpx"],
  ["hazards.GPX", "hazards.gpx"],
  [" .. ", "export.gpx"],
  ["🏜".repeat(300), `${"🏜".repeat(60)}.gpx`],
])("the file for %j has a plain name", (title, fileName) => {
  expect(gpxFileName(title)).toBe(fileName);
});
