import { uniq } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import {
  type Address,
  type AnyAddress,
  type Cursor,
  cursorSchema,
  FIRST_VERSION,
  pathOf,
  type Version,
  versionSchema,
} from "../api/sync";
import { compileInSteps, type RecordKind, type TrackPoint, trackPointSchema } from "../records";
import { fromStoredText, toStoredText } from "../records/formatVersion";
import { compileEntrySchema, type Entry, entrySchema } from "./entry";
import { padPastInline } from "./page";
import { PagedTexts, type Storage } from "./pagedTexts";

/** What the store needs of a phone. */
export interface Device {
  storage: Storage;
  files: {
    read(path: string): Promise<Uint8Array | null>;
    write(path: string, bytes: Uint8Array): Promise<void>;
    removeFolder(folder: string): Promise<void>;
  };
  newId(): string;
}

export const UNREADABLE = "unreadable";
/** What storage holds under an id: an entry, text that cannot be read, or nothing. */
export type Found = Entry | typeof UNREADABLE | null;

/** How far a phone has synced. */
export interface Progress {
  cursor: Cursor;
  version: Version;
}

export interface EntryWrite extends AnyAddress {
  /** Null removes it. */
  entry: Entry | null;
  /** The id was made just now, so there is nothing to read first. */
  isNew?: boolean;
}

/** How many entries repay compiling their schema. */
const MANY_ENTRIES = 1000;
const pointsSchema = once(() => z.compile(z.array(trackPointSchema)));

function decode<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return fromStoredText(text, schema);
  } catch {
    return null;
  }
}

/** Opens the storage of one account's records on a phone. Every key and file is under `root`. */
export function openRecordStorage({ storage, files, newId }: Device, root: string) {
  const cursorKey = `${root}sync-cursor`;
  const versionKey = `${root}sync-version`;
  const folderOf = (id: string) => `${root}attachments/${id}`;
  const pointsPath = (chunkId: string) => `${folderOf(chunkId)}/points.json`;

  const writeValue = (key: string, value: unknown) =>
    storage.multiSet([[key, padPastInline(toStoredText(value))]]);

  /**
   * Lets the screen render during a long read. A native call does that, and unlike a timer it
   * also returns in the background.
   */
  const yieldTurn = async () => void (await storage.multiGet([cursorKey]));

  let entryReader: z.ZodType<Entry> = entrySchema;
  const kinds = new Map<string, PagedTexts>();
  function textsOf(kind: string): PagedTexts {
    const texts =
      kinds.get(kind) ??
      new PagedTexts({
        storage,
        newId,
        prefix: `${root}pages/${kind}/`,
        singlesPrefix: `${root}records/${kind}/`,
        // Which records the page held is not known, so all are pulled again.
        onDamage: () => storage.multiRemove([cursorKey]),
      });
    kinds.set(kind, texts);
    return texts;
  }
  const kindsAmong = (addresses: readonly AnyAddress[]) => uniq(addresses.map(({ kind }) => kind));

  return {
    /** The folder with a record's photos or points. */
    folderOf,
    removeAttachments: (id: string) => files.removeFolder(folderOf(id)),

    listIds: (kind: RecordKind) => textsOf(kind).ids(),

    /** Gets ready to read this many records quickly, in steps between which the screen renders. */
    async prepareFor(kind: RecordKind, count: number): Promise<void> {
      await compileInSteps(kind, count, yieldTurn);
      if (count >= MANY_ENTRIES) entryReader = await compileEntrySchema(yieldTurn);
    },

    async read(addresses: readonly AnyAddress[]): Promise<Found[]> {
      for (const kind of kindsAmong(addresses)) await textsOf(kind).open();
      return addresses.map(({ kind, id }) => {
        const text = textsOf(kind).get(id);
        return text === null ? null : (decode(text, entryReader) ?? UNREADABLE);
      });
    },

    async write(writes: readonly EntryWrite[]): Promise<void> {
      for (const kind of kindsAmong(writes)) {
        const ofKind = writes.filter((one) => one.kind === kind);
        if (!ofKind.every(({ isNew }) => isNew)) await textsOf(kind).open();
        await textsOf(kind).write(
          ofKind.map(({ id, entry }) => [id, entry && toStoredText(entry)]),
        );
      }
    },

    yieldTurn,

    /** Rewrites damaged pages, and moves the first release's records into pages. */
    async tidy(): Promise<void> {
      for (const texts of kinds.values()) await texts.tidy();
    },

    /** Backs up a record's unreadable text under a key of its own, before it is overwritten. */
    async setAside(address: Address): Promise<void> {
      const text = textsOf(address.kind).get(address.id);
      if (text) await storage.multiSet([[`${root}unreadable/${pathOf(address)}/${newId()}`, text]]);
    },

    /**
     * How far the phone has synced. If that cannot be read, it starts over, which costs only a
     * longer pull.
     */
    async readProgress(): Promise<Progress> {
      const texts = new Map(await storage.multiGet([cursorKey, versionKey]));
      return {
        cursor: decode(texts.get(cursorKey) ?? "", cursorSchema) ?? {},
        version: decode(texts.get(versionKey) ?? "", versionSchema) ?? FIRST_VERSION,
      };
    },
    writeVersion: (version: Version) => writeValue(versionKey, version),
    writeCursor: (cursor: Cursor) => writeValue(cursorKey, cursor),

    /** A chunk's points, or null if its file is missing or damaged. */
    async readPoints(chunkId: string): Promise<TrackPoint[] | null> {
      const bytes = await files.read(pointsPath(chunkId));
      return bytes && decode(strFromU8(bytes), pointsSchema());
    },
    writePoints: (chunkId: string, points: unknown) =>
      files.write(pointsPath(chunkId), strToU8(toStoredText(points))),
  };
}

export type RecordStorage = ReturnType<typeof openRecordStorage>;
