import { z } from "zod";

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
const MAX_OTHER_TEXTS = 50;

/** A record's id: a UUID, a track's UUID and a number for a chunk, or the uid for settings. */
export const RECORD_ID = /^[A-Za-z0-9][\w-]{0,63}$/;
export const recordIdSchema = z.string().regex(RECORD_ID, "Not a record id");

/**
 * Matches half an emoji, left where a text was cut. Firestore would refuse the whole batch over
 * one.
 */
const HALF_A_CHARACTER = /[\uD800-\uDFFF]/gu;

export const textUpTo = (length: number) =>
  z
    .string()
    .overwrite((text) => text.replace(HALF_A_CHARACTER, ""))
    .trim()
    .max(length, `Use at most ${length} characters`);

export const nameSchema = textUpTo(MAX_NAME_LENGTH).min(1, "Enter a name");
export const noteSchema = textUpTo(MAX_NOTE_LENGTH);

/** The fields that every record has. */
export const ownedSchema = z.object({
  id: z.uuid(),
  userId: z.string(),
  /** What another device typed into a field at the same time, where the field cannot hold both texts. */
  otherTexts: z.array(noteSchema).max(MAX_OTHER_TEXTS).optional(),
});
