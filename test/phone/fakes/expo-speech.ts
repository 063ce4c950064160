import { device, isAndroid, modeIsAudible, nativeCalls, type Utterance } from "./device";

const native = nativeCalls();
const own = device.process;

export function speak(text: string, options: Omit<Utterance, "text"> = {}) {
  if (own !== device.process) return;
  device.audioLog.push(`speak ${text}`);
  void native(() => {
    // Only Android ever reports an error.
    if (device.speech === "fails" && isAndroid) options.onError?.(new Error("Speech failed"));
    if (device.speech !== "works") return;
    own.utterances.push({ text, ...options });
    if (isAndroid || modeIsAudible()) device.heard.push({ kind: "speech", what: text });
    options.onStart?.();
  });
}

export function stop() {
  device.audioLog.push("stop speech");
  return native(() => {
    for (const utterance of own.utterances.splice(0)) {
      device.cutOff.push(utterance.text);
      utterance.onStopped?.();
    }
  });
}

export const getAvailableVoicesAsync = () =>
  native(() => (device.speech === "fails" ? [] : device.voices.map((language) => ({ language, name: language }))));
