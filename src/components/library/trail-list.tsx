import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";

import { useLibraryStore } from "@/store/library-store";
import type { Trail } from "@/types/library";

import { useOpenKey } from "./use-open-key";
import { useShelfList } from "./use-shelf-list";
import { TrailRow } from "./trail-row";
import { TrailSheet } from "./trail-sheet";

export function TrailList({ kind }: { kind: Trail["kind"] }): ReactElement {
  const all = useLibraryStore((library) => library.trails);
  const trails = useMemo(() => all.filter((trail) => trail.kind === kind), [all, kind]);
  const [openId, setOpenId] = useOpenKey();
  const open = trails.find((trail) => trail.id === openId);
  return (
    <>
      <FlashList
        // A new trail starts the list afresh, at the top where it is.
        key={trails[0]?.id}
        {...useShelfList(kind)}
        data={trails}
        keyExtractor={(trail) => trail.id}
        renderItem={({ item }) => <TrailRow trail={item} onOpen={() => setOpenId(item.id)} />}
      />
      {open && <TrailSheet trail={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
