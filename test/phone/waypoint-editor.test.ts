import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

const NEW_WAYPOINT = "/waypoint?lat=38.5&lon=-109.5";

const waypoints = () => jest.requireActual("@/store/library-store").useLibraryStore.getState().waypoints;
const keptPhotos = () => [...phone.device.files.keys()].filter((uri) => /^file:\/\/\/documents\/.*\.jpg$/.test(uri));

beforeEach(() => phone.reset());

test("a photo from the camera is kept only once the waypoint is saved", async () => {
  const app = await openApp(NEW_WAYPOINT);
  phone.pick("rut.jpg", "pixels");
  await app.press("Camera");
  expect(keptPhotos()).toEqual([]);

  await app.press("Save");
  expect(keptPhotos()).toEqual([expect.stringContaining(waypoints()[0].photoFile)]);
});

test("a denied camera is explained, with a way to Settings", async () => {
  phone.device.cameraAllowed = false;
  const app = await openApp(NEW_WAYPOINT);
  await app.press("Camera");
  expect(app.screen.getByText("The camera is off for this app")).toBeTruthy();
  expect(app.screen.getByLabelText("Open Settings")).toBeTruthy();
});

test("a failed save is shown, keeps what was typed, and can be tried again", async () => {
  const app = await openApp(NEW_WAYPOINT);
  await app.type("Name", "Locked gate");
  phone.device.diskFull = true;
  await app.press("Save");
  expect(app.screen.getByText("Couldn't save")).toBeTruthy();
  expect([app.screen.getPathname(), waypoints()]).toEqual(["/waypoint", []]);

  phone.device.diskFull = false;
  await app.press("Save");
  expect([app.screen.getPathname(), waypoints()]).toMatchObject(["/", [{ name: "Locked gate" }]]);
});

test("a link to no place offers no form", async () => {
  const { screen } = await openApp("/waypoint?lat=95&lon=east");
  expect(screen.getByText("No such waypoint")).toBeTruthy();
  expect(screen.queryByLabelText("Save")).toBeNull();
});
