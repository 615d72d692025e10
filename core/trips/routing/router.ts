import { sum } from "es-toolkit/math";
import TinyQueue from "tinyqueue";
import { distanceNm, type LatLon } from "../../geo";
import { createLattice } from "./lattice";
import { flatDistanceNm } from "./plane";
import { hasSeaRoom, straighten } from "./seaRoom";

export interface Passage {
  /** Both ends, and each turn between them. */
  points: LatLon[];
  distanceNm: number;
}

export interface Router {
  /** Finds a short way by water, or null if there is none within about that distance. */
  (from: LatLon, to: LatLon, withinNm: number): Passage | null;
  /** Whether it has done all the searching that it may, so that null no longer proves there is no way. */
  isExhausted(): boolean;
}

/** How much longer a path on eight headings can be than the same path straightened. */
const ZIGZAG = 1.08;
/**
 * The weight of the distance to the goal in the search. Above 1 it spares most of the work, and
 * straightening wins back what it costs.
 */
const HASTE = 1.8;
/** A penalty for each stride, so that a mile of open water beats a shortcut among the rocks. */
const STRIDE_COST_NM = 0.8;
const LAST_LEG_NM = 3;
/**
 * The limit on steps over all of a router's searches. With the lattice's own limit, this bounds a
 * plan's processor time.
 */
const MAX_STEPS = 200_000;

interface Step {
  point: LatLon;
  previous: Step | null;
  runNm: number;
  cost: number;
  toGoNm: number;
}

/**
 * Creates a router. It remembers the water that it has searched, so use one for all of a plan's
 * legs.
 */
export function createRouter(): Router {
  const { linksFrom, isFull } = createLattice();
  let stepsLeft = MAX_STEPS;

  function search(from: LatLon, to: LatLon, withinNm: number): LatLon[] | null {
    const settled = new Set<LatLon>();
    const frontier = new TinyQueue<Step>(
      [{ point: from, previous: null, runNm: 0, cost: 0, toGoNm: flatDistanceNm(from, to) }],
      (a, b) => a.cost - b.cost + HASTE * (a.toGoNm - b.toGoNm),
    );
    for (let step = frontier.pop(); step; step = frontier.pop()) {
      const { point, previous, runNm, cost, toGoNm } = step;
      if (settled.has(point) || runNm / ZIGZAG + toGoNm > withinNm) continue;
      settled.add(point);
      if ((!previous || toGoNm <= LAST_LEG_NM) && hasSeaRoom(point, to))
        return [...pathTo(step), to];
      if (--stepsLeft < 0) return null;
      for (const { to: next, nm } of linksFrom(point)) {
        frontier.push({
          point: next,
          previous: step,
          runNm: runNm + nm,
          cost: cost + nm + STRIDE_COST_NM,
          toGoNm: flatDistanceNm(next, to),
        });
      }
    }
    return null;
  }

  function findPassage(from: LatLon, to: LatLon, withinNm: number): Passage | null {
    const path = search(from, to, withinNm);
    return path && toPassage(straighten(path));
  }

  return Object.assign(findPassage, { isExhausted: () => isFull() || stepsLeft < 0 });
}

export function toPassage(points: LatLon[]): Passage {
  const legs = points.slice(1).map((point, index) => distanceNm(points[index], point));
  return { points, distanceNm: sum(legs) };
}

function pathTo({ point, previous }: Step): LatLon[] {
  return previous ? [...pathTo(previous), point] : [point];
}
