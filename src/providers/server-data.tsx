import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { useNetworkStore } from "@/store/network-store";
import { keepAccountInStep } from "@/tasks/account-sync";

function newClient(): QueryClient {
  // Off the road a call is more often hopeless than unlucky, so a failure is shown at once and nothing waits.
  const atOnce = { networkMode: "always", retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...atOnce, staleTime: 5 * 60_000, refetchOnWindowFocus: false }, mutations: atOnce },
  });
}

/** Holds what the server has said, and asks again for what is stale or failed when the connection comes back. */
export function ServerData({ children }: PropsWithChildren): ReactElement {
  const [client] = useState(newClient);
  useEffect(() => keepAccountInStep(), []);
  useEffect(
    () =>
      useNetworkStore.subscribe(({ online }, before) => {
        if (online && !before.online) void client.refetchQueries({ type: "active", stale: true });
      }),
    [client],
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
