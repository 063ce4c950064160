import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

const track = (name: string) =>
  `<trk><name>${name}</name><trkseg><trkpt lat="38.5" lon="-109.5"/><trkpt lat="38.51" lon="-109.5"/></trkseg></trk>`;
const WAYPOINTS = ["Creek", "Gate"].map((name) => `<wpt lat="38.504" lon="-109.5"><name>${name}</name></wpt>`).join("");
const stored = () => [...phone.device.files.keys()].filter((path) => path.includes("/library/"));

async function withImport(body: string) {
  const app = await openApp("/library");
  phone.pick("mesa.gpx", `<gpx>${body}</gpx>`);
  await app.press("Import GPX");
  await app.press("Import 1 file");
  return app;
}

beforeEach(() => phone.reset());

test("a followed track is renamed, shared with its waypoints, and deleted while they stay", async () => {
  const app = await withImport(WAYPOINTS + track("Mesa"));
  for (const label of ["Mesa", "Follow", "Start following", "Library"]) await app.press(label);
  await app.press("Mesa");
  await app.press("Rename");
  await app.type("Name", "Up/<b>down");
  await app.press("Save");
  await app.press("Export or share");
  expect(phone.device.sharedOut).toEqual([
    {
      uri: "file:///cache/export/Up b down.gpx",
      mimeType: "application/gpx+xml",
      text: expect.stringMatching(/Creek.*Gate.*<trk><name>Up\/&lt;b&gt;down</),
    },
  ]);

  await app.press("Delete");
  app.screen.getByText(/Following will stop/);
  await app.press("Delete track");
  expect(jest.requireActual("@/store/ride-store").useRideStore.getState().live.followed).toBeNull();
  expect(stored()).toEqual([expect.stringContaining("/waypoints/")]);
});

test("a file's waypoints are offered for deletion only with the last of its tracks", async () => {
  const app = await withImport(WAYPOINTS + track("One") + track("Two"));
  for (const label of ["One", "Delete"]) await app.press(label);
  app.screen.getByText(/^Its waypoints stay/);
  for (const label of ["Delete track", "Two", "Delete", "Delete its 2 waypoints too", "Delete track"])
    await app.press(label);
  expect(stored()).toEqual([]);
});

test("a track is shared with the rider's own hazards on it, and none of their other waypoints", async () => {
  const app = await withImport(track("Mesa"));
  const { newWaypoint, saveWaypoint } = jest.requireActual("@/store/library-store");
  for (const fields of [
    { name: "Rut", category: "washout", lon: -109.5002 },
    { name: "Far cliff", category: "danger", lon: -109.51 },
    { name: "Home", category: "other", lon: -109.5 },
  ]) {
    await app.run(() => saveWaypoint(newWaypoint({ lat: 38.505, ...fields })));
  }
  for (const label of ["Mesa", "Export or share"]) await app.press(label);
  const names = [...phone.device.sharedOut[0].text.matchAll(/<wpt[^>]*><name>([^<]*)/g)].map(([, name]) => name);
  expect(names).toEqual(["Rut"]);
});
