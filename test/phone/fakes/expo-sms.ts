import { device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();

export const isAvailableAsync = () => native(() => device.sms !== "unavailable");

export const sendSMSAsync = (addresses: string[], message: string) =>
  native(() => {
    if (device.sms === "unavailable" || device.sms === "fails") throw new Error("No messaging application available");
    device.composedTexts.push({ addresses, message });
    // Android can't tell what the rider did in the messaging app.
    return { result: isAndroid ? "unknown" : device.sms };
  });
