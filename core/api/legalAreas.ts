import { z } from "zod";
import { legalDataSchema, legalEditionSchema } from "../chart/legalSchemas";
import { defineEndpoint } from "./endpoint";

/** The published legal areas. They are sent only to a phone that holds another version. */
export const getLegalAreas = defineEndpoint({
  method: "GET",
  path: "/legal-areas",
  access: "anyone",
  request: z.strictObject({ heldVersion: z.string().max(64).optional() }),
  reply: z.object({
    /** Null while nothing is published. */
    version: z.string().nullable(),
    edition: legalEditionSchema.optional(),
  }),
  timeoutMs: 60_000,
});

/** Replaces the published legal areas. The caller sends the operator's key as a bearer token. */
export const publishLegalAreas = defineEndpoint({
  path: "/legal-areas/publish",
  access: "service",
  request: z.strictObject({ data: legalDataSchema }),
  reply: z.object({ version: z.string() }),
  maxRequestBytes: 4_000_000,
  callsPerMinute: 30,
  timeoutMs: 120_000,
});
