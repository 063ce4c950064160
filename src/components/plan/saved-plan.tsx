import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { FrostedCard } from "@/components/ui/frosted-card";
import type { RoutePlan } from "@/types/plan";

import { FuelStops } from "./fuel-stops";
import { PlanFigures } from "./plan-figures";

/** A route's plan, as it was when it was saved. */
export function SavedPlan({ plan }: { plan: RoutePlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <FrostedCard>
      <AppText variant="strong">{t(`planning.route.profiles.${plan.profile}`)}</AppText>
      <PlanFigures {...plan} />
      <FuelStops {...plan} />
      <AppText variant="small" tone="muted">
        {t("planning.route.caution")}
      </AppText>
    </FrostedCard>
  );
}
