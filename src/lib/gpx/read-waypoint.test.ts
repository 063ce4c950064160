import { describe, expect, it } from "vitest";

import { readGpx } from "./read-gpx";
import { STOPPING_RADIUS_M, tooSmallToStop, widenToStop } from "./stopping";

const ROOT =
  '<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:r="http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3" ' +
  'xmlns:g="http://www.garmin.com/xmlschemas/GpxExtensions/v3" xmlns:osmand="https://osmand.net">';

async function waypoint(inner, after = "") {
  const { waypoints } = await readGpx(Buffer.from(`${ROOT}<wpt lat="1" lon="2">${inner}</wpt>${after}</gpx>`), "a.gpx");
  return waypoints[0];
}
const extended = (inner, after?) => waypoint(`<extensions>${inner}</extensions>`, after);

it("arms a plain waypoint with the defaults", async () => {
  expect(await waypoint("<cmt>Shut at night</cmt>")).toEqual({
    lat: 1,
    lon: 2,
    name: "",
    category: "other",
    description: "Shut at night",
    alertRadiusM: 200,
    alertOn: true,
    speedLimitKmh: null,
  });
});

describe("category", () => {
  it.each([
    ["danger", ["Skull and Crossbones", "DANGER AREA", "Dropoff"]],
    ["fuel", ["Gas Station", "truck stop"]],
    ["camp", ["Campground", "RV Park"]],
    ["other", ["Flag, Red", "Parking Area"]],
  ])("is %s by symbol", async (category, symbols) => {
    for (const symbol of symbols) expect((await waypoint(`<sym>${symbol}</sym>`)).category, symbol).toBe(category);
  });

  it.each([
    ["washout", ["Danger: wash-out", "Socavón", "Grosse ravine", "EROSÃO", "Unterspülung"]],
    ["danger", ["Cliff!", "¡Peligro!", "Virage dangereux", "Perigo", "Gefährliche Kurve"]],
    [
      "speedLimit",
      ["Speed limit", "Límite de velocidad", "Limitation de vitesse", "Limite de velocidade", "Tempolimit"],
    ],
    ["fuel", ["Last fuel", "Gasolinera", "Station-service", "Combustível", "Tankstelle"]],
    ["camp", ["Camp 2", "Campamento", "Bivouac", "Acampamento", "Zeltplatz"]],
    ["other", ["Campbell Road", "Las Vegas", "Endangered tortoise", "Clifford", "me@30th street"]],
  ])("is %s by whole words in five languages", async (category, names) => {
    for (const name of names) expect((await waypoint(`<name>${name}</name>`)).category, name).toBe(category);
  });

  it.each([
    ["<name>Camp road</name><type>Washout</type>", "washout"],
    ["<name>Washout</name><sym>Danger Area</sym>", "washout"],
    ["<name>Cliff View</name><sym>Campground</sym>", "camp"],
    ["<name>Fuel</name><sym>Campground</sym><type>speedLimit</type>", "speedLimit"],
  ])("of %s is %s", async (inner, category) => expect((await waypoint(inner)).category).toBe(category));

  it.each([
    ["Village@30", 30],
    ["Tempo 50", 50],
    ["Bridge 25 mph", 40.23],
    ["Speed limit: 40", 40],
  ])("is a speed limit for %s", async (name, limitKmh) => {
    expect(await waypoint(`<name>${name}</name>`)).toMatchObject({
      category: "speedLimit",
      speedLimitKmh: expect.closeTo(limitKmh),
    });
  });
});

it.each([
  ["350", 350],
  ["15,24", 20],
  ["8046.72", 2000],
  ["0", 200],
  ["far", 200],
])("takes Garmin's Proximity %s as %i m", async (written, radiusM) => {
  const found = await extended(`<g:WaypointExtension><g:Proximity>${written}</g:Proximity></g:WaypointExtension>`);
  expect(found.alertRadiusM).toBe(radiusM);
});

describe("OpenRally", () => {
  it.each([
    ['<r:danger>3</r:danger><r:wps open="800" clear="90"/>', { category: "danger", alertRadiusM: 800, alertOn: true }],
    ["<r:dz/><r:speed>50</r:speed>", { category: "speedLimit", speedLimitKmh: 50, alertOn: true }],
    ["<r:dz>40</r:dz><r:fuel/>", { category: "speedLimit", speedLimitKmh: 40 }],
    ["<r:fuel/>", { category: "fuel", alertOn: true }],
    ['<r:wpm open="400"/>', { category: "other", alertRadiusM: 400, alertOn: true }],
    [
      "<r:distance>1.2</r:distance><r:fz/><r:notes>AAAA</r:notes>",
      { category: "other", description: "", alertOn: false },
    ],
    ['<speed xmlns="http://www.openrally.org/xmlschemas/x">30</speed>', { speedLimitKmh: 30 }],
    ["<undeclared:danger>1</undeclared:danger>", { category: "danger", alertOn: true }],
    ["<osmand:speed>12</osmand:speed><speed>12</speed>", { category: "other", alertOn: true }],
  ])("reads %s", async (inner, expected) => expect(await extended(inner)).toMatchObject(expected));

  it.each(["statute", "statue"])("takes mph and yards when the units are %s", async (units) => {
    const metadata = `<metadata><extensions><r:units>${units}</r:units></extensions></metadata>`;
    const found = await extended('<r:dz open="100">30</r:dz>', metadata);
    expect(found).toMatchObject({ speedLimitKmh: expect.closeTo(48.28), alertRadiusM: expect.closeTo(91.44) });
  });
});

it("widens only an armed danger or washout that is too small to stop in", () => {
  const narrow = { category: "washout", alertOn: true, alertRadiusM: 20 } as const;
  expect(STOPPING_RADIUS_M).toBe(160);
  expect(widenToStop(narrow).alertRadiusM).toBe(160);
  for (const change of [{ category: "fuel" }, { alertOn: false }, { alertRadiusM: 160 }]) {
    expect(tooSmallToStop({ ...narrow, ...change })).toBe(false);
  }
});
