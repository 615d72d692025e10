import type { Planning, Reply } from "@core/api/trips";
import type { Port } from "@core/chart";
import type { MarineReport } from "@core/conditions";
import type { TideTable } from "@core/conditions/tides";
import { isSamePoint, type LatLon } from "@core/geo";
import type { OceanSource } from "@core/ocean/sampling";
import type { TripPlan } from "@core/records";
import { localDay, localTime, type Span } from "@core/time";
import type { TripRequest } from "@core/trips/planner";
import type { Question } from "@core/trips/planner/question";
import { xor } from "es-toolkit/array";
import { DateTime } from "luxon";

/** Everything that an answer may draw on. */
export interface AnswerSources extends Planning {
  now: number;
  isPro: boolean;
  /** The proposed trip on screen, timed for the boat. */
  proposal: TripPlan | null;
  ocean: OceanSource;
  tidesFor(port: Port): Promise<TideTable | null>;
  marineReportAlong(port: Port, route: readonly LatLon[]): Promise<MarineReport | null>;
  /** Plans a trip without saving it. With no plan, the text says why. */
  draftPlan(request: TripRequest): Promise<{ text: string; plan: TripPlan | null }>;
}

export type Answerer = (question: Question, sources: AnswerSources) => Reply | Promise<Reply>;

/** The proposal, if it is for a request's port, species and grounds. */
export function proposalFor(request: TripRequest, proposal: TripPlan | null): TripPlan | null {
  if (proposal?.originPortId !== request.portId) return null;
  const isSamePlace = !request.place || isSamePoint(request.place, proposal.destination);
  return isSamePlace && xor(request.speciesIds, proposal.speciesIds).length === 0 ? proposal : null;
}

/** A port's day, from its date as YYYY-MM-DD. */
export function portDay(date: string, { timeZone: zone }: Port): Span {
  return localDay(DateTime.fromISO(date, { zone }).toMillis(), zone);
}

/** Names a port's day, as "Saturday, Aug 21". */
export function namePortDay(time: number, { timeZone }: Port): string {
  return localTime(time, timeZone).toFormat("cccc, LLL d");
}
