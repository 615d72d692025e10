import { waterShapesOf } from "@/picture/waterShapes";
import { useUnits } from "@/preferences";
import { CHART_BRIGHTNESS, PALETTES, type ThemeName } from "@/ui/palettes";
import { outlinesIn } from "@core/chart/view";
import type { LatLon } from "@core/geo";
import { toScreen, type Viewport } from "@core/geo/viewport";
import type { TemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { type LinePoint, linesIn } from "@core/tracks";
import { uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { Fragment, useMemo } from "react";
import { G, Path, Rect } from "react-native-svg";
import { SvgLabel } from "./SvgLabel";

const HATCH_PT = 8;

export interface SeaContent {
  /** Without it, the sea is plain and shows its depth contours. */
  water?: TemperatureGrid | null;
  lines?: readonly { points: readonly LinePoint[]; color: string; isDashed?: boolean }[];
  dots?: readonly { points: readonly LatLon[]; color: string }[];
}

type Props = SeaContent & { view: Viewport; theme: ThemeName };

/** Lines and dots over the water and the bundled shoreline, as part of an SVG. */
export function SeaDrawing({ view, theme, water, lines = [], dots = [] }: Props) {
  const { sea, land, shore, contour, halo, text, gap, gapHatch } = PALETTES[theme];
  const { width, height } = view;
  const units = useUnits();
  const shapes = useMemo(
    () => water && waterShapesOf(water, view, units, CHART_BRIGHTNESS[theme]),
    [water, view, units, theme],
  );
  const outlines = useMemo(() => outlinesIn(view), [view]);

  function spot(point: LatLon, digits = 1) {
    const { x, y } = toScreen(view, point);
    return `${x.toFixed(digits)} ${y.toFixed(digits)}`;
  }
  const trace = (points: readonly LatLon[]) => `M${points.map((one) => spot(one)).join("L")}`;
  const traceAll = (all: readonly { points: LatLon[] }[]) =>
    all.map(({ points }) => trace(points)).join("");
  const hatching = range(0, width + height, HATCH_PT).map((x) => `M${x} 0l${-height} ${height}`);
  const thinLines = shapes?.isotherms ?? outlines.filter(({ fathoms }) => fathoms !== null);
  const shores = outlines.filter(({ fathoms }) => fathoms === null);

  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Rect width={width} height={height} fill={shapes ? gap : sea} />
      {shapes && <Path d={hatching.join("")} stroke={gapHatch} strokeWidth={0.75} />}
      {shapes?.fills.map(({ path, color }, index) => (
        <Path key={index} d={path} fill={color} fillRule="evenodd" />
      ))}
      <Path d={traceAll(thinLines)} stroke={contour} strokeWidth={0.6} />
      <Path d={traceAll(shores)} fill={land} stroke={shore} strokeWidth={0.75} />
      {shapes?.isotherms.map(({ label }, index) => {
        if (!label) return null;
        const { x, y } = toScreen(view, label.point);
        const look = { size: 11, weight: "semibold", anchor: "middle", color: text, halo } as const;
        return <SvgLabel key={index} x={x} y={y + 4} text={label.text} {...look} />;
      })}
      {lines.map(({ points, color, isDashed }, index) => {
        const path = linesIn(points, view).map(trace).join("");
        return (
          <G key={index} strokeDasharray={isDashed ? [5, 7] : undefined}>
            <Path d={path} stroke={halo} strokeOpacity={0.7} strokeWidth={4.5} />
            <Path d={path} stroke={color} strokeWidth={2.5} />
          </G>
        );
      })}
      {dots.map(({ points, color }, index) => {
        // A line of no length, with round ends, is a dot.
        const path = uniq(points.map((point) => `M${spot(point, 0)}h0.01`)).join("");
        return (
          <Fragment key={index}>
            <Path d={path} stroke={halo} strokeWidth={13} />
            <Path d={path} stroke={color} strokeWidth={10} />
          </Fragment>
        );
      })}
    </G>
  );
}
