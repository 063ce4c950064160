import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { OperatorError } from "../operator-error";
import type { Progress } from "./build-region";

const REPORT_EVERY_MS = 2000;

export async function download(url: string, file: string, progress: Progress): Promise<void> {
  const output = createWriteStream(file);
  const report = (): void => progress(`Downloaded ${(output.bytesWritten / 1e6).toFixed(1)} MB`);
  const reports = setInterval(report, REPORT_EVERY_MS);
  try {
    const { ok, status, body } = await fetch(url);
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    await pipeline(body as unknown as AsyncIterable<Uint8Array>, output);
  } catch (error) {
    const { cause, message } = error as Error;
    throw new OperatorError(`The download failed: ${(cause instanceof Error && cause.message) || message}.`);
  } finally {
    clearInterval(reports);
    output.destroy();
  }
}
