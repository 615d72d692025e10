// Every record is parsed at each launch. A compiled schema is several times as fast, but compiling
// one takes a phone about 40 ms, which only a kind with hundreds of records repays.

import { once } from "es-toolkit/function";
import { isPlainObject } from "es-toolkit/predicate";
import { z } from "zod";
import { instantSchema } from "../time";
import { tabulate } from "../util/collections";
import type { BeforeStep } from "../util/steps";
import { fieldNames, RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type RecordOf } from "./kinds";
import { envSnapshotSchema, READING_NAMES } from "./snapshot";

const MANY_RECORDS = 300;

const useCounts = tabulate(RECORD_KINDS, () => 0);
const compiled: Partial<Record<RecordKind, z.ZodType>> = {};
const compiledSnapshot = once(() => {
  const isReading = tabulate<string, boolean>(READING_NAMES, () => true);
  const instant = z.compile(instantSchema);
  // Checked in place: zod's walk through a record's keys would be half the work of a whole catch.
  function areSourceTimes(times: unknown): boolean {
    if (!isPlainObject(times)) return false;
    for (const name in times)
      if (isReading[name] !== true || !z.validate(instant, times[name])) return false;
    return true;
  }
  return z.compile(envSnapshotSchema.extend({ sourceTimes: z.custom(areSourceTimes) }));
});
const hasSnapshot = (kind: RecordKind) => fieldNames(kind).includes("snapshot");

function compile(kind: RecordKind): z.ZodType {
  const schema = RECORD_SCHEMAS[kind] as z.ZodType as z.ZodObject;
  // The compiler calls a lazy schema instead of compiling it again, so the snapshot is a step apart.
  return (compiled[kind] ??= z.compile(
    hasSnapshot(kind) ? schema.extend({ snapshot: z.lazy(compiledSnapshot) }) : schema,
  ));
}

/**
 * Parses a record by its kind's compiled schema, which is made once it has been asked for often.
 * Undefined until then, and for a record that it refuses.
 */
export function parseQuickly<Kind extends RecordKind>(kind: Kind, stored: unknown) {
  const schema = compiled[kind] ?? (++useCounts[kind] > MANY_RECORDS ? compile(kind) : undefined);
  return schema?.safeParse(stored).data as RecordOf<Kind> | undefined;
}

/** Compiles a kind's schema ahead of parsing `count` records, if they would repay it. */
export async function compileInSteps(kind: RecordKind, count: number, beforeStep: BeforeStep) {
  if (compiled[kind] || useCounts[kind] + count <= MANY_RECORDS) return;
  await beforeStep(0);
  if (hasSnapshot(kind)) {
    compiledSnapshot();
    await beforeStep(0);
  }
  compile(kind);
}
