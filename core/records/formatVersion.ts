import { z } from "zod";

/**
 * The format number on everything stored, on the phone and in Firestore. Raising it needs a
 * migration.
 */
export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export function toStoredText(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Parses stored text. Throws if it is damaged, of another format or not what the schema describes. */
export function fromStoredText<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
}
