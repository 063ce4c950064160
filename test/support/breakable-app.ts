import { setImmediate } from "node:timers/promises";
import { vi } from "vitest";

import { device, newDevice, newProcess } from "../phone/fakes/device";
import { APP_MODULES } from "./held-by-app";
import { installRelease1, RELEASE_1 } from "./release-1-library";
import { spot } from "./test-ride";

const MODULES = [
  ...APP_MODULES,
  "@/hooks/attempt",
  "@/services/notifier",
  "@/store/import-store",
  "@/store/waypoint-edit",
  "@/tasks/ride-control",
];

let starts = 0;

/** Storage is the fake phone's. Location and sound are left out, which makes a start fast enough to sweep. */
function fakePlatform(told: string[]) {
  const idle = async () => {};
  vi.doMock("expo-file-system", () => import("../phone/fakes/expo-file-system"));
  vi.doMock("@react-native-async-storage/async-storage", () => import("../phone/fakes/async-storage"));
  // The same steps give the same ids, so that two runs can be compared.
  let ids = 1000 * ++starts;
  vi.doMock("expo-crypto", () => ({ randomUUID: () => `id-${ids++}` }));
  vi.doMock("@/services/phone-language", () => ({ phoneLanguage: () => "en" }));
  vi.doMock("@/services/app-visibility", () => ({ isOnScreen: () => true, onVisibilityChange: idle }));
  vi.doMock("@/services/audio/announcer", () => ({
    announcer: { announce: (cues) => told.push(...cues.map((cue) => cue.speech?.text() ?? cue.tone)) },
  }));
  vi.doMock("@/tasks/feed", () => ({
    Feed: class {
      keepUp = idle;
      refresh = idle;
    },
  }));
}

/** Ends the process and starts the real stores and tasks. `told` gathers every toast and spoken message. */
export async function restart() {
  vi.useFakeTimers({ now: RELEASE_1.now, toFake: ["Date"] });
  Object.assign(device, { process: newProcess(), beforeWrite: () => {} });
  const told: string[] = [];
  vi.resetModules();
  fakePlatform(told);
  const modules = [];
  for (const name of MODULES) modules.push(await import(name));
  const app = Object.assign({ told }, ...modules);
  app.receiveNotices(({ title, body }) => app.told.push([title, body].join(" ").trim()));
  const loads = [app.bootRide(), app.loadLibrary(), app.loadSosSetup(), app.loadLayers(), app.loadVehicle()];
  await Promise.all(loads.map((load) => app.attempt(load)));
  await setImmediate();
  return app;
}

export function startWithRelease1() {
  Object.assign(device, newDevice());
  installRelease1();
  return restart();
}

/** Gives the call that puts the phone's storage back as it is now. */
export function rememberStorage() {
  const { files, folders, keyValues } = device;
  const copy = (from) => ({
    files: new Map(from.files),
    folders: new Set(from.folders),
    keyValues: new Map(from.keyValues),
  });
  const kept = copy({ files, folders, keyValues });
  const startsSoFar = starts;
  return () => {
    Object.assign(device, newDevice(), copy(kept));
    starts = startsSoFar;
  };
}

/** Runs `work`, and at its nth write kills the app or fills the disk. False when it makes no such write. */
export async function breakAt(write: number, how: "kill" | "full disk", work: () => Promise<unknown>) {
  let writes = 0;
  const killed = new Promise<void>((resolve) => {
    device.beforeWrite = () => {
      if (writes++ !== write) return;
      if (how === "full disk") return void (device.diskFull = true);
      device.process = newProcess();
      resolve();
    };
  });
  await Promise.race([work(), killed]);
  await setImmediate();
  return writes > write;
}

/** Carries the fixture's ride on northwards, one delivery a second. */
export async function rideOn(app, fixes: number, onStored = () => {}) {
  const { session } = await app.liveRide();
  for (let i = 1; i <= fixes; i++) {
    const fix = {
      ...spot(0, 160 + 20 * i),
      at: RELEASE_1.now + 1000 * i,
      accuracyM: 5,
      speedMps: 20,
      headingDeg: 0,
      altM: 900,
    };
    await session.deliver([fix], fix.at);
    onStored();
  }
}
