import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

const GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="38.504" lon="-109.5"><name>Dry creek</name><type>washout</type></wpt>
  <trk><name>Mesa loop</name><trkseg><trkpt lat="38.5" lon="-109.5"/><trkpt lat="38.51" lon="-109.5"/></trkseg></trk>
</gpx>`;

let errors: jest.SpyInstance;

beforeEach(() => {
  phone.reset();
  errors = jest.spyOn(console, "error");
});

afterEach(() => {
  const logged = [...errors.mock.calls];
  errors.mockRestore();
  expect(logged).toEqual([]);
});

test("the app opens on the map, imports a file, follows it, and speaks and shows its hazard", async () => {
  const app = await openApp();
  expect(app.screen.getByTestId("maplibre-map")).toBeTruthy();

  await app.press("Library");
  phone.pick("mesa.gpx", GPX);
  await app.press("Import GPX");
  await app.press("Import 1 file");
  await app.press("Mesa loop");
  await app.press("Follow");
  await app.press("Start following");
  expect([app.screen.getPathname(), phone.feeds]).toEqual(["/", ["task"]]);

  for (let second = 0; second < 14; second++) {
    await app.run(() => phone.deliver({ lat: 38.5 + second * 0.0002, lon: -109.5, speedMps: 22, headingDeg: 1 }));
  }
  await app.run(phone.playOut);
  expect(phone.spoken).toEqual([expect.stringMatching(/^Washout\. Dry creek\. /)]);
  expect(app.screen.getByLabelText(/^Alert: .*Dry creek/)).toBeTruthy();
});

test("a waypoint saved in the editor is in the Library after a kill", async () => {
  const editor = await openApp("/waypoint?lat=38.5&lon=-109.5");
  await editor.type("Name", "Locked gate");
  await editor.press("Save");

  phone.killApp();
  const library = await openApp("/library");
  await library.press(/^Waypoints/);
  expect(library.screen.getByText("Locked gate")).toBeTruthy();
});
