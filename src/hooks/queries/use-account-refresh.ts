import { useQuery } from "@tanstack/react-query";

import { useInView } from "@/hooks/use-in-view";
import { refreshDisplayName, useAccountStore } from "@/store/account-store";
import { refreshGroup } from "@/store/group-store";

const REFRESHES = { name: refreshDisplayName, group: refreshGroup };

/** Brings the phone's copy up to date each time the screen comes into view. On a failure the copy stays, and this gives the error. */
export function useAccountRefresh(part: keyof typeof REFRESHES): Error | null {
  const userId = useAccountStore((account) => account.session?.userId);
  const inView = useInView();
  return useQuery({
    queryKey: ["account", userId, part],
    queryFn: () => REFRESHES[part]().then(() => null),
    enabled: inView && userId !== undefined,
    staleTime: 0,
  }).error;
}
