import { delayReply, GROUP, server } from "./account-server";
import { setNetwork } from "./fakes/device";
import { FakeSocket } from "./fakes/web-socket";
import { emit, live, member, MEMBERS_CALL, openSockets, startInGroup, withLiveServer } from "./live-server";
import { phone } from "./support/phone";
import { drive } from "./support/ride";

const ANA_MOVES = { type: "member_pos", userId: "ana", lat: 31, lon: -5, at: 1 };

async function lockedRide() {
  const app = await startInGroup();
  await app.startRecording();
  await phone.lock();
  return app;
}

withLiveServer();

test("there is no socket without a group, and one over wss with it", async () => {
  server.group = null;
  const app = await startInGroup();
  expect(FakeSocket.dialled).toEqual([]);
  await app.enterGroup(async () => (server.group = GROUP));
  await phone.settle();
  expect(openSockets().map(({ url }) => url)).toEqual(["wss://ride.example/ws?token=token1"]);
  expect(Object.keys(app.useLiveStore.getState().members)).toEqual(["ana", "ben"]);
});

test("malformed and unknown messages change nothing, and the next good one counts", async () => {
  const { useLiveStore } = await startInGroup();
  const before = useLiveStore.getState();
  for (const data of ["", "{", "<html>", new ArrayBuffer(4), undefined]) openSockets()[0].deliver(data);
  await emit(null, [], 7, { type: "fireworks" }, { type: "clip" }, { type: "pong", now: "noon" });
  await emit({ ...ANA_MOVES, lat: 91 }, { ...ANA_MOVES, lon: "5" }, { ...ANA_MOVES, userId: "constructor" });
  expect(useLiveStore.getState()).toBe(before);
  await emit(ANA_MOVES);
  expect(useLiveStore.getState().members.ana.position).toEqual({ lat: 31, lon: -5, at: 1 });
});

test("events that overtake the member list are not undone by it", async () => {
  const { useLiveStore } = await startInGroup();
  const shown = { sharing: true, lastLat: 1, lastLon: 1, lastAt: 1 };
  server.faults[MEMBERS_CALL] = [200, [member("ana", "Ana", shown), member("ben", "Ben")]];
  const release = delayReply(MEMBERS_CALL);
  await emit({ type: "resync" });
  await emit({ type: "member_hidden", userId: "ana" }, { type: "member_joined", userId: "cy", displayName: "Cy" });
  release();
  await phone.settle();
  expect(useLiveStore.getState().members).toMatchObject({ ana: { position: null }, cy: { displayName: "Cy" } });
});

test("a member list that fails is asked for again", async () => {
  const members = server.faults[MEMBERS_CALL];
  server.faults[MEMBERS_CALL] = "dropped";
  const { useLiveStore } = await lockedRide();
  expect(useLiveStore.getState().link).toBe("connecting");
  server.faults[MEMBERS_CALL] = members;
  await drive(0, 320);
  expect(useLiveStore.getState()).toMatchObject({ link: "open", members: { ana: { displayName: "Ana" } } });
});

test.each([
  ["fixes alone", (seconds: number) => drive(0, seconds, 1)],
  ["timers alone", (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000)],
])("it backs off and reconnects on %s", async (_, wait) => {
  const { useLiveStore } = await lockedRide();
  live.line = "refuses";
  openSockets()[0].end();
  await wait(120);
  expect(FakeSocket.dialled.length - 1).toBeGreaterThanOrEqual(7);
  expect(FakeSocket.dialled.length - 1).toBeLessThanOrEqual(12);
  live.line = "works";
  await wait(31);
  await phone.settle();
  expect([useLiveStore.getState().link, openSockets().length]).toEqual(["open", 1]);
});

test("a line that has silently died is noticed within 25 s, and a dial that answers late is closed", async () => {
  const { useLiveStore } = await lockedRide();
  live.line = "dead";
  await drive(0, 500);
  expect([useLiveStore.getState().link, openSockets()]).toEqual(["connecting", []]);
  await drive(500, 540);
  const late = FakeSocket.dialled[1];
  live.line = "works";
  await drive(540, 1040);
  late.accept();
  expect([useLiveStore.getState().link, openSockets()]).toEqual(["open", [FakeSocket.dialled[2]]]);
});

test("a change of network dials again at once", async () => {
  const { useLiveStore } = await lockedRide();
  setNetwork("CELLULAR");
  await phone.settle();
  expect([useLiveStore.getState().link, openSockets()]).toEqual(["open", [FakeSocket.dialled[1]]]);
});

test("close code 4401 signs the rider out, and nothing dials again", async () => {
  const app = await lockedRide();
  openSockets()[0].end(4401);
  await drive(0, 1000);
  expect([app.useAccountStore.getState().session, FakeSocket.dialled.length]).toEqual([null, 1]);
  expect(live.notices).toHaveLength(1);
});

test.each([
  [{ type: "member_left", userId: "ben", removed: true }, "The owner removed you from “Sunday ride”."],
  [{ type: "group_closed", groupId: "g1" }, "The owner closed “Sunday ride”."],
])("%j ends the group and sharing, and says so", async (event, notice) => {
  const app = await startInGroup();
  app.setSharing(true);
  await phone.lock();
  await emit(event);
  expect([app.useGroupStore.getState().group, live.notices]).toEqual([null, [notice]]);
  expect([phone.feeds, openSockets()]).toEqual([[], []]);
});

test("a new join code is followed on the same socket", async () => {
  const app = await startInGroup();
  await emit({ type: "group_changed", group: { ...GROUP, code: "HJK679" } });
  expect([app.useGroupStore.getState().group?.code, FakeSocket.dialled.length]).toEqual(["HJK679", 1]);
});
