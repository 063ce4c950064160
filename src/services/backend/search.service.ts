import { type Place, searchReplySchema } from "@/lib/api/search";

import { readReply } from "./backend-error";
import { http } from "./http";

export async function searchPlaces(q: string, signal: AbortSignal): Promise<Place[]> {
  return readReply(searchReplySchema, await http.get("/search", { params: { q }, signal }));
}
