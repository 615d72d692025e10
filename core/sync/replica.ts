import { chunk } from "es-toolkit/array";
import pLimit from "p-limit";
import type { Address } from "../api/sync";
import { RECORD_ID, RECORD_KINDS, type RecordKind } from "../records";
import { tabulate } from "../util/collections";
import type { Entry } from "./entry";
import type { EntryWrite, RecordStorage } from "./recordStorage";
import { RecordTable } from "./table";

/** How many records are read or written at once: few enough not to hold up the screen or a catch. */
const BATCH = { read: 200, write: 200 };

/** A change to one record's entry. */
export interface Revision extends Address, Pick<EntryWrite, "isNew"> {
  /** Returns the same entry to leave it alone, or null to remove it. */
  revise(entry: Entry | null): Entry | null;
}

type Tables = { [Kind in RecordKind]: RecordTable<Kind> };

/** A phone's copy of an account's records. Memory shows only what the disk already holds. */
export class Replica {
  readonly tables = tabulate(RECORD_KINDS, (kind) => new RecordTable(kind)) as Tables;
  isLoaded = false;
  private loading: Promise<void> | null = null;
  private readonly inTurn = pLimit(1);

  constructor(
    readonly recordStorage: RecordStorage,
    private readonly onChange: () => void,
    /** Runs when the server turns out to have been restored from a backup, until it has once succeeded. */
    readonly onServerRestored: () => Promise<void> = async () => {},
  ) {}

  /** Reads everything once. After a failure, the next call tries again. */
  load(): Promise<void> {
    return (this.loading ??= this.readAll().catch((error) => {
      this.loading = null;
      throw error;
    }));
  }

  /** Saves revisions, one call at a time. It does not wait for the other records to load. */
  commit(revisions: readonly Revision[]): Promise<void> {
    return this.inTurn(() => this.write(revisions));
  }

  /** Saves any number of revisions. Other saves get their turn between its batches. */
  async commitInBatches(revisions: readonly Revision[], onProgress?: (done: number) => void) {
    let done = 0;
    for (const batch of chunk(revisions, BATCH.write)) {
      await this.commit(batch);
      done += batch.length;
      onProgress?.(done);
    }
  }

  private async readAll(): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const ids = await this.recordStorage.listIds(kind);
      await this.recordStorage.prepareFor(kind, ids.length);
      for (const batch of chunk(ids, BATCH.read)) {
        await this.recordStorage.yieldTurn();
        const recordIds = batch.filter((id) => RECORD_ID.test(id));
        await this.readMissing(recordIds.map((id) => ({ kind, id })));
      }
      if (ids.length > 0) this.onChange();
    }
    this.isLoaded = true;
    this.onChange();
    // On a full disk the records stay where they are, and the next launch tries again.
    await this.inTurn(this.recordStorage.tidy).catch(() => {});
  }

  private async readMissing(addresses: readonly Address[]): Promise<void> {
    const isMissing = ({ kind, id }: Address) => !this.tables[kind].has(id);
    const missing = addresses.filter(isMissing);
    const found = await this.recordStorage.read(missing);
    // One that was saved during the read is newer than what was read.
    missing.forEach((address, index) => {
      if (isMissing(address)) this.tables[address.kind].put(address.id, found[index]);
    });
  }

  private async write(revisions: readonly Revision[]): Promise<void> {
    if (!this.isLoaded) await this.readMissing(revisions.filter(({ isNew }) => !isNew));

    const changed = [];
    for (const { kind, id, revise, isNew } of revisions) {
      const before = this.tables[kind].entries.get(id) ?? null;
      const entry = revise(before);
      const isDamaged = !before && this.tables[kind].unreadable.has(id);
      if (isDamaged) await this.recordStorage.setAside({ kind, id });
      if (entry !== before || isDamaged) changed.push({ kind, id, entry, isNew });
    }
    if (changed.length === 0) return;

    try {
      await this.recordStorage.write(changed);
      for (const { kind, id, entry } of changed) this.tables[kind].put(id, entry);
    } catch (error) {
      // A disk that fills up may have taken a part of the batch.
      const found = await this.recordStorage.read(changed);
      changed.forEach(({ kind, id }, index) => this.tables[kind].put(id, found[index]));
      throw error;
    } finally {
      this.onChange();
    }
  }
}
