import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { styleUrl } from "@/services/backend/map-style.service";
import { useLibraryStore } from "@/store/library-store";
import { useOfflineStore } from "@/store/offline-store";
import type { Trail } from "@/types/library";
import { BASE_MAPS } from "@/types/settings";

import { CorridorSheet } from "./corridor-sheet";
import { StoredCorridors } from "./stored-corridors";
import { TrailChoice } from "./trail-choice";

function NothingToChoose({ hasMap }: { hasMap: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!hasMap) {
    return <EmptyState icon="cloud-offline-outline" title={t("offline.noMap")} body={t("planning.layers.noMap")} />;
  }
  return (
    <EmptyState icon="cloud-download-outline" title={t("offline.noTrails")} body={t("offline.noTrailsBody")}>
      <Button label={t("offline.toLibrary")} onPress={() => router.dismissTo("/library")} />
    </EmptyState>
  );
}

/** The stored corridors, and under them the trails to make one from. */
export function OfflineScreen({ trailId }: { trailId?: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Trail>>(null);
  const [chosenId, setChosenId] = useState(trailId);
  const hasMap = BASE_MAPS.some((style) => styleUrl(style, false));
  const library = useLibraryStore(({ trails }) => trails);
  const trails = hasMap ? library : [];
  const chosen = trails.find(({ id }) => id === chosenId);
  const anyStored = useOfflineStore(({ corridors, list }) => corridors.length > 0 || list === "failed");

  return (
    <Screen back scroll={false} title={t("offline.title")}>
      <FlashList
        ref={list}
        data={trails}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 + bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {(anyStored || trails.length > 0) && <StoredCorridors />}
            {trails.length > 0 && (
              <AppText role="heading" variant="strong" className="pt-2">
                {t("offline.choose")}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={<NothingToChoose hasMap={hasMap} />}
        renderItem={({ item }) => <TrailChoice trail={item} onChoose={() => setChosenId(item.id)} />}
      />
      {chosen && (
        <CorridorSheet
          trail={chosen}
          onClose={() => setChosenId(undefined)}
          onOrdered={() => {
            setChosenId(undefined);
            list.current?.scrollToOffset({ offset: 0 });
          }}
        />
      )}
    </Screen>
  );
}
