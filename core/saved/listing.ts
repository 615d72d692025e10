import { foldText } from "../format/searchText";
import type { LatLon } from "../geo";
import type { Stored } from "../sync";
import { RADIANS_PER_DEGREE } from "../util/math";

export type SavedKind = "waypoints" | "zones" | "tracks";
export type SavedMark = { [Kind in SavedKind]: { kind: Kind; record: Stored<Kind> } }[SavedKind];
export type SavedOrder = "newest" | "name" | "nearest";

/** The sort orders for a kind of mark. A zone has no date. */
export function ordersOf(kind: SavedKind): SavedOrder[] {
  return kind === "zones" ? ["name", "nearest"] : ["newest", "name", "nearest"];
}

/**
 * A cache of each mark's text for sorting and search. Hermes compares by locale far too slowly for
 * a long list.
 */
const knownKeys = new WeakMap<object, { name: string; words: string }>();

function keysOf({ record }: SavedMark) {
  let keys = knownKeys.get(record);
  if (!keys) {
    const name = foldText(record.name);
    const note = "note" in record && record.note ? foldText(record.note) : "";
    keys = {
      name: name.replace(/\d+/g, (digits) => digits.padStart(12, "0")),
      words: `${name} ${note}`,
    };
    knownKeys.set(record, keys);
  }
  return keys;
}

/** The marks whose name or note holds every word typed. */
export function searchMarks(marks: readonly SavedMark[], text: string): readonly SavedMark[] {
  const wanted = foldText(text).match(/\S+/g);
  if (!wanted) return marks;
  return marks.filter((mark) => {
    const { words } = keysOf(mark);
    return wanted.every((word) => words.includes(word));
  });
}

/** Sorts marks in an order. Ties go by name, with "Reef 2" before "Reef 10". */
export function sortMarks(
  marks: readonly SavedMark[],
  order: SavedOrder,
  from: LatLon,
): SavedMark[] {
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE);
  function rankOf(mark: SavedMark): number {
    if (order !== "nearest") return order === "newest" ? -timeOf(mark) : 0;
    const at = placeOf(mark);
    return at ? Math.hypot(at.lat - from.lat, (at.lon - from.lon) * lonScale) : Number.MAX_VALUE;
  }
  return marks
    .map((mark) => ({ mark, rank: rankOf(mark), name: keysOf(mark).name }))
    .sort((a, b) => a.rank - b.rank || (a.name < b.name ? -1 : a.name > b.name ? 1 : 0))
    .map(({ mark }) => mark);
}

function timeOf({ kind, record }: SavedMark): number {
  return kind === "zones" ? 0 : kind === "tracks" ? record.startedAt : record.createdAt;
}

function placeOf({ kind, record }: SavedMark): LatLon | undefined {
  return kind === "zones" ? record.polygon[0] : kind === "tracks" ? record.start : record;
}
