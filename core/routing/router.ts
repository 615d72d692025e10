import TinyQueue from "tinyqueue";
import { distanceNm, type LatLon } from "../geo";
import { sum } from "../math";
import { createLattice } from "./lattice";
import { flatDistanceNm } from "./plane";
import { hasSeaRoom, straighten } from "./seaRoom";

export interface Passage {
  /** Both ends, and each turn between them. */
  points: LatLon[];
  distanceNm: number;
}

/** Finds a short way by water, or null if there is none within the distance. */
export type Router = (from: LatLon, to: LatLon, withinNm: number) => Passage | null;

/** Eight headings make a path up to this much longer than it is once straightened. */
const ZIGZAG = 1.1;

/** A router remembers the water that it has searched, so use one for all of a plan's legs. */
export function createRouter(): Router {
  const neighborsOf = createLattice();

  function search(from: LatLon, to: LatLon, withinNm: number): LatLon[] | null {
    const reached = new Map<LatLon, Step>();
    const frontier = new TinyQueue<Step>([], (a, b) => a.estimateNm - b.estimateNm);
    const reach = (point: LatLon, runNm: number, previous: Step | null) => {
      const estimateNm = runNm + flatDistanceNm(point, to) * ZIGZAG;
      if (estimateNm > withinNm * ZIGZAG || runNm >= (reached.get(point)?.runNm ?? Infinity))
        return;
      const step = { point, runNm, estimateNm, previous };
      reached.set(point, step);
      frontier.push(step);
    };

    const settled = new Set<LatLon>();
    reach(from, 0, null);
    for (let step = frontier.pop(); step; step = frontier.pop()) {
      const { point, runNm } = step;
      if (settled.has(point)) continue;
      settled.add(point);
      if (hasSeaRoom(point, to)) return [...pathTo(step), to];
      for (const next of neighborsOf(point)) reach(next, runNm + flatDistanceNm(point, next), step);
    }
    return null;
  }

  return (from, to, withinNm) => {
    const path = search(from, to, withinNm);
    if (!path) return null;
    const points = straighten(path);
    const legs = points.slice(1).map((point, index) => distanceNm(points[index], point));
    return { points, distanceNm: sum(legs) };
  };
}

interface Step {
  point: LatLon;
  runNm: number;
  estimateNm: number;
  previous: Step | null;
}

function pathTo({ point, previous }: Step): LatLon[] {
  return previous ? [...pathTo(previous), point] : [point];
}
