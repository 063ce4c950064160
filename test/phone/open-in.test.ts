import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

const { device, isAndroid } = phone;
const SHARE = "offroadgps://expo-sharing";
const GPX = '<gpx><trk><trkseg><trkpt lat="38.5" lon="-109.5"/><trkpt lat="38.51" lon="-109.5"/></trkseg></trk></gpx>';
const OPENED = isAndroid
  ? "content://com.android.externalstorage.documents/document/primary%3ADownload%2FMesa%20loop"
  : "file:///documents/Inbox/Mesa%20loop";

/** The system opens a URL, and the router asks the app where it leads. */
function arrive(url: string): string {
  device.linkingUrl = url;
  return jest.requireActual("@/app/+native-intent").redirectSystemPath({ path: url });
}

function stageShare(files: Record<string, string>) {
  device.sharedIn = Object.entries(files).map(([name, text], i) => {
    const value = isAndroid ? `content://mail/${i}` : `file:///cache/shared/${name}`;
    device.files.set(value, Buffer.from(text));
    return { value, name, shareType: isAndroid ? "text" : "file" };
  });
}

beforeEach(() => {
  phone.reset();
  device.files.set(OPENED, Buffer.from(GPX));
});

test("a file with no extension that starts the app is previewed once, and imports", async () => {
  const app = await openApp(arrive(OPENED));
  await app.run(() => arrive(OPENED));
  expect(app.screen.getAllByText("Mesa loop")).toHaveLength(1);
  await app.press("Import 1 file");
  expect(app.screen.getByLabelText("Show Mesa loop on the map")).toBeTruthy();
  // The sender's file is left alone, and iOS's copy is not kept.
  expect([device.files.has(OPENED), device.linkingUrl]).toEqual([isAndroid, null]);
});

test("a share that starts the app arrives even when the router misses it, each file on its own", async () => {
  stageShare({ "a.gpx": GPX, "b.bin": GPX, "list.gpx": "Milk" });
  device.linkingUrl = SHARE;
  const app = await openApp("/");
  await app.run();
  expect(app.screen.getPathname()).toBe("/library");
  for (const text of ["a.gpx", "b.bin", "No track data found", "Import 2 files"]) app.screen.getByText(text);
  expect(device.sharedIn).toEqual([]);
});

test("a shared file that can't be looked up costs the others nothing", async () => {
  stageShare({ "a.gpx": GPX, "b.gpx": GPX });
  device.sharedIn[0].refusesName = true;
  device.files.delete(device.sharedIn[0].value);
  const app = await openApp(arrive(SHARE));
  await app.run();
  expect(app.screen.getByText("Import 1 file")).toBeTruthy();
});

test("a running app takes a share once, the same again later, and text, but contacts no link", async () => {
  const app = await openApp("/library");
  for (let round = 0; round < 2; round++) {
    stageShare({ "a.gpx": GPX });
    await app.run(() => expect([arrive(SHARE), arrive(SHARE)]).toEqual(["/library", "/library"]));
    app.screen.getByText("Import 1 file");
    await app.press("Cancel");
  }

  device.sharedIn = [
    { value: "https://example.com/a.gpx", shareType: "url" },
    { value: GPX, shareType: "text" },
  ];
  await app.run(() => arrive(SHARE));
  for (const text of ["No track data found", "Import 1 file"]) app.screen.getByText(text);
  expect(device.linksContacted).toEqual([]);
  expect(arrive("offroadgps://waypoint?id=1")).toBe("offroadgps://waypoint?id=1");
});
