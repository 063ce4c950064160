import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { usePlaces } from "@/hooks/queries/use-places";
import { usePalette } from "@/hooks/use-palette";
import type { Place } from "@/lib/api/search";
import { useNetworkStore } from "@/store/network-store";
import type { IconName } from "@/types/icon";

const KIND_ICONS: Record<Place["kind"], IconName> = {
  settlement: "home-outline",
  area: "map-outline",
  peak: "triangle-outline",
  pass: "swap-horizontal",
  water: "water-outline",
  fuel: "color-fill-outline",
  camp: "bonfire-outline",
  poi: "location-outline",
  road: "car-outline",
  track: "trail-sign-outline",
};

function PlaceRow({ place, onPick }: { place: Place; onPick(place: Place): void }): ReactElement {
  const { t } = useTranslation();
  const kind = t(`planning.search.kinds.${place.kind}`);
  const detail = place.near ? t("planning.search.near", { kind, place: place.near }) : kind;
  return (
    <Pressable
      role="button"
      aria-label={`${place.name}, ${detail}`}
      onPress={() => onPick(place)}
      className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-hairline bg-surface p-3 active:opacity-70"
    >
      <Icon name={KIND_ICONS[place.kind]} color={usePalette().accent} />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {place.name}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}

export function PlaceResults({ typed, onPick }: { typed: string; onPick(place: Place): void }): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const online = useNetworkStore((network) => network.online);
  const { data: places, error, isFetching, refetch } = usePlaces(typed);
  const explain = (icon: IconName, state: "offline" | "prompt" | "none"): ReactElement => (
    <EmptyState icon={icon} title={t(`planning.search.${state}Title`)} body={t(`planning.search.${state}Body`)} />
  );

  if (!online) return explain("cloud-offline-outline", "offline");
  if (typed.trim() === "") return explain("search", "prompt");
  if (places?.length) {
    return (
      <View className="gap-2">
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} onPick={onPick} />
        ))}
      </View>
    );
  }
  if (error && !isFetching) {
    return (
      <EmptyState icon="alert-circle-outline" title={t("planning.search.failed")} body={error.message}>
        <Button label={t("backend.retry")} onPress={refetch} />
      </EmptyState>
    );
  }
  if (places && !isFetching) return explain("help", "none");
  return <ActivityIndicator size="large" color={accent} aria-label={t("planning.search.searching")} className="p-8" />;
}
