import { openApp } from "./support/open-app";
import { phone } from "./support/phone";
import { drive, north } from "./support/ride";

const library = () => jest.requireActual<typeof import("@/store/library-store")>("@/store/library-store");
const voiceNotes = () =>
  library()
    .useLibraryStore.getState()
    .waypoints.filter(({ category }) => category === "voice");
const audio = () => Buffer.from(phone.device.files.get(`file:///documents/${voiceNotes()[0].audioFile}`)!).toString();

async function openOnTheMove() {
  const app = await openApp();
  await app.run(() => drive(0, 60));
  return app;
}

beforeEach(() => phone.reset());

test("Acceptance check 6: Voice waypoint", async () => {
  const app = await openApp();
  for (const label of ["Record", "Start recording"]) await app.press(label);
  await app.run(() => drive(0, 60));
  await app.press("Voice waypoint");
  await app.run(() => drive(60, 160));
  await app.press("Finish the voice waypoint");

  app.screen.getByText("Voice waypoint saved");
  expect(voiceNotes()).toMatchObject([{ ...north(60), audioFile: expect.stringMatching(/^media\/.+\.m4a$/) }]);
  expect(audio()).toBe("5 s of speech");
  expect(phone.device.heard).toEqual([]);
  expect(phone.device.process.audioMode.allowsRecording).toBe(false);

  for (const label of ["Stop recording", "Save"]) await app.press(label);
  const [{ id, trackId, audioFile }] = voiceNotes();
  expect(trackId).toBe(library().useLibraryStore.getState().trails[0].id);
  await app.run(() => jest.requireActual("expo-router").router.push(`/waypoint?id=${id}`));
  await app.press("Play the voice note");
  expect(phone.tones).toEqual([`file:///documents/${audioFile}`]);
  await app.run(() => phone.playOut());
  app.screen.getByLabelText("Play the voice note");
});

test("a hazard sounds in mid-clip, and the clip runs on to 15 s with no timer", async () => {
  const app = await openOnTheMove();
  const { newWaypoint, saveWaypoint } = library();
  await app.run(() => saveWaypoint(newWaypoint({ ...north(340), name: "Cliff", category: "danger" })));
  await app.press("Voice waypoint");
  await app.run(() => drive(60, 180));
  expect(phone.spoken).toEqual([expect.stringContaining("Cliff")]);
  await app.run(() => phone.pass(30_000));
  expect(audio()).toBe("15 s of speech");
});

test("locking the phone ends the clip and keeps it", async () => {
  const app = await openOnTheMove();
  await app.press("Voice waypoint");
  await app.run(() => phone.pass(3000));
  await app.run(() => phone.lock());
  expect(audio()).toBe("3 s of speech");
});

test("a kill in mid-clip loses only the audio", async () => {
  await (await openOnTheMove()).press("Voice waypoint");
  phone.killApp();
  await library().loadWaypoints();
  expect(voiceNotes()).toMatchObject([{ ...north(60), audioFile: null }]);
});

test("with no fix nothing is saved, and with no microphone the position is", async () => {
  phone.device.microphone = "denied";
  const app = await openApp();
  await app.press("Voice waypoint");
  app.screen.getByText("No position yet");
  expect(voiceNotes()).toEqual([]);

  await app.run(() => drive(0, 60));
  await app.press("Voice waypoint");
  app.screen.getByText("Position saved without audio");
  app.screen.getByText(/The microphone is not allowed/);

  phone.device.microphone = "busy";
  await app.press("Voice waypoint");
  app.screen.getByText("Failed to prepare recorder");
  expect(voiceNotes()).toMatchObject(Array(2).fill({ ...north(60), audioFile: null }));
});
