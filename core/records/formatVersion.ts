import type { z } from "zod";

/**
 * The format number on everything stored, on the phone and in Firestore. Raising it needs a
 * migration.
 */
export const FORMAT_VERSION = 1;

export function toStoredText(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Parses stored text. Throws if it is damaged, of another format or not what the schema describes. */
export function fromStoredText<Value>(text: string, schema: z.ZodType<Value>): Value {
  const stored = JSON.parse(text);
  if (stored?.formatVersion !== FORMAT_VERSION) throw new Error("Not of this format");
  return schema.parse(stored.value);
}
