const DOWNLOAD_START_MS = 60_000;

export async function shareGpx(fileName: string, bytes: Uint8Array): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: "application/gpx+xml" }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
