import { isAxiosError } from "axios";
import { z } from "zod";

import { backend } from "@/i18n/en/backend";
import { translator } from "@/i18n/translator";

const refusalSchema = z.object({ error: z.string() });

function messageFor(code: string, status: number | null): string {
  const fallback = status === 429 ? "tooManyRequests" : "serverFault";
  const known = Object.hasOwn(backend.errors, code) ? (code as keyof typeof backend.errors) : fallback;
  return translator.t(`backend.errors.${known}`);
}

/** A failed call. Its message is in the rider's language, fit for a toast. */
export class BackendError extends Error {
  /** `code` is the server's own, or "noServer", "unreachable" or "badReply". */
  constructor(
    readonly code: string,
    readonly status: number | null = null,
  ) {
    super(messageFor(code, status));
  }
}

export function failedWith(error: unknown, code: string): boolean {
  return error instanceof BackendError && error.code === code;
}

export function throwBackendError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (!error.response) throw new BackendError("unreachable");
  const { data, status } = error.response;
  const unnamed = status === 401 ? "signedOut" : "serverFault";
  throw new BackendError(refusalSchema.safeParse(data).data?.error ?? unnamed, status);
}

/** A campsite's Wi-Fi answers every call with its sign-in page, so no reply is taken on trust. */
export function readReply<Reply>(schema: z.ZodType<Reply>, { data }: { data: unknown }): Reply {
  const reply = schema.safeParse(data);
  if (!reply.success) throw new BackendError("badReply");
  return reply.data;
}

/** For a call that is answered with no body, so that a sign-in page does not pass for success. */
export function readEmptyReply(reply: { data: unknown }): void {
  readReply(z.union([z.literal(""), z.object({})]).nullish(), reply);
}

/** Whether the server refused what the rider typed, so that the cause belongs beside the field. */
export function refusedInput(error: unknown): boolean {
  return ["badPhone", "wrongCode", "codeExpired", "noSuchGroup", "groupFull"].some((code) => failedWith(error, code));
}
