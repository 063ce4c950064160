import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

type App = Awaited<ReturnType<typeof openApp>>;

const GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="38.507" lon="-109.5"><name>Dry creek</name><type>washout</type></wpt>
  <trk><name>Mesa</name><trkseg><trkpt lat="38.5" lon="-109.5"/><trkpt lat="38.53" lon="-109.5"/></trkseg></trk>
</gpx>`;

const rideTo = (app: App, step: number) =>
  app.run(() => phone.deliver({ lat: 38.5 + step * 0.0002, lon: -109.5, speedMps: 22, headingDeg: 1 }));
const mapProps = (app: App) => app.screen.getByTestId("maplibre-map").props;
const sources = (app: App): Record<string, string> =>
  Object.fromEntries(app.screen.getAllByTestId("maplibre-source").map(({ props }) => [props.id, props.data]));

async function followMesa() {
  const app = await openApp("/library");
  phone.pick("mesa.gpx", GPX);
  for (const label of ["Import GPX", "Import 1 file", /^Mesa/, "Follow", "Start following"]) await app.press(label);
  await rideTo(app, 0);
  return app;
}

beforeEach(() => phone.reset());

test("a fix renders the figures and the rider, and leaves the rest of the screen alone", async () => {
  const app = await followMesa();
  await app.press("Record");
  for (const step of [1, 2, 3]) await rideTo(app, step);
  // An element has new props only when what holds it has rendered.
  const before = new Map(app.screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]));
  await rideTo(app, 4);
  const rendered = app.screen.UNSAFE_root.findAll((element) => element.props !== before.get(element));

  expect(rendered.length).toBeGreaterThan(0);
  expect(rendered.length / before.size).toBeLessThan(1 / 3);
  expect(rendered.includes(app.screen.getByTestId("maplibre-map"))).toBe(false);
  expect(rendered.includes(app.screen.getByLabelText("Add a waypoint here"))).toBe(false);
});

describe("the native map", () => {
  test("is sent only the rider and the ends of the lines on a fix", async () => {
    const app = await followMesa();
    await app.press("Record");
    for (const step of [1, 2, 3]) await rideTo(app, step);
    const before = sources(app);
    await rideTo(app, 4);
    const changed = Object.entries(sources(app)).flatMap(([id, data]) => (data === before[id] ? [] : id));
    expect(changed.sort()).toEqual(["followed-rest", "rider", "trace-tail"]);
    expect(before.followed).toContain("LineString");
  });

  test("has every layer that another waits for", async () => {
    const layers = (await openApp()).screen.getAllByTestId("maplibre-layer").map(({ props }) => props);
    const awaited = layers.map(({ afterId }) => afterId);
    expect(new Set(awaited).size).toBe(layers.length);
    expect(awaited.filter((id) => !layers.some((layer) => layer.id === id))).toEqual([undefined]);
  });

  test("keeps up with the rider until it is moved by hand, and rests while the phone is locked", async () => {
    const app = await followMesa();
    const { setStop } = app.screen.UNSAFE_getByType(jest.requireActual("@maplibre/maplibre-react-native").Camera).props
      .ref.current;
    const moved = (nativeEvent: object) => app.run(() => mapProps(app).onRegionWillChange({ nativeEvent }));
    const movesOn = async (step: number) => {
      setStop.mockClear();
      await rideTo(app, step);
      return setStop.mock.calls.map(([{ center }]) => center);
    };
    await app.run(() => {
      for (const view of app.screen.UNSAFE_root.findAll(
        ({ props }) => props.pointerEvents === "box-none" && props.onLayout,
      )) {
        view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } } });
      }
    });
    expect(await movesOn(1)).toEqual([]);

    await app.run(() => mapProps(app).onDidFinishLoadingStyle());
    await moved({ userInteraction: phone.isAndroid, animated: true });
    expect(await movesOn(2)).toEqual([[-109.5, expect.closeTo(38.5004, 6)]]);

    await moved({ userInteraction: true, animated: false });
    expect(await movesOn(3)).toEqual([]);
    await app.press("Recentre");
    expect(await movesOn(4)).toHaveLength(1);

    await app.run(phone.lock);
    expect(await movesOn(5)).toEqual([]);
  });
});

describe("before a ride", () => {
  test("location is explained before the system asks, and “while using” is warned of and can be mended", async () => {
    phone.device.permission = "unasked";
    const app = await openApp();
    await app.press("Record");
    expect(app.screen.getByText(/^Recording needs your position/)).toBeTruthy();
    expect(phone.device.permission).toBe("unasked");

    await app.press("Allow location");
    expect(app.screen.getByText(/^Recording with the screen locked will stop/)).toBeTruthy();
    expect(app.screen.getByLabelText("Start anyway")).toBeTruthy();

    await app.press("Always allow");
    await app.press("Start recording");
    expect(phone.feeds).toEqual(["task"]);
  });

  test("a refusal links to settings, and the check is read again on the way back", async () => {
    phone.device.permission = "denied";
    const app = await openApp();
    const openSettings = jest
      .spyOn(jest.requireActual("react-native").Linking, "openSettings")
      .mockResolvedValue(undefined);
    await app.press("Record");
    expect(app.screen.queryByLabelText(/^Start/)).toBeNull();
    await app.press("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);

    await app.run(phone.lock);
    phone.device.permission = "always";
    await app.run(phone.unlock);
    expect(app.screen.getByLabelText("Start recording")).toBeTruthy();
  });

  test("each fault is listed with its remedy, and the sound can be tested", async () => {
    Object.assign(phone.device, { servicesOn: false, precise: false, batteryRestricted: true, voices: ["de-DE"] });
    const app = await openApp();
    await app.press(/^No alerts armed/);
    for (const remedy of ["Turn on location", "Allow precise location", "Install a voice"]) {
      expect(app.screen.getByLabelText(remedy)).toBeTruthy();
    }
    expect(app.screen.getByText(`${phone.isAndroid ? 4 : 3} things to fix`)).toBeTruthy();
    if (phone.isAndroid) {
      await app.press("Lift battery limits");
      expect(app.screen.getByText("No battery limits")).toBeTruthy();
    }

    await app.press("Test sound");
    await app.run(phone.playOut);
    expect(phone.spoken).toEqual([expect.stringMatching(/^Sound check/)]);
  });
});

test.each([
  ["always", "Alerts live, 1 armed, locked too"],
  ["whileUsing", "Alerts on screen only, 1 armed"],
] as const)("with location allowed %s, the chip says “%s”", async (permission, says) => {
  const app = await followMesa();
  await app.run(phone.lock);
  phone.device.permission = permission;
  await app.run(phone.unlock);
  await rideTo(app, 1);
  expect(app.screen.getByLabelText(says)).toBeTruthy();
});

test("a full disk and late fixes are shown over the map", async () => {
  const app = await followMesa();
  await app.press("Record");
  phone.device.diskFull = true;
  for (const step of [1, 2, 3]) await rideTo(app, step);
  expect(app.screen.getByText("Can't save the ride")).toBeTruthy();

  const stampedFrom = Date.now();
  for (let step = 4; step < 16; step++) {
    const late = { lat: 38.5 + step * 0.0002, lon: -109.5, at: stampedFrom + step * 1000 };
    await app.run(() => phone.deliver(late, { lateMs: 12_000 }));
  }
  expect(app.screen.getByText("Alerts are delayed")).toBeTruthy();
});
