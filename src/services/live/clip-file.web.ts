export async function readClipFile(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function writeClipFile(audio: Uint8Array<ArrayBuffer>, mediaType: string): string {
  return URL.createObjectURL(new Blob([audio], { type: mediaType }));
}

export function dropClipFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
