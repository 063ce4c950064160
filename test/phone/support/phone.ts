import { setImmediate } from "node:timers/promises";

import type { LocationObject } from "expo-location";

import type { Fix, LatLon } from "@/types/geo";

import { device, isAndroid, newDevice, newProcess, setAppState } from "../fakes/device";

/** Left out or null, a value is sent as the platform sends an unknown one. `at` defaults to a second from now. */
export type Position = LatLon & Partial<Fix>;

const UNKNOWN = isAndroid ? 0 : -1;
const APPROXIMATE_M = 2000;

function nativeLocation(position: Position, defaultAt: number): LocationObject {
  const { lat, lon, at = defaultAt, accuracyM = 5, speedMps, headingDeg, altM = null } = position;
  return {
    timestamp: at,
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      speed: speedMps ?? UNKNOWN,
      heading: headingDeg ?? UNKNOWN,
      altitude: altM ?? 0,
      altitudeAccuracy: altM === null ? UNKNOWN : 4,
    },
  };
}

/** Lets every promise that needs no timer run. */
async function settle() {
  await setImmediate();
  await setImmediate();
}

/** Throws when the task fails, or is left waiting on a timer or on audio. */
async function runTasks(body: { data: unknown; error: unknown }) {
  for (const name of [...device.registeredTasks.keys()]) {
    const task = device.process.tasks.get(name);
    if (!task) {
      device.registeredTasks.delete(name);
      continue;
    }
    const outcome = await Promise.race([task(body), settle().then(() => "waiting")]);
    if (outcome === "waiting" && device.keyValueStore !== "hangs") throw new Error("The location task did not return");
  }
}

const playingOnce = () => [...device.process.playing].find((sound) => !sound.loop);
const heard = (kind: string) => device.heard.filter((entry) => entry.kind === kind).map(({ what }) => what);

/** Drives the fake phone. Switches (permission, speech, diskFull…) and logs are on `phone.device`. */
export const phone = {
  device,
  isAndroid,
  settle,

  /** A new phone: unlocked, location allowed, nothing stored, timers frozen. `require` the app's modules after it. */
  reset(now = Date.UTC(2026, 5, 1, 9)) {
    jest.useFakeTimers({ now, doNotFake: ["nextTick", "queueMicrotask"] });
    Object.assign(device, newDevice());
    jest.resetModules();
  },

  /** Ends the process. Files, AsyncStorage and the task's registration stay; the next `require` starts headless. */
  killApp() {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    device.process = newProcess();
    device.appState = "background";
    jest.resetModules();
  },

  async lock() {
    if (!isAndroid) setAppState("inactive");
    setAppState("background");
    await settle();
  },

  async unlock() {
    setAppState("active");
    await settle();
  },

  /** Moves the clock and runs no timer. Players and recorders move on, as they do natively. */
  async pass(ms: number) {
    jest.setSystemTime(Date.now() + ms);
    for (const sound of [...device.process.playing, ...device.process.recorders]) sound.progress();
    await settle();
  },

  /** Which feeds are asking the phone for positions. */
  get feeds() {
    return [...[...device.process.watches].map(() => "watch"), ...[...device.registeredTasks].map(() => "task")];
  },

  /** One delivery to whichever feed runs. The clock first moves on to the last fix's time, plus `lateMs`. */
  async deliver(positions: Position | Position[], { lateMs = 0 } = {}) {
    const locations = [positions].flat().map((each, index) => nativeLocation(each, Date.now() + 1000 * (index + 1)));
    jest.setSystemTime(Math.max(Date.now(), ...locations.map(({ timestamp }) => timestamp + lateMs)));
    if (!device.servicesOn || device.permission === "denied") return;
    if (!device.precise) for (const { coords } of locations) coords.accuracy = APPROXIMATE_M;
    device.lastLocation = locations[locations.length - 1];
    if (device.appState !== "background") {
      for (const watch of [...device.process.watches]) locations.forEach((location) => watch.onLocation(location));
    }
    if (device.process.requestingLocation) await runTasks({ data: { locations }, error: null });
    await settle();
  },

  /** iOS reports a location error to the task with no locations, and ends a watch with it. */
  async deliverError() {
    for (const watch of [...device.process.watches]) watch.onError?.("Location unavailable");
    await runTasks({ data: null, error: { code: 0, message: "kCLErrorDomain error 0" } });
    await settle();
  },

  /** Takes location away in the phone's settings. Android ends the process for a permission; iOS tells the task. */
  async revoke(what: "permission" | "precise" | "servicesOn") {
    Object.assign(device, { [what]: what === "permission" ? "denied" : false });
    if (isAndroid && what !== "servicesOn") phone.killApp();
    if (!isAndroid && what !== "precise") await phone.deliverError();
  },

  grantLocation() {
    Object.assign(device, { permission: "always", precise: true, servicesOn: true });
  },

  /** Ends the tone, clip or closing silence that is playing. */
  async finishSound() {
    await settle();
    const sound = playingOnce();
    if (!sound) throw new Error("No sound is playing");
    sound.finish();
    await settle();
  },

  async finishSpeech() {
    await settle();
    const utterance = device.process.utterances.shift();
    if (!utterance) throw new Error("Nothing is being spoken");
    utterance.onDone?.();
    await settle();
  },

  /** Lets each sound and phrase end in turn, until nothing plays. The clock stands still. */
  async playOut() {
    await settle();
    while (playingOnce() || device.process.utterances.length > 0) {
      await (playingOnce() ? phone.finishSound() : phone.finishSpeech());
    }
  },

  /** The names of the tones heard, such as "danger" or "danger-lead-in", and the URIs of clips. */
  get tones() {
    return heard("tone");
  },

  get spoken() {
    return heard("speech");
  },

  get musicDucked() {
    const { audioMode, audioActive, playing } = device.process;
    return audioMode.interruptionMode === "duckOthers" && (isAndroid ? playing.size > 0 : audioActive);
  },

  /** Makes the next document or image picker return this file. */
  pick(name: string, content: string | Uint8Array) {
    const uri = isAndroid ? `content://documents/${encodeURIComponent(name)}` : `file:///cache/${name}`;
    device.files.set(uri, Buffer.from(content));
    device.picked.push({ name, uri });
  },
};
