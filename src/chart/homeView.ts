import { type Size, viewWith } from "@/map/framing";
import { seaMask } from "@core/chart";
import type { Bounds, LatLon } from "@core/geo";
import { geometryOver } from "@core/geo/grid";
import { clamp } from "@core/util/math";

/** Degrees of longitude across: a day's run offshore, and room ashore for the ports' names. */
const SPAN = 3.8;
/** In points from the top: below this, the buttons down the right cannot hide a port's name. */
const BUTTONS_END = 305;

/** Where the port may stand, in shares of the screen: with the sea to its west, east or south. */
const spotsOn = ({ height }: Size) => [
  { x: 0.67, y: clamp(BUTTONS_END / height, 0.36, 0.55) },
  { x: 0.25, y: 0.36 },
  { x: 0.45, y: 0.25 },
];

function seaShare(view: Bounds): number {
  const mask = seaMask(geometryOver(view, SPAN / 20));
  return mask.filter(Boolean).length / mask.length;
}

/** A port at one side, and as much of the screen as can be given to its ocean. */
export function homeView(port: LatLon, size: Size): Bounds {
  return spotsOn(size)
    .map((spot) => viewWith(port, spot, SPAN / size.width, size))
    .reduce((best, view) => (seaShare(view) > seaShare(best) ? view : best));
}
