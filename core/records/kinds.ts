import { z } from "zod";
import { keysOf } from "../util/collections";
import { daySchema } from "./day";
import { catchSchema, observationSchema } from "./logged";
import { waypointSchema, zoneSchema } from "./places";
import { reportSchema } from "./report";
import { settingsSchema } from "./settings";
import { trackChunkSchema, trackSchema } from "./track";
import { tripSchema } from "./trip";

/**
 * Every kind of record, in the order of loading and syncing, so that a large import never holds up
 * a catch.
 */
const SCHEMAS = {
  settings: settingsSchema,
  trips: tripSchema,
  tracks: trackSchema,
  zones: zoneSchema,
  catches: catchSchema,
  observations: observationSchema,
  days: daySchema,
  reports: reportSchema,
  waypoints: waypointSchema,
  trackChunks: trackChunkSchema,
};

export type RecordKind = keyof typeof SCHEMAS;
type Records = { [Kind in RecordKind]: z.infer<(typeof SCHEMAS)[Kind]> };
export type RecordOf<Kind extends RecordKind> = Records[Kind];

export const RECORD_KINDS = keysOf(SCHEMAS);
export const recordKindSchema = z.enum(RECORD_KINDS);
export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordOf<Kind>> } = SCHEMAS;

/** The kinds that only the server creates. A phone may delete them, and change a trip's status. */
export type ServerMadeKind = "trips" | "reports";

export function isServerMade(kind: RecordKind): kind is ServerMadeKind {
  return kind === "trips" || kind === "reports";
}

/** Whether this version knows the item's kind. A newer server may send others. */
export function isOfKnownKind<Item extends { kind: string }>(
  item: Item,
): item is Item & { kind: RecordKind } {
  return RECORD_KINDS.includes(item.kind as RecordKind);
}

/** Whether a value is within the limits of one field. */
export function fitsField(kind: RecordKind, name: string, value: unknown): boolean {
  const shape: Partial<Record<string, z.ZodType>> = SCHEMAS[kind].shape;
  return shape[name]?.safeParse(value).success ?? false;
}

export const fieldNames = (kind: RecordKind) => Object.keys(SCHEMAS[kind].shape);

/** The fields that a phone may send. */
export function writableFields(kind: RecordKind): string[] {
  if (kind === "trips") return ["status"];
  if (kind === "reports") return [];
  return fieldNames(kind).filter((name) => name !== "id" && name !== "userId");
}
