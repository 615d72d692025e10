import { z } from "zod";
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

export const catchSchema = ownedSchema.extend({
  ...momentSchema.shape,
  speciesId: speciesIdSchema.optional(),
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
