// Every record is parsed at each launch. A compiled schema is several times as fast, but compiling
// one takes a phone about 40 ms, which only a kind with hundreds of records repays.

import { once } from "es-toolkit/function";
import { z } from "zod";
import { tabulate } from "../util/collections";
import type { BeforeStep } from "../util/steps";
import { fieldNames, RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type RecordOf } from "./kinds";
import { envSnapshotSchema } from "./snapshot";

const MANY_RECORDS = 300;

const useCounts = tabulate(RECORD_KINDS, () => 0);
const compiled: Partial<Record<RecordKind, z.ZodType>> = {};
const compiledSnapshot = once(() => z.compile(envSnapshotSchema));
const hasSnapshot = (kind: RecordKind) => fieldNames(kind).includes("snapshot");

function compile(kind: RecordKind): z.ZodType {
  const schema = RECORD_SCHEMAS[kind] as z.ZodType as z.ZodObject;
  // The compiler calls a lazy schema instead of compiling it again, so the snapshot is a step apart.
  return (compiled[kind] ??= z.compile(
    hasSnapshot(kind) ? schema.extend({ snapshot: z.lazy(compiledSnapshot) }) : schema,
  ));
}

/** A kind's schema, which is compiled once it has been asked for often. */
export function fastSchemaOf<Kind extends RecordKind>(kind: Kind): z.ZodType<RecordOf<Kind>> {
  const schema =
    compiled[kind] ?? (++useCounts[kind] > MANY_RECORDS ? compile(kind) : RECORD_SCHEMAS[kind]);
  return schema as z.ZodType<RecordOf<Kind>>;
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
