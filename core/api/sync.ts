import { z } from "zod";
import { recordIdSchema, recordKindSchema } from "../records";
import { editSchema, fieldsSchema } from "../records/edits";
import { editHistorySchema, MAX_EDITS } from "../records/stamps";
import { defineEndpoint } from "./endpoint";

export const MAX_CHANGES = 400;
export const MAX_SYNC_BYTES = 1024 * 1024;

/** Identifies a record within an account: its kind and its id. */
export const addressSchema = z.strictObject({ kind: recordKindSchema, id: recordIdSchema });
export type Address = z.infer<typeof addressSchema>;

/** An address whose kind may be one that only a newer version knows. */
export const anyAddressSchema = z.object({ kind: z.string(), id: z.string() });
export type AnyAddress = z.infer<typeof anyAddressSchema>;

export const pathOf = ({ kind, id }: AnyAddress) => `${kind}/${id}`;

/** A record's edit history and signature. A phone keeps them to send back after a restore. */
export const provenanceSchema = editHistorySchema.extend({
  /** Shows that a trip or a report is as the server made it. */
  signature: z.string().max(100).optional(),
});

const copyContentSchema = provenanceSchema.extend({
  /** Null once deleted. */
  fields: fieldsSchema.nullable(),
});
export type CopyContent = z.infer<typeof copyContentSchema>;
/** A record as the server holds it. */
export type ServerCopy = Address & CopyContent;

/**
 * A phone's queued edits to one record. With no edits and no deletion, it only asks for the
 * server's copy.
 */
const changeSchema = addressSchema.extend({
  edits: z.array(editSchema).max(MAX_EDITS),
  isDeleted: z.boolean(),
  /** After a restore: the last copy that the phone had from the server. The edits come on top of it. */
  resent: copyContentSchema.optional(),
});
export type Change = z.infer<typeof changeSchema>;

/** How far a phone has pulled: the number of the last change that it has of each kind. */
export const cursorSchema = z.record(z.string(), z.int().min(0));
export type Cursor = z.infer<typeof cursorSchema>;

/** One state of an account on the server. A restored server reuses numbers, but not their random tokens. */
export const versionSchema = z.object({ number: z.int().min(0), token: z.int() });
export type Version = z.infer<typeof versionSchema>;
export const FIRST_VERSION: Version = { number: 0, token: 0 };

/** Sends a batch of changes and fetches a page of what has changed since the cursor. */
export const syncRecords = defineEndpoint({
  path: "/records/sync",
  access: "account",
  request: z.strictObject({
    changes: z.array(changeSchema).max(MAX_CHANGES),
    cursor: cursorSchema,
    /** The version in the last reply. The first release sends none, and is not told of a restore. */
    version: versionSchema.optional(),
  }),
  reply: z.object({
    copies: z.array(copyContentSchema.extend(anyAddressSchema.shape)),
    rejections: z.array(anyAddressSchema.extend({ reason: z.string() })),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    version: versionSchema.optional(),
    /** The server has lost the request's version, and has taken none of its changes. */
    wasRestored: z.boolean().optional(),
  }),
  maxRequestBytes: MAX_SYNC_BYTES,
  callsPerMinute: 240,
  timeoutMs: 30_000,
});
export type SyncRequest = z.infer<typeof syncRecords.request>;
export type SyncReply = z.infer<typeof syncRecords.reply>;
