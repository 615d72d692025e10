import type { Trip } from "../../records/trip";
import type { EbbSide } from "../../records/tripTiming";
import { HOUR_MS, type Span, spansOverlap } from "../../time";

/** Long enough to take in an ebb's strong part, and too short to reach the next ebb. */
const HALF_TIDE_MS = 6 * HOUR_MS;

type Timed = Pick<Trip, "ebbChoice" | "turnForHome" | "fishingMs" | "checkedAt">;

/** The skipper's side of an ebb, and which ebb was meant. */
export interface ChosenSide {
  ebbSide?: EbbSide;
  chosenEbb?: Span;
}

/** The skipper's side of this ebb. A choice about the evening's says nothing of the morning's. */
export function chosenSideOf(avoid: Span, { ebbSide, chosenEbb = avoid }: ChosenSide) {
  return spansOverlap(chosenEbb, avoid) ? ebbSide : undefined;
}

/**
 * What choosing a side binds the boat to, given the turn that it leads to. Coming home after the ebb
 * by daylight is the usual way, and no leave to stay out past dark if the ebb grows longer.
 */
export function bindingSide(side: EbbSide | undefined, turn: { limit: string }) {
  return side === "after" && turn.limit !== "ebbEnd" ? undefined : side;
}

/** The side that a plan's times bind the boat to. */
export function plannedSide(plan: Timed): ChosenSide {
  const { ebbChoice, turnForHome, fishingMs, checkedAt = 0 } = plan;
  const { time, limit, limitTime } = turnForHome;
  // With no choice on offer, the people ashore still expect the boat before the ebb, if it can be.
  if (!ebbChoice && limit === "ebb" && fishingMs > 0 && checkedAt < time)
    return { ebbSide: "before", chosenEbb: { start: limitTime, end: limitTime + HALF_TIDE_MS } };
  return { ebbSide: bindingSide(ebbChoice?.side, turnForHome), chosenEbb: ebbChoice?.avoid };
}
