import { useQuery } from "@tanstack/react-query";

import type { RegionInfo } from "@/lib/api/region";
import { SERVER_URL } from "@/services/backend/address";
import { fetchRegion } from "@/services/backend/region.service";

/** The area that the server has data for. Undefined until it has said. */
export function useRegion(): RegionInfo | undefined {
  return useQuery({ queryKey: ["region"], queryFn: fetchRegion, enabled: SERVER_URL !== null }).data;
}
