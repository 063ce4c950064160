import type { LocationAccess } from "./types";

export type { LocationAccess };

// A page has no background level: once allowed, it has all that a browser can give.
const LEVELS: Record<PermissionState, LocationAccess["level"]> = {
  granted: "always",
  denied: "denied",
  prompt: "unasked",
};

/** Safari and Firefox go on saying "prompt" after an answer that holds for this visit only. */
let answer: PermissionState = "prompt";

export async function readLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  const level = LEVELS[state === "prompt" ? answer : state];
  return { level, precise: level === "always", servicesOn: true, canAskAgain: state === "prompt" };
}

export async function askForLocation(): Promise<LocationAccess> {
  answer = await new Promise<PermissionState>((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
      // Only the answer matters. The timeout starts once the rider has given it.
      { maximumAge: Infinity, timeout: 500 },
    );
  });
  return readLocationAccess();
}

export const askForBackgroundLocation = askForLocation;

/** A page can't open the browser's settings. */
export async function openAppSettings(): Promise<void> {}

export const turnOnLocationServices = openAppSettings;
