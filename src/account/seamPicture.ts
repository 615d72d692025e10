import { scaleLinear } from "d3-scale";
import { curveBasis, line } from "d3-shape";

type Point = [x: number, y: number];

export const PICTURE_SIZE = 600;

export const SEAM_X = 318;
const MARGIN = 120;
const POINTS_PER_EDGE = 150;
const BANDS_PER_SIDE = 11;

/**
 * The swirls of the illustration. Each turns the water by `turn` radians at its center, fading out
 * over its radius.
 */
const EDDIES = [
  { x: 335, y: 215, radius: 112, turn: 4.3 },
  { x: 305, y: 440, radius: 78, turn: -2.9 },
  { x: 320, y: 30, radius: 66, turn: -1.7 },
  { x: 300, y: 300, radius: 620, turn: -0.34 },
];

const OCEAN = scaleLinear([0, 0.25, 0.6, 1], ["#2E9BF0", "#0A60C8", "#08408F", "#071F4A"]);
const COAST = scaleLinear([0, 0.3, 0.65, 1], ["#6FE0C2", "#25B596", "#128A70", "#0A5C50"]);

const trace = line().curve(curveBasis).digits(1);

// An eddy only rotates, so edges that start side by side never cross, however tightly they wind.
export function stir(point: Point): Point {
  return EDDIES.reduce<Point>(([x, y], eddy) => {
    const [dx, dy] = [x - eddy.x, y - eddy.y];
    const angle = eddy.turn * Math.exp(-(dx * dx + dy * dy) / eddy.radius ** 2);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return [eddy.x + dx * cos - dy * sin, eddy.y + dx * sin + dy * cos];
  }, point);
}

/** A north-south line, this far east of the seam, after the eddies have stirred it. */
function edgeAt(offset: number): string {
  const step = (PICTURE_SIZE + 2 * MARGIN) / (POINTS_PER_EDGE - 1);
  const points = Array.from({ length: POINTS_PER_EDGE }, (_, index) =>
    stir([SEAM_X + offset, index * step - MARGIN]),
  );
  return trace(points) ?? "";
}

/**
 * Blue ocean and green coastal water, wound into each other as a satellite sees them. The bands run
 * west to east, and each covers everything east of its edge.
 */
export function drawSeam() {
  const far = 2 * PICTURE_SIZE;
  const bands = Array.from({ length: 2 * BANDS_PER_SIDE }, (_, index) => {
    const place = (index - BANDS_PER_SIDE) / BANDS_PER_SIDE;
    // Bands crowd toward the seam, as isotherms do at a break.
    const offset = Math.sign(place) * Math.abs(place) ** 1.45 * 230;
    return {
      outline: `${edgeAt(offset)}V${far}H${far}V${-far}H${-far}Z`,
      color: place < 0 ? OCEAN(-place - 1 / BANDS_PER_SIDE) : COAST(place),
    };
  });
  return { deep: OCEAN(1), bands, seam: edgeAt(0) };
}
