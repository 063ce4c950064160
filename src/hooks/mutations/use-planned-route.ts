import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { translator } from "@/i18n/translator";
import type { RouteProfile, RouteRequest } from "@/lib/api/route";
import { type PlannedRoute, plannedRoute } from "@/lib/plan/planned-route";
import { SERVER_URL } from "@/services/backend/address";
import { failedWith } from "@/services/backend/backend-error";
import { fetchRoute } from "@/services/backend/route.service";
import { newId } from "@/services/new-id";
import { notifier } from "@/services/notifier";
import { useNetworkStore } from "@/store/network-store";
import { keepProfile, usePlanStore } from "@/store/plan-store";
import { useRideStore } from "@/store/ride-store";
import type { LatLon } from "@/types/geo";

/** Why no route can be had just now. */
export type Hindrance = "noServer" | "offline" | "noPosition" | "outside";

export interface Planning {
  route: PlannedRoute | null;
  /** The one being asked for, else the route's. */
  profile: RouteProfile;
  finding: boolean;
  hindrance: Hindrance | null;
  plan(profile: RouteProfile): void;
}

/** Plans a route to one destination as soon as it can. A failure leaves the last route and its profile as they were. */
export function usePlannedRoute({ lat, lon }: LatLon): Planning {
  const online = useNetworkStore((network) => network.online);
  const { start, profile } = usePlanStore(useShallow(({ start, profile }) => ({ start, profile })));
  const located = useRideStore((ride) => ride.live.fix !== null);
  const [route, setRoute] = useState<PlannedRoute | null>(null);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (request: RouteRequest) => plannedRoute(newId(), request, await fetchRoute(request)),
  });
  const isRiderOutside = (failure: unknown): boolean => !start && failedWith(failure, "startOutsideData");
  const blocked = !SERVER_URL ? "noServer" : !online ? "offline" : !start && !located ? "noPosition" : null;

  function plan(wanted: RouteProfile): void {
    const from = start ?? useRideStore.getState().live.fix;
    if (blocked || !from) {
      if (!route) keepProfile(wanted);
      return;
    }
    mutate(
      { from: { lat: from.lat, lon: from.lon }, to: { lat, lon }, profile: wanted },
      {
        onSuccess: (found) => {
          setRoute(found);
          keepProfile(wanted);
        },
        onError: (failure) => {
          if (!isRiderOutside(failure)) notifier.notify(translator.t("planning.route.failed"), failure.message);
        },
      },
    );
  }

  const planFirst = useEffectEvent(() => route ?? plan(profile));
  useEffect(() => {
    if (!blocked) planFirst();
  }, [blocked]);

  return {
    route,
    profile: isPending ? variables.profile : profile,
    finding: isPending,
    hindrance: blocked ?? (isRiderOutside(error) ? "outside" : null),
    plan,
  };
}
