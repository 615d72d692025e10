import type { Place } from "@/conditions/place";
import { usePalette } from "@/ui/theme";
import { nightSpans, solunarPeriods } from "@core/conditions/almanac";
import { tideAt, type TideTable } from "@core/conditions/tides";
import { MINUTE_MS, type Span } from "@core/time";
import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import { useMemo } from "react";
import { Circle, Line, Path, Rect } from "react-native-svg";
import type { TimeScale } from "./DayChart";

export const TIDE_HEIGHT = 116;
export const TIDE_STEP_MS = 15 * MINUTE_MS;
const PADDING = 14;

interface Props {
  x: TimeScale;
  place: Place;
  day: Span;
  table: TideTable;
  cursorTime: number;
}

/** A day's water level, drawn over bands for the night and the solunar periods. */
export function TideCurve({ x, place: { position, zone }, day, table, cursorTime }: Props) {
  const palette = usePalette();
  const { nights, periods, points } = useMemo(
    () => ({
      nights: nightSpans(position, day, zone),
      periods: solunarPeriods(position, day),
      points: heightsOver(table, day),
    }),
    [position, zone, day, table],
  );
  const heights = points.map(({ heightM }) => heightM);
  const y = scaleLinear(
    [Math.min(0, ...heights), Math.max(...heights)],
    [TIDE_HEIGHT - PADDING, PADDING],
  );
  const water = area<(typeof points)[number]>(
    ({ time }) => x(time),
    TIDE_HEIGHT,
    ({ heightM }) => y(heightM),
  );
  const band = ({ start, end }: Span) => ({
    x: x(start),
    width: x(end) - x(start),
    height: TIDE_HEIGHT,
  });
  const marked = points.find(({ time }) => time === cursorTime);

  return (
    <>
      {nights.map((night) => (
        <Rect key={night.start} {...band(night)} fill={palette.background} />
      ))}
      {periods.map((period) => (
        <Rect
          key={period.start}
          {...band(period)}
          fill={palette.good}
          opacity={period.phase === "major" ? 0.22 : 0.13}
        />
      ))}
      <Path d={water(points) ?? ""} fill={palette.accent} opacity={0.14} />
      <Path
        d={water.lineY1()(points) ?? ""}
        fill="none"
        stroke={palette.accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Line x1={x(cursorTime)} x2={x(cursorTime)} y2={TIDE_HEIGHT} stroke={palette.outline} />
      {marked && (
        <Circle
          cx={x(cursorTime)}
          cy={y(marked.heightM)}
          r={6}
          fill={palette.accent}
          stroke={palette.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}

function heightsOver(table: TideTable, { start, end }: Span) {
  const points = [];
  for (let time = start; time <= end; time += TIDE_STEP_MS) {
    const level = tideAt(table, time);
    if (level) points.push({ time, heightM: level.heightM });
  }
  return points;
}
