import type { RecordKind } from "../records";
import { type Entry, isGone, isUnsynced, type Stored, viewOf } from "./entry";
import { type Found, UNREADABLE } from "./recordStorage";

/** One kind's records in memory, indexed so that no save or sync has to look through them all. */
export class RecordTable<Kind extends RecordKind> {
  readonly entries = new Map<string, Entry>();
  readonly records = new Map<string, Stored<Kind>>();
  /** The ids of records with a change to send, or whose copy must be fetched. */
  readonly queued = new Set<string>();
  readonly unsynced = new Set<string>();
  readonly rejected = new Set<string>();
  readonly unreadable = new Set<string>();
  private listed: Stored<Kind>[] | null = null;

  constructor(private readonly kind: Kind) {}

  /** All records. It returns the same array until one changes. */
  list(): readonly Stored<Kind>[] {
    return (this.listed ??= [...this.records.values()]);
  }

  has(id: string): boolean {
    return this.entries.has(id) || this.unreadable.has(id);
  }

  put(id: string, found: Found): void {
    const entry = found === UNREADABLE ? null : found;
    const isDeleted = entry !== null && isGone(entry);
    const record = entry && !isDeleted ? viewOf(this.kind, entry) : null;
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    this.listed = null;

    const mark = (set: Set<string>, isIn: boolean) => (isIn ? set.add(id) : set.delete(id));
    const hasChanges = entry !== null && isUnsynced(entry);
    const isRejected = entry?.rejection !== undefined;
    const needsCopy = found === UNREADABLE || entry?.isUnconfirmed === true;
    mark(this.unsynced, hasChanges);
    mark(this.rejected, isRejected);
    mark(this.queued, (hasChanges || needsCopy) && !isRejected);
    mark(this.unreadable, found !== null && !record && !isDeleted);
  }
}
