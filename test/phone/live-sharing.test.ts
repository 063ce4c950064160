import { delayReply, GROUP, server } from "./account-server";
import { setNetwork } from "./fakes/device";
import { FakeSocket } from "./fakes/web-socket";
import { emit, heard, live, MEMBERS_CALL, restartHeadless, startInGroup, withLiveServer } from "./live-server";
import { phone } from "./support/phone";
import { drive, north } from "./support/ride";

const { device } = phone;
const notification = () => [...device.registeredTasks.values()][0].foregroundService;

async function sharing() {
  const app = await startInGroup();
  app.setSharing(true);
  await phone.settle();
  await drive(0, 40);
  live.heard = [];
  return app;
}

async function goOnline() {
  setNetwork("CELLULAR");
  await phone.settle();
}

withLiveServer();

test("nothing is sent until the rider turns sharing on, even during a ride", async () => {
  const app = await startInGroup();
  await app.startRecording();
  await drive(0, 400);
  expect([app.useLiveStore.getState().link, heard("pos")]).toEqual(["open", []]);
});

test("with no ride, a locked phone with frozen timers sends every 5 s", async () => {
  await sharing();
  await phone.lock();
  await drive(40, 1240);
  const sent = heard("pos");
  expect(sent.slice(1).map(({ heardAt }, i) => heardAt - sent[i].heardAt)).toEqual(Array(11).fill(5000));
  expect(sent[11]).toMatchObject({ ...north(1240), at: Date.now() });
  expect(FakeSocket.dialled).toHaveLength(1);
});

test("the notification says what is running, and location stops with the last reason for it", async () => {
  const app = await sharing();
  expect(notification()?.notificationTitle).toBe("Sharing your position");
  await app.startRecording();
  expect(notification()).toEqual({
    notificationTitle: "Ride in progress",
    notificationBody: "Hazard alerts stay on, and your group sees where you are.",
  });
  app.setSharing(false);
  await phone.settle();
  expect(notification()?.notificationBody).toBe("Hazard alerts stay on while the phone is locked.");
  await app.discardRecording();
  expect(phone.feeds).toEqual([]);
});

test("it carries on after a kill, in a headless start", async () => {
  await sharing();
  await restartHeadless();
  await drive(40, 240);
  expect(phone.feeds).toEqual(["task"]);
  expect(live.heard.map(({ type }) => type)).toEqual(["pos", "pos"]);
});

test("a choice that could not be read once stays off at the next start", async () => {
  await sharing();
  const read = device.keyValues.get.bind(device.keyValues);
  let failures = 1;
  device.keyValues.get = (key) => {
    if (key === "sharing" && failures-- > 0) throw new Error("disk I/O error");
    return read(key);
  };
  expect((await restartHeadless()).useLiveStore.getState().sharing).toBe(false);
  expect((await restartHeadless()).useLiveStore.getState().sharing).toBe(false);
});

test("turned off on a full disk, it stays off at the next start", async () => {
  const app = await sharing();
  device.diskFull = true;
  app.setSharing(false);
  await phone.settle();
  expect((await restartHeadless()).useLiveStore.getState().sharing).toBe(false);
  await drive(40, 240);
  expect([heard("pos"), live.notices]).toEqual([[], []]);
});

test("a keychain that refuses at first ends nothing, and a later fix reads it again", async () => {
  await sharing();
  device.keychain.behaviour = "fails";
  await restartHeadless();
  await drive(40, 240);
  expect([phone.feeds, live.heard]).toEqual([["task"], []]);
  device.keychain.behaviour = "works";
  await drive(240, 540);
  expect(heard("pos")).not.toEqual([]);
});

test.each([
  ["the keychain", () => (device.keychain.behaviour = "hangs")],
  ["the socket", () => (live.line = "dead")],
  ["a call", () => (server.delays[MEMBERS_CALL] = new Promise(() => {}))],
])("a hazard is announced and each fix stored while %s hangs", async (_, hang) => {
  const app = await sharing();
  await app.saveWaypoint(app.newWaypoint({ ...north(510), name: "Ditch", category: "danger" }));
  await app.startAlertsOnly();
  hang();
  await restartHeadless();
  await drive(40, 400);
  expect(phone.spoken).toEqual([expect.stringMatching(/^Danger\. Ditch\./)]);
  const { gate } = JSON.parse(Buffer.from(device.files.get("file:///documents/ride/state.json")!).toString()).ride;
  expect(gate.trusted).toMatchObject(north(400));
});

