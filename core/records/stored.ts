import type { z } from "zod";
import { parseQuickly } from "./compiled";
import { RECORD_SCHEMAS, type RecordKind, type RecordOf } from "./kinds";

type Path = readonly PropertyKey[];

const MAX_OMISSIONS = 100;

/**
 * Reads a stored record, which a newer version may have written. Fields that this one does not know
 * are left out, and a value that it does not know reads as a gap. Null if the record allows no gap there.
 */
export function parseStoredRecord<Kind extends RecordKind>(
  kind: Kind,
  stored: unknown,
): RecordOf<Kind> | null {
  const record = parseQuickly(kind, stored);
  if (record) return record;
  let fields = stored;
  for (let omissions = 0; omissions < MAX_OMISSIONS; omissions++) {
    const { data, error } = RECORD_SCHEMAS[kind].safeParse(fields);
    if (!error) return data;
    const path = unknownPathOf(kind, error.issues[0]);
    const next = path ? withGapAt(fields, path) : fields;
    if (next === fields) break;
    fields = next;
  }
  return null;
}

/** Where a gap may stand in for what the schema refused, or null if the record is simply invalid. */
function unknownPathOf(kind: RecordKind, issue: z.core.$ZodIssue): Path | null {
  // Settings are independent, so a boat that cannot be read does not take the units with it.
  if (kind === "settings") return issue.path.slice(0, 1);
  if (issue.code === "unrecognized_keys") return [...issue.path, issue.keys[0]];
  return issue.code === "invalid_value" || issue.code === "invalid_key" ? issue.path : null;
}

/**
 * A copy with a gap at the path. Schemas differ in how they spell a gap, so a value first becomes
 * null, and a null is then left out.
 */
function withGapAt(value: unknown, [key, ...rest]: Path): unknown {
  if (key === undefined) return value === null || value === undefined ? undefined : null;
  const { [key]: inner, ...others } = value as Record<PropertyKey, unknown>;
  const changed = withGapAt(inner, rest);
  if (changed === inner) return value;
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => {
      if (index !== key) return [item];
      return changed === undefined ? [] : [changed];
    });
  }
  return changed === undefined ? others : { ...others, [key]: changed };
}
