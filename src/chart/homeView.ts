import { type Size, viewWith } from "@/map/framing";
import { seaMask } from "@core/chart";
import type { Bounds, LatLon } from "@core/geo";
import { geometryOver } from "@core/geo/grid";
import { clamp } from "@core/util/math";

/**
 * The first view's width in degrees of longitude: a day's run out, and room ashore for the ports'
 * names.
 */
const SPAN = 3.8;
/**
 * Where the buttons on the right end, in points from the top. Above it they could hide a port's
 * name.
 */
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

/** The first view of a port: the port at one side, and as much sea as possible. */
export function homeView(port: LatLon, size: Size): Bounds {
  return spotsOn(size)
    .map((spot) => viewWith(port, spot, SPAN / size.width, size))
    .reduce((best, view) => (seaShare(view) > seaShare(best) ? view : best));
}
