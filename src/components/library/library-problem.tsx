import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { loadLibrary, useLibraryStore } from "@/store/library-store";

export function LibraryProblem({ problem }: { problem: string }): ReactElement {
  const { t } = useTranslation();
  const retryable = useLibraryStore((library) => library.retryable);
  return (
    <FrostedCard className="mx-4 mb-3 gap-3 p-3">
      <Note kind="error" text={problem} />
      {retryable && <Button kind="plain" icon="refresh" label={t("library.retry")} onPress={loadLibrary} />}
    </FrostedCard>
  );
}
