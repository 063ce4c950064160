import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RoundButton } from "@/components/ui/round-button";
import { attempt } from "@/hooks/attempt";
import { useMediaUri } from "@/hooks/use-media-uri";
import type { WaypointFields } from "@/lib/waypoint/waypoint-form";
import { openAppSettings } from "@/services/location/access";
import { type PhotoSource, pickPhoto } from "@/services/photo-picker";
import { confirm } from "@/store/dialog-store";

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "gallery", icon: "images-outline" },
] as const;

interface PhotoFieldProps {
  value: WaypointFields["photo"];
  onChange(photo: WaypointFields["photo"]): void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const storedUri = useMediaUri(typeof value === "string" ? value : null);
  const uri = typeof value === "string" ? storedUri : value?.uri;

  async function pick(source: PhotoSource): Promise<void> {
    const picked = await pickPhoto(source);
    if (picked === "cancelled") return;
    if (picked !== "denied") return onChange(picked);
    const wanted = await confirm({
      title: t("waypoints.photo.deniedTitle"),
      body: t("waypoints.photo.deniedBody"),
      action: t("waypoints.photo.openSettings"),
    });
    if (wanted) await openAppSettings();
  }

  return (
    <View className="gap-2">
      <AppText variant="label" tone="muted">
        {t("waypoints.photo.label")}
      </AppText>
      {value !== null && (
        <View className="h-44 items-end overflow-hidden rounded-xl bg-selected p-2">
          <Image source={uri} accessibilityLabel={t("waypoints.photo.label")} style={StyleSheet.absoluteFill} />
          <RoundButton icon="trash-outline" label={t("waypoints.photo.remove")} onPress={() => onChange(null)} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            kind="plain"
            className="grow"
            icon={icon}
            label={t(`waypoints.photo.${source}`)}
            onPress={() => attempt(pick(source), t("waypoints.photo.failed"))}
          />
        ))}
      </View>
    </View>
  );
}
