import { phone } from "./support/phone";
import { drive, north, startHeadless, startOnScreen } from "./support/ride";

const { device, isAndroid } = phone;
const WASHOUT = "Washout. Dry creek. 200 metres.";

async function withWashout(fields = {}) {
  const app = await startOnScreen();
  await app.saveWaypoint(app.newWaypoint({ ...north(10), name: "Dry creek", category: "washout", ...fields }));
  await phone.settle();
  return app;
}

function killAndRelaunch() {
  phone.killApp();
  startHeadless();
}

beforeEach(() => {
  phone.reset();
  device.silentSwitch = true;
});

test("Acceptance check 4: Locked-screen recording", async () => {
  const app = await startOnScreen();
  await app.startRecording();
  await phone.lock();
  expect(phone.feeds).toEqual(["task"]);

  const loggedBytes = () => [...device.files].find(([uri]) => uri.endsWith(".log"))![1].length;
  for (let minute = 0; minute < 10; minute++) {
    const before = loggedBytes();
    await drive(600 * minute, 600 * (minute + 1), 10);
    expect(app.useRideStore.getState().recording?.figures.points).toBe(60 * (minute + 1));
    expect(loggedBytes()).toBeGreaterThan(before);
  }

  await phone.unlock();
  const track = await app.saveRecording({ name: "Locked", notes: "" });
  expect(track).toMatchObject({ pointCount: 600, segmentCount: 1 });
  expect(track.distanceM).toBeCloseTo(5990, -1);
  expect(phone.feeds).toEqual([]);
});

test("Acceptance check 5: Waypoint alert, from a cold headless start with timers frozen", async () => {
  const app = await withWashout({ category: "danger" });
  await app.startAlertsOnly();
  killAndRelaunch();

  await drive(-600, 0);
  expect(phone.spoken).toEqual(["Danger. Dry creek. 200 metres."]);
  expect(device.audioLog).toEqual([
    "mode playback",
    "activate",
    "play danger-lead-in",
    ...(isAndroid ? ["loop silence"] : []),
    "speak Danger. Dry creek. 200 metres.",
    "play silence",
    ...(isAndroid ? ["pause silence"] : []),
    "deactivate",
  ]);

  await drive(0, 420);
  expect(phone.spoken).toHaveLength(1);
  await drive(420, 0);
  expect(phone.spoken).toEqual(["Danger. Dry creek. 200 metres.", "Danger. Dry creek. 200 metres."]);
  expect([device.vibrations.length, device.cutOff, phone.musicDucked]).toEqual([2, [], false]);
});

test("a headless start takes its units and alert mode from storage", async () => {
  const app = await withWashout();
  await app.changeSettings({ units: "imperial" });
  await app.startAlertsOnly();
  killAndRelaunch();
  await drive(-600, 420);
  expect(phone.spoken).toEqual(["Washout. Dry creek. 600 feet."]);

  await (await startOnScreen()).changeSettings({ alertMode: "sound" });
  killAndRelaunch();
  await drive(420, 0);
  expect([phone.tones.at(-1), phone.spoken.length]).toEqual(["danger", 1]);
});

test("a kill inside the radius repeats no alert, and the recording comes back paused, said aloud once", async () => {
  const app = await withWashout();
  await app.startRecording();
  await phone.lock();
  await drive(-600, -100);
  killAndRelaunch();
  await drive(-100, 0);
  killAndRelaunch();
  await drive(0, 100);
  expect(phone.spoken).toEqual([WASHOUT, "The app was closed. Recording is paused."]);

  const { recording } = (await startOnScreen()).useRideStore.getState();
  expect(recording).toMatchObject({ status: "paused", interruption: "killed", figures: { points: 25 } });
});

test("with speech dead, each hazard still gets its tone and the task still returns", async () => {
  const app = await withWashout();
  await app.saveWaypoint(app.newWaypoint({ ...north(90), category: "speedLimit" }));
  await app.startAlertsOnly();
  killAndRelaunch();
  device.speech = "hangs";
  await drive(-400, -180);
  await phone.finishSound();
  await drive(-180, 0);
  expect(phone.tones).toEqual(["danger-lead-in", "speed-limit"]);
});

test("a late batch is recorded whole, and announces the delay and no hazard long passed", async () => {
  const app = await withWashout();
  await app.startRecording();
  await phone.lock();
  await drive(-600, -400);
  await phone.deliver(Array.from({ length: 60 }, (_, i) => ({ ...north(-380 + 20 * i), speedMps: 20 })));
  await phone.playOut();
  expect(phone.spoken).toEqual(["Alerts are delayed. Charge the phone, or keep the screen on."]);
  expect(app.useRideStore.getState()).toMatchObject({
    live: { delayed: true },
    recording: { figures: { points: 70 } },
  });
});

