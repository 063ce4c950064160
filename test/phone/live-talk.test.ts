import { delayReply, PHONE, server, SMS_CODE } from "./account-server";
import { emitClip, live, restartHeadless, startInGroup, UPLOAD_CALL, withLiveServer } from "./live-server";
import { phone } from "./support/phone";
import { north } from "./support/ride";

type App = Awaited<ReturnType<typeof startInGroup>>;

const { device } = phone;
const cached = () => [...device.files.keys()].filter((uri) => uri.startsWith("file:///cache/"));
/** The clips that are sounding, by their audio. */
const playing = () => [...device.process.playing].flatMap(({ name }) => device.files.get(name)?.toString() ?? []);

async function talk(app: App, ms: number) {
  void app.startTalking();
  await phone.settle();
  await phone.pass(ms);
  app.stopTalking();
  await phone.settle();
}

withLiveServer();

describe("clips that arrive", () => {
  test("play locked, one at a time, in order of arrival and not of download, and leave no file", async () => {
    const { useLiveStore } = await startInGroup();
    await phone.lock();
    const release = delayReply("GET /groups/g1/clips/first");
    await emitClip("first");
    await emitClip("own", "ben");
    await emitClip("elsewhere", "ana", "g2");
    await emitClip("second", "cy");
    expect(playing()).toEqual([]);
    release();
    await phone.settle();
    expect([playing(), useLiveStore.getState().talkerId]).toEqual([["first"], "ana"]);
    await phone.finishSound();
    expect([playing(), useLiveStore.getState().talkerId]).toEqual([["second"], "cy"]);
    await phone.playOut();
    expect(phone.tones).toEqual(Array(2).fill(expect.stringMatching(/\.m4a$/)));
    expect([cached(), useLiveStore.getState().talkerId]).toEqual([[], null]);
  });

  test("play after a headless start, which clears away the file that the kill left", async () => {
    await startInGroup();
    await emitClip("cut short");
    await restartHeadless();
    await emitClip("next");
    expect([playing(), cached().length]).toEqual([["next"], 1]);
  });

  test("go on after one that can't be fetched, and say whose it was", async () => {
    await startInGroup();
    server.faults["GET /groups/g1/clips/lost"] = "dropped";
    await emitClip("lost");
    await emitClip("next");
    expect([playing(), live.notices]).toEqual([["next"], ["Couldn't play a message from Ana"]]);
  });

  test("go on after one that the phone pauses for good, with no fix to notice it", async () => {
    const { useLiveStore } = await startInGroup();
    await emitClip("story");
    await emitClip("next");
    // A headset that is taken off pauses every player, and sends no event.
    for (const sound of [...device.process.playing]) sound.pause();
    await jest.advanceTimersByTimeAsync(11_000);
    expect([phone.feeds, playing(), live.notices]).toEqual([[], ["next"], ["Couldn't play a message from Ana"]]);
    await phone.playOut();
    expect([useLiveStore.getState().talkerId, phone.musicDucked]).toEqual([null, false]);
  });

  test("give way to a hazard, and resume", async () => {
    const app = await startInGroup();
    await app.saveWaypoint(app.newWaypoint({ ...north(250), name: "Ditch", category: "danger" }));
    await app.startAlertsOnly();
    await phone.lock();
    await emitClip("story");
    for (const metres of [0, 20, 40, 60]) await phone.deliver({ ...north(metres), speedMps: 20, headingDeg: 1 });
    expect([playing(), phone.tones[1]]).toEqual([[], "danger-lead-in"]);
    await phone.finishSound();
    await phone.finishSpeech();
    expect([phone.spoken, playing()]).toEqual([[expect.stringMatching(/^Danger\. Ditch\./)], ["story"]]);
  });

  test("stop on mute, those that wait too, and mute is remembered", async () => {
    const app = await startInGroup();
    await emitClip("playing");
    await emitClip("waiting");
    await app.setMuted(true);
    await phone.settle();
    expect([playing(), cached(), live.notices]).toEqual([[], [], []]);

    const again = await restartHeadless();
    await emitClip("missed");
    await again.setMuted(false);
    await emitClip("heard");
    expect([playing(), phone.tones.length]).toEqual([["heard"], 2]);
  });

  test("stop on leaving, and not when a voice note is stopped", async () => {
    const app = await startInGroup();
    await emitClip("story");
    jest.requireActual("@/services/audio/announcer").announcer.stopClips();
    await phone.settle();
    expect(playing()).toEqual(["story"]);
    await app.leaveGroup();
    await phone.settle();
    expect(playing()).toEqual([]);
  });
});

describe("talking", () => {
  test("uploads the clip and deletes it, and a clip that arrives meanwhile waits", async () => {
    const app = await startInGroup();
    void app.startTalking();
    await phone.settle();
    await emitClip("reply");
    expect(playing()).toEqual([]);
    await talk(app, 3000);
    expect(live.uploads).toEqual([{ durationSec: 3, audio: btoa("3 s of speech") }]);
    expect(playing()).toEqual(["reply"]);
    await phone.playOut();
    expect([cached(), live.notices]).toEqual([[], []]);
  });

  test("ends by itself at 30 s", async () => {
    void (await startInGroup()).startTalking();
    await phone.settle();
    await phone.pass(31_000);
    expect(live.uploads).toEqual([{ durationSec: 30, audio: btoa("30 s of speech") }]);
  });

  test("gives up, with no fix to notice it, when the phone never switches to recording", async () => {
    const app = await startInGroup();
    device.audioSession = "hangs";
    void app.startTalking();
    await jest.advanceTimersByTimeAsync(6000);
    expect([app.useLiveStore.getState().microphone, live.notices]).toEqual(["idle", ["Your message was not sent"]]);
  });

  test("drops a clip that still waits its turn when another sign-in has taken over", async () => {
    const app = await startInGroup();
    const release = delayReply(UPLOAD_CALL);
    await talk(app, 2000);
    await talk(app, 3000);
    await app.signOutHere();
    await app.signInWithCode(PHONE, SMS_CODE);
    release();
    await phone.settle();
    expect(live.uploads).toMatchObject([{ durationSec: 2 }]);
  });

  test("sends nothing for a knock on the button", async () => {
    await talk(await startInGroup(), 200);
    expect([live.uploads, live.notices, cached()]).toEqual([[], ["Hold the button while you talk"], []]);
  });

  test.each([
    ["the line drops", () => (server.faults[UPLOAD_CALL] = "dropped")],
    ["the server refuses", () => (server.faults[UPLOAD_CALL] = [429, { error: "tooManyTries" }])],
    ["the microphone is not allowed", () => (device.microphone = "denied")],
  ])("says so, in writing and aloud, when %s", async (_, fail) => {
    const app = await startInGroup();
    fail();
    await talk(app, 2000);
    await phone.playOut();
    expect([live.notices, phone.spoken]).toEqual(Array(2).fill(["Your message was not sent"]));
    expect(cached()).toEqual([]);
    expect(app.useLiveStore.getState()).toMatchObject({ microphone: "idle", clipsSending: 0 });
  });
});
