export interface Probe {
  spoken: string[];
  /** File names without folder, hash or extension. */
  played: string[];
  /** Open position watches. */
  watches: Set<number>;
  /** The last position that a watch was given. */
  delivered: { lat: number; lon: number; at: number } | null;
  /** Moves the page's clock on to this time, if it is not already past it. */
  skipTo(epochMs: number): void;
}

declare global {
  interface Window {
    probe: Probe;
  }
}

/** Runs in the page before the app does, so it can use nothing from outside itself. */
export function installProbe(): void {
  // Fixes are stamped by a clock that tests can skip on, so an hour's ride takes seconds. It survives a reload.
  const realNow = Date.now;
  let skippedMs = Number(sessionStorage.getItem("skippedMs"));
  Date.now = () => realNow() + skippedMs;

  const probe: Probe = (window.probe = {
    spoken: [],
    played: [],
    watches: new Set(),
    delivered: null,
    skipTo(epochMs) {
      skippedMs += Math.max(0, epochMs - Date.now());
      sessionStorage.setItem("skippedMs", String(skippedMs));
    },
  });

  const { geolocation } = navigator;
  const { watchPosition, getCurrentPosition, clearWatch } = Geolocation.prototype;
  const stamp = (position: GeolocationPosition) =>
    Object.defineProperty(position, "timestamp", { value: Date.now(), configurable: true });
  geolocation.getCurrentPosition = (found, ...rest) =>
    getCurrentPosition.call(geolocation, (position) => found(stamp(position)), ...rest);
  geolocation.watchPosition = (found, ...rest) => {
    const deliver: PositionCallback = (position) => {
      const { coords, timestamp } = stamp(position);
      probe.delivered = { lat: coords.latitude, lon: coords.longitude, at: timestamp };
      found(position);
    };
    const id = watchPosition.call(geolocation, deliver, ...rest);
    probe.watches.add(id);
    return id;
  };
  geolocation.clearWatch = (id) => {
    probe.watches.delete(id);
    clearWatch.call(geolocation, id);
  };

  // A headless browser has no voices, so this one speaks at once.
  const voice = { voiceURI: "probe", name: "Probe", lang: "en-GB", localService: true, default: true };
  speechSynthesis.getVoices = () => [voice];
  speechSynthesis.speak = (utterance) => {
    probe.spoken.push(utterance.text);
    for (const type of ["start", "end"]) {
      setTimeout(() => utterance.dispatchEvent(new SpeechSynthesisEvent(type, { utterance })), 20);
    }
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    probe.played.push(/([\w-]+)(\.\w{32})?\.(wav|mp3|m4a)/.exec(decodeURIComponent(this.src))?.[1] ?? this.src);
    return play.call(this);
  };
}
