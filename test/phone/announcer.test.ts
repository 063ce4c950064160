import type { Cue } from "@/types/cue";

import { phone } from "./support/phone";

const { device, isAndroid } = phone;
let announcer: typeof import("@/services/audio/announcer").announcer;

function cue(text: string | null, fields: Partial<Cue> = {}): Cue {
  const speech = text === null ? null : { language: "en", text: () => text };
  return { tone: "info", urgent: false, distanceM: () => 100, isDue: () => true, speech, ...fields };
}
const hazard = (text: string | null, fields: Partial<Cue> = {}) =>
  cue(text, { tone: "danger", urgent: true, ...fields });
const onAndroid = (call: string) => (isAndroid ? [call] : []);

async function announce(...cues: Cue[]) {
  announcer.announce(cues);
  await phone.settle();
}

/** Seconds of a locked ride: a tick for each fix, and no timer. */
async function ride(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    await phone.pass(1000);
    announcer.tick(Date.now());
    await phone.settle();
  }
}

beforeEach(async () => {
  phone.reset();
  device.silentSwitch = true;
  await phone.lock();
  ({ announcer } = jest.requireActual("@/services/audio/announcer"));
});

describe("a cue, with the phone locked and silenced", () => {
  test("sets Android's mode only once, as that turns a call's loudspeaker on", async () => {
    for (const name of ["Cliff", "Gate"]) {
      await announce(hazard(name));
      await phone.playOut();
    }
    expect(phone.spoken).toEqual(["Cliff", "Gate"]);
    expect(device.audioLog.filter((call) => call.startsWith("mode"))).toHaveLength(isAndroid ? 1 : 2);
  });

  test("sets the mode, activates, plays the lead-in, speaks, holds for Bluetooth and deactivates", async () => {
    await announce(hazard("Washout. Dry creek. 200 metres."));
    expect(phone.spoken).toEqual([]);
    await phone.playOut();

    expect(device.audioLog).toEqual([
      "mode playback",
      "activate",
      "play danger-lead-in",
      ...onAndroid("loop silence"),
      "speak Washout. Dry creek. 200 metres.",
      "play silence",
      ...onAndroid("pause silence"),
      "deactivate",
    ]);
    expect(phone.tones).toEqual(["danger-lead-in"]);
    expect(phone.spoken).toEqual(["Washout. Dry creek. 200 metres."]);
    expect(device.cutOff).toEqual([]);
    expect([device.process.unreleasedPlayers, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test("asks for the mode and the audio before announce returns", () => {
    announcer.announce([hazard(null)]);
    expect(device.audioLog).toEqual(["mode playback", "activate"]);
  });

  test("without speech plays its full tone, and each kind vibrates in its own way", async () => {
    await announce(...(["danger", "speedLimit", "offTrack", "info"] as const).map((tone) => cue(null, { tone })));
    await phone.playOut();
    expect(phone.tones).toEqual(["danger", "speed-limit", "off-track", "info"]);
    expect(phone.spoken).toEqual([]);
    expect(new Set(device.vibrations.map(String)).size).toBe(4);
  });

  test("keeps music ducked from the tone to the end of the hold", async () => {
    await announce(hazard("Washout."));
    const ducked = [phone.musicDucked];
    for (const finish of [phone.finishSound, phone.finishSpeech, phone.finishSound]) {
      await finish();
      ducked.push(phone.musicDucked);
    }
    expect(ducked).toEqual([true, true, true, false]);
  });

  test("is heard during the hold without waiting for it, and after the audio was given back", async () => {
    await announce(cue(null));
    await phone.finishSound();
    await announce(hazard(null));
    expect(phone.tones).toEqual(["info", "danger"]);
    expect(device.audioLog).not.toContain("deactivate");

    await phone.playOut();
    await announce(hazard(null));
    expect(phone.tones).toEqual(["info", "danger", "danger"]);
  });

  test("takes its words when it is spoken", async () => {
    let metres = 200;
    await announce(hazard(null, { speech: { language: "en", text: () => `${metres} metres.` } }));
    metres = 180;
    await phone.finishSound();
    expect(device.process.utterances).toMatchObject([{ text: "180 metres.", language: "en" }]);
  });
});

describe("several cues", () => {
  test("a hazard waits for the camp site being spoken and for no other", async () => {
    await announce(cue("Camp 1"), cue("Camp 2"), cue("Camp 3"));
    await phone.finishSound();
    await announce(hazard("Cliff", { distanceM: () => 900 }));
    await ride(1);
    await phone.playOut();
    expect(phone.spoken).toEqual(["Camp 1", "Cliff", "Camp 2", "Camp 3"]);
    expect(device.cutOff).toEqual([]);
    expect(device.audioLog.filter((call) => call.endsWith("activate"))).toEqual(["activate", "deactivate"]);
  });

  test("one that was passed while it waited is dropped", async () => {
    let due = true;
    await announce(hazard("Cliff"), cue("Camp", { isDue: () => due }));
    due = false;
    await phone.playOut();
    expect(phone.spoken).toEqual(["Cliff"]);
  });

  test("none due leaves the music alone", async () => {
    await announce(cue("Camp", { isDue: () => false }));
    expect(device.audioLog).toEqual([]);
  });
});

describe("when the platform lets it down", () => {
  test.each(["hangs", "fails"] as const)("speech that %s holds up the next cue briefly, once", async (behaviour) => {
    device.speech = behaviour;
    await announce(hazard("One"), hazard("Two"), hazard("Three"));
    await phone.finishSound();
    if (phone.tones.length === 1) await ride(3);
    expect(phone.tones).toEqual(["danger-lead-in", "danger"]);
    await phone.finishSound();
    await ride(1);
    expect(phone.tones).toEqual(["danger-lead-in", "danger", "danger"]);
  });

  test("speech that comes back is used again", async () => {
    device.speech = "hangs";
    await announce(hazard("One"));
    await phone.finishSound();
    await ride(5);
    device.speech = "works";
    await announce(hazard("Two"), hazard("Three"));
    await phone.playOut();
    expect(phone.spoken).toEqual(["Two", "Three"]);
    expect(phone.tones).toEqual(["danger-lead-in", "danger", "danger-lead-in"]);
  });

  test("speech that starts and never ends gets ample time, and is then stopped", async () => {
    await announce(hazard("Washout. Dry creek. 200 metres."), hazard(null));
    await phone.finishSound();
    await ride(6);
    expect(device.cutOff).toEqual([]);
    await ride(1);
    expect(device.audioLog.slice(-2)).toEqual(["stop speech", "play danger"]);
  });

  test.each(["fails", "refuses", "hangs"] as const)("a player that %s does not stop the words", async (behaviour) => {
    device.players = behaviour;
    await announce(hazard("Cliff"));
    await ride(behaviour === "hangs" ? 3 : 0);
    expect(phone.spoken).toEqual(["Cliff"]);
    expect(device.vibrations).toHaveLength(1);
    await phone.finishSpeech();
    await ride(3);
    expect(device.audioLog.at(-1)).toBe("deactivate");
    expect(device.process.unreleasedPlayers).toBe(0);
  });

  test.each(["fails", "hangs"] as const)("a session call that %s does not stop the tone", async (behaviour) => {
    device.audioSession = behaviour;
    await announce(hazard(null));
    await ride(behaviour === "hangs" ? 1 : 0);
    expect(device.audioLog).toContain("play danger");
  });

  test("a clock that is set back does not put a deadline off", async () => {
    device.players = "hangs";
    await announce(hazard("Cliff"));
    await phone.pass(-3_600_000);
    await ride(4);
    expect(phone.spoken).toEqual(["Cliff"]);
  });

  test("music comes back after dead speech even with no fixes to tick", async () => {
    device.speech = "hangs";
    await announce(hazard("GPS lost"));
    await phone.finishSound();
    // Only Android freezes timers when locked.
    if (isAndroid) await phone.pass(5000);
    else jest.advanceTimersByTime(5000);
    await phone.playOut();
    expect(phone.musicDucked).toBe(false);
  });
});

describe("voice clips", () => {
  test("play in order, one at a time", async () => {
    const finished: string[] = [];
    for (const uri of ["first", "second"]) void announcer.playClip(uri).then(() => finished.push(uri));
    await phone.finishSound();
    expect([phone.tones, finished]).toEqual([["first", "second"], ["first"]]);
    await phone.playOut();
    expect(finished).toEqual(["first", "second"]);
    expect(phone.musicDucked).toBe(false);
  });

  test("pause for an alert and resume on the same player", async () => {
    const played = announcer.playClip("clip");
    await ride(20);
    await announce(hazard("Cliff"));
    expect(device.process.unreleasedPlayers).toBe(isAndroid ? 3 : 2);
    await phone.playOut();
    await played;
    expect(device.audioLog.filter((call) => !call.includes("silence")).slice(2)).toEqual([
      "play clip",
      "pause clip",
      "play danger-lead-in",
      "speak Cliff",
      "play clip",
      "deactivate",
    ]);
  });

  test("stop, playing or waiting, and leave alerts alone", async () => {
    const played = Promise.all([announcer.playClip("first"), announcer.playClip("second")]);
    await phone.settle();
    announcer.stopClips();
    await played;
    await announce(hazard("Cliff"));
    announcer.stopClips();
    await phone.playOut();
    expect(device.heard.map(({ what }) => what)).toEqual(["first", "danger-lead-in", "Cliff"]);
    expect(device.process.unreleasedPlayers).toBe(0);
  });

  test.each(["fails", "hangs"] as const)("one that %s rejects, and the next plays", async (behaviour) => {
    device.players = behaviour;
    const failure = announcer.playClip("broken").catch((error) => error);
    await phone.settle();
    await ride(10);
    expect(await failure).toBeInstanceOf(Error);
    device.players = "works";
    void announcer.playClip("good");
    await phone.settle();
    expect(phone.tones).toEqual(["good"]);
  });
});

describe("recording a clip", () => {
  async function startRecording() {
    let finish = (_uri: string) => {};
    const recorded = announcer.whileRecording(() => new Promise<string>((resolve) => (finish = resolve)));
    await phone.settle();
    return async () => {
      finish("recorded");
      await phone.settle();
      return recorded;
    };
  }
  const sessionCalls = () => device.audioLog.filter((call) => /^mode|activate$/.test(call));

  test("an alert sounds meanwhile, and neither changes the mode nor deactivates", async () => {
    const finish = await startRecording();
    await announce(hazard("Cliff"));
    await phone.playOut();
    expect(phone.spoken).toEqual(["Cliff"]);
    expect(sessionCalls()).toEqual(["mode recording", "activate"]);

    expect(await finish()).toBe("recorded");
    expect(sessionCalls()).toEqual([
      "mode recording",
      "activate",
      ...(isAndroid ? [] : ["mode playback"]),
      "deactivate",
    ]);
  });

  test("ending it does not cut an alert off", async () => {
    const finish = await startRecording();
    await announce(hazard("Cliff"));
    await finish();
    await phone.playOut();
    expect([phone.spoken, device.cutOff, phone.musicDucked]).toEqual([["Cliff"], [], false]);
  });

  test("a playing clip waits until it is over", async () => {
    void announcer.playClip("clip");
    await phone.settle();
    const finish = await startRecording();
    await phone.playOut();
    expect(phone.tones).toEqual(["clip"]);
    await finish();
    expect(phone.tones).toEqual(["clip", "clip"]);
  });

  test("the mode is restored when it fails", async () => {
    await expect(announcer.whileRecording(() => Promise.reject(new Error("No microphone")))).rejects.toThrow("No mic");
    await phone.settle();
    expect([device.process.audioMode.allowsRecording, device.process.audioActive]).toEqual([false, false]);
  });
});
