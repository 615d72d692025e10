import { type Label, labelPlacer } from "@/map/labelLayout";
import { STACKING } from "@/map/stacking";
import type { ColorRole } from "@/ui/palettes";
import { CLOSED_AREAS, type Ground, GROUNDS, type Port, PORTS } from "@core/chart";
import { type Outline, withMargin } from "@core/chart/view";
import { formatMeasure, METERS_PER_FATHOM, type Units } from "@core/format/units";
import { boundsAround, boundsContain } from "@core/geo";
import { type Viewport, zoomOf } from "@core/geo/viewport";
import { depthLabelSpots } from "./depthLabelSpots";

const MOST_LABELS = 50;
/**
 * How far off screen, in points, a label's point may be while its text still reaches the screen.
 */
const MARGIN = 100;
const MIN_ZOOM = { fishedGround: 7.8, otherGround: 9, closedArea: 8.8 };
const FISHED_KINDS: Ground["kind"][] = ["ground", "bank", "canyon", "reef"];

export interface ChartLabel extends Label {
  id: string;
  color?: ColorRole;
  opacity?: number;
}

interface Choices {
  home: Port;
  units: Units;
  contourOpacity: number;
}

const ON_WATER = { placement: "center", size: "medium", zIndex: STACKING.chartLabels } as const;

/** The labels that fit a view without touching: ports first, then named water, then depths. */
export function chartLabels(
  viewport: Viewport,
  outlines: Outline[],
  choices: Choices,
): ChartLabel[] {
  const { home, units, contourOpacity: opacity } = choices;
  const zoom = zoomOf(viewport);
  const area = withMargin(viewport, MARGIN);
  const depths = depthLabelSpots(viewport, outlines).map(({ point, fathoms }): ChartLabel => ({
    ...ON_WATER,
    id: `${fathoms} ${point.lat} ${point.lon}`,
    point,
    text: formatMeasure("depthM", fathoms * METERS_PER_FATHOM, units),
    size: "small",
    color: "muted",
    opacity,
  }));
  return [...portLabels(zoom, home), ...closedAreaLabels(zoom), ...groundLabels(zoom), ...depths]
    .filter(({ point }) => boundsContain(area, point))
    .filter(labelPlacer(viewport))
    .slice(0, MOST_LABELS);
}

function portLabels(zoom: number, home: Port): ChartLabel[] {
  const others = PORTS.filter((port) => port !== home && zoom >= port.minZoom);
  return [home, ...others.sort((a, b) => a.minZoom - b.minZoom)].map((port) => ({
    id: port.id,
    point: port,
    text: port.name,
    placement: "besideDot",
    size: "large",
    zIndex: STACKING.ports,
  }));
}

function closedAreaLabels(zoom: number): ChartLabel[] {
  if (zoom < MIN_ZOOM.closedArea) return [];
  return CLOSED_AREAS.map(({ id, polygon }) => {
    const { west, north, east } = boundsAround(polygon);
    const point = { lat: north, lon: (west + east) / 2 };
    return { ...ON_WATER, id, point, text: "Closed area", placement: "below", color: "danger" };
  });
}

function groundLabels(zoom: number): ChartLabel[] {
  const minZoomOf = ({ kind }: Ground) =>
    FISHED_KINDS.includes(kind) ? MIN_ZOOM.fishedGround : MIN_ZOOM.otherGround;
  return GROUNDS.filter((ground) => zoom >= minZoomOf(ground))
    .sort((a, b) => minZoomOf(a) - minZoomOf(b))
    .map((ground) => ({ ...ON_WATER, id: ground.id, point: ground, text: ground.name }));
}
