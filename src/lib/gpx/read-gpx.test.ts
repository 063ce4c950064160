import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { GpxError } from "./gpx-error";
import { readGpx } from "./read-gpx";

const gpx = (body) =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const read = (text, options?) => readGpx(typeof text === "string" ? Buffer.from(text) : text, "Day 1.GPX", options);
const point = (i, inner = "") => `<trkpt lat="${i / 1e4}" lon="2">${inner}</trkpt>`;
const points = (count, inner = "") => Array.from({ length: count }, (_, i) => point(i, inner)).join("\n");
const track = (inner) => `<trk><trkseg>${inner}</trkseg></trk>`;
const named = (name) => `<wpt lat="1" lon="2"><name>${name}</name></wpt>`;
const countsOf = ({ lines }) => lines.map(({ line }) => line.lat.length);

const CLEAN = gpx(
  `${named("Gate")}<trk><name>Piste</name><desc>Sandy</desc><trkseg><trkpt lat="31.5" lon="-4.25"><ele>812.5</ele>` +
    `<time>2024-03-14T09:30:00Z</time><speed>7.5</speed></trkpt></trkseg><trkseg/><trkseg><trkpt lat="31.75" lon="-4.5"/></trkseg></trk>`,
);

describe("lines", () => {
  it("reads a track's labels, values and segments", async () => {
    const { lines, warnings } = await read(CLEAN);
    expect(lines).toMatchObject([{ kind: "track", name: "Piste", notes: "Sandy" }]);
    expect(Object.fromEntries(Object.entries(lines[0].line).map(([key, column]) => [key, [...column]]))).toEqual({
      lat: [31.5, 31.75],
      lon: [-4.25, -4.5],
      altM: [812.5, NaN],
      timeMs: [Date.UTC(2024, 2, 14, 9, 30), NaN],
      speedMps: [7.5, NaN],
      accuracyM: [NaN, NaN],
      segmentStarts: [0, 1],
    });
    expect(warnings).toEqual([]);
  });

  it.each([
    "",
    "<sat>7</sat>",
    "<fix/>",
    '<link href="a"><text>b</text></link>',
    "<extensions><ele>9</ele></extensions>",
  ])("reads a point's own values beside %j", async (other) => {
    const [{ line }] = (await read(gpx(track(point(1, `<ele> 5 </ele>${other}<time>2024-03-14T00:00:00Z</time>`)))))
      .lines;
    expect([line.altM[0], line.timeMs[0]]).toEqual([5, Date.UTC(2024, 2, 14)]);
  });

  it("names an unnamed track after its file, and never after one of its points", async () => {
    const { lines } = await read(
      gpx(`<metadata><name>Export</name></metadata>${track(point(1, "<name>Turn</name>"))}<rte/>`),
    );
    expect(lines.map(({ name }) => name)).toEqual(["Day 1"]);
  });

  it("puts Garmin's road between its route points, however long it is", async () => {
    const road = Array.from({ length: 5000 }, (_, i) => `<x:rpt lat="1" lon="${i / 100}"/>`).join("");
    const first = `<rtept lat="0" lon="0"><extensions><x:RoutePointExtension>${road}</x:RoutePointExtension></extensions></rtept>`;
    const [{ kind, line }] = (await read(gpx(`<rte>${first}<rtept lat="2" lon="0"/></rte>`))).lines;
    expect(kind).toBe("route");
    expect([...line.lat]).toEqual([0, ...Array(5000).fill(1), 2]);
  });

  it("leaves out points with no valid position, and says how many", async () => {
    const bad = ['lat="x" lon="1"', 'lat="91" lon="1"', 'lat="" lon="1"', 'lat="1"', 'lat="Infinity" lon="1"'];
    const content = await read(gpx(track(`<trkpt lat="0" lon="0"/>${bad.map((at) => `<trkpt ${at}/>`).join("")}`)));
    expect(countsOf(content)).toEqual([1]);
    expect(content.warnings).toEqual(["5 points have no valid position and were left out."]);
  });

  it("warns of a date whose day and month can't be told apart", async () => {
    const { lines, warnings } = await read(gpx(track(point(1, "<time>01/02/2024 10:00</time>"))));
    expect(lines[0].line.timeMs[0]).toBeNaN();
    expect(warnings[0]).toContain("01/02/2024 10:00");
  });

  it("keeps every track and segment whole across batches", async () => {
    const sizes = fc.array(fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 1, maxLength: 4 }), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(sizes, async (tracks) => {
      const write = (segments, i) =>
        `<trk><name>T${i}</name>${segments.map((n) => `<trkseg>${points(n)}</trkseg>`).join("")}</trk>`;
      const { lines } = await read(gpx(tracks.map(write).join("")));
      const found = lines.map(({ line }) =>
        [...line.segmentStarts].map((start, i) => (line.segmentStarts[i + 1] ?? line.lat.length) - start),
      );
      expect(found).toEqual(tracks);
      expect(lines.map(({ name }) => name)).toEqual(tracks.map((_, i) => `T${i}`));
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe("a file as people save it", () => {
  it.each([
    ["a BOM and leading blanks", `\uFEFF \r\n${CLEAN}`],
    ["UTF-16", Buffer.from(`\uFEFF${CLEAN}`, "utf16le")],
    ["prefixes", CLEAN.replace(/<(\/?)(?=[a-z])/g, "<$1ns2:")],
    ["capitals", CLEAN.replace(/<\/?[a-z]+|lat=|lon=/g, (word) => word.toUpperCase())],
    ["decimal commas", CLEAN.replace(/(\d)\.(\d+["<])/g, "$1,$2")],
    ["single quotes", CLEAN.replaceAll('"', "'")],
    ["indentation", CLEAN.replace(/>(?=.)/g, ">\r\n\t").replaceAll("</", "\r\n</")],
    ["CDATA", CLEAN.replace(/>([^<>\n]+)</g, "><![CDATA[$1]]><")],
    ["comments that look like tags", CLEAN.replaceAll("><", `><!-- <gpx> ${point(5)} </gpx> --><`)],
    ["a DTD", CLEAN.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY a SYSTEM "a.txt">]><gpx')],
    ["padding after the end", `${CLEAN}\0\0<\x1a`],
    ["a waypoint that is never closed", CLEAN.replace("</wpt>", "")],
    ["a point that is never closed", CLEAN.replace("</trkpt>", "")],
  ])("reads the same with %s", async (_, variant) => {
    expect(await read(variant)).toEqual(await read(CLEAN));
  });

  it("follows the declared encoding", async () => {
    const text = gpx(named("Gué")).replace("?>", ' encoding="ISO-8859-1"?>');
    expect((await read(Buffer.from(text, "latin1"))).waypoints[0].name).toBe("Gué");
  });

  it.each([
    ["007", "007"],
    ["Pe&#241;a &ntilde; &amp;amp; more", "Peña ñ & more"],
    ["Fish&notes", "Fish&notes"],
    ["Go < 30", "Go < 30"],
    ["&lt;Start&gt; &lt;Big rock&gt; &lt;Head of valley&gt;", "<Start> <Big rock> <Head of valley>"],
    ["<b>Big</b> rock<br>ahead", "Big rock ahead"],
    ["&lt;font color='red'&gt;Ford&lt;/font&gt;", "Ford"],
    ['<![CDATA[Not <trkpt lat="1" lon="1"/> </gpx>]]>', 'Not <trkpt lat="1" lon="1"/> </gpx>'],
  ])("reads the name %s as plain text", async (written, name) => {
    expect(await read(gpx(named(written)))).toMatchObject({ lines: [], waypoints: [{ name }], warnings: [] });
  });

  it("turns an HTML description into lines", async () => {
    const html = "<![CDATA[<style>p{}</style><p>Deep&nbsp;ruts</p><p>Keep <a href='x'>left</a></p>]]>";
    const { waypoints } = await read(gpx(`<wpt lat="1" lon="2"><desc>${html}</desc></wpt>`));
    expect(waypoints[0].description).toBe("Deep ruts\nKeep left");
  });

  it("keeps the whole points of a file that is cut off anywhere, with a warning", async () => {
    const text = gpx(track(points(3, "<ele>5</ele><name><![CDATA[a]]></name><!-- b -->")));
    for (let end = text.indexOf("</trkpt>") + 8; end < text.length; end++) {
      const content = await read(text.slice(0, end));
      expect(countsOf(content)).toEqual([text.slice(0, end).split("</trkpt>").length - 1]);
      expect(content.warnings).toEqual([expect.stringContaining("cut off")]);
    }
  });

  it.each([
    ["raw HTML", (html) => html],
    ["CDATA", (html) => `<![CDATA[${html}]]>`],
  ])("reads a description that holds a photo as %s", async (_, wrap) => {
    const html = `<p>Ford</p><img src="data:image/jpeg;base64,${"A".repeat(900_000)}"><br>Deep`;
    const { waypoints } = await read(gpx(`<wpt lat="1" lon="2"><desc>${wrap(html)}</desc></wpt>`));
    expect(waypoints[0].description).toBe("Ford\nDeep");
  });

  it("reads a waypoint whose picture is longer than any batch", async () => {
    const picture = "<path>AAAA</path>".repeat(40_000);
    const wpt = `<wpt lat="1" lon="2"><name>A</name><extensions><tulip>${picture}</tulip><x:Proximity>90</x:Proximity></extensions></wpt>`;
    expect((await read(gpx(wpt))).waypoints).toMatchObject([{ name: "A", alertRadiusM: 90, description: "" }]);
  });
});

describe("refusals", () => {
  it.each([[""], ["Shopping list"], ["<html><p>Not found</p></html>"], [gpx("<trk><trkseg/></trk>")], ["<gpx "]])(
    "finds no track data in %j",
    (text) => expect(read(text)).rejects.toEqual(new GpxError("No track data found")),
  );

  it("refuses a file over 20 MB", () =>
    expect(read(new Uint8Array(20 * 2 ** 20 + 1))).rejects.toThrow("limit of 20 MB"));

  it("takes 200,000 points, and refuses one more before parsing any", async () => {
    const full = track('<trkpt lat="1" lon="2"/>'.repeat(200_000));
    expect(countsOf(await read(gpx(named("A") + full)))).toEqual([200_000]);
    const onProgress = () => expect.unreachable();
    await expect(read(gpx(`${full}<rte><x:rpt lat="1" lon="2"/></rte>`), { onProgress })).rejects.toThrow(
      "limit of 200,000 points",
    );
  });

  it.each(["a", "trk"])("refuses <%s> nested absurdly", (tag) =>
    expect(read(gpx(named("A") + `<${tag}>`.repeat(500_000)))).rejects.toThrow("limit of 64 levels"),
  );

  it("does not expand a DTD's entities", async () => {
    const text = gpx(named("&big;")).replace("<gpx", '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY big "&a;&a;">]><gpx');
    expect((await read(text)).waypoints[0].name).toBe("&big;");
  });

  it("names the line from which a file is damaged", () =>
    expect(read(gpx('<wpt lat="1" lon="2"><name>A</wpt>'))).rejects.toThrow("damaged at or after line 2"));

  it("gives content or a GpxError for any damage", async () => {
    const damage = fc.array(
      fc.tuple(fc.nat(CLEAN.length), fc.constantFrom("<", ">", '"', "</a>", "<a>", "<!--", "", "<?")),
      { maxLength: 4 },
    );
    const property = fc.asyncProperty(damage, async (edits) => {
      const text = edits.reduce((done, [at, put]) => done.slice(0, at) + put + done.slice(at + 1), CLEAN);
      await read(text).catch((error) => expect(error).toBeInstanceOf(GpxError));
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe("a long read", () => {
  const long = gpx(track(points(5000)));

  it("reports rising progress that ends at 1", async () => {
    const shares = [];
    await read(long, { onProgress: (share) => shares.push(share) });
    expect(shares.length).toBeGreaterThan(4);
    expect(shares).toEqual([...shares].sort());
    expect(shares.at(-1)).toBe(1);
  });

  it("stops at the next batch when cancelled", async () => {
    const cancel = new AbortController();
    let batches = 0;
    const onProgress = () => ++batches === 2 && cancel.abort();
    await expect(read(long, { signal: cancel.signal, onProgress })).rejects.toThrow("cancelled");
    expect(batches).toBe(2);
  });
});
