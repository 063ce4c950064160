import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PickedPhoto } from "@/lib/waypoint/waypoint-form";

export type PhotoSource = "camera" | "gallery";

const OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 0.6 };

/** The gallery is the system's own picker, which needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | "cancelled" | "denied"> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
  const { assets } = await (source === "camera" ? launchCameraAsync : launchImageLibraryAsync)(OPTIONS);
  if (!assets) return "cancelled";
  const [{ uri }] = assets;
  return { uri, extension: /\.(\w{1,5})$/.exec(uri)?.[1] ?? "jpg" };
}
