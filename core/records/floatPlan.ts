import { z } from "zod";
import { MAX_NAME_LENGTH, nameSchema, textUpTo } from "./common";

export const MAX_PEOPLE = 20;
const MAX_DETAIL_LENGTH = 200;
const LEAST_PHONE_DIGITS = 7;

const detailSchema = textUpTo(MAX_DETAIL_LENGTH);

/** A phone number as it was typed, or blank. People read it, so any notation will do. */
const phoneSchema = textUpTo(MAX_NAME_LENGTH).refine(
  (text) => text === "" || text.replace(/\D/g, "").length >= LEAST_PHONE_DIGITS,
  "Enter the whole number",
);

const personSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  /** What rescuers should know, such as an age or a medicine. */
  note: detailSchema,
  /** False for someone who is remembered for another trip. */
  isAboard: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/**
 * What a float plan tells rescuers besides the trip. Any text but a name may be blank. It is kept
 * apart from the boat and the trip, which the server reads to prompt the model.
 */
export const floatPlanDetailsSchema = z.object({
  people: z.array(personSchema).max(MAX_PEOPLE),
  boatDescription: detailSchema,
  registration: detailSchema,
  radio: detailSchema,
  mmsi: textUpTo(MAX_NAME_LENGTH).regex(/^((\d[ -]?){9})?$/, "An MMSI has nine digits"),
  beacon: detailSchema,
  survivalGear: detailSchema,
  vehicle: detailSchema,
  licensePlates: detailSchema,
  parkedAt: detailSchema,
});
export type FloatPlanDetails = z.infer<typeof floatPlanDetailsSchema>;

export const NO_FLOAT_PLAN_DETAILS: FloatPlanDetails = {
  people: [],
  boatDescription: "",
  registration: "",
  radio: "",
  mmsi: "",
  beacon: "",
  survivalGear: "",
  vehicle: "",
  licensePlates: "",
  parkedAt: "",
};
