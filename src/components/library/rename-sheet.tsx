import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { attempt } from "@/hooks/attempt";
import { confirmDiscard } from "@/hooks/use-leave-guard";

interface RenameSheetProps {
  name: string;
  rename(name: string): Promise<void>;
  onClose(): void;
}

export function RenameSheet({ name, rename, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(name);
  const [tried, setTried] = useState(false);
  const wanted = typed.trim();

  async function save(): Promise<void> {
    setTried(true);
    if (wanted && (await attempt(rename(wanted), t("common.saveFailed")))) onClose();
  }

  async function close(): Promise<void> {
    if (wanted === name || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t("library.rename.action")}
      onClose={close}
      footer={<Button large icon="checkmark" label={t("common.save")} onPress={save} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("library.rename.name")}
        value={typed}
        onChangeText={setTyped}
        returnKeyType="done"
        onSubmitEditing={save}
        error={tried && !wanted ? t("library.rename.empty") : undefined}
      />
    </Sheet>
  );
}
