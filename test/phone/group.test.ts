import { GROUP, PHONE, server, SMS_CODE, withAccountServer } from "./account-server";
import { setNetwork } from "./fakes/device";
import { openApp } from "./support/open-app";

type App = Awaited<ReturnType<typeof openApp>>;

async function openSignedIn(path = "/group") {
  await jest.requireActual("@/store/account-store").signInWithCode(PHONE, SMS_CODE);
  return openApp(path);
}

/** The question's button comes after the screen's own. */
async function pressAndConfirm(app: App, label: string, answer = label) {
  const { fireEvent } = jest.requireActual("expo-router/testing-library");
  await app.press(label);
  await app.run(() => fireEvent.press(app.screen.getAllByLabelText(answer).at(-1)));
  await app.run();
}

async function send(app: App, label: string, text: string, button?: string) {
  await app.type(label, text);
  if (button) await app.press(button);
  await app.run();
}

withAccountServer();

test("a build with no server says so on both screens", async () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  const app = await openApp("/group");
  app.screen.getByText("Groups need a server");
  expect(app.screen.queryByLabelText("Sign in")).toBeNull();
  await app.press("Menu");
  await app.press("Account");
  app.screen.getByText("Groups need a server");
  expect(app.screen.queryByLabelText("Phone number")).toBeNull();
});

test("signing in shows each mistake beside its field, asks for a name and returns to Group", async () => {
  server.displayName = "Rider 4821";
  const app = await openApp("/group");
  await app.press("Sign in");
  expect(app.screen.getByLabelText("Phone number").props).toMatchObject({ inputMode: "tel", autoComplete: "tel" });
  await send(app, "Phone number", "074", "Send code");
  app.screen.getByText(/not a full phone number/);

  server.faults["POST /auth/sms/request"] = [502, { error: "smsFailed" }];
  await send(app, "Phone number", PHONE, "Send code");
  app.screen.getByText(/could not send the SMS/);
  server.faults = {};
  await app.press("Send code");
  await app.run();
  await app.press("Change number");
  expect(app.screen.getByLabelText("Phone number").props.value).toBe("+44 7400 123456");
  await app.press("Send code");
  await app.run();

  expect(app.screen.getByLabelText("SMS code").props).toMatchObject({
    inputMode: "numeric",
    autoComplete: "one-time-code",
  });
  await send(app, "SMS code", "999999");
  app.screen.getByText(/That code is wrong/);
  await app.run(() => jest.advanceTimersByTimeAsync(30_000));
  await app.press("Send a new code");
  await app.run();
  expect(server.calls.filter((call) => call === "POST /auth/sms/request")).toHaveLength(4);

  await send(app, "SMS code", "012 345");
  await send(app, "Display name", " Ben ", "Save");
  expect(server.displayName).toBe("Ben");
  expect(app.screen.getPathname()).toBe("/group");
  app.screen.getByLabelText("Create group");
});

test("a join that fails says why, and keeps what was typed", async () => {
  const app = await openSignedIn();
  await send(app, "Join code", "XXX999", "Join");
  app.screen.getByText(/No group has that code/);

  server.faults["POST /groups/join"] = "dropped";
  await send(app, "Join code", " acd 347 ", "Join");
  app.screen.getByText(/can't be reached/);
  expect(app.screen.getByLabelText("Join code").props.value).toBe(" acd 347 ");

  server.faults = {};
  await app.press("Join");
  await app.run();
  app.screen.getByText("ACD347");
  expect(app.screen.queryByLabelText("Close group")).toBeNull();
});

test("the owner shares the code, and the group stays until the server has closed it", async () => {
  const app = await openSignedIn();
  await send(app, "Group name", "Dunes", "Create group");
  const shared = jest.spyOn(jest.requireActual("react-native").Share, "share").mockResolvedValue({});
  await app.press("Share code");
  expect(shared).toHaveBeenCalledWith({ message: "Join “Dunes” in Off Road GPS with the code ACD347" });

  server.faults["DELETE /groups/g1"] = "dropped";
  await pressAndConfirm(app, "Close group");
  app.screen.getByText("Couldn't close the group");
  app.screen.getByText("ACD347");

  server.faults = {};
  await pressAndConfirm(app, "Close group");
  app.screen.getByLabelText("Create group");
  expect(app.screen.queryByText(/no longer in|owner closed/)).toBeNull();
});

test("members show when they were last seen, and who is stale, the owner and the rider", async () => {
  server.group = GROUP;
  const app = await openSignedIn();
  const seen = (userId: string, agoSec: number | null) => {
    const position = agoSec === null ? null : { lat: 31, lon: -5, at: Date.now() - agoSec * 1000 };
    return [userId, { userId, displayName: userId, sharing: position !== null, position }];
  };
  const members = Object.fromEntries([seen("ana", 5), seen("ben", null), seen("cy", 200), seen("di", 7500)]);
  await app.run(() => jest.requireActual("@/store/live-store").useLiveStore.setState({ members }));

  for (const text of ["Owner", "You", "Seen just now", "Not sharing", "Seen 3 min ago", "Seen 2 h ago"]) {
    app.screen.getByText(text);
  }
  expect(app.screen.getAllByText("Stale")).toHaveLength(2);
  expect(app.screen.queryByLabelText(/^Remove/)).toBeNull();
});

test("with no signal a new name fails and is kept, while leaving and signing out work", async () => {
  server.group = GROUP;
  const app = await openSignedIn();
  await app.run(() => setNetwork("NONE"));
  await pressAndConfirm(app, "Leave group");
  app.screen.getByLabelText("Create group");

  await app.press("Menu");
  await app.press("Account");
  await send(app, "Display name", "Benito", "Save");
  app.screen.getByText("Couldn't save");
  app.screen.getByText("Ben");
  expect(app.screen.getByLabelText("Display name").props.value).toBe("Benito");
  await pressAndConfirm(app, "Sign out");
  app.screen.getByLabelText("Phone number");

  await app.run(() => setNetwork("CELLULAR"));
  expect([server.group, server.tokens.size]).toEqual([null, 0]);
});
