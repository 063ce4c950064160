import { translator } from "@/i18n/translator";
import { notifier } from "@/services/notifier";

/** Shows a toast with the cause when the work fails. Never rejects: gives whether it succeeded. */
export async function attempt(work: Promise<unknown>, failure?: string): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    notifier.notify(failure ?? translator.t("common.failed"), error instanceof Error ? error.message : undefined);
    return false;
  }
}
