import { z } from "zod";
import { boundsSchema } from "../geo";
import { speciesIdSchema } from "../species";
import { instantSchema } from "../time";
import { listOfKnown } from "../util/collections";

const MAX_LEGAL_FEATURES = 5000;
const MAX_LINE_FATHOMS = 1000;

const textSchema = z.string().min(1).max(500);

/** Lines or rings in the text form of `packPaths`, with the box around them. */
const shapeSchema = z.object({
  bounds: boundsSchema,
  paths: z.string().min(1),
  holes: z.string().optional(),
});
export type Shape = z.infer<typeof shapeSchema>;

const featureSchema = z.object({
  /** A published feature replaces the bundled one that has its id. */
  id: textSchema,
  name: textSchema,
  /** Where the positions come from. A published file's source includes its date. */
  source: textSchema,
  citation: textSchema.optional(),
  /** The date of the rule's text, in words, since some copies of the rules are undated. */
  textDate: textSchema.optional(),
  shape: shapeSchema,
});
export type LegalFeature = z.infer<typeof featureSchema>;

const protectedAreaSchema = featureSchema.extend({
  kind: textSchema,
  rule: textSchema,
  /** A "restricted" area has rules of its own that the app does not hold. */
  status: z.enum(["closed", "restricted"]),
  /** The species to which the status applies. */
  speciesIds: listOfKnown(speciesIdSchema),
});
export type ProtectedArea = z.infer<typeof protectedAreaSchema>;

export const fathomsSchema = z.int().min(1).max(MAX_LINE_FATHOMS);

/** A stretch of a depth limit as a regulation draws it. The shallow side is on its left. */
const fathomLineSchema = featureSchema.extend({ fathoms: fathomsSchema });
export type FathomLine = z.infer<typeof fathomLineSchema>;

export const neighborSchema = z.enum(["CA", "MX", "CU", "BS"]);

/** A stretch of a US maritime boundary. The neighbor's waters are on its right. */
const borderSchema = featureSchema.extend({
  neighbor: neighborSchema,
  /** False where the line is only the US claim. */
  isAgreed: z.boolean(),
});
export type Border = z.infer<typeof borderSchema>;
export type Country = "US" | Border["neighbor"];

const listOf = <Entry extends z.ZodType>(entry: Entry) => z.array(entry).max(MAX_LEGAL_FEATURES);

/** What an operator publishes, and what the app bundles. */
export const legalDataSchema = z.object({
  areas: listOf(protectedAreaSchema),
  fathomLines: listOf(fathomLineSchema),
  borders: listOf(borderSchema),
  /** Mapped rock, in groups of neighbors. A reef closes nothing. */
  reefs: listOf(featureSchema),
  /** The areas that an agency lists and that do not bind anglers. It lifts a bundled closure. */
  nonBindingIds: listOf(textSchema),
});
export type LegalData = z.infer<typeof legalDataSchema>;

/** One publication, as the server and the phone keep it. */
export const legalEditionSchema = legalDataSchema.extend({
  version: textSchema,
  publishedAt: instantSchema,
  areas: listOfKnown(protectedAreaSchema),
  borders: listOfKnown(borderSchema),
});
export type LegalEdition = z.infer<typeof legalEditionSchema>;
