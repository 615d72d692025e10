import { displayUnit, formatNumber, type Units } from "@core/format/units";
import { bearingTo, boundsAround, centerOf, type LatLon, travel } from "@core/geo";
import { type ScreenPoint, toScreen, type Viewport } from "@core/geo/viewport";
import { type OceanSource, openSampler } from "@core/ocean/sampling";
import type { BreakLine } from "@core/ocean/tiles";
import { sortBy } from "es-toolkit/array";

export const MAX_BREAK_LABELS = 5;
/** How far to each side of a break the water is read. */
const REACH_NM = 3;
const LABELS_APART_PT = 80;
const EDGE_MARGIN_PT = 40;
/** How many places along a line are tried, since a gap may lie beside the first. */
const TRIES_PER_LINE = 3;

export type BreakField = "sst" | "chlorophyll";

/** The water on the two sides of a break, at one point of it. */
export interface BreakStep {
  point: LatLon;
  low: number;
  high: number;
}

/**
 * The steps across the first few lines. Both sides have to come from the line's own pass, or the
 * step would be the change between two days.
 */
export async function readBreakSteps(
  ocean: OceanSource,
  lines: readonly BreakLine[],
  { field, viewport, now }: { field: BreakField; viewport: Viewport; now: number },
): Promise<BreakStep[]> {
  const span = { start: now, end: now };
  async function readStep(line: BreakLine, { point, bearing }: Crossing) {
    const sides = [-90, 90].map((turn) => travel(point, bearing + turn, REACH_NM));
    const { sample } = await openSampler(ocean, {
      fields: [field],
      area: boundsAround(sides),
      span,
      now,
    });
    const values = sides
      .map((side) => sample(field, side, now))
      .flatMap(({ value, sourceTime }) => (sourceTime === line.time ? (value ?? []) : []));
    return (
      values.length === sides.length && {
        point,
        low: Math.min(...values),
        high: Math.max(...values),
      }
    );
  }

  const steps: BreakStep[] = [];
  for (const line of lines.slice(0, 2 * MAX_BREAK_LABELS)) {
    if (steps.length === MAX_BREAK_LABELS) break;
    const taken = steps.map(({ point }) => toScreen(viewport, point));
    for (const crossing of crossingsOf(line, viewport, taken)) {
      const step = await readStep(line, crossing);
      if (!step) continue;
      steps.push(step);
      break;
    }
  }
  return steps;
}

/** A point on a line, and the line's direction there. */
interface Crossing {
  point: LatLon;
  bearing: number;
}

/** The places where a line has room for a label, those nearest its middle first. */
function crossingsOf({ points }: BreakLine, viewport: Viewport, taken: ScreenPoint[]): Crossing[] {
  const legs = points
    .slice(1)
    .map((to, index) => ({ to, point: centerOf(boundsAround([points[index], to])) }))
    .filter(({ point }) => {
      const { x, y } = toScreen(viewport, point);
      return (
        Math.min(x, y, viewport.width - x, viewport.height - y) >= EDGE_MARGIN_PT &&
        taken.every((other) => Math.hypot(x - other.x, y - other.y) >= LABELS_APART_PT)
      );
    });
  return sortBy(legs, [(leg) => Math.abs(legs.indexOf(leg) - legs.length / 2)])
    .slice(0, TRIES_PER_LINE)
    .map(({ point, to }) => ({ point, bearing: bearingTo(point, to) }));
}

/** "59→62°" or "0.31→1.2 mg/m³". A step of under two degrees keeps its tenths. */
export function formatBreakStep({ low, high }: BreakStep, field: BreakField, units: Units): string {
  if (field === "chlorophyll") {
    const figures = [low, high].map((value) => Number(value.toPrecision(2)));
    return `${figures.join("→")} ${displayUnit(field, units).symbol}`;
  }
  const [cold, warm] = [low, high].map(displayUnit("temperatureC", units).fromStored);
  const decimals = warm - cold < 2 ? 1 : 0;
  return `${formatNumber(cold, decimals)}→${formatNumber(warm, decimals)}°`;
}
