import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PillTabBar } from "@/components/navigation/pill-tab-bar";
import { Icon } from "@/components/ui/icon";
import { useMapStore } from "@/store/map-store";
import type { IconName } from "@/types/icon";

function tab(title: string, chosen: IconName, idle: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size, color }) => <Icon name={focused ? chosen : idle} size={size} color={String(color)} />,
  };
}

export default function MainTabs(): ReactElement {
  const { t } = useTranslation();
  // On the map, the Route sheet takes the bar's place.
  const planning = useMapStore((map) => map.pin !== null);
  return (
    <Tabs
      tabBar={(bar) => !(planning && bar.state.index === 0) && <PillTabBar {...bar} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" options={tab(t("common.tabs.map"), "map", "map-outline")} />
      <Tabs.Screen name="library" options={tab(t("common.tabs.library"), "albums", "albums-outline")} />
      <Tabs.Screen name="group" options={tab(t("group.title"), "people", "people-outline")} />
      <Tabs.Screen name="settings" options={tab(t("settings.title"), "settings", "settings-outline")} />
    </Tabs>
  );
}
