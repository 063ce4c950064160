import type { FlashListProps } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { useLibraryStore } from "@/store/library-store";

export const SHELVES = ["track", "route", "waypoint"] as const;
export type Shelf = (typeof SHELVES)[number];

const ICONS = { track: "trail-sign-outline", route: "git-branch-outline", waypoint: "location-outline" } as const;

/** What the Library's lists have in common. */
export function useShelfList(
  shelf: Shelf,
): Pick<FlashListProps<unknown>, "contentContainerStyle" | "ListEmptyComponent" | "maintainVisibleContentPosition"> {
  const { t } = useTranslation();
  // What could not be read may well be there, so the shelf is not called empty.
  const unsure = useLibraryStore((library) => library.problem !== null);
  return {
    contentContainerStyle: { paddingHorizontal: 16, paddingBottom: useTabBarInset() + 8 },
    // Left on, it would keep a new item at the top out of sight.
    maintainVisibleContentPosition: { disabled: true },
    ListEmptyComponent: unsure ? null : (
      <EmptyState
        icon={ICONS[shelf]}
        title={t(`library.empty.${shelf}.title`)}
        body={t(`library.empty.${shelf}.body`)}
      />
    ),
  };
}
