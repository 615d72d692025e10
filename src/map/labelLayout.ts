import type { LatLon } from "@core/geo";
import { toScreen, type Viewport } from "@core/geo/viewport";
import { sum } from "es-toolkit/math";

export const LABEL_TYPE = {
  large: { fontSize: 14, lineHeight: 18 },
  medium: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 11, lineHeight: 14 },
};
/** Room around the text for its halo, left of it for a dot and a boat lying on it, and above it for a marker. */
export const LABEL_SPACE = { halo: 2, dot: 10, boat: 4, marker: 16 };
/** How far labels keep from the middle of the boat, in points. */
const BOAT_ROOM = 20;

export interface Label {
  point: LatLon;
  text: string;
  /** Centered on the point, below a marker that stands on it, or right of a dot that marks it. */
  placement: "center" | "below" | "besideDot";
  size: keyof typeof LABEL_TYPE;
  zIndex: number;
}

/**
 * A character's estimated width in ems, a little over Inter's. Text cannot be measured before it is
 * drawn.
 */
function widthOf(character: string): number {
  if (" .,'Iijl".includes(character)) return 0.32;
  if ("MWmw".includes(character)) return 1;
  return character >= "a" && character <= "z" ? 0.6 : 0.72;
}

function boxOf({ point, text, placement, size }: Label, viewport: Viewport) {
  const { halo, dot, boat, marker } = LABEL_SPACE;
  const { x, y } = toScreen(viewport, point);
  const width = sum([...text].map(widthOf)) * LABEL_TYPE[size].fontSize + 2 * halo;
  const height = LABEL_TYPE[size].lineHeight + 2 * halo;
  const [before, after] =
    placement === "besideDot" ? [dot / 2, dot / 2 + boat + width] : [width / 2, width / 2];
  const [above, below] = placement === "below" ? [0, marker + height] : [height / 2, height / 2];
  return { left: x - before, right: x + after, top: y - above, bottom: y + below };
}

export function reachesScreen(label: Label, viewport: Viewport): boolean {
  const { left, right, top, bottom } = boxOf(label, viewport);
  return right > 0 && left < viewport.width && bottom > 0 && top < viewport.height;
}

/**
 * Makes a function that places a label and returns true, unless it would overlap the boat or one
 * placed earlier.
 */
export function labelPlacer(viewport: Viewport, boat?: LatLon | null): (label: Label) => boolean {
  const taken: ReturnType<typeof boxOf>[] = [];
  const { x, y } = boat ? toScreen(viewport, boat) : { x: Infinity, y: Infinity };
  const boatBox = {
    left: x - BOAT_ROOM,
    right: x + BOAT_ROOM,
    top: y - BOAT_ROOM,
    bottom: y + BOAT_ROOM,
  };
  return (label) => {
    const box = boxOf(label, viewport);
    // A place keeps its name while the boat lies there, as it does in its port.
    const obstacles = label.placement === "besideDot" ? taken : [boatBox, ...taken];
    const isFree = obstacles.every(
      ({ left, right, top, bottom }) =>
        box.right < left || right < box.left || box.bottom < top || bottom < box.top,
    );
    if (isFree) taken.push(box);
    return isFree;
  };
}
