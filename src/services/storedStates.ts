// Every store kept between launches, with its key and its schema. A release loads a module only when
// it is first used, so declaring them together is what has them all read before the first screen.

import { entitlementSchema } from "@core/account/entitlement";
import { DEFAULT_UNITS, unitsSchema } from "@core/format/units";
import { boundsSchema, latLonSchema } from "@core/geo";
import { subsurfaceFieldSchema, type SwitchId, switchIdSchema } from "@core/ocean/layers";
import { waterColorSchema } from "@core/ocean/waterColors";
import { boatSchema, fuelSystemSchema } from "@core/records/boat";
import { surfaceFieldSchema } from "@core/scoring/fishScore";
import { speciesIdSchema } from "@core/species";
import { instantSchema } from "@core/time";
import { savedEditSchema } from "@core/trips/planner/tripEdit";
import { whereaboutsSchema } from "@core/trips/returnClock/voyage";
import { groundsSchema, watchedDaySchema } from "@core/trips/week/watch";
import { z } from "zod";
import { storedAccountState } from "./accountState";
import { storedState } from "./storedState";

const THEME_NAMES = ["day", "dusk", "night"] as const;

const accountSchema = z.object({ uid: z.string(), email: z.string().nullable() });
export type Account = z.infer<typeof accountSchema>;

// These belong to the phone.

export const onboardingState = storedState(
  "onboarding",
  z.object({
    disclaimerAcceptedAt: instantSchema.nullable().default(null),
    isWelcomed: z.boolean().default(false),
  }),
);

/** Every account that may have keys or files on this phone. */
export const knownAccountsState = storedState(
  "residents",
  z.object({ uids: z.array(z.string()).default([]) }),
);

/** The random key that ties sign-in codes to this phone. */
export const phoneKeyState = storedState(
  "phone-key",
  z.object({ key: z.uuid().nullable().default(null) }),
);

export const reminderChoicesState = storedState(
  "reminders",
  z.object({ feedingPeriods: z.boolean().default(false) }),
);

export const exactAlarmsState = storedState(
  "exact-alarms",
  z.object({ hasOpenedSettings: z.boolean().default(false) }),
);

/**
 * Who is signed in. Firebase Auth reports a stored user only after a reload that can hang for a
 * minute with no signal, so the app opens from its own copy.
 */
export const sessionState = storedState(
  "session",
  z.object({
    account: accountSchema.nullable().default(null),
    /**
     * Set until Firebase has signed out, which waits for that reload too, so the next launch can
     * finish it.
     */
    isSigningOut: z.boolean().default(false),
  }),
);

/**
 * The id of the track being recorded. It is outside the account's folder, so that a sign-out can
 * end a recording without writing among files that are about to be erased.
 */
export const recordingSwitchState = storedState(
  "recording",
  z.object({ trackId: z.string().nullable().default(null) }),
);

export const themeState = storedState(
  "theme",
  z.object({
    choice: z.enum(["auto", ...THEME_NAMES]).default("auto"),
    /**
     * The theme that the sun last called for, stored so that a launch at night does not flash
     * white.
     */
    bySun: z.enum(THEME_NAMES).default("day"),
    /** The theme that the phone's light or dark setting calls for. Null aboard, where the sun decides. */
    ashore: z.enum(["day", "dark"]).nullable().default(null),
  }),
);

// These are reset when an account leaves the phone.

export const entitlementState = storedAccountState(
  "entitlement",
  z.object({
    entitlement: entitlementSchema.nullable().default(null),
    /** When the server was asked for it. */
    checkedAt: instantSchema.default(0),
  }),
);

/** Payments that this phone has made and that the server has not confirmed yet. */
export const paymentsState = storedAccountState(
  "payments",
  z.object({
    storeReceipts: z.array(z.string()).default(() => []),
    paidOnWebAt: instantSchema.nullable().default(null),
  }),
);

export const lastViewState = storedAccountState(
  "view",
  z.object({
    bounds: boundsSchema.nullable().default(null),
  }),
);

const limitSchema = z.object({ low: z.number(), high: z.number() }).nullable().default(null);

