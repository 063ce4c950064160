import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { styleQuery } from "@/hooks/queries/use-base-style";
import { translator } from "@/i18n/translator";
import { BackendError, failedWith } from "@/services/backend/backend-error";
import { notifier } from "@/services/notifier";
import { changeLayers } from "@/store/layers-store";
import type { BaseMap } from "@/types/settings";

/** Satellite is chosen only once its style is at hand. With no imagery it fails with "noImagery", and no toast. */
export function useChooseStyle(): UseMutationResult<void, Error, BaseMap> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (style) => {
      if (style === "satellite" && !(await client.fetchQuery(styleQuery(style, false)))) {
        throw new BackendError("noImagery");
      }
      await changeLayers({ style });
    },
    onError: (error) => {
      if (!failedWith(error, "noImagery")) notifier.notify(translator.t("planning.layers.styleFailed"), error.message);
    },
  });
}
