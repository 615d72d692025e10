import { GAP } from "../layers";
import type { ScreenPoint } from "../viewport";
import { atStrength, decodeDrift, type Drift } from "./drift";
import { driftAt, type FlowField } from "./field";
import type { Flow, Spread } from "./flows";
import { arrowMark, crestMark } from "./marks";

const LENGTH_PT: Spread = [13, 32];
const SPACING_PT = { alone: 44, together: 66 };
/** Where each layer's arrow stands in a square of the lattice, so that none covers another. */
const SLOTS = [
  { x: 0.25, y: 0.25 },
  { x: 0.75, y: 0.75 },
  { x: 0.75, y: 0.25 },
  { x: 0.25, y: 0.75 },
];
const CREST_SHARE = 0.8;

const along = ({ x, y }: ScreenPoint, drift: Drift, points: number) => ({
  x: x + drift.x * points,
  y: y + drift.y * points,
});

/** Longer where the flow is stronger. A sea's arrow has its crest across the tail. */
export function arrowAt(middle: ScreenPoint, drift: Drift, { crest }: Flow): string {
  const length = atStrength(LENGTH_PT, drift);
  const tail = along(middle, drift, -length / 2);
  const start = `M${tail.x.toFixed(1)} ${tail.y.toFixed(1)}`;
  const arrow = start + arrowMark(drift, length);
  return crest ? arrow + start + crestMark(drift, CREST_SHARE * atStrength(crest, drift)) : arrow;
}

/** A field as still arrows in one path, for the layer at `place` among the `layerCount` on show. */
export function arrowsOver(field: FlowField, flow: Flow, place: number, layerCount: number) {
  const spacing = layerCount > 1 ? SPACING_PT.together : SPACING_PT.alone;
  const arrows: string[] = [];
  for (let y = SLOTS[place].y * spacing; y < field.height; y += spacing) {
    for (let x = SLOTS[place].x * spacing; x < field.width; x += spacing) {
      const code = driftAt(field, { x, y });
      if (code === GAP) continue;
      const drift = decodeDrift(code);
      const reach = atStrength(LENGTH_PT, drift) / 2;
      const ends = [-reach, reach].map((points) => along({ x, y }, drift, points));
      if (ends.every((end) => driftAt(field, end) !== GAP))
        arrows.push(arrowAt({ x, y }, drift, flow));
    }
  }
  return arrows.join("");
}
