import { type RegionInfo, regionInfoSchema } from "@/lib/api/region";

import { readReply } from "./backend-error";
import { http } from "./http";

export async function fetchRegion(): Promise<RegionInfo> {
  return readReply(regionInfoSchema, await http.get("/region"));
}
