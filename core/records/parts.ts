import { str as crc32 } from "crc-32";
import { uniq } from "es-toolkit/array";
import { isEqual, isPlainObject } from "es-toolkit/predicate";
import { z } from "zod";
import { fitsField, MAX_NOTE_LENGTH, type RecordKind } from ".";

// Some fields merge by their parts: a note's lines, a list's items, a map's keys. An edit says which
// parts it added and removed, so whatever another device put there meanwhile stays.

/** Every field that holds typed text, and what stands between its parts. */
const TEXT_SEPARATORS = new Map([
  ["name", " / "],
  ["lure", " / "],
  ["otherSpecies", " / "],
  ["crew", ", "],
  ["note", "\n"],
]);
const LIST_FIELDS = ["photos", "otherTexts"];
/** The maps whose keys stand alone. A boat's figures only make sense together. */
const MAP_FIELDS = ["myWater", "floatPlan"];

const MAX_CHECKSUMS = MAX_NOTE_LENGTH;
const checksumsSchema = z.array(z.int()).max(MAX_CHECKSUMS);

/** The parts that an edit added to a field and removed from it, by their checksums. */
export const partChangesSchema = z.strictObject({
  added: checksumsSchema,
  removed: checksumsSchema,
});
export type PartChanges = z.infer<typeof partChangesSchema>;

export function mergesByParts(field: string): boolean {
  return TEXT_SEPARATORS.has(field) || LIST_FIELDS.includes(field) || MAP_FIELDS.includes(field);
}

const checksumOf = (part: string) => crc32(part.trim());

function splitValue(field: string, value: unknown): string[] {
  if (Array.isArray(value)) return value.filter((item) => typeof item === "string");
  const separator = TEXT_SEPARATORS.get(field);
  return separator && typeof value === "string" && value ? value.split(separator) : [];
}

function joinParts(field: string, parts: string[]): string | string[] {
  const separator = TEXT_SEPARATORS.get(field);
  return separator ? parts.join(separator) : parts;
}

const asMap = (value: unknown): Record<string, unknown> => (isPlainObject(value) ? value : {});
const isUnfilled = (value: unknown) => value === undefined || value === "" || isEqual(value, []);

/** A key counts as added whenever it gets a new value. One that a form left blank does not. */
function diffKeys(before: Record<string, unknown>, after: Record<string, unknown>): PartChanges {
  const changed = Object.keys({ ...before, ...after }).filter(
    (key) => !isEqual(before[key], after[key]) && ![before[key], after[key]].every(isUnfilled),
  );
  return {
    added: changed.filter((key) => key in after).map(checksumOf),
    removed: changed.filter((key) => !(key in after)).map(checksumOf),
  };
}

export function diffParts(field: string, before: unknown, after: unknown): PartChanges {
  if (MAP_FIELDS.includes(field)) return diffKeys(asMap(before), asMap(after));
  const [old, now] = [before, after].map(
    (value) => new Set(splitValue(field, value).map(checksumOf)),
  );
  return {
    added: [...now].filter((checksum) => !old.has(checksum)),
    removed: [...old].filter((checksum) => !now.has(checksum)),
  };
}

/**
 * Combines two edits' changes into one, which applies correctly whether or not the server has the
 * first.
 */
export function combinePartChanges(first: PartChanges, second: PartChanges): PartChanges {
  const combine = (earlier: number[], undone: number[], later: number[]) =>
    uniq([...earlier.filter((one) => !undone.includes(one)), ...later]).slice(-MAX_CHECKSUMS);
  return {
    added: combine(first.added, second.removed, second.added),
    removed: combine(first.removed, second.added, second.removed),
  };
}

interface MergedField {
  /** Null when nothing is left. */
  value: unknown;
  /** The other device's text, if the field has no room for it beside the edit's. */
  overflow?: string;
}

function among(checksums: number[]) {
  const set = new Set(checksums);
  return (part: string) => set.has(checksumOf(part));
}

/**
 * Applies an edit to a text, list or map, and keeps the parts of `current` that another device added
 * meanwhile.
 */
export function mergeParts(
  kind: RecordKind,
  field: string,
  { current, edited }: { current: unknown; edited: unknown },
  changes: PartChanges,
): MergedField {
  // The schema refuses it next, with the reason.
  if (edited !== null && !fitsField(kind, field, edited)) return { value: edited };

  const [wasAdded, wasRemoved] = [among(changes.added), among(changes.removed)];
  if (MAP_FIELDS.includes(field)) {
    const merged = Object.fromEntries([
      ...Object.entries(asMap(current ?? edited)).filter(([key]) => !wasRemoved(key)),
      ...Object.entries(asMap(edited)).filter(([key]) => wasAdded(key)),
    ]);
    return { value: fitsField(kind, field, merged) ? merged : edited };
  }

  const [currentParts, editedParts] = [splitValue(field, current), splitValue(field, edited)];
  const isInCurrent = among(currentParts.map(checksumOf));
  const isInEdited = among(editedParts.map(checksumOf));

  const own = editedParts.filter((part) => wasAdded(part) || isInCurrent(part));
  const others = currentParts.filter((part) => !isInEdited(part) && !wasRemoved(part));
  if (others.length === 0 && own.length === editedParts.length) return { value: edited };

  const both = [
    ...currentParts.filter((part) => isInEdited(part) || !wasRemoved(part)),
    ...own.filter((part) => !isInCurrent(part)),
  ];
  const valueOf = (parts: string[]) => (parts.length > 0 ? joinParts(field, parts) : null);
  const fits = (parts: string[]) => fitsField(kind, field, valueOf(parts) ?? undefined);
  if (fits(both)) return { value: valueOf(both) };

  const separator = TEXT_SEPARATORS.get(field);
  if (separator) return { value: edited, overflow: others.join(separator).trim() };
  while (both.length > 0 && !fits(both)) both.pop();
  return { value: valueOf(both) };
}
