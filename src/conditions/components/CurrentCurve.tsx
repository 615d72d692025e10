import { useNow } from "@/services/useNow";
import { usePalette } from "@/ui/theme";
import { useWidth } from "@/ui/useWidth";
import { type CurrentEvent, type CurrentTable, tidalCurrentAt } from "@core/conditions/tides";
import { hoursIn, localTime, MINUTE_MS, type Span, spanContains } from "@core/time";
import type { BarOutlook } from "@core/trips/planner/barOutlook";
import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import { range } from "es-toolkit/math";
import { View } from "react-native";
import { Circle, Line, Path, Rect, Svg } from "react-native-svg";
import { AxisLabel } from "./DayChart";

const HEIGHTS = { curve: 68, estimate: 24, axis: 16 };
const PADDING = 6;
const STEP_MS = 10 * MINUTE_MS;
const LABEL_EVERY_HOURS = 6;
const LABEL_ROOM = 20;
/** The least speed at the chart's edges, so that a weak current looks weak. */
const LEAST_SCALE_KT = 1.5;

/**
 * A day's current: the flood above the line and the ebb below, darker where it is to be avoided. An
 * ebb that is estimated has no speed, and is drawn as a band.
 */
export function CurrentCurve({ outlook }: { outlook: BarOutlook }) {
  const { port, tides, span, basis, ebbs } = outlook;
  const palette = usePalette();
  const now = useNow();
  const { width, onLayout } = useWidth();

  const table = basis === "currents" ? tides?.currents : undefined;
  const height = table ? HEIGHTS.curve : HEIGHTS.estimate;
  const points = table ? sampleCurrent(table, span) : [];
  const speeds = points.map(({ knots }) => knots);
  const x = scaleLinear([span.start, span.end], [0, width]).clamp(true);
  const y = scaleLinear(
    [Math.min(-LEAST_SCALE_KT, ...speeds), Math.max(LEAST_SCALE_KT, ...speeds)],
    [height - PADDING, PADDING],
  );
  const shapeOf = (part: (knots: number) => number) =>
    area<CurrentEvent>(
      ({ time }) => x(time),
      y(0),
      ({ knots }) => y(part(knots)),
    );
  const flood = shapeOf((knots) => Math.max(0, knots));
  const ebb = shapeOf((knots) => Math.min(0, knots));
  const line = shapeOf((knots) => knots).lineY1();
  const ticks = hoursIn(span)
    .map((time) => ({ at: x(time), local: localTime(time, port.timeZone) }))
    .filter(
      ({ at, local }) =>
        local.hour % LABEL_EVERY_HOURS === 0 && at >= LABEL_ROOM && at <= width - LABEL_ROOM,
    );
  const avoided = { fill: palette.cautionMark, opacity: 0.6 };

  return (
    <View
      accessible
      role="img"
      aria-label={table ? "Curve of the current" : "Estimated ebbs"}
      style={{ height: height + HEIGHTS.axis }}
      onLayout={onLayout}
    >
      {width > 0 && (
        <Svg width={width} height={height + HEIGHTS.axis}>
          <Path d={flood(points) ?? ""} fill={palette.accent} opacity={0.16} />
          <Path d={ebb(points) ?? ""} fill={palette.cautionSoft} />
          {ebbs.map(({ start, end, avoid }) =>
            table ? (
              avoid && <Path key={start} d={ebb(sampleCurrent(table, avoid)) ?? ""} {...avoided} />
            ) : (
              <Rect
                key={start}
                x={x(start)}
                y={PADDING}
                width={x(end) - x(start)}
                height={height - 2 * PADDING}
                rx={3}
                fill={palette.cautionSoft}
                {...(avoid && avoided)}
              />
            ),
          )}
          <Line x2={width} y1={y(0)} y2={y(0)} stroke={palette.outline} />
          <Path d={line(points) ?? ""} fill="none" stroke={palette.accent} strokeWidth={2.5} />
          {spanContains(span, now) && (
            <Circle
              cx={x(now)}
              cy={y((table && tidalCurrentAt(table, now)) ?? 0)}
              r={5}
              fill={palette.accent}
              stroke={palette.surface}
              strokeWidth={2}
            />
          )}
          {ticks.map(({ at, local }) => (
            <AxisLabel
              key={at}
              x={at}
              y={height + HEIGHTS.axis - 3}
              width={width}
              color="muted"
              text={local.toFormat("HH")}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

function sampleCurrent(table: CurrentTable, { start, end }: Span): CurrentEvent[] {
  return [...range(start, end, STEP_MS), end].flatMap((time) => {
    const knots = tidalCurrentAt(table, time);
    return knots === null ? [] : { time, knots };
  });
}
