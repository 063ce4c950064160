import { phone } from "./support/phone";
import { drive, north, startHeadless, startOnScreen } from "./support/ride";

const { device, isAndroid } = phone;

async function recordingTowardsWashout() {
  phone.reset();
  const app = await startOnScreen();
  await app.saveWaypoint(app.newWaypoint({ ...north(1510), name: "Dry creek", category: "washout" }));
  await app.startRecording();
  await drive(0, 200);
  await phone.lock();
  return app;
}

describe.each(["permission", "precise", "servicesOn"] as const)("with %s taken away in mid-ride", (what) => {
  const killed = isAndroid && what !== "servicesOn";

  test.each(["locked", "unlocked"])("and given back, %s, no point is lost and alerts return", async (state) => {
    await recordingTowardsWashout();
    await phone.revoke(what);
    if (state === "unlocked") await startOnScreen();
    else startHeadless();
    await drive(200, 800);

    await phone.lock();
    phone.grantLocation();
    const app = await startOnScreen();
    expect(app.useRideStore.getState()).toMatchObject({
      feed: "background",
      recording: { interruption: killed ? "killed" : null, figures: { points: 10 } },
    });
    await app.resumeRecording();
    await phone.lock();
    await phone.playOut();
    await drive(800, 1400);
    expect(phone.spoken.filter((words) => words.startsWith("Washout"))).toHaveLength(1);
    expect((await app.saveRecording({ name: "Whole", notes: "" })).pointCount).toBe(40);
  });
});

// Android tells a locked app nothing of either.
if (!isAndroid) {
  test.each(["permission", "servicesOn"] as const)("losing %s while locked is said at once, and once", async (what) => {
    await recordingTowardsWashout();
    await phone.revoke(what);
    await phone.deliverError();
    await phone.playOut();
    expect(phone.spoken).toEqual(["Location has stopped"]);
  });
}

test("a locked phone says so when it gets only approximate positions", async () => {
  await recordingTowardsWashout();
  await phone.revoke("precise");
  startHeadless();
  await drive(200, 800);
  expect(phone.spoken.at(-1)).toBe("GPS lost");
});

test("Record, tapped before the location for Follow has started, records", async () => {
  phone.reset();
  const app = await startOnScreen();
  const { record } = jest.requireActual("@/hooks/use-start-ride").useStartRide();
  const { locationSource } = jest.requireActual("@/services/location/source");
  jest.spyOn(locationSource, "run").mockReturnValue(new Promise(() => {}));
  void app.followTrail((await app.addSample()).id);
  await phone.settle();
  expect([app.useRideStore.getState().live.followed !== null, device.taskStarts]).toEqual([true, 0]);

  void record();
  await phone.settle();
  expect(app.useRideStore.getState().recording?.status).toBe("recording");
});
