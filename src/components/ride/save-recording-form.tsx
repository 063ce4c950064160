import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { leaveScreen, Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { attempt } from "@/hooks/attempt";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { writeDate } from "@/services/local-date";
import { notifier } from "@/services/notifier";
import { confirm } from "@/store/dialog-store";
import { useRideStore } from "@/store/ride-store";
import { discardRecording, saveRecording } from "@/tasks/ride-control";

import { RecordingFigureRow } from "./recording-figures";

export function SaveRecordingForm(): ReactElement {
  const { t } = useTranslation();
  // Read once: saving or discarding ends the recording before this screen has closed.
  const [recording] = useState(() => useRideStore.getState().recording);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: t("ride.save.defaultName", { date: writeDate(recording?.startedAt ?? 0) }), notes: "" },
    resolver: zodResolver(
      z.object({ name: z.string().trim().min(1, t("ride.save.nameNeeded")), notes: z.string().trim() }),
    ),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const finish = (): void => {
    allowLeaving();
    leaveScreen();
  };

  const save = handleSubmit(async (fields) => {
    if (!(await attempt(saveRecording(fields), t("common.saveFailed")))) return;
    notifier.notify(t("ride.save.saved"), fields.name);
    finish();
  });
  const discard = async (): Promise<void> => {
    const sure = await confirm({
      title: t("ride.save.discardTitle"),
      body: t("ride.save.discardBody"),
      action: t("ride.save.discardAction"),
      destructive: true,
    });
    if (sure && (await attempt(discardRecording()))) finish();
  };
  const discardButton = (
    <Button
      large
      kind="danger"
      icon="trash-outline"
      label={t("ride.save.discard")}
      disabled={formState.isSubmitting}
      onPress={discard}
    />
  );

  if (!recording?.figures.points) {
    const reason = recording ? "empty" : "none";
    return (
      <Screen back title={t("ride.save.title")}>
        <EmptyState icon="analytics" title={t(`ride.save.${reason}Title`)} body={t(`ride.save.${reason}Body`)}>
          <Button large label={t("ride.save.toMap")} onPress={leaveScreen} />
          {recording && discardButton}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      back
      title={t("ride.save.title")}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {discardButton}
          <Button
            large
            className="grow"
            icon="checkmark"
            label={t("common.save")}
            busy={formState.isSubmitting}
            onPress={save}
          />
        </View>
      }
    >
      <View className="gap-3 rounded-2xl border border-hairline bg-on-gold p-4">
        <RecordingFigureRow names={["distance", "ascent"]} figures={recording.figures} />
        <RecordingFigureRow names={["elapsed", "moving"]} figures={recording.figures} />
        <RecordingFigureRow names={["maxSpeed", "segments"]} figures={recording.figures} />
      </View>
      {(["name", "notes"] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <TextField
              ref={ref}
              label={t(`ride.save.${name}`)}
              multiline={name === "notes"}
              selectTextOnFocus={name === "name"}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Screen>
  );
}
