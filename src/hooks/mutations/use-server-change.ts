import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { failedWith, refusedInput } from "@/services/backend/backend-error";
import { notifier } from "@/services/notifier";

export type ServerChange<Input = string> = UseMutationResult<void, Error, Input>;

/** A mutation whose failure shows a toast under the title `failure`. */
export function useServerChange<Input = string>(
  failure: string,
  mutationFn: (input: Input) => Promise<void>,
): ServerChange<Input> {
  return useMutation({
    mutationFn,
    onError: (error) => {
      // Being signed out has a toast of its own.
      if (failedWith(error, "signedOut")) return;
      notifier.notify(failure, refusedInput(error) ? undefined : error.message);
    },
  });
}
