import { type RouteReply, routeReplySchema, type RouteRequest } from "@/lib/api/route";

import { readReply } from "./backend-error";
import { http } from "./http";

export async function fetchRoute(request: RouteRequest): Promise<RouteReply> {
  return readReply(routeReplySchema, await http.post("/route", request));
}
