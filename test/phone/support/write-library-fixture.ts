// Keeps a small library as this release writes it, for later ones to open. It runs on the fake phone:
// FOLDER=test/fixtures/release-2 npx jest --selectProjects ios --testMatch '**/write-library-fixture.ts'
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { APP_MODULES, heldBy } from "../../support/held-by-app";
import { phone } from "./phone";
import { drive, north, startOnScreen } from "./ride";

const { device } = phone;
const DOCUMENTS = "file:///documents/";

const at = (metres: number) => `lat="${north(metres).lat}" lon="${north(metres).lon}"`;
const point = (metres: number) =>
  `<trkpt ${at(metres)}><ele>${900 + metres / 50}</ele><time>2026-05-09T06:${10 + metres / 100}:00Z</time></trkpt>`;
const GPX = `<gpx>
  <wpt ${at(300)}><name>Washout at the ford</name><desc>Keep left &amp; slow</desc></wpt>
  <wpt ${at(1500)}><name>Speed limit 30</name></wpt>
  <trk><name>Tizi n’Ouano 🏜</name><desc>Made up</desc>
    <trkseg>${[0, 400, 800].map(point).join("")}</trkseg>
    <trkseg>${[900, 1600].map(point).join("")}</trkseg>
    <trkseg><trkpt ${at(1700)}/><trkpt ${at(2000)}/></trkseg>
  </trk></gpx>`;

test("writes the fixture", async () => {
  phone.reset();
  const folder = process.env.FOLDER;
  if (!folder) throw new Error("Name the folder, such as FOLDER=test/fixtures/release-2.");
  const more = [
    "@/store/import-store",
    "@/store/waypoint-edit",
    "@/services/storage/media",
    "@/lib/plan/planned-route",
  ];
  const app = Object.assign(
    await startOnScreen(),
    ...[...APP_MODULES, ...more].map((name) => jest.requireActual(name)),
  );

  await app.changeSettings({ night: "on", units: "imperial", alertMode: "sound", offTrackM: 80, language: "en" });
  await app.changeLayers({ style: "satellite", fuelShown: false });
  await app.saveVehicle({ rangeKm: 320, fuelPct: 75, reservePct: 20 });
  await app.saveSosContact({ id: "first", name: "Zoë", phone: "+12025550190" });
  await app.saveSosContact({ id: "second", name: "O'Neill", phone: "+12025550191" });
  await app.setEmergencyNumber("112");

  await app.startImport([{ name: "pass.gpx", sizeBytes: null, read: async () => new TextEncoder().encode(GPX) }]);
  const [imported] = (await app.confirmImport()).trails;

  const request = { from: north(0), to: north(9000), profile: "balanced" };
  const reply = { geometry: [0, 4000, 9000].map(north), durationSec: 1080, dirtPct: 87 };
  const { id, line, facts } = app.plannedRoute("planned", request, reply);
  const fuelStops = [{ ...north(4000), id: "7", name: "Oasis", source: "made up", alongM: 4000, offRouteM: 12 }];
  const route = { id, line, name: "To the well", notes: "", createdAt: Date.now() - 1000 };
  await app.addRoute(route, { ...facts, fuelStops, fuelOutcome: "reachesEnd" });

  await app.startRecording();
  await drive(-400, -320);
  await app.pauseRecording();
  await drive(-320, -200);
  await app.resumeRecording();
  await drive(-200, -120);
  const recorded = await app.saveRecording({ name: "Morning", notes: "Dusty\nand cold" });

  device.files.set("file:///cache/photo", Buffer.from("made-up pixels"));
  device.files.set("file:///cache/clip", Buffer.from("made-up sound"));
  const gate = { ...north(-900), name: "Gate", category: "danger", description: "Locked", alertRadiusM: 90 };
  const newPhoto = { uri: "file:///cache/photo", extension: "jpg" };
  await app.saveWaypointEdit({ waypoint: app.newWaypoint({ ...gate, trackId: recorded.id }), newPhoto });
  const audioFile = await app.keepMedia("file:///cache/clip", "m4a");
  const note = { ...north(-700), name: "Note", category: "voice", alertOn: false, audioFile, trackId: recorded.id };
  await app.saveWaypoint(app.newWaypoint(note));

  // A start fills the index, and the edit after it takes one trail out again.
  phone.killApp();
  Object.assign(app, await startOnScreen(), ...APP_MODULES.map((name) => jest.requireActual(name)));
  await Promise.all([app.loadLayers(), app.loadVehicle(), app.loadSosSetup()]);
  await app.updateTrail(id, { visible: false });
  await app.followTrail(imported.id);
  await app.startRecording();
  await drive(-120, 160);

  const files = [...device.files].filter(([uri]) => uri.startsWith(DOCUMENTS));
  const base64 = files.map(([uri, bytes]) => [uri.slice(DOCUMENTS.length), Buffer.from(bytes).toString("base64")]);
  const stored = { now: Date.now(), files: Object.fromEntries(base64), values: Object.fromEntries(device.keyValues) };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "library-stored.json"), `${JSON.stringify(stored, null, 2)}\n`);
  writeFileSync(join(folder, "library-expected.json"), `${JSON.stringify(await heldBy(app), null, 2)}\n`);
});
