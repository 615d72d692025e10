import { xor } from "es-toolkit/array";
import { z } from "zod";
import { lineLimitSchema, type Port, portById } from "../../chart";
import { distanceNm, type LatLon, latLonSchema } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { defaultSpeciesId, type SpeciesId, speciesIdSchema } from "../../species";
import { instantSchema } from "../../time";
import { clamp } from "../../util/math";
import { keepsSpecies } from "./keptSpecies";

export const MAX_TRIP_SPECIES = 3;
/** The farthest from a harbor entrance that the planner searches where no place is named. */
export const MAX_RANGE_NM = 100;
/** The longest run by water to a named place. Only the water around it is searched. */
export const MAX_RUN_NM = 130;

/** What "closer" and "farther" multiply the last run by. */
const CLOSER = 0.75;
const FARTHER = 1.25;
const LEAST_RING_NM = 15;
export const MAX_DAYS_AHEAD = 7;

const placeSchema = z.strictObject({
  ...latLonSchema.shape,
  /** Null for a bare position. */
  name: z.string().max(200).nullable(),
});
export type NamedPlace = z.infer<typeof placeSchema>;

const rangeSchema = z
  .strictObject({ fromNm: z.number().min(0), toNm: z.number().min(1).max(MAX_RANGE_NM) })
  .refine(({ fromNm, toNm }) => fromNm < toNm, "The range must end beyond its start");
export type RangeLimit = z.infer<typeof rangeSchema>;

/** A request for a trip, from either the pickers or the chat. */
export const tripRequestSchema = z.strictObject({
  speciesIds: z
    .array(speciesIdSchema)
    .min(1)
    .max(MAX_TRIP_SPECIES)
    .refine((ids) => new Set(ids).size === ids.length, "Name each species once"),
  portId: z.string().refine(portById, "There is no such port"),
  /** Null leaves the grounds to the planner. */
  place: placeSchema.nullable(),
  /** Null means the next first light. */
  departure: instantSchema.nullable(),
  /**
   * The distance from the harbor entrance, where no place is named. Null means each species' usual
   * run.
   */
  range: rangeSchema.nullable(),
  mayCrossBorder: z.boolean(),
  /**
   * The side of a legal fathom line to which the stops keep. An earlier app leaves it out, and
   * refuses an answer that has it.
   */
  lineLimit: lineLimitSchema.nullish(),
});
export type TripRequest = z.infer<typeof tripRequestSchema>;

export function openRequest(portId: string, speciesIds: SpeciesId[]): TripRequest {
  return {
    speciesIds,
    portId,
    place: null,
    departure: null,
    range: null,
    mayCrossBorder: false,
    lineLimit: null,
  };
}

/** The port with an id that a schema has checked. Throws for any other. */
export function knownPort(id: string): Port {
  const port = portById(id);
  if (!port) throw new Error(`The port ${id} is not on the chart.`);
  return port;
}

export const portRegion = (portId: string) => nearestRegion(knownPort(portId));

/** Changes a request's port, and drops its limits, any place that is then out of reach and any fish of another coast. */
export function withPort(request: TripRequest, portId: string): TripRequest {
  if (portId === request.portId) return request;
  const { place } = request;
  const isInReach = place && distanceNm(knownPort(portId).entrance, place) <= MAX_RUN_NM;
  const kept = request.speciesIds.filter((id) =>
    keepsSpecies(id, knownPort(request.portId), knownPort(portId)),
  );
  return {
    ...withoutLimits(request),
    portId,
    place: isInReach ? place : null,
    speciesIds: kept.length > 0 ? kept : [defaultSpeciesId(portRegion(portId))],
  };
}

/** Changes a request's species, and drops its limits if they differ. */
export function withSpecies(request: TripRequest, speciesIds: SpeciesId[]): TripRequest {
  const isSame = xor(request.speciesIds, speciesIds).length === 0;
  return { ...(isSame ? request : withoutLimits(request)), speciesIds };
}

/** Drops a request's range and fathom line, which were chosen for one fish off one port. */
export function withoutLimits(request: TripRequest): TripRequest {
  return { ...request, range: null, ...(request.lineLimit && { lineLimit: null }) };
}

/** Limits a request to a range of distances, in place of any named grounds. */
export function withinRange(request: TripRequest, toNm: number, fromNm = 0): TripRequest {
  const range = {
    fromNm: Math.min(fromNm, MAX_RANGE_NM - LEAST_RING_NM),
    toNm: clamp(toNm, 1, MAX_RANGE_NM),
  };
  return { ...request, place: null, range };
}

export function closerThan(request: TripRequest, point: LatLon): TripRequest {
  return withinRange(request, CLOSER * runTo(request, point));
}

export function fartherThan(request: TripRequest, point: LatLon): TripRequest {
  const fromNm = FARTHER * runTo(request, point);
  return withinRange(request, fromNm + Math.max(fromNm / 2, LEAST_RING_NM), fromNm);
}

function runTo({ portId }: TripRequest, point: LatLon): number {
  return distanceNm(knownPort(portId).entrance, point);
}
