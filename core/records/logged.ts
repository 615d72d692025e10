import { IANAZone } from "luxon";
import { z } from "zod";
import { timeZoneAt } from "../chart/timeZones";
import { type LatLon, latLonSchema } from "../geo";
import { speciesIdSchema } from "../species";
import { keysOf } from "../util/collections";
import { MAX_NAME_LENGTH, noteSchema, ownedSchema, textUpTo } from "./common";
import { momentSchema } from "./snapshot";

/** How many photos a form lets the user add to a record of each kind. */
export const MAX_PHOTOS = { catches: 3, observations: 1 };
/** How many a record can hold, so that none is lost when several phones each add theirs. */
export const MAX_MERGED_PHOTOS = 12;

export type PhotoKind = keyof typeof MAX_PHOTOS;
export const PHOTO_KINDS = keysOf(MAX_PHOTOS);
export const isPhotoKind = (kind: string): kind is PhotoKind => kind in MAX_PHOTOS;

export const CATCH_LIMITS = {
  count: { min: 1, max: 999 },
  lengthCm: { min: 1, max: 400 },
  weightKg: { min: 0, max: 300 },
  depthM: { min: 0, max: 2000 },
};

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

/**
 * A photo's file name in its record's folder. A full path would change with each update of the app.
 */
export const photoNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/, "Not a photo's name");
const photosSchema = z.array(photoNameSchema).max(MAX_MERGED_PHOTOS);

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine((name) => IANAZone.create(name).isValid, "Not a time zone");

/** A catch. One from an old log may lack its position or its time of day, and then has no solunar period. */
export const catchSchema = ownedSchema.extend({
  ...momentSchema.shape,
  ...latLonSchema.partial().shape,
  /** Set if only the day is known. `time` is then its noon, and must not be shown or counted as an hour. */
  isUntimed: z.literal(true).optional(),
  /** The zone in which its date was written, if it has no position to give one. */
  timeZone: timeZoneSchema.optional(),
  speciesId: speciesIdSchema.optional(),
  /** The angler's name for a fish that is not among our species. `speciesId` comes first. */
  otherSpecies: textUpTo(MAX_NAME_LENGTH).optional(),
  count: within(CATCH_LIMITS.count).int(),
  outcome: z.enum(["kept", "released"]).optional(),
  lengthCm: within(CATCH_LIMITS.lengthCm).optional(),
  weightKg: within(CATCH_LIMITS.weightKg).optional(),
  /** Where the fish was hooked. The snapshot has the depth of the seabed. */
  depthM: within(CATCH_LIMITS.depthM).optional(),
  lure: textUpTo(MAX_NAME_LENGTH).optional(),
  photos: photosSchema.optional(),
  note: noteSchema.optional(),
  tripId: z.uuid().optional(),
  waypointId: z.uuid().optional(),
});
export type Catch = z.infer<typeof catchSchema>;

/** When and where a catch was made, as far as that is known. */
export type LoggedAt = Pick<Catch, "time" | "lat" | "lon" | "isUntimed" | "timeZone">;

export function hasPosition<One extends Partial<LatLon>>(record: One): record is One & LatLon {
  return record.lat !== undefined && record.lon !== undefined;
}

/** Whether both the time of day and the position are known, which looking up the ocean takes. */
export function hasTimeAndPlace<One extends LoggedAt>(
  record: One,
): record is One & LatLon & { isUntimed?: undefined } {
  return hasPosition(record) && !record.isUntimed;
}

/** The time zone in which a catch or an observation is shown. */
export function timeZoneOf(record: Pick<Catch, "lat" | "lon" | "timeZone">): string {
  return hasPosition(record) ? timeZoneAt(record) : (record.timeZone ?? "UTC");
}

export const OBSERVATION_NAMES = {
  baitBall: "Bait ball",
  birdsWorking: "Birds working",
  colorChange: "Color change",
  ripOrSlick: "Rip/slick",
  debris: "Debris",
  other: "Other",
};
export type ObservationType = keyof typeof OBSERVATION_NAMES;

export const observationSchema = ownedSchema.extend({
  ...momentSchema.shape,
  type: z.enum(keysOf(OBSERVATION_NAMES), "Choose what you saw"),
  photos: photosSchema.optional(),
  note: noteSchema.optional(),
});
export type Observation = z.infer<typeof observationSchema>;
