import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { FrostedCard } from "@/components/ui/frosted-card";
import { leaveScreen, Screen } from "@/components/ui/screen";
import { attempt } from "@/hooks/attempt";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useUnits } from "@/hooks/use-units";
import { refilledRangeM, usableRangeM, type Vehicle } from "@/lib/fuel/vehicle";
import { vehicleFields, vehicleFormSchema } from "@/lib/fuel/vehicle-form";
import { writeQuantity } from "@/lib/units/format";
import { travelLength, UNITS_OF } from "@/lib/units/quantity";
import { saveVehicle, useVehicleStore } from "@/store/vehicle-store";

function Ranges({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const ranges = [
    [t("planning.vehicle.usable"), usableRangeM(vehicle)],
    [t("planning.vehicle.usableFull"), refilledRangeM(vehicle)],
  ] as const;
  return (
    <FrostedCard className="flex-row gap-3 p-4">
      {ranges.map(([label, metres]) => (
        <View key={label} accessible className="flex-1 justify-between">
          <AppText variant="small" tone="muted">
            {label}
          </AppText>
          <AppText variant="figure">{writeQuantity(travelLength(metres, units))}</AppText>
        </View>
      ))}
    </FrostedCard>
  );
}

export function VehicleForm(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const vehicle = useVehicleStore((store) => store.vehicle);
  const schema = vehicleFormSchema(vehicle, units);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: vehicleFields(vehicle, units),
    resolver: zodResolver(schema),
  });
  const typed = schema.safeParse(useWatch({ control })).data;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (edited) => {
    if (!(await attempt(saveVehicle(edited), t("common.saveFailed")))) return;
    allowLeaving();
    leaveScreen();
  });

  const number = { control, inputMode: "decimal" } as const;
  const percent = { ...number, unit: t("planning.vehicle.percentSign") };
  return (
    <Screen
      back
      title={t("planning.vehicle.title")}
      footer={<Button large icon="checkmark" label={t("common.save")} busy={formState.isSubmitting} onPress={save} />}
    >
      <FormTextField
        {...number}
        name="rangeKm"
        label={t("planning.vehicle.range")}
        hint={t("planning.vehicle.rangeHint")}
        unit={t(`units.short.${UNITS_OF[units].long}`)}
      />
      <FormTextField {...percent} name="fuelPct" label={t("planning.vehicle.fuel")} />
      <FormTextField
        {...percent}
        name="reservePct"
        label={t("planning.vehicle.reserve")}
        hint={t("planning.vehicle.reserveHint")}
      />
      {typed && <Ranges vehicle={typed} />}
    </Screen>
  );
}
