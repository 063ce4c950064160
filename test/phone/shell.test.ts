import { setNetwork } from "./fakes/device";
import { openApp } from "./support/open-app";
import { phone } from "./support/phone";
import { drive, north } from "./support/ride";

const settings = () => jest.requireActual("@/store/settings-store").useSettingsStore.getState();

beforeEach(() => phone.reset());

test("an alert still sounds, and the recording grows, after a screen crashes", async () => {
  const app = await openApp();
  const { newWaypoint, saveWaypoint } = jest.requireActual("@/store/library-store");
  const { useRideStore } = jest.requireActual("@/store/ride-store");
  await app.run(() => saveWaypoint(newWaypoint({ ...north(400), name: "Cliff", category: "danger" })));
  for (const label of ["Record", "Start recording"]) await app.press(label);
  await app.run(() => drive(0, 60));

  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  // A hazard with no waypoint makes its card throw. The next fix replaces it.
  await app.run(() => useRideStore.setState({ live: { ...useRideStore.getState().live, hazard: {} } }));
  logged.mockRestore();
  app.screen.getByText(/Your ride carries on/);
  app.screen.getByLabelText("SOS");

  await app.run(() => drive(60, 300));
  expect(phone.spoken).toEqual([expect.stringContaining("Cliff")]);
  const { recording } = useRideStore.getState();
  expect(recording.figures.distanceM).toBeCloseTo(280, -1);

  await app.press("Try again");
  app.screen.getByLabelText("Pause");
});

test("the banner shows for as long as the phone is offline", async () => {
  phone.device.network = "NONE";
  const app = await openApp();
  app.screen.getByText(/^Offline\./);
  await app.run(() => setNetwork("CELLULAR"));
  expect(app.screen.queryByText(/^Offline\./)).toBeNull();
  expect(jest.requireActual("@/store/network-store").useNetworkStore.getState().cellular).toBe(true);
});

test("settings take a decimal comma, refuse what is out of range, and show a failed save", async () => {
  const app = await openApp("/settings");
  for (const label of ["On", "Sound", "Imperial"]) await app.press(label);
  await app.type("Distance from the track", "5");
  await app.press("Save");
  app.screen.getByText(/Enter a distance from 33\sft to 6,562\sft/);
  await app.type("Distance from the track", "100,5");
  await app.press("Save");

  phone.device.diskFull = true;
  await app.press("Metric");
  app.screen.getByText("Couldn't save");
  expect(settings()).toMatchObject({ night: "on", alertMode: "sound", units: "imperial" });
  expect(settings().offTrackM).toBeCloseTo(30.63);
});
