import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import {
  type Address,
  addressSchema,
  type AnyAddress,
  type Cursor,
  cursorSchema,
  FIRST_VERSION,
  pathOf,
  type Version,
  versionSchema,
} from "../api/sync";
import { fromStoredText, toStoredText } from "../formatVersion";
import { lazy } from "../lazy";
import { type TrackPoint, trackPointSchema } from "../records";
import { type Entry, entrySchema } from "./entry";

/** What the store needs of a phone. */
export interface Device {
  /** The part of AsyncStorage that is used. */
  storage: {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiSet(pairs: [string, string][]): Promise<void>;
    multiRemove(keys: string[]): Promise<void>;
  };
  files: {
    read(path: string): Promise<Uint8Array | null>;
    write(path: string, bytes: Uint8Array): Promise<void>;
    removeFolder(folder: string): Promise<void>;
  };
  newId(): string;
}

export const UNREADABLE = "unreadable";
export type Found = Entry | typeof UNREADABLE | null;

/** How far a phone has synced. */
export interface Progress {
  cursor: Cursor;
  version: Version;
}

const pointsSchema = lazy(() => z.compile(z.array(trackPointSchema)));

function decode<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return fromStoredText(text, schema);
  } catch {
    return null;
  }
}

/** How one account's records lie on a phone, every key and file under `root`. */
export function openShelf({ storage, files, newId }: Device, root: string) {
  const prefix = `${root}records/`;
  const cursorKey = `${root}sync-cursor`;
  const versionKey = `${root}sync-version`;
  const keyOf = (address: AnyAddress) => prefix + pathOf(address);
  const folderOf = (id: string) => `${root}attachments/${id}`;
  const pointsPath = (chunkId: string) => `${folderOf(chunkId)}/points.json`;

  async function readTexts(keys: string[]) {
    const texts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    return keys.map((key) => texts.get(key) ?? null);
  }

  return {
    /** Holds a record's photos or points. */
    folderOf,
    removeAttachments: (id: string) => files.removeFolder(folderOf(id)),

    async list(): Promise<Address[]> {
      return (await storage.getAllKeys()).flatMap((key) => {
        if (!key.startsWith(prefix)) return [];
        const [kind, id] = key.slice(prefix.length).split("/");
        return addressSchema.safeParse({ kind, id }).data ?? [];
      });
    },

    async read(addresses: readonly Address[]): Promise<Found[]> {
      const texts = await readTexts(addresses.map(keyOf));
      return texts.map((text) =>
        text === null ? null : (decode(text, entrySchema) ?? UNREADABLE),
      );
    },

    /** A null entry is removed. */
    async write(entries: readonly (AnyAddress & { entry: Entry | null })[]): Promise<void> {
      const kept = entries.filter(({ entry }) => entry);
      const gone = entries.filter(({ entry }) => !entry);
      if (kept.length > 0)
        await storage.multiSet(kept.map((one) => [keyOf(one), toStoredText(one.entry)]));
      if (gone.length > 0) await storage.multiRemove(gone.map(keyOf));
    },

    /** Copies text that cannot be understood to a key that nothing else writes. */
    async setAside(address: Address): Promise<void> {
      const [text] = await readTexts([keyOf(address)]);
      if (text) await storage.multiSet([[`${root}unreadable/${pathOf(address)}/${newId()}`, text]]);
    },

    /** Losing the cursor costs only a longer pull. */
    async readProgress(): Promise<Progress> {
      const [cursor, version] = await readTexts([cursorKey, versionKey]);
      return {
        cursor: (cursor && decode(cursor, cursorSchema)) || {},
        version: (version && decode(version, versionSchema)) || FIRST_VERSION,
      };
    },
    writeVersion: (version: Version) => storage.multiSet([[versionKey, toStoredText(version)]]),
    writeCursor: (cursor: Cursor) => storage.multiSet([[cursorKey, toStoredText(cursor)]]),

    /** Null when the file is missing or damaged. */
    async readPoints(chunkId: string): Promise<TrackPoint[] | null> {
      const bytes = await files.read(pointsPath(chunkId));
      return bytes && decode(strFromU8(bytes), pointsSchema());
    },
    writePoints: (chunkId: string, points: unknown) =>
      files.write(pointsPath(chunkId), strToU8(toStoredText(points))),
  };
}

export type Shelf = ReturnType<typeof openShelf>;
