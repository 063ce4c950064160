import type { Fix } from "@/types/geo";

import { emitAppEvent, setAppState } from "./fakes/device";
import { phone } from "./support/phone";

const { device, isAndroid } = phone;
const NOTICE = { title: "Recording", body: "Alerts are on" };
const HERE = { lat: 38.5, lon: -109.5 };
const androidTest = (name: string, body: () => Promise<void>) => isAndroid && test(name, body);

let source: typeof import("@/services/location/source").locationSource;
let access: typeof import("@/services/location/access");
let deliveries: Fix[][];

function startProcess() {
  source = jest.requireActual("@/services/location/source").locationSource;
  access = jest.requireActual("@/services/location/access");
  deliveries = [];
  source.onDelivery(async (fixes) => void deliveries.push(fixes));
}

beforeEach(() => {
  phone.reset();
  startProcess();
});

describe("fixes", () => {
  beforeEach(() => source.run("background", NOTICE));

  test("come with the phone locked, a batch as one delivery", async () => {
    await phone.lock();
    const fix = { ...HERE, at: Date.now() + 1000, accuracyM: 8, speedMps: 12, headingDeg: 90, altM: -20 };
    await phone.deliver([fix, { ...fix, at: fix.at + 1000 }]);
    expect(deliveries).toEqual([[fix, { ...fix, at: fix.at + 1000 }]]);
    expect(await source.lastKnown()).toEqual(deliveries[0][1]);
  });

  test("have null for what the phone does not know", async () => {
    await phone.deliver([HERE, { ...HERE, speedMps: 0, headingDeg: 0, altM: 0 }]);
    const zero = isAndroid ? null : 0;
    expect(deliveries[0]).toMatchObject([
      { speedMps: null, headingDeg: null, altM: null },
      { speedMps: zero, headingDeg: zero, altM: 0 },
    ]);
  });

  test("with no accuracy, and errors, are empty deliveries", async () => {
    await phone.deliver([0, -1].map((accuracyM) => ({ ...HERE, accuracyM })));
    await phone.deliverError();
    expect(deliveries).toEqual([[], []]);
  });

  test("are asked for every second, parked or not, with nothing deferred", () => {
    expect([...device.registeredTasks.values()]).toEqual([
      {
        accuracy: 6,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        activityType: 4,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: "Recording", notificationBody: "Alerts are on" },
      },
    ]);
  });
});

describe("the feed", () => {
  test("is one at a time, in the order asked", async () => {
    const modes = ["screen", "screen", "background", "background", "screen", "off", "off"] as const;
    const feeds = await Promise.all(modes.map((mode) => source.run(mode, NOTICE).then(() => phone.feeds.join())));
    expect(feeds).toEqual(["watch", "watch", "task", "task", "watch", "", ""]);
    expect(device.taskStarts).toBe(1);
  });

  test("is not restarted by locking and unlocking, and takes a new notice once on screen", async () => {
    await source.run("background", NOTICE);
    await phone.lock();
    await phone.unlock();
    await phone.lock();
    await source.run("background", { ...NOTICE, title: "Following" });
    expect(device.taskStarts).toBe(1);
    await phone.unlock();
    expect([...device.registeredTasks.values()][0].foregroundService?.notificationTitle).toBe("Following");
  });

  test("rejects without permission, and works once it is given", async () => {
    device.permission = "denied";
    await expect(source.run("background", NOTICE)).rejects.toThrow("Not authorized");
    expect(await source.lastKnown()).toBeNull();
    device.permission = "whileUsing";
    await source.run("background", NOTICE);
    expect(phone.feeds).toEqual(["task"]);
  });

  test("on screen starts again after an error ended it", async () => {
    await source.run("screen", NOTICE);
    await phone.deliverError();
    await source.run("screen", NOTICE);
    await phone.deliver(HERE);
    expect(deliveries).toMatchObject([[], [HERE]]);
  });

  test("after a kill delivers headless, and gets its service back when the app is opened", async () => {
    await source.run("background", NOTICE);
    phone.killApp();
    startProcess();
    await phone.deliver(HERE);
    await source.run("background", NOTICE);
    expect([deliveries.length, device.taskStarts, device.process.foregroundService]).toEqual([1, 1, false]);

    await phone.unlock();
    expect([device.taskStarts, device.process.foregroundService]).toEqual([2, isAndroid]);
  });

  test("left registered by a killed process is stopped", async () => {
    await source.run("background", NOTICE);
    phone.killApp();
    startProcess();
    await source.run("off", NOTICE);
    expect(phone.feeds).toEqual([]);
  });

  androidTest("refused in the background starts on return", async () => {
    await phone.lock();
    await expect(source.run("background", NOTICE)).rejects.toThrow("foreground service");
    await phone.unlock();
    expect(device.process.foregroundService).toBe(true);
  });

  androidTest("started with location off delivers once it is switched on from quick settings", async () => {
    device.servicesOn = false;
    await source.run("background", NOTICE);
    device.servicesOn = true;
    emitAppEvent("focus");
    await phone.settle();
    await phone.deliver(HERE);
    expect(deliveries).toHaveLength(1);
  });
});

describe("access", () => {
  test("goes from unasked to while using to always", async () => {
    device.permission = "unasked";
    expect(await access.readLocationAccess()).toMatchObject({ level: "unasked", canAskAgain: true });
    expect(await access.askForLocation()).toMatchObject({ level: "whileUsing", precise: true, canAskAgain: true });
    expect(await access.askForBackgroundLocation()).toMatchObject({ level: "always" });
  });

  test("reports a refusal, a rough position and location switched off", async () => {
    Object.assign(device, { permission: "whileUsing", riderGrants: "whileUsing", precise: false, servicesOn: false });
    expect(await access.askForBackgroundLocation()).toEqual({
      level: "whileUsing",
      precise: false,
      servicesOn: false,
      canAskAgain: false,
    });
    device.permission = "denied";
    expect(await access.askForLocation()).toMatchObject({ level: "denied", canAskAgain: false });
  });

  androidTest("answers only once the app is back on screen, so that a ride can start at once", async () => {
    device.permission = "unasked";
    setAppState("background");
    const started = access.askForLocation().then(() => source.run("background", NOTICE));
    await phone.settle();
    await phone.unlock();
    await started;
    expect(device.process.foregroundService).toBe(true);
  });
});
