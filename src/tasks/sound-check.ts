import { translator } from "@/i18n/translator";
import { messageCue, waypointCue } from "@/lib/alerts/cue";
import { announcer } from "@/services/audio/announcer";
import { useSettingsStore } from "@/store/settings-store";
import type { Waypoint } from "@/types/library";

/** As it will sound on entering the radius. */
export function playWaypointAlert(waypoint: Waypoint): void {
  announcer.announce([waypointCue(waypoint, useSettingsStore.getState(), () => waypoint.alertRadiusM)]);
}

export function playTestSound(): void {
  announcer.announce([messageCue("danger", translator.t("speech.test"), useSettingsStore.getState())]);
}
