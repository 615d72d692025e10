import { HOUR_MS, MINUTE_MS } from "../../time";
import { runningMs } from "../planner/harbor";
import { firstHourPastLimits } from "../planner/routeWeather";
import {
  type Crossing,
  crossingAt,
  findChance,
  fuelForRun,
  planRunIn,
  type RunIn,
} from "./crossing";
import {
  type ClockInputs,
  findTurn,
  fuelToday,
  homeSpeedKt,
  type Outlook,
  outlookFrom,
  topSpeedKt,
  type Turn,
  unseenNm,
} from "./turnTime";

/** How long before the turn the skipper is told: time enough to pull the gear. */
export const TURN_NOTICE_MS = 15 * MINUTE_MS;
/** The share of today's speed at which a boat must close on its port to be on its way home. */
const HOMEWARD_SHARE = 0.6;
/** Below this share of today's speed, such a boat is told that it is falling behind. */
const ON_PACE_SHARE = 0.9;
const SPARE_PRECISION_NM = 0.1;

export interface ReturnClock {
  inputs: ClockInputs;
  outlook: Outlook;
  turn: Turn;
  /**
   * "open" before the time to turn, and "due" from then on. It is "homeward" for a boat that has
   * turned in time, and "missed" once the boat cannot reach the bar before the limit.
   */
  phase: "open" | "due" | "homeward" | "missed";
  leaveNow: RunIn;
  /** The first crossing that the boat can make with no ebb to avoid. Null with no tide table. */
  nextChance: (Crossing & Pick<RunIn, "fuel" | "isRough">) | null;
  /** How much farther out the point of return lies, and the soonest that the boat could be there. */
  pointOfReturn: { spareNm: number; time: number };
  fuelLeftL: number | null;
  /** The crossing at the speed being made, for a boat that is heading in slower than today's speed. */
  slowCrossing: Crossing | null;
  /** The crossing of a boat that is heading in, if it falls in an ebb to avoid. */
  ebbAhead: Crossing | null;
}

/** Works out the return clock from the voyage's last fix. */
export function readReturnClock(inputs: ClockInputs): ReturnClock {
  const { voyage, now } = inputs;
  const outlook = outlookFrom(inputs, voyage.fix);
  const homeNm = outlook.way.distanceNm + unseenNm(inputs);
  const turnAfter = (fartherNm: number) => findTurn(inputs, outlook, fartherNm, homeNm + fartherNm);
  const turn = turnAfter(0);
  const leaveNow = planRunIn(inputs);
  const chance = findChance(inputs, leaveNow.crossing.time);
  const spareNm = findSpareNm(inputs, turnAfter);
  const isSlow = isHomeward(inputs) && voyage.closingKt < ON_PACE_SHARE * homeSpeedKt(inputs);
  const slowCrossing = isSlow
    ? crossingAt(inputs, now + runningMs(homeNm, voyage.closingKt))
    : null;
  const ahead = slowCrossing ?? leaveNow.crossing;
  return {
    inputs,
    outlook,
    turn,
    phase: findPhase(inputs, turn, leaveNow),
    leaveNow,
    nextChance: chance && {
      ...chance,
      isRough: isRoughAtEntrance(inputs, chance.time),
      fuel: fuelForRun(inputs, leaveNow.atDock - now, chance.time - leaveNow.crossing.time),
    },
    pointOfReturn: { spareNm, time: now + Math.floor((spareNm / topSpeedKt(inputs)) * HOUR_MS) },
    fuelLeftL: fuelToday(inputs)?.leftL ?? null,
    slowCrossing,
    ebbAhead: isHomeward(inputs) && ahead.isAvoided ? ahead : null,
  };
}

/** Whether the boat should have turned by now, and has not done so in time. */
export function isLate({ phase }: ReturnClock): boolean {
  return phase === "due" || phase === "missed";
}

function isHomeward(inputs: ClockInputs): boolean {
  return unseenNm(inputs) === 0 && inputs.voyage.closingKt >= HOMEWARD_SHARE * homeSpeedKt(inputs);
}

function isRoughAtEntrance({ forecast, harbor, handling }: ClockInputs, time: number): boolean {
  const hours = forecast.along([harbor.port.entrance], { start: time, end: time });
  return firstHourPastLimits(hours, handling) !== undefined;
}

function findPhase(inputs: ClockInputs, turn: Turn, { crossing }: RunIn): ReturnClock["phase"] {
  const { now } = inputs;
  const meetsEbb = turn.limit === "ebb" && now >= turn.time && crossing.isAvoided;
  const isPastLimit = turn.limit !== "ebbEnd" && crossing.time >= turn.limitTime;
  if (isPastLimit || meetsEbb) return "missed";
  if (isHomeward(inputs) && now >= turn.time - 2 * TURN_NOTICE_MS) return "homeward";
  return now >= turn.time ? "due" : "open";
}

/** The farthest that the boat can run straight out and still turn in time, found by halving. */
function findSpareNm(inputs: ClockInputs, turnAfter: (fartherNm: number) => Turn): number {
  const speedKt = homeSpeedKt(inputs);
  let within = 0;
  let beyond = ((turnAfter(0).time - inputs.now) / HOUR_MS) * speedKt;
  while (beyond - within > SPARE_PRECISION_NM) {
    const nm = (within + beyond) / 2;
    if (inputs.now + runningMs(nm, speedKt) <= turnAfter(nm).time) within = nm;
    else beyond = nm;
  }
  return within;
}
