import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TILE_DP } from "@/constants/map";
import { useMembers } from "@/hooks/use-members";
import { columnOfLon, rowOfLat } from "@/lib/corridor/tile-grid";
import { useAccountStore } from "@/store/account-store";
import { useMapStore } from "@/store/map-store";
import { shownRide, useRideStore } from "@/store/ride-store";
import { FIXED_COLORS } from "@/theme/palette";
import type { LatLon } from "@/types/geo";

import { MapMarker } from "./map-marker";

interface MemberMarkerProps extends LatLon {
  name: string;
  /** Null while the position is fresh. */
  staleMin: number | null;
}

/** From this near, a name could lie over the rider's own arrow. */
const CROWDING_DP = 64;

function useCrowdsRider(lat: number, lon: number): boolean {
  const zoom = useMapStore((map) => map.zoom);
  return useRideStore((ride) => {
    const { fix } = shownRide(ride);
    if (!fix) return false;
    const across = columnOfLon(lon, zoom) - columnOfLon(fix.lon, zoom);
    const down = rowOfLat(lat, zoom) - rowOfLat(fix.lat, zoom);
    return Math.hypot(across, down) * TILE_DP < CROWDING_DP;
  });
}

// A view and not a map layer, as a layer's text needs glyphs from the network.
const MemberMarker = memo(function MemberMarker({ name, staleMin, lat, lon }: MemberMarkerProps): ReactElement {
  const { t } = useTranslation();
  const age =
    staleMin !== null &&
    (staleMin < 60
      ? t("live.marker.minutesAgo", { age: staleMin })
      : t("live.marker.hoursAgo", { age: Math.floor(staleMin / 60) }));
  const fill = age ? "bg-stone-600" : "bg-teal-700";
  const crowding = useCrowdsRider(lat, lon);
  return (
    <MapMarker lat={lat} lon={lon}>
      <View accessible role="img" aria-label={age ? `${name}, ${age}` : name} className="items-center">
        {crowding ? (
          <View className={`h-6 min-w-6 items-center justify-center rounded-full border-2 border-white px-0.5 ${fill}`}>
            {age ? (
              <Icon name="time-outline" size={14} color={FIXED_COLORS.onDark} />
            ) : (
              <AppText variant="caption" tone="onDark" allowFontScaling={false}>
                {[...name].slice(0, 2).join("")}
              </AppText>
            )}
          </View>
        ) : (
          <>
            <View className={`flex-row items-center gap-1 rounded-xl border-2 border-white px-2 py-0.5 ${fill}`}>
              <Icon name={age ? "time-outline" : "person"} size={14} color={FIXED_COLORS.onDark} />
              <View className="max-w-28">
                <AppText variant="label" tone="onDark" numberOfLines={1} allowFontScaling={false}>
                  {name}
                </AppText>
                {age && (
                  <AppText variant="caption" tone="onDark" numberOfLines={1} allowFontScaling={false}>
                    {age}
                  </AppText>
                )}
              </View>
            </View>
            <View className={`h-2 w-1 ${fill}`} />
            <View className={`-mt-px h-3 w-3 rounded-full border-2 border-white ${fill}`} />
          </>
        )}
      </View>
    </MapMarker>
  );
});

/** The other members who share their position. A position renders this list and one marker, and nothing else. */
export function MemberMarkers(): ReactElement {
  const ownId = useAccountStore(({ session }) => session?.userId);
  const markers = useMembers().map(({ userId, displayName, position, lastSeenMs, stale }) => {
    if (userId === ownId || !position || lastSeenMs === null) return null;
    const staleMin = stale ? Math.floor(lastSeenMs / 60_000) : null;
    return <MemberMarker key={userId} name={displayName} staleMin={staleMin} lat={position.lat} lon={position.lon} />;
  });
  return <>{markers}</>;
}
