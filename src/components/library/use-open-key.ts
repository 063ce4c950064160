import { useEffect, useState } from "react";

import { useImportStore } from "@/store/import-store";

/** Which item's sheet is open. It closes when files arrive from another app, as iOS shows only one sheet at a time. */
export function useOpenKey(): [string | null, (key: string | null) => void] {
  const [key, setKey] = useState<string | null>(null);
  useEffect(() => useImportStore.subscribe(({ phase }) => phase === "reading" && setKey(null)), []);
  return [key, setKey];
}
