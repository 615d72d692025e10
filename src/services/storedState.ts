import { fromStoredText, toStoredText } from "@core/records/formatVersion";
import { keysOf } from "@core/util/collections";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { strFromU8, strToU8 } from "fflate";
import { proxy, subscribe } from "valtio";
import type { z } from "zod";
import { getServices } from ".";
import { createLog } from "./log";
import { readStore } from "./useStore";

const log = createLog("services/storedState");

const loads: Promise<void>[] = [];
const lastSaves = new Map<string, Promise<unknown>>();

/** The key or folder under which an account's data lies, so that it can be erased as a whole. */
export function accountPath(uid: string, name = ""): string {
  return `accounts/${uid}/${name}`;
}

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}

/**
 * Storage in files, for values that may be large: Android cannot read more than 2 MB back from
 * AsyncStorage.
 */
export const onFile: TextStorage = {
  async getItem(path) {
    const bytes = await getServices().files.read(path);
    return bytes && strFromU8(bytes);
  },
  setItem: (path, text) => getServices().files.write(path, strToU8(text)),
};

export function saveValue(
  key: string,
  value: unknown,
  storage: TextStorage = AsyncStorage,
): Promise<void> {
  return storage.setItem(key, toStoredText(value));
}

/** Reads a stored value, or null if there is no usable one. Unreadable text is backed up, not lost. */
export async function loadValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  storage: TextStorage = AsyncStorage,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return fromStoredText(text, schema);
  } catch (error) {
    log.warn(`${key} is unreadable and has been set aside`, error);
    await storage.setItem(`${key}.unreadable`, text);
    return null;
  }
}

/** A Valtio store that is stored between launches. Each field of the schema needs a default. */
export function storedState<State extends object>(key: string, schema: z.ZodType<State>): State {
  const state = proxy(schema.parse({}));
  const initial = readStore(state);

  // Saving starts only after a successful read, so a failed one never ends in an overwrite.
  async function load() {
    const stored: State = (await loadValue(key, schema)) ?? schema.parse({});
    function save() {
      const saving = saveValue(key, readStore(state));
      lastSaves.set(
        key,
        saving.catch((error) => log.error(`${key} was not saved`, error)),
      );
      return lastSaves.get(key);
    }
    // A change made while the read was under way is newer than what was read.
    const early = readStore(state);
    for (const field of keysOf(stored)) {
      if (early[field] === initial[field]) state[field] = stored[field];
    }
    subscribe(state, save);
    if (early !== initial) await save();
  }

  loads.push(load().catch((error) => void log.error(`${key} could not be read`, error)));
  return state;
}

/** Resolves once every stored state has been read. */
export async function storedStatesLoaded(): Promise<void> {
  await Promise.all(loads);
}

/** Resolves once every change made so far to a stored state has been written. */
export async function storedStatesSaved(): Promise<void> {
  // Valtio reports a change a tick after it is made.
  await storedStatesLoaded();
  await Promise.all(lastSaves.values());
}
