import { z } from "zod";

import { checksumOfJson } from "./sealed-file";

// The first release wrote no checksum.
const envelopeSchema = z.object({ version: z.number(), value: z.unknown(), checksum: z.number().optional() });

/** A small value as text, with what it takes to notice damage that leaves the JSON valid. */
export function toCheckedText(version: number, value: unknown): string {
  return JSON.stringify({ version, value, checksum: checksumOfJson(value) });
}

/** Null for text that is damaged, or of another version or shape. */
export function fromCheckedText<Value>(
  text: string,
  version: number,
  schema: z.ZodType<Value>,
): { value: Value } | null {
  try {
    const { version: found, value, checksum } = envelopeSchema.parse(JSON.parse(text));
    const whole = found === version && (checksum === undefined || checksum === checksumOfJson(value));
    return whole ? { value: schema.parse(value) } : null;
  } catch {
    return null;
  }
}
