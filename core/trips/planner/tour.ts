import { minBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { LatLon } from "../../geo";
import type { Passage, Router } from "../routing";
import type { StopChoice } from "./pickStops";

/** A place that the boat calls at, with its route from the harbor entrance. */
type Call = Pick<StopChoice, "point" | "approach">;

export interface Tour<Place extends Call = Call> {
  stops: Place[];
  /** The passages from each stop to the next. */
  hops: Passage[];
}

/** The shortest round trip, run so that the day works back toward home. */
export function shortestTour(picks: readonly StopChoice[], route: Router): Tour<StopChoice> {
  const passages = picks.map((from, row) =>
    picks.slice(0, row).map((to) => passageBetween(from, to, route)),
  );
  const hop = (from: number, to: number) =>
    from > to ? passages[from][to] : reversed(passages[to][from]);

  const tours = ordersOf(picks.map((_, index) => index))
    .map((order) => ({
      stops: order.map((index) => picks[index]),
      hops: order.slice(1).map((to, index) => hop(order[index], to)),
    }))
    .filter((tour) => runOut(tour).distanceNm >= runBack(tour).distanceNm);
  return minBy(tours, lengthNm)!;
}

/** The round trip through some stops in the order given. */
export function tourInOrder(stops: Call[], route: Router): Tour {
  return { stops, hops: stops.slice(1).map((to, at) => passageBetween(stops[at], to, route)) };
}

/** A tour's route, from the harbor entrance through every stop and back. */
export function routeOf(tour: Tour): LatLon[] {
  return passagesOf(tour).flatMap(({ points }, index) => points.slice(index === 0 ? 0 : 1));
}

const runOut = ({ stops }: Tour) => stops[0].approach;
const runBack = ({ stops }: Tour) => reversed(stops[stops.length - 1].approach);
const passagesOf = (tour: Tour) => [runOut(tour), ...tour.hops, runBack(tour)];
const lengthNm = (tour: Tour) => sumBy(passagesOf(tour), ({ distanceNm }) => distanceNm);

function reversed({ points, distanceNm }: Passage): Passage {
  return { points: [...points].reverse(), distanceNm };
}

/** The passage between two stops. At worst, it goes back past the harbor entrance. */
function passageBetween(from: Call, to: Call, route: Router): Passage {
  const distanceNm = from.approach.distanceNm + to.approach.distanceNm;
  const points = [...reversed(from.approach).points, ...to.approach.points.slice(1)];
  return route(from.point, to.point, distanceNm) ?? { points, distanceNm };
}

function ordersOf(items: readonly number[]): number[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((first) =>
    ordersOf(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
  );
}
