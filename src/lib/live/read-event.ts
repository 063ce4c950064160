import { type ServerEvent, serverEventSchema } from "@/lib/api/socket";

/** Null for anything malformed, and for an event that only a newer app knows. */
export function readEvent(message: unknown): ServerEvent | null {
  if (typeof message !== "string") return null;
  try {
    return serverEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
