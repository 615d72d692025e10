import { memoize } from "es-toolkit/function";
import { formatDay } from "../format/typedTime";
import { foldText } from "../format/searchText";
import type { LogEntry } from "./entries";
import { entryTitle } from "./names";

// Formatting dates and folding text are slow on a phone, so each is done once.
const knownWords = new WeakMap<object, string>();
const weekdayAndMonthOf = memoize((day: string) => foldText(formatDay(day, "cccc LLLL")), {
  getCacheKey: (day) => `${new Date(day).getUTCDay()}${day.slice(4, 7)}`,
});

function textsOf({ kind, record }: LogEntry): (string | null | undefined)[] {
  switch (kind) {
    case "catches":
      return [record.lure, record.outcome, record.note];
    case "observations":
      return [record.note];
    case "trips":
      return [record.destinationName];
    case "tracks":
      return [];
    case "days":
      return [record.crew, record.note];
  }
}

function wordsOf(entry: LogEntry): string {
  let words = knownWords.get(entry.record);
  if (words === undefined) {
    words = foldText([entryTitle(entry), ...textsOf(entry)].join(" "));
    knownWords.set(entry.record, words);
  }
  return words;
}

/** Whether a word is part of a date. A number must be the whole day or year: "20" is not in 2027. */
function isInDate(word: string, day: string): boolean {
  const number = Number(word);
  if (Number.isNaN(number)) return word === day || weekdayAndMonthOf(day).includes(word);
  return number === Number(day.slice(8)) || number === Number(day.slice(0, 4));
}

/** The entries that hold every typed word, in their names, lures, notes, crew or date. */
export function searchEntries(entries: readonly LogEntry[], text: string): readonly LogEntry[] {
  const wanted = foldText(text).match(/[^\s,]+/g);
  if (!wanted) return entries;
  const words = wanted.map((word) => ({
    word,
    isOfDay: memoize((day: string) => isInDate(word, day)),
  }));
  return entries.filter((entry) =>
    words.every(({ word, isOfDay }) => wordsOf(entry).includes(word) || isOfDay(entry.day)),
  );
}
