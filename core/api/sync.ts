import { z } from "zod";
import { recordIdSchema, recordKindSchema } from "../records";
import { editSchema, fieldsSchema, MAX_EDITS } from "../sync/edits";
import { defineEndpoint } from "./endpoint";

export const MAX_CHANGES = 400;
export const MAX_SYNC_BYTES = 1024 * 1024;

export const addressSchema = z.strictObject({ kind: recordKindSchema, id: recordIdSchema });
export type Address = z.infer<typeof addressSchema>;

export const pathOf = ({ kind, id }: Address) => `${kind}/${id}`;

/** With no edits and no deletion, it only asks for the server's copy. */
const changeSchema = addressSchema.extend({
  edits: z.array(editSchema).max(MAX_EDITS),
  isDeleted: z.boolean(),
});
export type Change = z.infer<typeof changeSchema>;

const serverCopySchema = z.object({
  ...addressSchema.shape,
  /** Null once deleted. */
  fields: fieldsSchema.nullable(),
  /** The latest edit taken from each writer. */
  applied: z.array(editSchema.omit({ fields: true })),
});
export type ServerCopy = z.infer<typeof serverCopySchema>;

/** The server numbers each kind's changes. This is the last number seen of each. */
export const cursorSchema = z.partialRecord(recordKindSchema, z.int().min(0));
export type Cursor = z.infer<typeof cursorSchema>;

/** Sends a batch of changes and fetches a page of what has changed since the cursor. */
export const syncRecords = defineEndpoint({
  path: "/records/sync",
  access: "account",
  request: z.strictObject({
    changes: z.array(changeSchema).max(MAX_CHANGES),
    cursor: cursorSchema,
  }),
  reply: z.object({
    copies: z.array(serverCopySchema),
    rejections: z.array(z.object({ ...addressSchema.shape, reason: z.string() })),
    cursor: cursorSchema,
    hasMore: z.boolean(),
  }),
  maxRequestBytes: MAX_SYNC_BYTES,
  callsPerMinute: 240,
  timeoutMs: 30_000,
});
export type SyncRequest = z.infer<typeof syncRecords.request>;
export type SyncReply = z.infer<typeof syncRecords.reply>;
