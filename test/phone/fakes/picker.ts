import { device } from "./device";

export async function takePicked() {
  const assets = device.picked.splice(0).map((file) => ({ ...file, size: device.files.get(file.uri)?.length }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
