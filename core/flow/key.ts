import { arrowAt } from "./arrows";
import type { Flow } from "./flows";
import { crestMark, streakMark } from "./marks";

// A layer's mark at the size of a letter, for its legend.

export const KEY_SIZE_PT = 18;
const MIDDLE = KEY_SIZE_PT / 2;
const LENGTH_PT = 14;
const EASTWARD = { x: 1, y: 0, strength: 0 };

export function keyArrow(flow: Flow): string {
  return arrowAt({ x: MIDDLE + 1, y: MIDDLE }, EASTWARD, flow);
}

export function keyEcho({ crest, echoes }: Flow, echo: number): string {
  const apart = LENGTH_PT / echoes;
  const front = MIDDLE + LENGTH_PT / 2 - echo * apart;
  return crest
    ? `M${front - apart / 2} ${MIDDLE}${crestMark(EASTWARD, crest[1] / 2)}`
    : `M${front} ${MIDDLE}${streakMark(EASTWARD, apart)}`;
}
