import type { ScreenPoint } from "../../geo/viewport";
import { GAP } from "../../ocean/layers";
import { atStrength, decodeDrift, type ParticleDrift, tintOf } from "./drift";
import { driftAt, type FlowField } from "./field";
import type { Flow, Spread } from "./flows";
import { arrowMark, crestMark, streakMark } from "./marks";

const LENGTH_PT: Spread = [14, 34];
const SPACING_PT = { alone: 44, together: 66 };
/** Where each layer's arrow stands in a square of the lattice, so that none covers another. */
const SLOTS = [
  { x: 0.25, y: 0.25 },
  { x: 0.75, y: 0.75 },
  { x: 0.75, y: 0.25 },
  { x: 0.25, y: 0.75 },
];
const CREST = { widthPt: 9, apartPt: 3.5, most: 2 };

const along = ({ x, y }: ScreenPoint, drift: ParticleDrift, points: number) => ({
  x: x + drift.x * points,
  y: y + drift.y * points,
});

/**
 * The path of one arrow, longer where the flow is stronger. Waves have one crest across the tail,
 * and swell two.
 */
function arrowAt(middle: ScreenPoint, drift: ParticleDrift, { crest, echoes }: Flow): string {
  const length = atStrength(LENGTH_PT, drift);
  const fromTail = (points: number) => {
    const { x, y } = along(middle, drift, points - length / 2);
    return `M${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const crests = Array.from(
    { length: crest ? Math.min(echoes, CREST.most) : 0 },
    (_, index) => fromTail(index * CREST.apartPt) + crestMark(drift, CREST.widthPt),
  );
  return fromTail(0) + arrowMark(drift, length) + crests.join("");
}

/**
 * A field as still arrows, in one path per tint, for the layer at `place` among the `layerCount` on
 * show.
 */
export function arrowsOver(
  field: FlowField,
  flow: Flow,
  place: number,
  layerCount: number,
  tintCount = 1,
) {
  const spacing = layerCount > 1 ? SPACING_PT.together : SPACING_PT.alone;
  const paths: string[] = new Array(tintCount).fill("");
  for (let y = SLOTS[place].y * spacing; y < field.height; y += spacing) {
    for (let x = SLOTS[place].x * spacing; x < field.width; x += spacing) {
      const code = driftAt(field, { x, y });
      if (code === GAP) continue;
      const drift = decodeDrift(code);
      const reach = atStrength(LENGTH_PT, drift) / 2;
      const ends = [-reach, reach].map((points) => along({ x, y }, drift, points));
      if (ends.every((end) => driftAt(field, end) !== GAP))
        paths[tintOf(drift, tintCount)] += arrowAt({ x, y }, drift, flow);
    }
  }
  return paths;
}

/** The size of a layer's mark in its legend, about that of a letter. */
export const KEY_SIZE_PT = 18;
const KEY_MIDDLE = KEY_SIZE_PT / 2;
const KEY_LENGTH_PT = 14;
const EASTWARD = { x: 1, y: 0, strength: 0 };

export function keyArrow(flow: Flow): string {
  return arrowAt({ x: KEY_MIDDLE + 1, y: KEY_MIDDLE }, EASTWARD, flow);
}

export function keyEcho({ crest, echoes }: Flow, echo: number): string {
  const apart = KEY_LENGTH_PT / echoes;
  const front = KEY_MIDDLE + KEY_LENGTH_PT / 2 - echo * apart;
  return crest
    ? `M${front - apart / 2} ${KEY_MIDDLE}${crestMark(EASTWARD, crest[1] / 2)}`
    : `M${front} ${KEY_MIDDLE}${streakMark(EASTWARD, apart)}`;
}