test("a delivery with no position is the chance to say that GPS is lost", async () => {
  await (await withWashout()).startAlertsOnly();
  await phone.lock();
  await drive(-900, -800);
  await phone.pass(21_000);
  await (isAndroid ? phone.deliver({ ...north(0), accuracyM: 2000 }) : phone.deliverError());
  await phone.playOut();
  await drive(-500, -400);
  expect(phone.spoken).toEqual(["GPS lost", "GPS back"]);
});

test("a track takes no altitude from the screen's feed, which iOS measures from another zero", async () => {
  const app = await startOnScreen();
  await app.setMapWatched(true);
  await drive(0, 60);
  expect(app.useRideStore.getState().live.fix?.altM).toBeNull();
  await app.startRecording();
  await drive(60, 120);
  expect(app.useRideStore.getState().recording?.figures.altM).toBe(900);
});

test("a full disk is said aloud, and alerts carry on", async () => {
  const app = await withWashout();
  await app.startRecording();
  await phone.lock();
  device.diskFull = true;
  await drive(-600, 0);
  expect(phone.spoken).toEqual(["The ride can't be saved. Free some space on the phone.", WASHOUT]);
  device.diskFull = false;
  expect((await app.saveRecording({ name: "Whole", notes: "" })).pointCount).toBe(30);
});

describe("with no ride started", () => {
  test("a moving rider who locks the phone is still warned, and location stops after half an hour at rest", async () => {
    const app = await withWashout();
    expect(phone.feeds).toEqual(["watch"]);
    await drive(-700, -600);
    expect([phone.feeds, app.useRideStore.getState().alertsOnly]).toEqual([["task"], "app"]);

    await phone.lock();
    await drive(-600, 500);
    for (let i = 0; i < 31 * 6; i++) await phone.deliver({ ...north(500), at: Date.now() + 10_000 });
    await phone.playOut();
    expect([phone.spoken, phone.feeds]).toEqual([[WASHOUT, "Alerts off"], []]);
  });

  test("a rider who stopped it and then locks the phone hears that alerts are off", async () => {
    const app = await withWashout();
    await drive(-900, -800);
    await app.stopAlertsOnly();
    await drive(-800, -700);
    expect(phone.feeds).toEqual(["watch"]);
    await phone.lock();
    await phone.playOut();
    expect([phone.spoken, phone.feeds]).toEqual([["Alerts off"], []]);
  });

  test("location runs only while the map is watched, when nothing is armed", async () => {
    const app = await startOnScreen();
    expect(phone.feeds).toEqual([]);
    await app.setMapWatched(true);
    await drive(0, 100);
    expect(phone.feeds).toEqual(["watch"]);
    await phone.lock();
    expect([phone.feeds, phone.spoken]).toEqual([[], []]);
  });
});

test("a ride starts in the phone's language, and a headless start speaks the one that the rider chose", async () => {
  device.locale = "fr-FR";
  const app = await withWashout();
  await app.startAlertsOnly();
  const notification = () => [...device.registeredTasks.values()][0].foregroundService?.notificationTitle;
  expect(notification()).toBe("Sortie en cours");

  await app.changeSettings({ language: "de" });
  await phone.settle();
  expect(notification()).toBe("Fahrt läuft");
  killAndRelaunch();
  await drive(-600, 0);
  expect(phone.spoken).toEqual(["Auswaschung. Dry creek. 200 Meter."]);
});

test("a track is followed when the phone is locked while it is still being made ready", async () => {
  const app = await startOnScreen();
  const points = Array.from({ length: 3000 }, (_, i) => north(i)).map((it) => `<trkpt lat="${it.lat}" lon="${it.lon}"/>`);
  const gpx = Buffer.from(`<gpx><trk><trkseg>${points.join("")}</trkseg></trk></gpx>`);
  const content = await jest.requireActual("@/lib/gpx/read-gpx").readGpx(gpx, "long.gpx");
  await app.addImport(content, "long.gpx");

  // Each step seems to use up its slice of time, so the work waits on a timer, and none runs.
  let clockMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (clockMs += 100));
  const following = app.followTrail(app.useLibraryStore.getState().trails[0].id);
  await phone.settle();
  expect([phone.feeds, app.useRideStore.getState().live.followed]).toEqual([["task"], null]);

  await phone.lock();
  await following;
  await drive(0, 100);
  expect(app.useRideStore.getState().live.progress?.doneM).toBeCloseTo(100, 0);
});