test("offline nothing is queued: the newest position goes as soon as the network is back", async () => {
  await sharing();
  await phone.lock();
  setNetwork("NONE");
  await drive(40, 2040);
  await goOnline();
  expect(live.heard).toEqual([expect.objectContaining({ type: "pos", ...north(2040) })]);
});

test("a fix older than 30 s is not sent on reconnecting", async () => {
  const app = await sharing();
  setNetwork("NONE");
  await phone.pass(31_000);
  await goOnline();
  expect([app.useLiveStore.getState().link, live.heard]).toEqual(["open", []]);
});

test("a preview's positions are never sent", async () => {
  const app = await sharing();
  const { live: view } = app.useRideStore.getState();
  const fix = { ...view.fix!, ...north(9000), at: Date.now() + 5000 };
  app.useRideStore.setState({ preview: { view: { ...view, fix }, speed: 1 } });
  await drive(40, 140);
  expect(live.heard).toEqual([expect.objectContaining(north(140))]);
});

test("turning it off removes the position at once", async () => {
  const app = await sharing();
  app.setSharing(false);
  await drive(40, 240);
  expect(live.heard.map(({ type }) => type)).toEqual(["stop_sharing"]);
  expect(app.useLiveStore.getState().members.ben).toMatchObject({ sharing: false, position: null });
});

test.each([false, true])(
  "turned off while offline, it stops at once and tells the server later (kill: %s)",
  async (kill) => {
    const app = await sharing();
    setNetwork("NONE");
    app.setSharing(false);
    await phone.settle();
    expect([phone.feeds, live.heard]).toEqual([[], []]);
    if (kill) await restartHeadless();
    await goOnline();
    expect(live.heard.map(({ type }) => type)).toEqual(["stop_sharing"]);
  },
);

test.each([
  ["leaveGroup", "DELETE /groups/g1/members/ben token1"],
  ["signOutHere", "POST /auth/signout token1"],
] as const)("%s stops it offline, and a locked ride tells the server later", async (leave, call) => {
  const app = await sharing();
  await app.startRecording();
  setNetwork("NONE");
  await app[leave]();
  await phone.lock();
  expect(app.useLiveStore.getState()).toMatchObject({ sharing: false, link: "off", members: {} });
  await goOnline();
  await drive(40, 340);
  expect(live.heard).toEqual([]);
  expect(server.calls).toContain(call);
});

test("it is off again on returning to the same group, after a restart too", async () => {
  const app = await sharing();
  await app.leaveGroup();
  await app.enterGroup(async () => (server.group = GROUP));
  await phone.settle();
  expect(app.useLiveStore.getState()).toMatchObject({ sharing: false, link: "open" });
  expect((await restartHeadless()).useLiveStore.getState().sharing).toBe(false);
});

test.each(["offline", "connected"])("no position reaches a group joined on another phone while %s", async (how) => {
  const app = await sharing();
  if (how === "offline") setNetwork("NONE");
  server.group = { ...GROUP, id: "g2" };
  server.faults[MEMBERS_CALL] = [403, { error: "notMember" }];
  const release = delayReply("GET /me");
  await (how === "offline" ? goOnline() : emit({ type: "member_left", userId: "ben", removed: false }));
  await drive(40, 240);
  release();
  await drive(240, 440);
  expect([app.useGroupStore.getState().group?.id, app.useLiveStore.getState().sharing]).toEqual(["g2", false]);
  expect(heard("pos")).toEqual([]);
});

describe("with sharing alone keeping a locked phone's alerts on", () => {
  beforeEach(async () => {
    const app = await sharing();
    await app.saveWaypoint(app.newWaypoint({ ...north(1010), name: "Ditch", category: "danger" }));
    await drive(40, 600);
    await app.stopAlertsOnly();
    await phone.lock();
  });

  test("a hazard is announced, and nothing says that alerts are off", async () => {
    await drive(600, 900);
    expect(phone.spoken).toEqual([expect.stringMatching(/^Danger\. Ditch\./)]);
  });

  test("losing the group says that they are off", async () => {
    await emit({ type: "group_closed", groupId: GROUP.id });
    await phone.playOut();
    expect([phone.feeds, phone.spoken]).toEqual([[], ["Alerts off"]]);
  });

  test("losing GPS on the move is said", async () => {
    await phone.pass(21_000);
    await phone.deliverError();
    await phone.playOut();
    expect(phone.spoken).toEqual(["GPS lost"]);
  });

  test("location that iOS reports taken away is said at once", async () => {
    await phone.revoke("servicesOn");
    await phone.playOut();
    expect(phone.spoken).toEqual(phone.isAndroid ? [] : ["Location has stopped"]);
  });
});
