import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

type App = Awaited<ReturnType<typeof openApp>>;

const HERE = { lat: 31.2, lon: -5.6 };
const REMINDER = /does not replace emergency services/;
const texts = () => phone.device.composedTexts;
const wait = (app: App, sec: number) => app.run(() => jest.advanceTimersByTimeAsync(sec * 1000));

async function addContact(app: App, name: string, number: string) {
  await app.press("Add a contact");
  await app.type("Name", name);
  await app.type("Phone number", number);
  await app.press("Save");
}

async function openWithContact() {
  const app = await openApp();
  for (const label of ["Menu", "SOS contacts"]) await app.press(label);
  await addContact(app, "Sam", "07700 900123");
  await app.press("Back");
  return app;
}

beforeEach(() => phone.reset());

test("Acceptance check 11: SOS", async () => {
  const app = await openWithContact();
  jest.setSystemTime(Date.UTC(2026, 5, 1, 9));
  await app.run(() => phone.deliver([HERE, HERE]));
  await app.press("SOS");
  app.screen.getByText(REMINDER);
  expect(phone.feeds).toEqual(["watch"]);
  await wait(app, 4);
  await app.run(() => phone.deliver({ lat: 31.2001, lon: -5.6 }));
  expect(texts()).toEqual([]);
  await wait(app, 1);

  expect(texts()).toEqual([
    {
      addresses: ["+447700900123"],
      message:
        "SOS – need help at 31.20010,-5.60000 (±5 m) 2026-06-01 09:00 UTC https://www.openstreetmap.org/?mlat=31.20010&mlon=-5.60000",
    },
  ]);
  app.screen.getByText(/can't tell whether it arrived/);
  await wait(app, 10);
  expect(texts()).toHaveLength(1);
});

test("Cancel, going back and locking the phone each stop the countdown", async () => {
  const app = await openWithContact();
  for (const label of ["SOS", "Back"]) await app.press(label);
  await wait(app, 6);
  for (const label of ["SOS", "Cancel"]) await app.press(label);
  await wait(app, 6);
  for (const label of ["Back", "SOS"]) await app.press(label);
  await app.run(() => phone.lock());
  await wait(app, 6);
  expect(texts()).toEqual([]);
  app.screen.getByText("Cancelled. No message was sent.");
});

test("it sends with no fix ever, and with a coarse old one gives its age", async () => {
  const app = await openWithContact();
  await app.press("SOS");
  await wait(app, 5);
  await app.run(() => phone.deliver({ ...HERE, accuracyM: 2500 }));
  await phone.pass(12 * 60_000);
  await wait(app, 1);
  app.screen.getByText("Last known position, 12 min old");
  await app.press("Send SOS by text");
  expect(texts().map(({ message }) => message)).toEqual([
    expect.stringContaining("unknown position (no GPS fix)"),
    expect.stringMatching(/31\.20000,-5\.60000 \(±2500 m\) .* \(last known, 12 min old\)/),
  ]);

  phone.device.sms = "fails";
  await app.press("Send SOS by text");
  app.screen.getByText(/could not be sent/);
  app.screen.getByText(/^SOS – need help at 31/);
});

test("with no contacts it opens the contacts screen, with the position and a call button that can be changed", async () => {
  const openURL = jest.spyOn(jest.requireActual("react-native").Linking, "openURL").mockResolvedValue(true);
  const app = await openApp();
  await app.run(() => phone.deliver([HERE, HERE]));
  await app.press("SOS");
  await app.run();
  for (const text of ["SOS contacts", REMINDER, /31\.20000,\s-5\.60000/]) app.screen.getByText(text);
  await app.press("Call 999");
  await app.press("Change the emergency number");
  await app.type("Emergency number", "15");
  for (const label of ["Save", "Call 15"]) await app.press(label);
  expect(openURL.mock.calls).toEqual([["tel:999"], ["tel:15"]]);

  await addContact(app, "Sam", "+1 202 555 0123");
  await app.press("Send SOS by text");
  await wait(app, 5);
  expect(texts()).toMatchObject([{ addresses: ["+12025550123"] }]);
});

test("up to five contacts are checked, edited, deleted and kept", async () => {
  const app = await openApp("/sos-contacts");
  for (const n of [1, 2, 3, 4, 5]) await addContact(app, `Rider ${n}`, `07700 90012${n}`);
  expect(app.screen.queryByLabelText("Add a contact")).toBeNull();

  await app.press("Edit Rider 1");
  for (const [number, answer] of [
    ["0770", /not a full phone number/],
    ["+44 7700 900122", /already a contact/],
    ["0033 6 39 98 12 34", "+33 6 39 98 12 34"],
  ] as const) {
    await app.type("Phone number", number);
    await app.press("Save");
    app.screen.getByText(answer);
  }
  await app.press("Edit Rider 2");
  await app.press("Delete this contact");
  await app.press(/^Delete$/);

  phone.killApp();
  await wait(await openApp("/sos"), 5);
  expect(texts()[0].addresses).toEqual(["+33639981234", "+447700900123", "+447700900124", "+447700900125"]);
});
