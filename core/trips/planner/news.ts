import { compact } from "es-toolkit/array";
import { isOfKind } from "../../conditions";
import type { Trip, TripPlan } from "../../records/trip";
import { MINUTE_MS } from "../../time";
import { LEAST_WINDOW_MS } from "./departures";
import { lastCheckedAt } from "./retime";
import { areSameStops } from "./tripEdit";
import { describeLimit, formatPlannedTurn, formatTripTime } from "./wording";

/** How much later a boat may be due before its float plan misleads. The alarm is raised after two hours. */
const FLOAT_PLAN_SLACK_MS = 20 * MINUTE_MS;

const isOutboundEbbCaution = isOfKind("outboundEbb");

/** Whether a plan has a window, as the week counts one. */
export function hasTripWindow({ fishingMs, cautions }: TripPlan): boolean {
  return fishingMs >= LEAST_WINDOW_MS && !cautions.some(isOutboundEbbCaution);
}

/**
 * What a check or another phone's edit has changed: the window, stops, warnings and times, or nothing.
 * A boat at sea is told of the limit alone, since its time to turn depends on where it is.
 */
export function describeNews(
  before: Trip,
  after: Trip,
  { isAtSea = false, sharedDueBack }: { isAtSea?: boolean; sharedDueBack?: number } = {},
): string {
  const warnings = after.cautions
    .filter((one) => one.level === "warning" || one.issued || isOutboundEbbCaution(one))
    .filter(({ lead }) => before.cautions.every((known) => known.lead !== lead))
    .map(({ lead }) => (lead.endsWith(".") ? lead : `${lead}.`));
  return compact([
    !isAtSea && describeWindow(before, after),
    !areSameStops(before.stops, after.stops) && "The stops have changed.",
    ...warnings,
    describeMovedTurn(before, after, isAtSea),
    describeLaterReturn(before, after.runHome.end, sharedDueBack),
  ]).join(" ");
}

function describeWindow(before: Trip, after: Trip): string | null {
  const [had, has] = [before, after].map(hasTripWindow);
  if (had === has || lastCheckedAt(after) > after.departure) return null;
  if (has) return "A window has opened.";
  return after.fishingMs > 0 ? "The window has closed." : null;
}

function describeMovedTurn(before: TripPlan, after: TripPlan, isAtSea: boolean): string | null {
  const [was, is] = [before, after].map((plan) =>
    plan.fishingMs > 0 ? formatTripTime(plan, plan.turnForHome.time) : null,
  );
  const why = describeLimit(after);
  if (is === was) return null;
  if (isAtSea) return `Check the return clock: ${why}.`;
  if (!is) return `No time is left to fish: ${why}.`;
  return `Turn for home ${formatPlannedTurn(after)}${was ? `, not ${was}` : ""}: ${why}.`;
}

/** How many times over a boat is due later than a float plan allows for. */
export function countSlips(sharedDueBack: number, dueBack: number): number {
  return Math.max(0, Math.ceil((dueBack - sharedDueBack) / FLOAT_PLAN_SLACK_MS) - 1);
}

/**
 * What to tell a skipper who is now due back so much later that the people ashore would worry. If this
 * phone shared no float plan, another may have shared the plan as it was.
 */
export function describeLaterReturn(
  plan: TripPlan,
  dueBack: number,
  sharedDueBack = plan.fishingMs > 0 ? plan.runHome.end : Infinity,
): string | null {
  if (countSlips(sharedDueBack, dueBack) <= countSlips(sharedDueBack, plan.runHome.end))
    return null;
  return `You are now due back at ${formatTripTime(plan, dueBack)}. Tell whoever has your float plan.`;
}
