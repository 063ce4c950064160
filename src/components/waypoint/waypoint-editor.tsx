import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { FrostedCard } from "@/components/ui/frosted-card";
import { leaveScreen, Screen } from "@/components/ui/screen";
import { ToggleRow } from "@/components/ui/toggle-row";
import { VoiceNotePlayer } from "@/components/voice/voice-note-player";
import { attempt } from "@/hooks/attempt";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useUnits } from "@/hooks/use-units";
import { UNITS_OF } from "@/lib/units/quantity";
import { waypointEditSchema, waypointFields } from "@/lib/waypoint/waypoint-form";
import { saveWaypointEdit } from "@/store/waypoint-edit";
import { trailUnderWay } from "@/tasks/ride-control";
import { playWaypointAlert } from "@/tasks/sound-check";
import type { Waypoint } from "@/types/library";

import { CategoryGrid } from "./category-grid";
import { PhotoField } from "./photo-field";
import { RadiusField } from "./radius-field";

interface WaypointEditorProps {
  title: string;
  original: Waypoint;
  isNew: boolean;
}

export function WaypointEditor({ title, original, isNew }: WaypointEditorProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: waypointFields(original, units),
    resolver: zodResolver(waypointEditSchema(original, units)),
  });
  const [category, alertOn] = useWatch({ control, name: ["category", "alertOn"] });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (edit) => {
    const waypoint = isNew ? { ...edit.waypoint, trackId: await trailUnderWay() } : edit.waypoint;
    if (!(await attempt(saveWaypointEdit({ ...edit, waypoint }), t("common.saveFailed")))) return;
    allowLeaving();
    leaveScreen();
  });
  const play = handleSubmit(({ waypoint }) => playWaypointAlert(waypoint));

  return (
    <Screen
      back
      title={title}
      footer={<Button large icon="checkmark" label={t("common.save")} busy={formState.isSubmitting} onPress={save} />}
    >
      {original.audioFile !== null && <VoiceNotePlayer audioFile={original.audioFile} />}
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <CategoryGrid
            value={field.value}
            onChange={field.onChange}
            offerVoice={original.audioFile !== null || original.category === "voice"}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t("waypoints.editor.name")}
        hint={t("waypoints.editor.nameHint")}
      />
      {category === "speedLimit" && (
        <FormTextField
          control={control}
          name="limit"
          label={t("waypoints.editor.limit")}
          unit={t(`units.short.${UNITS_OF[units].speed}`)}
          inputMode="decimal"
        />
      )}

      <FrostedCard>
        <Controller
          control={control}
          name="alertOn"
          render={({ field }) => (
            <ToggleRow
              label={t("waypoints.editor.alert")}
              hint={t("waypoints.editor.alertHint")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="radius"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <RadiusField
              ref={ref}
              value={value}
              onChange={onChange}
              waypoints={[{ ...original, category, alertOn }]}
              error={fieldState.error?.message}
            />
          )}
        />
        <Button
          kind="plain"
          icon="volume-high-outline"
          label={t("waypoints.editor.play")}
          onPress={() => attempt(play())}
        />
      </FrostedCard>

      <FrostedCard>
        <FormTextField control={control} name="description" label={t("waypoints.editor.description")} multiline />
        <Controller
          control={control}
          name="photo"
          render={({ field }) => <PhotoField value={field.value} onChange={field.onChange} />}
        />
      </FrostedCard>
    </Screen>
  );
}
