import type { EbbSide } from "../../records/tripTiming";
import type { Span } from "../../time";
import { runningMs } from "../planner/harbor";
import type { ReturnClock } from "./clock";
import { type Crossing, crossingAt } from "./crossing";
import { findTurn, homeSpeedKt, type Turn, unseenNm } from "./turnTime";

/** Both ways home around an ebb from where the boat is, and the one that the clock is on. */
export interface WaysAroundEbb extends Record<EbbSide, Turn> {
  avoid: Span;
  side: EbbSide;
}

const homeNmOf = ({ inputs, outlook }: ReturnClock) => outlook.way.distanceNm + unseenNm(inputs);

/** The crossing that a turn leads to. A turn whose time has passed is made now. */
export function crossingAfter(clock: ReturnClock, { time }: Turn): Crossing {
  const { inputs } = clock;
  const toBarMs = runningMs(homeNmOf(clock), homeSpeedKt(inputs));
  return crossingAt(inputs, Math.max(time, inputs.now) + toBarMs);
}

/** Null unless an ebb cuts the day and the boat can still change to its other side. */
export function findWaysAroundEbb(clock: ReturnClock): WaysAroundEbb | null {
  const { inputs, outlook, turn } = clock;
  function turnOn(ebbSide: EbbSide) {
    const voyage = { ...inputs.voyage, ebbSide, chosenEbb: undefined };
    return findTurn({ ...inputs, voyage }, outlook, 0, homeNmOf(clock));
  }
  const [before, after] = [turnOn("before"), turnOn("after")];
  if (!turn.lastEbb || before.time === after.time) return null;
  const side = turn.time === before.time ? "before" : "after";
  if (side === "after" && before.time < inputs.now) return null;
  return { avoid: turn.lastEbb, side, before, after };
}
