import type { RecordKind } from "../records";
import { type Entry, isGone, isUnsynced, type Stored, viewOf } from "./entry";
import { IdMap, IdNumbers, IdSet } from "./idMaps";
import { type Found, UNREADABLE } from "./recordStorage";

/** One kind's records in memory, indexed so that no save or sync has to look through them all. */
export class RecordTable<Kind extends RecordKind> {
  private readonly numbers = new IdNumbers();
  readonly entries = new IdMap<Entry>(this.numbers);
  readonly records = new IdMap<Stored<Kind>>(this.numbers);
  /** The ids of records with a change to send, or whose copy must be fetched. */
  readonly queued = new IdSet(this.numbers);
  readonly unsynced = new IdSet(this.numbers);
  readonly rejected = new IdSet(this.numbers);
  readonly unreadable = new IdSet(this.numbers);
  private listed: Stored<Kind>[] | null = null;

  constructor(private readonly kind: Kind) {}

  /** All records. It returns the same array until one changes. */
  list(): readonly Stored<Kind>[] {
    return (this.listed ??= this.records.values());
  }

  has(id: string): boolean {
    return this.entries.has(id) || this.unreadable.has(id);
  }

  put(id: string, found: Found): void {
    const entry = found === UNREADABLE ? null : found;
    const isDeleted = entry !== null && isGone(entry);
    const record = entry && !isDeleted ? viewOf(this.kind, entry) : null;
    const number = this.numbers.add(id);
    this.entries.put(number, entry);
    this.records.put(number, record);
    this.listed = null;

    const hasChanges = entry !== null && isUnsynced(entry);
    const isRejected = entry?.rejection !== undefined;
    const needsCopy = found === UNREADABLE || entry?.isUnconfirmed === true;
    this.unsynced.put(number, hasChanges);
    this.rejected.put(number, isRejected);
    this.queued.put(number, (hasChanges || needsCopy) && !isRejected);
    this.unreadable.put(number, found !== null && !record && !isDeleted);
  }
}
