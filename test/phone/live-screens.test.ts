import { PHONE, server, SMS_CODE } from "./account-server";
import { emit, emitClip, live, withLiveServer } from "./live-server";
import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

const HOUR_MS = 3600_000;

async function openInGroup(path: string) {
  await jest.requireActual("@/store/account-store").signInWithCode(PHONE, SMS_CODE);
  const app = await openApp(path);
  await app.run();
  return app;
}

withLiveServer();

test("a marker moves alone, goes stale in words after 2 min and hides after 24 h, by the server's clock", async () => {
  live.clockAheadMs = -5 * HOUR_MS;
  const app = await openInGroup("/");
  const anaAt = (lat: number) =>
    app.run(() => emit({ type: "member_pos", userId: "ana", lat, lon: -5, at: Date.now() + live.clockAheadMs }));
  const others = () => app.screen.getAllByTestId(/maplibre-(map|source)/).map(({ props }) => props);
  const wait = async (ms: number) => {
    await app.run(() => phone.pass(ms));
    await app.run(() => jest.advanceTimersByTimeAsync(5000));
  };

  await anaAt(31);
  const before = others();
  await anaAt(32);
  expect(app.screen.getByTestId("maplibre-marker").props.lngLat).toEqual([-5, 32]);
  expect(others().filter((props, i) => props !== before[i])).toEqual([]);

  await wait(110_000);
  app.screen.getByLabelText("Ana");
  await wait(5000);
  await wait(0);
  app.screen.getByText("2 min ago");
  await wait(23 * HOUR_MS);
  app.screen.getByLabelText("Ana, 23 h ago");
  await wait(HOUR_MS);
  expect(app.screen.queryByTestId("maplibre-marker")).toBeNull();
});

test.each([
  ["held", "pressIn", "pressOut"],
  ["pressed twice by TalkBack", "press", "press"],
  ["pressed twice by VoiceOver", "accessibilityTap", "accessibilityTap"],
])("the map's talk button sends one clip when %s", async (_, start, end) => {
  const app = await openInGroup("/");
  const { fireEvent } = jest.requireActual("expo-router/testing-library");
  await app.run(() => fireEvent(app.screen.getByLabelText("Hold to talk"), start));
  await app.run(() => phone.pass(2000));
  await app.run(() => fireEvent(app.screen.getByLabelText("Send the message"), end));
  // A touch ends in a press too, which must not open the microphone again.
  if (end === "pressOut") await app.press("Hold to talk");
  expect([live.uploads.length, phone.device.process.recorders.size]).toEqual([1, 0]);
});

test("the map shows who is talking, and has no talk button once the group is gone", async () => {
  const app = await openInGroup("/");
  await app.run(() => emitClip("story"));
  app.screen.getByText("Ana is talking");
  server.group = null;
  await app.run(() => emit({ type: "group_closed", groupId: "g1" }));
  expect([app.screen.queryByLabelText("Hold to talk"), app.screen.queryByText("Ana is talking")]).toEqual([null, null]);
});

test.each([
  ["whileUsing", true, ["task"]],
  ["denied", false, []],
] as const)("sharing explains before it asks for location, and follows the answer: %s", async (answer, on, feeds) => {
  Object.assign(phone.device, { permission: "unasked", riderGrants: answer });
  const app = await openInGroup("/group");
  await app.press("Share my position");
  app.screen.getByText(/^Sharing needs your position/);
  expect(phone.device.permission).toBe("unasked");
  await app.press("Allow location");
  expect(jest.requireActual("@/store/live-store").useLiveStore.getState().sharing).toBe(on);
  expect([phone.feeds, app.screen.queryByLabelText("Open settings") === null]).toEqual([feeds, on]);
});
