import { device } from "./device";
import { takePicked } from "./picker";

export const launchImageLibraryAsync = takePicked;

export async function requestCameraPermissionsAsync() {
  const granted = device.cameraAllowed;
  return { granted, status: granted ? "granted" : "denied", canAskAgain: granted };
}

export async function launchCameraAsync() {
  if (!device.cameraAllowed) throw new Error("Missing camera permission");
  return takePicked();
}
