import type { LocationObject, LocationTaskOptions } from "expo-location";

import { newKeychain } from "./keychain";
import { newMapStorage } from "./map-storage";

export const isAndroid = process.env.EXPO_OS === "android";

export interface Playing {
  name: string;
  loop: boolean;
  pause(): void;
  progress(): void;
  finish(): void;
}

export interface Utterance {
  text: string;
  language?: string;
  onStart?(): void;
  onDone?(): void;
  onStopped?(): void;
  onError?(error: Error): void;
}

export interface AudioMode {
  playsInSilentMode: boolean;
  shouldPlayInBackground: boolean;
  interruptionMode: string;
  allowsRecording: boolean;
}

type Task = (body: { data: unknown; error: unknown }) => Promise<unknown>;
type Behaviour = "works" | "fails" | "hangs";

/** What dies with the app's process. */
export function newProcess() {
  return {
    tasks: new Map<string, Task>(),
    watches: new Set<{ onLocation(location: LocationObject): void; onError?(reason: string): void }>(),
    appStateListeners: new Set<{ type: string; listener(state?: string): void }>(),
    networkListeners: new Set<() => void>(),
    foregroundService: false,
    /** Android: false once the task was started with location switched off. */
    requestingLocation: true,
    audioMode: {
      playsInSilentMode: isAndroid,
      shouldPlayInBackground: false,
      interruptionMode: "mixWithOthers",
      allowsRecording: false,
    } as AudioMode,
    /** iOS: the session is active. Android: players are allowed to play. */
    audioActive: isAndroid,
    playing: new Set<Playing>(),
    unreleasedPlayers: 0,
    utterances: [] as Utterance[],
    /** The recorders that have the microphone open. */
    recorders: new Set<{ progress(): void; halt(): void }>(),
  };
}

export function newDevice() {
  return {
    process: newProcess(),
    appState: "active" as "active" | "inactive" | "background",

    permission: "always" as "unasked" | "denied" | "whileUsing" | "always",
    /** The most that the rider grants when asked. */
    riderGrants: "always" as "denied" | "whileUsing" | "always",
    backgroundAsked: false,
    precise: true,
    servicesOn: true,
    batteryRestricted: false,
    registeredTasks: new Map<string, LocationTaskOptions>(),
    taskStarts: 0,
    lastLocation: null as LocationObject | null,

    silentSwitch: false,
    /** How the calls that set the mode and activate audio behave. */
    audioSession: "works" as Behaviour,
    /** "refuses" throws from play(), as iOS does during a call. */
    players: "works" as Behaviour | "refuses",
    speech: "works" as Behaviour,
    voices: ["en-GB"],
    /** Every audio call, in order. */
    audioLog: [] as string[],
    /** The tones and words that came out of the speaker, in order. */
    heard: [] as { kind: "tone" | "speech"; what: string }[],
    /** Sounds and speech that were stopped before their end. */
    cutOff: [] as string[],
    vibrations: [] as (number | number[])[],

    files: new Map<string, Uint8Array>(),
    folders: new Set(["file:///documents", "file:///cache"]),
    diskFull: false,
    /** Runs before each change to a file or a stored value, and may kill the process or fill the disk. */
    beforeWrite: () => {},
    /** How much of a write reaches the file when a kill or a full disk cuts it short. */
    tornShare: 0.5,
    keyValues: new Map<string, string>(),
    /** How AsyncStorage behaves. */
    keyValueStore: "works" as Behaviour,
    keychain: newKeychain(),
    mapStorage: newMapStorage(),

    network: "WIFI" as "WIFI" | "CELLULAR" | "NONE",
    vpn: false,
    microphone: "works" as "works" | "denied" | "busy",
    /** What the rider does in the composer, or why it does not open. */
    sms: "sent" as "sent" | "cancelled" | "unavailable" | "fails",
    composedTexts: [] as { addresses: string[]; message: string }[],

    locale: "en-GB",
    /** What the next picker returns. None is Cancel. */
    picked: [] as { name: string; uri: string }[],
    /** The last URL that the system opened the app with. */
    linkingUrl: null as string | null,
    sharedIn: [] as { value: string; shareType: "file" | "text" | "url"; name?: string; refusesName?: boolean }[],
    sharedOut: [] as { uri: string; mimeType?: string; text: string }[],
    linksContacted: [] as string[],
    cameraAllowed: true,
    intents: [] as { action: string; data?: string }[],
  };
}

const holder = globalThis as { fakeDevice?: ReturnType<typeof newDevice> };

/** The phone behind every fake. It is global so that it outlives the modules that a kill drops. */
export const device = (holder.fakeDevice ??= newDevice());

export const never = () => new Promise<never>(() => {});

/**
 * Call as a fake loads. Gives a wrapper for asynchronous native calls: each takes effect a moment later, in order,
 * and one from a process that has been killed does nothing and never answers.
 */
export function nativeCalls() {
  const owner = device.process;
  return <Result>(effect: () => Result | Promise<Result>): Promise<Result> =>
    Promise.resolve().then(() => (owner === device.process ? effect() : never()));
}

export function behave<Result>(behaviour: Behaviour, effect: () => Result): Result | Promise<never> {
  if (behaviour === "fails") throw new Error("The native call failed");
  return behaviour === "hangs" ? never() : effect();
}

export function setAppState(state: typeof device.appState) {
  device.appState = state;
  emitAppEvent("change", state);
}

export function setNetwork(network: typeof device.network) {
  device.network = network;
  for (const listener of [...device.process.networkListeners]) listener();
}

export function emitAppEvent(type: string, state?: string) {
  for (const entry of [...device.process.appStateListeners]) if (entry.type === type) entry.listener(state);
}

/** Whether the mode lets the app be heard as the phone now is. */
export function modeIsAudible() {
  const { playsInSilentMode, shouldPlayInBackground } = device.process.audioMode;
  return (playsInSilentMode || !device.silentSwitch) && (shouldPlayInBackground || device.appState !== "background");
}