export const layersState = storedAccountState(
  "layers",
  z.object({
    /** The layers that are on, in the order of switching on. A layer stays here while it is locked. */
    shown: z.array(switchIdSchema).default((): SwitchId[] => ["sst", "contours"]),
    opacity: z.partialRecord(switchIdSchema, z.number().positive().max(1)).default(() => ({})),
    surface: surfaceFieldSchema.default("sst"),
    subsurface: subsurfaceFieldSchema.default("temperature30"),
    hasIsotherms: z.boolean().default(true),
    // What "Show only" keeps: °C at the surface, a color and meters of depth. Null keeps any.
    surfaceRange: limitSchema,
    waterColor: waterColorSchema.nullable().default(null),
    depthRange: limitSchema,
  }),
);

export const compassState = storedAccountState(
  "compass",
  z.object({ north: z.enum(["magnetic", "true"]).default("magnetic") }),
);

export const steeringState = storedAccountState(
  "steering",
  z.object({
    /** The place chosen with Go, which comes before the trip's next stop. */
    target: latLonSchema.extend({ name: z.string() }).nullable().default(null),
    /** "off" comes on by itself under way. "left" does not, until the next outing. */
    helm: z.enum(["off", "on", "left"]).default("off"),
    isAboard: z.boolean().default(false),
    /** When the boat was last seen at sea, or the skipper last steered. */
    activeAt: instantSchema.default(0),
  }),
);

/** This phone's edits of trips, until the server has taken them. */
export const tripEditsState = storedAccountState(
  "trip-edits",
  z.object({ byTripId: z.partialRecord(z.string(), savedEditSchema).default(() => ({})) }),
);

/** When each float plan that this phone shared has its boat due back, by the trip's id. */
export const sharedPlansState = storedAccountState(
  "shared-float-plans",
  z.object({ dueBack: z.partialRecord(z.string(), instantSchema).default(() => ({})) }),
);

/** Which stops of the trip under way are behind the boat, and which it is at. */
export const tripProgressState = storedAccountState(
  "trip-progress",
  z.object({
    tripId: z.string().default(""),
    behind: z.array(latLonSchema).default(() => []),
    atStop: latLonSchema.nullable().default(null),
    passing: latLonSchema.extend({ time: instantSchema }).nullable().default(null),
  }),
);

export const preferencesState = storedAccountState(
  "preferences",
  z.object({
    units: unitsSchema.default(() => ({ ...DEFAULT_UNITS })),
    homePortId: z.string().nullable().default(null),
    lastPortId: z.string().nullable().default(null),
    /** The depth unit that the home port's region gave. Null once the user has chosen one. */
    regionalDepthUnit: unitsSchema.shape.depth.nullable().default(null),
  }),
);

export const SETUP_STEPS = ["port", "fish", "boat"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** The answers of a first launch so far, kept so that a restart resumes it. */
export const setupState = storedAccountState(
  "setup",
  z.object({
    step: z.enum(SETUP_STEPS).default("port"),
    portId: z.string().nullable().default(null),
    /** Null stands for the region's default. */
    speciesId: speciesIdSchema.nullable().default(null),
    /** What has been typed into the boat's fields. */
    boatTexts: z.record(z.string(), z.string()).default(() => ({})),
  }),
);

/** A boat entered by a guest, or before an account's settings arrived, until an account takes it. */
export const phoneBoatState = storedAccountState(
  "phone-boat",
  z.object({ boat: boatSchema.nullable().default(null) }),
);

export const weekState = storedAccountState(
  "week",
  z.object({
    /** The grounds chosen for each port's week, by the port's id. */
    grounds: z.record(z.string(), groundsSchema).default(() => ({})),
    watched: z.array(watchedDaySchema).default(() => []),
  }),
);

/** The boat's day on the water, from which the return clock is worked out. */
export const voyageState = storedAccountState("voyage", whereaboutsSchema);

/** The boat as typed into the return clock, for a guest or an account with no boat. */
export const spareBoatState = storedAccountState(
  "spare-boat",
  z.object({
    boat: fuelSystemSchema.extend({ cruiseKt: boatSchema.shape.cruiseKt }).nullable().default(null),
  }),
);

export const rangeRingsState = storedAccountState(
  "range-rings",
  z.object({ isShown: z.boolean().default(false) }),
);

export const targetSpeciesState = storedAccountState(
  "target-species",
  z.object({
    /** Null until one is chosen, and for one that this version does not know. */
    speciesId: speciesIdSchema.nullable().catch(null).default(null),
  }),
);

export const pointHintState = storedAccountState(
  "point",
  z.object({ hasOpened: z.boolean().default(false) }),
);
