import { connectServer, delayReply, GROUP, PHONE, server, SMS_CODE, withAccountServer } from "./account-server";
import { uninstall } from "./fakes/expo-secure-store";
import { setNetwork } from "./fakes/device";
import { phone } from "./support/phone";

const accounts = (): typeof import("@/store/account-store") => jest.requireActual("@/store/account-store");
const groups = (): typeof import("@/store/group-store") => jest.requireActual("@/store/group-store");
const session = () => accounts().useAccountStore.getState().session;
const group = () => groups().useGroupStore.getState().group;
const join = () =>
  groups().enterGroup(() => jest.requireActual("@/services/backend/group.service").postJoinCode(GROUP.code));
const { device } = phone;

function notices() {
  const titles: string[] = [];
  jest.requireActual("@/services/notifier").receiveNotices(({ title }) => titles.push(title));
  return titles;
}

async function signIn() {
  await accounts().signInWithCode(PHONE, SMS_CODE);
  await phone.settle();
}

/** The new process is locked and has no screen. */
async function restart() {
  await phone.settle();
  phone.killApp();
  connectServer();
  await accounts().loadAccount();
  await phone.settle();
}

async function followNetwork() {
  jest.requireActual("@/store/network-store").followConnection();
  jest.requireActual("@/tasks/account-sync").keepAccountInStep();
  await phone.settle();
}

withAccountServer();
beforeEach(() => void (server.group = GROUP));

describe("the stored session", () => {
  test("is in the keychain only, and comes back with its group on a locked phone with no signal", async () => {
    await signIn();
    expect(device.keychain.items.get("session")).toMatchObject({ accessible: "afterFirstUnlock" });
    expect([...device.keyValues.values(), ...device.files.values()].join()).not.toContain("token1");

    device.network = "NONE";
    await restart();
    expect(session()).toEqual({ token: "token1", userId: "ben", displayName: "Ben", phone: PHONE });
    expect(group()).toEqual(GROUP);

    const { reads } = device.keychain;
    await accounts().loadAccount();
    expect(device.keychain.reads).toBe(reads);
  });

  test("outlives a keychain that can't be read, and is read again when the phone is unlocked", async () => {
    await signIn();
    if (phone.isAndroid) device.keychain.behaviour = "fails";
    else device.keychain.unlockedSinceRestart = false;
    await restart();
    await followNetwork();
    expect(accounts().useAccountStore.getState()).toEqual({ session: null, unreadable: true });

    Object.assign(device.keychain, { behaviour: "works", unlockedSinceRestart: true });
    await phone.unlock();
    expect([session()?.token, group()]).toEqual(["token1", GROUP]);
  });

  test.each(["", "{", "null", '{"version":2,"value":{}}', '{"version":1,"value":{"token":7}}'])(
    "damaged to %j is a sign-out that signing in mends",
    async (text) => {
      await signIn();
      for (const key of ["session", "farewells"])
        device.keychain.items.set(key, { text, accessible: "afterFirstUnlock" });
      await restart();
      expect([session(), group()]).toEqual([null, null]);
      await signIn();
      await restart();
      expect([session()?.token, group()]).toEqual(["token2", GROUP]);
    },
  );

  test.each(["{", JSON.stringify({ version: 1, value: { userId: "cy", group: GROUP, lost: null } })])(
    "stays when the stored group is %s, which the server then gives back",
    async (text) => {
      await signIn();
      device.keyValues.set("group", text);
      await restart();
      expect([session()?.token, group()]).toEqual(["token1", null]);
      await followNetwork();
      expect(group()).toEqual(GROUP);
    },
  );

  test("outlives a reinstall on iOS only", async () => {
    await signIn();
    uninstall();
    await restart();
    await followNetwork();
    expect([session()?.token, group()]).toEqual(phone.isAndroid ? [undefined, null] : ["token1", GROUP]);
  });
});

describe("signing in", () => {
  test("keeps the token when the line drops after the code was used up", async () => {
    server.faults["GET /me"] = "dropped";
    await signIn();
    expect(session()).toMatchObject({ token: "token1", displayName: "" });
    server.faults = {};
    await Promise.all([accounts().refreshDisplayName(), groups().refreshGroup()]);
    expect([session()?.displayName, group()]).toEqual(["Ben", GROUP]);
  });

  test("fails, changing nothing, when the keychain can't keep the token", async () => {
    device.keychain.behaviour = "fails";
    await expect(signIn()).rejects.toThrow();
    expect([session(), group()]).toEqual([null, null]);
  });
});

