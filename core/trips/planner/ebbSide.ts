import type { TripPlan } from "../../records/trip";
import type { EbbSide } from "../../records/tripTiming";
import { type Span, spansOverlap } from "../../time";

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
export function plannedSide({ ebbChoice, turnForHome }: TripPlan): ChosenSide {
  return { ebbSide: bindingSide(ebbChoice?.side, turnForHome), chosenEbb: ebbChoice?.avoid };
}
