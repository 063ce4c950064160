import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { attempt } from "@/hooks/attempt";
import { useStartRide } from "@/hooks/use-start-ride";
import { useUnits } from "@/hooks/use-units";
import type { PlannedRoute } from "@/lib/plan/planned-route";
import { writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import { notifier } from "@/services/notifier";
import { addRoute } from "@/store/library-store";
import { endPlanning } from "@/store/plan-store";
import type { FuelPlan } from "@/types/plan";

interface RouteActions {
  saved: boolean;
  save(): Promise<void>;
  navigate(): Promise<void>;
  download(): Promise<void>;
}

/** The follower and the corridor both work from the Library, so each action saves the route first. */
export function useRouteActions(route: PlannedRoute | null, fuel: FuelPlan, place?: string): RouteActions {
  const { t } = useTranslation();
  const units = useUnits();
  const { follow } = useStartRide();
  const [stored, setStored] = useState<{ route: PlannedRoute; fuel: FuelPlan } | null>(null);
  const saved = stored?.route === route && stored.fuel === fuel;

  const onceSaved = (next: (trailId: string) => unknown) => async (): Promise<void> => {
    if (!route) return;
    if (!saved) {
      const { id, line, facts, distanceM } = route;
      const name = place
        ? t("planning.route.nameTo", { place })
        : t("planning.route.nameByProfile", {
            profile: t(`planning.route.profiles.${facts.profile}`),
            distance: writeQuantity(travelLength(distanceM, units)),
          });
      const adding = addRoute({ id, name, notes: "", createdAt: Date.now(), line }, { ...facts, ...fuel });
      if (!(await attempt(adding, t("common.saveFailed")))) return;
      setStored({ route, fuel });
    }
    await next(route.id);
  };

  return {
    saved,
    save: onceSaved(() => notifier.notify(t("planning.route.savedNotice"))),
    navigate: onceSaved((trailId) => {
      endPlanning();
      return follow(trailId);
    }),
    download: onceSaved((trailId) => router.push({ pathname: "/offline", params: { trailId } })),
  };
}
