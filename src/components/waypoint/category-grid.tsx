import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { WAYPOINT_CATEGORIES, type WaypointCategory } from "@/types/library";

import { CategoryBadge } from "./category-badge";

interface CategoryGridProps {
  value: WaypointCategory;
  onChange(category: WaypointCategory): void;
  /** Only a waypoint that was made by voice can be a voice note. */
  offerVoice: boolean;
}

export function CategoryGrid({ value, onChange, offerVoice }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("waypoints.editor.category")} className="flex-row flex-wrap gap-2">
      {WAYPOINT_CATEGORIES.filter((category) => offerVoice || category !== "voice").map((category) => {
        const chosen = category === value;
        const label = category === "other" ? t("waypoints.editor.otherCategory") : t(`waypoints.category.${category}`);
        return (
          <Pressable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(category)}
            className={`grow basis-[30%] items-center gap-1 rounded-2xl active:opacity-70 ${chosen ? "border-2 border-accent bg-gold/25 px-0 py-2" : "border border-hairline bg-surface px-px py-[9px]"}`}
          >
            <CategoryBadge category={category} size={32} />
            <AppText
              variant={chosen ? "label" : "small"}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="max-w-full text-center"
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
