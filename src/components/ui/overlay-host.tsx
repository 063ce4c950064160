import { type ReactElement, useEffect, useId } from "react";
import { create } from "zustand";

import { DialogHost } from "./dialog-host";
import { ToastHost } from "./toast-host";

const useSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Toasts and dialogs. A sheet covers the app's own host, so each brings another, and only the top one draws. */
export function OverlayHost({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const id = useId();
  useEffect(() => {
    if (!inSheet) return;
    useSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, inSheet]);

  const onTop = useSheets(({ ids }) => ids.at(-1) === (inSheet ? id : undefined));
  if (!onTop) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}