describe("the token", () => {
  test("goes only with account and group calls", async () => {
    await signIn();
    server.calls = [];
    const { http } = jest.requireActual("@/services/backend/http");
    for (const path of ["/region", "/search", "/members", "/me", "/groups/g1/members"])
      await http.get(path).catch(String);
    await http.post("/auth/sms/request", { phone: PHONE });
    await jest.requireActual("@/services/backend/map-style.service").loadMapStyle("topo", false).catch(String);
    expect(server.calls).toHaveLength(7);
    expect(server.calls.filter((call) => call.includes("token"))).toEqual([
      "GET /me token1",
      "GET /groups/g1/members token1",
    ]);
  });

  test("once refused signs out for good, and says so once", async () => {
    await signIn();
    const told = notices();
    server.tokens.clear();
    await Promise.allSettled([groups().refreshGroup(), accounts().changeDisplayName("B")]);
    expect([session(), group()]).toEqual([null, null]);
    expect(told).toEqual([expect.stringContaining("You were signed out")]);
    await restart();
    expect([session(), group()]).toEqual([null, null]);
  });

  test("is not ended by a refused SMS code, nor by a late 401 for an older token", async () => {
    await signIn();
    server.tokens.clear();
    const release = delayReply("GET /me");
    const late = groups().refreshGroup().catch(String);
    await accounts().signOutHere();
    await signIn();
    const told = notices();
    release();
    await late;
    server.faults["POST /auth/sms/verify"] = [401];
    await expect(signIn()).rejects.toThrow();
    expect([session()?.token, group(), told]).toEqual(["token2", GROUP, []]);
  });
});

describe("leaving and signing out with no signal", () => {
  beforeEach(async () => {
    await signIn();
    await followNetwork();
    setNetwork("NONE");
  });

  test("take effect at once, and reach the server in order when the connection is back", async () => {
    void groups().leaveGroup();
    expect(group()).toBeNull();
    void accounts().signOutHere();
    expect(session()).toBeNull();
    await phone.settle();

    server.calls = [];
    setNetwork("CELLULAR");
    await phone.settle();
    expect(server.calls).toEqual(["DELETE /groups/g1/members/ben token1", "POST /auth/signout token1"]);
    expect([...device.keychain.items.values()].map(({ text }) => text).join()).not.toContain("token1");
  });

  test("reach the server after a kill", async () => {
    await groups().leaveGroup();
    await accounts().signOutHere();
    await restart();
    expect([session(), group(), server.tokens.size]).toEqual([null, null, 1]);
    device.network = "WIFI";
    await restart();
    expect([server.group, server.tokens.size]).toEqual([null, 0]);
  });

  test("a leave holds after a kill, even when the disk was full", async () => {
    device.diskFull = true;
    await groups().leaveGroup();
    await restart();
    expect([session()?.token, group()]).toEqual(["token1", null]);
  });

  test.each(["dropped", "portal", [503]] as const)(
    "a leave is sent again after %j, and holds meanwhile",
    async (fault) => {
      await groups().leaveGroup();
      server.faults["DELETE /groups/g1/members/ben"] = fault as never;
      setNetwork("WIFI");
      await groups().refreshGroup();
      groups().setGroup({ ...GROUP, code: "XYW999" });
      await accounts().signOutHere();
      await signIn();
      expect([group(), server.group]).toEqual([null, GROUP]);

      server.faults = {};
      await jest.advanceTimersByTimeAsync(30_000);
      await phone.settle();
      expect([server.group, [...server.tokens]]).toEqual([null, ["token2"]]);
    },
  );

  test("a leave whose reply was lost does not undo a return to the group", async () => {
    await groups().leaveGroup();
    server.faults["DELETE /groups/g1/members/ben"] = "replyLost";
    setNetwork("WIFI");
    await phone.settle();
    server.faults = {};
    await join();
    await jest.advanceTimersByTimeAsync(60_000);
    expect([group(), server.group]).toEqual([GROUP, GROUP]);
  });
});

describe("a reply that was overtaken", () => {
  beforeEach(signIn);

  async function refreshAround(change: () => Promise<void>) {
    const release = delayReply("GET /me");
    const refreshed = groups().refreshGroup();
    await phone.settle();
    await change();
    await phone.settle();
    release();
    await refreshed;
  }

  test("does not bring back a group that was left, nor take away one that was joined", async () => {
    const told = notices();
    await refreshAround(groups().leaveGroup);
    expect(group()).toBeNull();
    await refreshAround(join);
    expect([group(), told]).toEqual([GROUP, []]);
  });

  test("does not give a group to a rider who has signed out", async () => {
    const release = delayReply("POST /groups/join");
    const joined = join();
    await phone.settle();
    await accounts().signOutHere();
    release();
    await joined;
    expect(group()).toBeNull();
  });
});

test("losing the group while away is told once, and remembered", async () => {
  await signIn();
  const told = notices();
  server.group = null;
  await groups().refreshGroup();
  await groups().refreshGroup();
  expect(told).toEqual(["You are no longer in “Sunday ride”."]);
  await restart();
  expect(groups().useGroupStore.getState()).toEqual({ group: null, lost: { name: "Sunday ride", why: "unknown" } });
});
