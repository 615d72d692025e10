import { type Label, labelPlacer, reachesScreen } from "@/map/labelLayout";
import { STACKING } from "@/map/stacking";
import type { ColorRole } from "@/ui/palettes";
import { type Ground, GROUNDS, type Port, PORTS } from "@core/chart";
import type { LegalShape, LegalSubject } from "@core/chart/legalView";
import { type Outline, withMargin } from "@core/chart/view";
import { formatMeasure, METERS_PER_FATHOM, type Units } from "@core/format/units";
import { boundsAround, boundsContain, type LatLon } from "@core/geo";
import { type Viewport, zoomOf } from "@core/geo/viewport";
import { uniqBy } from "es-toolkit/array";
import { depthLabelSpots, lineLabelSpots } from "./depthLabelSpots";
import { lookOf } from "./legalLooks";

const MOST_LABELS = 50;
/**
 * How far off screen, in points, a label's point may be while its text still reaches the screen.
 */
const MARGIN = 100;
const MIN_ZOOM = { fishedGround: 7.8, otherGround: 9, area: 8.8, line: 7.5 };
const LABELED_REEFS = 3;
const FISHED_KINDS: Ground["kind"][] = ["ground", "bank", "canyon", "reef"];

export interface ChartLabel extends Label {
  color?: ColorRole;
  opacity?: number;
  /** What a tap on the label explains. */
  subject?: LegalSubject;
}

interface Choices {
  home: Port;
  units: Units;
  contourOpacity: number;
}

const ON_WATER = { placement: "center", size: "medium", zIndex: STACKING.chartLabels } as const;

/** The labels that fit a view without touching: ports first, then closures, named water, legal lines and depths. */
export function chartLabels(
  viewport: Viewport,
  outlines: Outline[],
  choices: Choices,
  legalShapes: LegalShape[] = [],
): ChartLabel[] {
  const { home, units, contourOpacity: opacity } = choices;
  const zoom = zoomOf(viewport);
  const area = withMargin(viewport, MARGIN);
  const depths = depthLabelSpots(viewport, outlines).map(({ point, fathoms }): ChartLabel => ({
    ...ON_WATER,
    point,
    text: formatMeasure("depthM", fathoms * METERS_PER_FATHOM, units),
    size: "small",
    color: "muted",
    opacity,
  }));
  const place = labelPlacer(viewport);
  const names = [...portLabels(zoom, home), ...areaLabels(zoom, legalShapes), ...groundLabels(zoom)]
    .filter((label) => boundsContain(area, label.point) && reachesScreen(label, viewport))
    .filter(place);
  const lines = lineLabels(viewport, legalShapes, place);
  return [...names.slice(0, MOST_LABELS - lines.length), ...lines, ...depths.filter(place)].slice(
    0,
    MOST_LABELS,
  );
}

function portLabels(zoom: number, home: Port): ChartLabel[] {
  const others = PORTS.filter((port) => port !== home && zoom >= port.minZoom);
  return [home, ...others.sort((a, b) => a.minZoom - b.minZoom)].map((port) => ({
    point: port,
    text: port.name,
    placement: "besideDot",
    size: "large",
    zIndex: STACKING.ports,
  }));
}

function legalLabel(shape: LegalShape, point: LatLon): ChartLabel {
  return { ...ON_WATER, ...lookOf(shape), point, subject: shape };
}

function areaLabels(zoom: number, shapes: LegalShape[]): ChartLabel[] {
  if (zoom < MIN_ZOOM.area) return [];
  const areas = shapes.filter(({ kind }) => kind === "area");
  return uniqBy(areas, ({ feature }) => feature).map((shape) => {
    const { west, north, east } = boundsAround(shape.points);
    return { ...legalLabel(shape, { lat: north, lon: (west + east) / 2 }), placement: "below" };
  });
}

/** Names the legal lines and the largest reefs, each at the best spot that `place` finds free. */
function lineLabels(
  viewport: Viewport,
  shapes: LegalShape[],
  place: (label: Label) => boolean,
): ChartLabel[] {
  if (zoomOf(viewport) < MIN_ZOOM.line) return [];
  const lines = shapes.filter(({ kind }) => kind === "line" || kind === "border");
  const reefs = shapes.filter(({ kind }) => kind === "reef").slice(0, LABELED_REEFS);
  return lineLabelSpots(
    viewport,
    [...lines, ...reefs],
    (line) => lookOf(line).text,
    (point, line) => place(legalLabel(line, point)),
  ).map(({ point, line }) => legalLabel(line, point));
}

function groundLabels(zoom: number): ChartLabel[] {
  const minZoomOf = ({ kind }: Ground) =>
    FISHED_KINDS.includes(kind) ? MIN_ZOOM.fishedGround : MIN_ZOOM.otherGround;
  return GROUNDS.filter((ground) => zoom >= minZoomOf(ground))
    .sort((a, b) => minZoomOf(a) - minZoomOf(b))
    .map((ground) => ({ ...ON_WATER, point: ground, text: ground.name }));
}
