import { z } from "zod";

import { fromCheckedText, toCheckedText } from "@/lib/library/checked-text";
import { sealJson, unsealJson } from "@/lib/library/sealed-file";
import type { Disk, KeyValues } from "@/services/storage/disk";
import { readWhole, writeWhole } from "@/services/storage/whole-file";
import type { Trail } from "@/types/library";

const FILE = "library/index";
// Version 1 of this row was the index itself. A release that writes it again so voids the file, which it can't update.
const CHANGES_KEY = "trail-index";
const CHANGES_VERSION = 2;
const changesSchema = z.array(z.string());
/** Reading this share of the summaries from their own files costs less than writing the index again. */
const MISSING_SHARE = 0.02;

const byId = (trails: Trail[]): Map<string, Trail> => new Map(trails.map((trail) => [trail.id, trail]));

/**
 * A copy of the trails' summary files that spares start-up reading each one. It may lack a trail, but is never stale:
 * a small row lists those that have changed since, so an edit costs the same however large the library is.
 */
export class TrailIndex {
  private copies = new Map<string, Trail>();

  constructor(
    private readonly disk: Disk,
    private readonly keyValues: KeyValues,
  ) {}

  /** The summaries that are sure to be current. Never rejects. */
  async read(): Promise<Map<string, Trail>> {
    this.copies = byId((await readWhole(this.disk, FILE, unsealJson<Trail[]>).catch(() => null)) ?? []);
    const changed = await this.readChanges().catch(() => null);
    const current = new Map(changed ? this.copies : []);
    for (const id of changed ?? []) current.delete(id);
    return current;
  }

  /** Writes the index if it names a trail that is gone, or lacks too many. `current` is what `read` gave. */
  async catchUp(trails: Trail[], current: Map<string, Trail>): Promise<void> {
    const holdsDeleted = trails.filter(({ id }) => this.copies.has(id)).length < this.copies.size;
    const missing = trails.filter(({ id }) => !current.has(id)).length;
    this.copies = byId(trails);
    if (!holdsDeleted && missing <= trails.length * MISSING_SHARE) return;
    await writeWhole(this.disk, FILE, sealJson(trails));
    await this.writeChanges([]);
  }

  /** Call before a summary file changes. */
  async forget(id: string): Promise<void> {
    const changed = await this.readChanges();
    if (changed && !changed.includes(id)) await this.writeChanges([...changed, id]);
  }

  /** The summary as it was at start-up, for when its own file is lost. */
  lastKnown(id: string): Trail | undefined {
    return this.copies.get(id);
  }

  /** Null when there is no list that can be read, and then no entry is trusted. */
  private async readChanges(): Promise<string[] | null> {
    const text = await this.keyValues.getItem(CHANGES_KEY);
    return fromCheckedText(text ?? "", CHANGES_VERSION, changesSchema)?.value ?? null;
  }

  private writeChanges(ids: string[]): Promise<void> {
    return this.keyValues.setItem(CHANGES_KEY, toCheckedText(CHANGES_VERSION, ids));
  }
}
