import type { IconName } from "@/types/icon";
import type { WaypointCategory } from "@/types/library";

/** Each colour carries a white icon or white text at 4.5:1 or better. */
export const CATEGORY_LOOK: Record<WaypointCategory, { icon: IconName; color: string }> = {
  danger: { icon: "warning", color: "#c62828" },
  washout: { icon: "water", color: "#c2410c" },
  speedLimit: { icon: "speedometer", color: "#a21c6b" },
  fuel: { icon: "color-fill", color: "#1d63b8" },
  camp: { icon: "bonfire", color: "#2f7a3d" },
  other: { icon: "flag", color: "#6b5e52" },
  voice: { icon: "mic", color: "#6d46b8" },
};
