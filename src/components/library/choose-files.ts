import { attempt } from "@/hooks/attempt";
import { translator } from "@/i18n/translator";
import { pickGpxFiles } from "@/services/gpx-picker";
import { startImport } from "@/store/import-store";

export function chooseGpxFiles(): void {
  void attempt(pickGpxFiles().then(startImport), translator.t("library.pickFailed"));
}
