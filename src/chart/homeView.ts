import { moveState } from "@/map/camera";
import { type Size, viewWith } from "@/map/framing";
import { closePanel } from "@/map/panels";
import { lastViewState } from "@/services/storedStates";
import type { Port } from "@core/chart";
import type { Bounds } from "@core/geo";
import { regionAt } from "@core/geo/regions";
import { clamp, RADIANS_PER_DEGREE } from "@core/util/math";

/** The view's width: a day's run out, and room ashore for the ports' names. */
const WIDTH_NM = 156;
/** Where the controls that could hide a port's name end, in points from the top. */
const CONTROLS_END = { left: 205, right: 305 };
/** Where the port may stand, in shares of the screen. It backs away from its sea by `SETBACK`. */
const ACROSS = { least: 0.25, middle: 0.44, most: 0.67 };
const DOWN = { least: 0.32, middle: 0.4, most: 0.55 };
const SETBACK = 0.26;

/** The view of a port's fishing water: the port at one side, and its open sea across the rest. */
export function homeView(port: Port, size: Size): Bounds {
  const seaward = port.seaward * RADIANS_PER_DEGREE;
  const x = clamp(ACROSS.middle - SETBACK * Math.sin(seaward), ACROSS.least, ACROSS.most);
  const controlsEnd = CONTROLS_END[x > 0.5 ? "right" : "left"];
  const highest = clamp(controlsEnd / size.height, DOWN.least, DOWN.most);
  const y = clamp(DOWN.middle + SETBACK * Math.cos(seaward), highest, DOWN.most);
  const degreesAcross = WIDTH_NM / 60 / Math.cos(port.lat * RADIANS_PER_DEGREE);
  const views = [y, DOWN.most].map((down) =>
    viewWith(port, { x, y: down }, degreesAcross / size.width, size),
  );
  // Near the southern edge of coverage the port stands lower, if that keeps the edge out of view.
  const isCovered = ({ south, west, east }: Bounds) =>
    regionAt({ lat: south, lon: x > ACROSS.middle ? west : east });
  return views.find(isCovered) ?? views[0];
}

/** Moves the map to a port's water, even if the app closes before the map is next on screen. */
export function showHomeView(port: Port): void {
  closePanel();
  lastViewState.bounds = null;
  moveState.destination = (from) => homeView(port, from);
}
