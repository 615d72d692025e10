// The made-up water of the Paywall's pictures. No feed has a part in it, so it gives nothing away.

import { SEAM_X, stir } from "@/account/seamPicture";
import { contours } from "d3-contour";
import { line } from "d3-shape";

export const SCENE = { width: 216, height: 124 };

/** A value from 0 to 1 at each point of the picture. */
export type SceneField = (x: number, y: number) => number;

/** Where the river meets the sea, and the spot that WaterMatch matches. */
const MOUTH = { x: 196, y: 40 };
export const MATCHED_SPOT = { x: 134, y: 58 };

export const COAST =
  "M186-9C184 8 196 16 193 26S200 36 225 34V43C204 43 197 44 199 56S207 72 203 84S210 108 206 133H240V-9Z";

/** The side of a traced cell. The cells reach past the picture, which hides where rings close. */
const CELL = 4;
const MARGIN = 2 * CELL;
const COLS = (SCENE.width + 2 * MARGIN) / CELL;
const ROWS = (SCENE.height + 2 * MARGIN) / CELL;

const bump = (dx: number, dy: number, radius: number) =>
  Math.exp(-(dx * dx + dy * dy) / radius ** 2);

const ripple: SceneField = (x, y) =>
  Math.sin(x / 13 + 2 * Math.sin(y / 17)) + Math.sin(y / 9 + 2 * Math.sin(x / 23));

/** A stretch of the Welcome picture's seam: 1 offshore and 0 inshore, with a step this wide between. */
function seam(top: number, stepWidth: number): SceneField {
  return (x, y) => {
    const offshore = SEAM_X - stir([130 + 1.9 * x, top + 1.9 * y])[0] + 4 * ripple(x, y);
    return 0.5 + 0.2 * Math.tanh(offshore / stepWidth) + 0.3 * Math.tanh(offshore / 130);
  };
}

const reversed =
  (scene: SceneField): SceneField =>
  (x, y) =>
    1 - scene(x, y);

const curl = seam(95, 14);
const meander = seam(318, 12);
const blur = seam(300, 90);

const plume: SceneField = (x, y) => {
  const out = MOUTH.x - x;
  const aside = y - MOUTH.y - (out * out) / 330 + 3.5 * ripple(x, y);
  return Math.exp(-(Math.hypot(out / 105, aside / (24 + Math.abs(out) / 6)) ** 1.6));
};

const eddies: SceneField = (x, y) =>
  0.5 +
  0.5 * bump(x - 62, 1.1 * (y - 52), 48) -
  0.5 * bump(x - 146, y - 82, 38) +
  ripple(x, y) / 90;

export const SCENES = {
  curl,
  blur,
  plume,
  eddies,
  greenCurl: reversed(curl),
  greenMeander: reversed(meander),
  greenBlur: reversed(blur),
  salt: reversed(plume),
  // Water runs fastest where the sea's surface is steepest.
  speed: (x, y) =>
    62 * Math.hypot(eddies(x + 1, y) - eddies(x, y), eddies(x, y + 1) - eddies(x, y)),
  score: (x, y) => 0.25 + 0.75 * bump(blur(x, y) - 0.6, (x - 95) / 420, 0.27),
  likeness: (x, y) => bump(curl(x, y) - curl(MATCHED_SPOT.x, MATCHED_SPOT.y), 0, 0.13),
} satisfies Record<string, SceneField>;

const traceRing = line<number[]>(
  ([col]) => col * CELL - MARGIN,
  ([, row]) => row * CELL - MARGIN,
).digits(1);

/** Makes the function that outlines, as an SVG path, where a scene reaches a level. */
export function outlinerOf(scene: SceneField): (level: number) => string {
  const values = Array.from({ length: COLS * ROWS }, (_, cell) =>
    scene(((cell % COLS) + 0.5) * CELL - MARGIN, (Math.floor(cell / COLS) + 0.5) * CELL - MARGIN),
  );
  const tracer = contours().size([COLS, ROWS]);
  return (level) => tracer.contour(values, level).coordinates.flat().map(traceRing).join("");
}
